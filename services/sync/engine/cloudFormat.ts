import { z } from 'zod';
import { createId } from '@/domain/ids';
import { listStickerPaths } from '@/domain/paths';
import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type RecordChanges,
  type Sticker,
  type TableName,
} from '@/domain/records';
import { parseJson } from '../../keyValue/KeyValueStorage';

export const FORMAT_VERSION = 1;

const BATCH_NAME_PATTERN = /^batch\.[\w-]+\.json$/;
const FILE_NAME_PATTERN = /^file\.([\w-]+)\.(-?\d+)\.(\w+)\.([\w-]+\.\w+)$/;

/** The sticker version for which a file was uploaded. */
export interface FileOwner {
  stickerId: string;
  updatedAt: number;
}

export function createBatchName(): string {
  return `batch.${createId()}.json`;
}

export function isBatchName(name: string): boolean {
  return BATCH_NAME_PATTERN.test(name);
}

export function formatFileName(path: string, sticker: Sticker): string {
  return `file.${sticker.id}.${sticker.updatedAt}.${path.replace('/', '.')}`;
}

export function parseFileName(name: string): { path: string; owner: FileOwner } | null {
  const match = FILE_NAME_PATTERN.exec(name);
  if (!match) return null;
  const [, stickerId, updatedAt, directory, fileName] = match;
  return { path: `${directory}/${fileName}`, owner: { stickerId, updatedAt: Number(updatedAt) } };
}

export interface Batch {
  /** `unreadable` and `newerFormat` batches have no records. */
  state: 'readable' | 'unreadable' | 'newerFormat';
  records: RecordChanges;
  /** The number of records that failed validation. An unreadable batch counts as one. */
  invalidCount: number;
}

const versionSchema = z.looseObject({ formatVersion: z.int().positive() });
const tablesSchema = z.partialRecord(z.enum(TABLE_NAMES), z.array(z.unknown()));

function isFileOf(id: string, path: string): boolean {
  return path.split('/')[1]?.startsWith(id);
}

/** A record may name only its own files, so it cannot replace or remove those of another. */
const PULLED_RECORD_SCHEMAS: Record<TableName, z.ZodType> = {
  ...RECORD_SCHEMAS,
  stickers: RECORD_SCHEMAS.stickers.refine((sticker) =>
    listStickerPaths(sticker).every((path) => isFileOf(sticker.id, path)),
  ),
  sourcePhotos: RECORD_SCHEMAS.sourcePhotos.refine((photo) => isFileOf(photo.id, photo.localPath)),
};

export function encodeBatch(records: RecordChanges): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ formatVersion: FORMAT_VERSION, records }));
}

export function decodeBatch(bytes: Uint8Array): Batch {
  const content = parseJson(new TextDecoder().decode(bytes), versionSchema);
  if (content && content.formatVersion > FORMAT_VERSION) {
    return { state: 'newerFormat', records: {}, invalidCount: 0 };
  }
  const tables = tablesSchema.safeParse(content?.records).data;
  if (!tables) return { state: 'unreadable', records: {}, invalidCount: 1 };

  const records: Record<string, unknown[]> = {};
  let invalidCount = 0;
  for (const tableName of TABLE_NAMES) {
    const values = tables[tableName] ?? [];
    const schema = PULLED_RECORD_SCHEMAS[tableName];
    records[tableName] = values.flatMap((value) => schema.safeParse(value).data ?? []);
    invalidCount += values.length - records[tableName].length;
  }
  return { state: 'readable', records, invalidCount };
}

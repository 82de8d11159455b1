import type { z } from 'zod';
import { RECORD_SCHEMAS, TABLE_NAMES, type RecordChanges, type TableName } from '@/domain/records';
import { KEY_PREFIX, parseJson, type KeyValueStorage } from '@/services/keyValue/KeyValueStorage';

// AsyncStorage merges concurrent multiGet calls and removes duplicate keys with indexOf, which is
// quadratic in the number of pending keys. Batches must therefore be small and sequential.
const READ_BATCH_SIZE = 250;

export interface StoredRecords {
  records: RecordChanges;
  /** Keys whose values failed validation. */
  unreadableKeys: string[];
}

export function getRecordKey(tableName: TableName, id: string): string {
  return `${KEY_PREFIX}${tableName}/${id}`;
}

/** Reads any number of keys, in time that is linear in `keys.length`. */
async function readEntries(storage: KeyValueStorage, keys: readonly string[]) {
  const entries: (readonly [string, string | null])[] = [];
  for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
    entries.push(...(await storage.multiGet(keys.slice(offset, offset + READ_BATCH_SIZE))));
  }
  return entries;
}

export async function readRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const allKeys = await storage.getAllKeys();
  const records: Record<string, unknown[]> = {};
  const unreadableKeys: string[] = [];
  for (const tableName of TABLE_NAMES) {
    const keyPrefix = getRecordKey(tableName, '');
    const keys = allKeys.filter((key) => key.startsWith(keyPrefix));
    const schema: z.ZodType<{ id: string }> = RECORD_SCHEMAS[tableName];
    records[tableName] = [];
    for (const [key, text] of await readEntries(storage, keys)) {
      const record = parseJson(text ?? '', schema);
      if (record && key === keyPrefix + record.id) records[tableName].push(record);
      else unreadableKeys.push(key);
    }
  }
  return { records, unreadableKeys };
}

export function serializeChanges(changes: RecordChanges): [string, string][] {
  return TABLE_NAMES.flatMap((tableName) =>
    (changes[tableName] ?? []).map((record): [string, string] => [
      getRecordKey(tableName, record.id),
      JSON.stringify(record),
    ]),
  );
}

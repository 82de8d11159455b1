import type { z } from 'zod';
import { RECORD_SCHEMAS, TABLE_NAMES, type RecordChanges, type TableName } from '@/domain/records';
import { KEY_PREFIX, parseJson, type KeyValueStorage } from '@/services/keyValue/KeyValueStorage';

export interface StoredRecords {
  records: RecordChanges;
  /** Keys whose values failed validation. */
  unreadableKeys: string[];
}

export function getRecordKey(tableName: TableName, id: string): string {
  return `${KEY_PREFIX}${tableName}/${id}`;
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
    for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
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

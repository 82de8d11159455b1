import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. One `multiSet` is written whole or not at all. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The version of the stored format. Every key starts with it. */
export const KEY_PREFIX = 'v1/';

/** Returns null if `text` is not JSON that matches `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** One JSON value under one key. */
export interface StoredValue<Value> {
  /** Resolves to null if the value is absent or invalid, and rejects if the read fails. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  removeValue(): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  name: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const key = KEY_PREFIX + name;
  return {
    async readValue() {
      const [[, text]] = await storage.multiGet([key]);
      return text === null ? null : parseJson(text, schema);
    },
    writeValue: (value) => storage.multiSet([[key, JSON.stringify(value)]]),
    removeValue: () => storage.multiRemove([key]),
  };
}

import { TABLE_NAMES, type Library, type RecordChanges } from './records';

export interface LibraryTransaction {
  /** The records when the transaction started. No other transaction runs until it ends. */
  library: Library;
  now: number;
  /** Stores all of `changes` or none, then publishes the result. */
  commitChanges(changes: RecordChanges): Promise<Library>;
}

export const EMPTY_LIBRARY: Library = {
  cameras: new Map(),
  stickers: new Map(),
  sourcePhotos: new Map(),
  collections: new Map(),
  collectionItems: new Map(),
};

/** `updatedAt` always increases, so an edit wins over its base even when the clock is behind. */
export function reviseRecord<Versioned extends { updatedAt: number }>(
  record: Versioned,
  fields: Partial<NoInfer<Versioned>>,
  now: number,
): Versioned {
  return { ...record, ...fields, updatedAt: Math.max(now, record.updatedAt + 1) };
}

export function markDeleted<Versioned extends { updatedAt: number; deleted: boolean }>(
  record: Versioned,
  now: number,
): Versioned {
  return { ...reviseRecord(record, {}, now), deleted: true };
}

/** A table without changes keeps its identity, so its memoized selectors stay valid. */
export function applyChanges(library: Library, changes: RecordChanges): Library {
  const tables = TABLE_NAMES.map((tableName) => {
    const records = changes[tableName] ?? [];
    if (records.length === 0) return [tableName, library[tableName]];
    const table = new Map<string, { id: string }>(library[tableName]);
    for (const record of records) table.set(record.id, record);
    return [tableName, table];
  });
  return Object.fromEntries(tables);
}

import { TABLE_NAMES, type Library, type RecordChanges } from './records';

/** Source photos are immutable, so they have no version fields. */
interface MergeableRecord {
  id: string;
  updatedAt?: number;
  deleted?: boolean;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** An arbitrary total order on the values of one schema, independent of their key order. */
function compareValues(a: unknown, b: unknown): number {
  if (a === b) return 0;
  if (!isObject(a) || !isObject(b)) return JSON.stringify(a) < JSON.stringify(b) ? -1 : 1;
  const keys = Object.keys(a).filter((key) => a[key] !== b[key]);
  for (const key of keys.sort()) {
    const order = compareValues(a[key], b[key]);
    if (order !== 0) return order;
  }
  return 0;
}

/**
 * Returns whether `candidate` replaces `current`: a deletion wins, then the later `updatedAt`, then
 * the greater content. The order is total, so merging gives the same result in any sequence.
 */
export function isNewerRecord(
  candidate: MergeableRecord,
  current: MergeableRecord | undefined,
): boolean {
  if (!current) return true;
  if (candidate.deleted !== current.deleted) return candidate.deleted === true;
  const timeDifference = (candidate.updatedAt ?? 0) - (current.updatedAt ?? 0);
  return (timeDifference || compareValues(candidate, current)) > 0;
}

/** Returns the winning version of every record in `changeSets`. */
export function mergeRecords(changeSets: readonly RecordChanges[]): Library {
  const tables = TABLE_NAMES.map((tableName) => {
    const table = new Map<string, MergeableRecord>();
    for (const changes of changeSets) {
      for (const record of changes[tableName] ?? []) {
        if (isNewerRecord(record, table.get(record.id))) table.set(record.id, record);
      }
    }
    return [tableName, table];
  });
  return Object.fromEntries(tables);
}

export function listRecords(library: Library): Required<RecordChanges> {
  return Object.fromEntries(
    TABLE_NAMES.map((tableName) => [tableName, [...library[tableName].values()]]),
  ) as Required<RecordChanges>;
}

/** Returns the `candidates` that `library` lacks or holds in a losing version. */
export function filterNewerRecords(
  candidates: RecordChanges,
  library: Library,
): Required<RecordChanges> {
  const tables = TABLE_NAMES.map((tableName) => [
    tableName,
    (candidates[tableName] ?? []).filter((record) =>
      isNewerRecord(record, library[tableName].get(record.id)),
    ),
  ]);
  return Object.fromEntries(tables);
}

export function countRecords(changes: RecordChanges): number {
  return TABLE_NAMES.reduce((count, tableName) => count + (changes[tableName]?.length ?? 0), 0);
}

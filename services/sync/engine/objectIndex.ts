import type { CloudChanges, CloudObject } from '../cloud/CloudStore';
import { parseFileName, type FileOwner } from './cloudFormat';

export interface IndexedObject extends CloudObject {
  /** The local path of an image file, or the name of any other object. */
  key: string;
  /** Only image files have one. */
  owner?: FileOwner;
}

/** The objects that the cloud store is known to hold. */
export function createObjectIndex() {
  const objectsById = new Map<string, IndexedObject>();
  const idsByKey = new Map<string, string[]>();
  const findIds = (key: string): readonly string[] => idsByKey.get(key) ?? [];

  function addObject({ id, name }: CloudObject): void {
    if (objectsById.has(id)) return;
    const file = parseFileName(name);
    const key = file?.path ?? name;
    objectsById.set(id, { id, name, key, owner: file?.owner });
    idsByKey.set(key, [...findIds(key), id]);
  }

  function removeObject(id: string): void {
    const key = objectsById.get(id)?.key;
    if (key === undefined) return;
    objectsById.delete(id);
    const remainingIds = findIds(key).filter((otherId) => otherId !== id);
    if (remainingIds.length > 0) idsByKey.set(key, remainingIds);
    else idsByKey.delete(key);
  }

  return {
    addObject,
    removeObject,
    findIds,
    hasKey: (key: string): boolean => idsByKey.has(key),
    listObjects: (): IndexedObject[] => [...objectsById.values()],
    applyPage({ added, removedIds }: CloudChanges): void {
      added.forEach(addObject);
      removedIds.forEach(removeObject);
    },
    clearObjects(): void {
      objectsById.clear();
      idsByKey.clear();
    },
  };
}

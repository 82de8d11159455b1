import type { LibraryContext } from './libraryDatabase';

export function createCollectionActions(_context: LibraryContext) {
  return {}; // STARTER
}

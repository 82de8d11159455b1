import { useLibrary } from '@/context/stores';
import type { Library } from '@/domain/records';
import { findLiveRecord } from '@/domain/selectors';
import { useExitWhen } from './useExitWhen';
import { useLastDefined } from './useLastDefined';

/** Returns the record that a screen shows, and leaves the screen once it is deleted. */
export function useScreenRecord<Versioned extends { deleted: boolean }>(
  selectTable: (library: Library) => ReadonlyMap<string, Versioned>,
  id: string,
): Versioned | null {
  const record = useLibrary((library) => findLiveRecord(selectTable(library), id));
  useExitWhen(!record);
  return useLastDefined(record);
}

import { useStore } from 'zustand';
import type { Sticker } from '@/domain/records';
import type { SelectionStore } from '../utils/selectionStore';

/** Returns the selected ones among `listedStickers`, so no action reaches a hidden sticker. */
export function useSelectedStickers(
  selection: SelectionStore,
  listedStickers: readonly Sticker[],
): Sticker[] {
  const selectedIds = useStore(selection, (state) => state.selectedIds);
  return listedStickers.filter((sticker) => selectedIds.has(sticker.id));
}

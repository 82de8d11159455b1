import { createStore } from 'zustand/vanilla';
import type { Sticker } from '@/domain/records';

interface SelectionState {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
}

export function areAllSelected({ selectedIds }: SelectionState, stickers: readonly Sticker[]) {
  return stickers.every((sticker) => selectedIds.has(sticker.id));
}

/** Each cell subscribes to its own ID, so a change renders only the cells that it affects. */
export function createSelectionStore({ isSelecting = false } = {}) {
  const store = createStore<SelectionState>(() => ({ isSelecting, selectedIds: new Set() }));
  return {
    ...store,
    startSelecting: (): void => store.setState({ isSelecting: true }),
    stopSelecting: (): void => store.setState({ isSelecting: false, selectedIds: new Set() }),
    /** Deselects `stickers` if all of them are selected, and otherwise selects them. */
    toggleStickers(stickers: readonly Sticker[]): void {
      const shouldDeselect = areAllSelected(store.getState(), stickers);
      const selectedIds = new Set(store.getState().selectedIds);
      for (const { id } of stickers) {
        if (shouldDeselect) selectedIds.delete(id);
        else selectedIds.add(id);
      }
      store.setState({ isSelecting: true, selectedIds });
    },
  };
}

export type SelectionStore = ReturnType<typeof createSelectionStore>;

import { useEffect, useReducer } from 'react';
import { useStores } from '@/context/stores';
import { createHistory } from '@/domain/history';
import type { StickerStyle } from '@/domain/records';
import { reduceStyleHistory } from '../utils/styleHistory';

/** The style being edited. Every change is stored in the draft, so it survives the process. */
export function useStyleHistory(initialStyle: StickerStyle) {
  const { draft } = useStores();
  const [history, dispatch] = useReducer(reduceStyleHistory, {
    ...createHistory(initialStyle),
    openGroup: null,
  });
  const style = history.present;

  useEffect(() => {
    // After a failed write the style stays on screen, and a save reports its own failure.
    if (draft.getState().draft?.style !== style) draft.updateDraft({ style }).catch(console.warn);
  }, [draft, style]);

  return {
    style,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    changeStyle: (fields: Partial<StickerStyle>, group: string | null = null) =>
      dispatch({ type: 'change', fields, group }),
    closeGroup: () => dispatch({ type: 'closeGroup' }),
    undoChange: () => dispatch({ type: 'undo' }),
    redoChange: () => dispatch({ type: 'redo' }),
  };
}

export type StyleControls = ReturnType<typeof useStyleHistory>;

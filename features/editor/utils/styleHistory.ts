import { pushState, redoStep, undoStep, type History } from '@/domain/history';
import type { StickerStyle } from '@/domain/records';
import { areStylesEqual } from '@/domain/style';

export interface StyleHistory extends History<StickerStyle> {
  /** The control whose further changes join the latest undo step. */
  openGroup: string | null;
}

export type StyleAction =
  | { type: 'change'; fields: Partial<StickerStyle>; group: string | null }
  | { type: 'closeGroup' | 'undo' | 'redo' };

/** Consecutive changes of one `group`, such as a drag or a typed phrase, are one undo step. */
export function reduceStyleHistory(history: StyleHistory, action: StyleAction): StyleHistory {
  switch (action.type) {
    case 'change': {
      const style = { ...history.present, ...action.fields };
      if (areStylesEqual(style, history.present)) return history;
      return action.group !== null && action.group === history.openGroup
        ? { ...history, present: style }
        : { ...pushState(history, style), openGroup: action.group };
    }
    case 'closeGroup':
      return { ...history, openGroup: null };
    case 'undo':
      return { ...undoStep(history), openGroup: null };
    case 'redo':
      return { ...redoStep(history), openGroup: null };
  }
}

import type { StylePreviews } from '@/imaging/rendering/stylePreviews';
import type { StyleControls } from '../hooks/useStyleHistory';

export interface PanelProps extends Pick<StyleControls, 'style' | 'changeStyle' | 'closeGroup'> {
  /** Undefined while the cutout loads. */
  stylePreviews: StylePreviews | undefined;
  isKeyboardVisible: boolean;
}

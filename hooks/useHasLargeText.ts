import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants';

/** Returns whether the system text scale is too large for text in narrow columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE.bar;
}

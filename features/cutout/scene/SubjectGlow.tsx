import { Blur, ColorMatrix, Group, Paint } from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Viewport } from '../utils/viewport';

/**
 * `blurRadius` is in screen points. `gain` multiplies the blurred alpha: from 2 up, the glow starts
 * as a solid line. `brightness` is 1 for white and 0 for black.
 */
const GLOW_STYLES = {
  hairline: { blurRadius: 0.8, gain: 2, brightness: 1 },
  rim: { blurRadius: 1.2, gain: 3.5, brightness: 1 },
  halo: { blurRadius: 10, gain: 0.7, brightness: 1 },
  flare: { blurRadius: 7, gain: 3.2, brightness: 1 },
  shadow: { blurRadius: 14, gain: 0.9, brightness: 0 },
};

/** `children` draw the coverage, in photo pixels. */
interface SubjectGlowProps extends PropsWithChildren {
  variant: keyof typeof GLOW_STYLES;
  viewport: SharedValue<Viewport>;
}

/** Spreads the coverage beyond its contour, by the same distance at every zoom. */
export function SubjectGlow({ variant, viewport, children }: SubjectGlowProps) {
  const { blurRadius, gain, brightness } = GLOW_STYLES[variant];
  const blur = useDerivedValue(() => blurRadius / viewport.get().scale);
  const colorRow = [0, 0, 0, 0, brightness];
  const matrix = [...colorRow, ...colorRow, ...colorRow, 0, 0, 0, gain, 0];
  const paint = (
    <Paint>
      <Blur blur={blur} mode="decal" />
      <ColorMatrix matrix={matrix} />
    </Paint>
  );
  return <Group layer={paint}>{children}</Group>;
}

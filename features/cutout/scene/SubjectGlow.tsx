import { Blur, ColorMatrix, Fill, Group, Paint, SweepGradient } from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Point } from '@/domain/geometry';
import type { Viewport } from '../utils/viewport';

const HIGHLIGHT_TURN_COUNT = 1.5;
// A bright head with a long tail.
const HIGHLIGHT_COLORS = ['#FFFFFF00', '#FFFFFF00', '#FFE3C2B0', '#FFFFFFFF', '#FFFFFF00'];
const HIGHLIGHT_POSITIONS = [0, 0.5, 0.8, 0.95, 1];

/** `children` draw the coverage, in photo pixels. */
interface GlowProps extends PropsWithChildren {
  viewport: SharedValue<Viewport>;
}

interface BlurredCoverageProps extends GlowProps {
  /** In screen points. */
  blurRadius: number;
  /** Multiplies the blurred alpha. Above 2, the glow starts as a solid line. */
  gain: number;
}

export function BlurredCoverage({ viewport, blurRadius, gain, children }: BlurredCoverageProps) {
  const blur = useDerivedValue(() => blurRadius / viewport.get().scale);
  const whiteMatrix = [0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, gain, 0];
  const paint = (
    <Paint>
      <Blur blur={blur} mode="decal" />
      <ColorMatrix matrix={whiteMatrix} />
    </Paint>
  );
  return <Group layer={paint}>{children}</Group>;
}

interface ContourHighlightProps extends GlowProps {
  center: Point;
  progress: SharedValue<number>;
}

/** A light that travels around the contour, and is invisible when `progress` is 0 or 1. */
export function ContourHighlight({ viewport, center, progress, children }: ContourHighlightProps) {
  const opacity = useDerivedValue(() => Math.min(1, 6 * progress.get(), 4 * (1 - progress.get())));
  const rotation = useDerivedValue(() => [
    { rotate: 2 * Math.PI * (HIGHLIGHT_TURN_COUNT * progress.get() - 0.5) },
  ]);
  return (
    <Group layer={<Paint opacity={opacity} />}>
      <BlurredCoverage viewport={viewport} blurRadius={6} gain={3.2}>
        {children}
      </BlurredCoverage>
      <Fill blendMode="srcIn">
        <SweepGradient
          c={center}
          origin={center}
          transform={rotation}
          colors={HIGHLIGHT_COLORS}
          positions={HIGHLIGHT_POSITIONS}
        />
      </Fill>
    </Group>
  );
}

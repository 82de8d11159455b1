import {
  Fill,
  Group,
  LinearGradient,
  Paint,
  Rect as SkiaRect,
  SweepGradient,
} from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { interpolate, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { Point, Rect } from '@/domain/geometry';
import type { LiftAnimation } from '../hooks/useLiftAnimation';
import type { Viewport } from '../utils/viewport';
import { SubjectGlow } from './SubjectGlow';

const SHADOW_OFFSET = 14;
const HIGHLIGHT_TURN_COUNT = 1.5;
// A white head with a long peach tail.
const HIGHLIGHT_COLORS = ['#E8A87C00', '#E8A87C00', '#FFD9B0A0', '#FFFFFFFF', '#FFFFFF00'];
const HIGHLIGHT_POSITIONS = [0, 0.5, 0.78, 0.94, 1];
const SHEEN_COLORS = ['#FFFFFF00', '#FFFFFF70', '#FFFFFF00'];
/** The share of the highlight's progress in which the sheen crosses the subject. */
const SHEEN_END_PROGRESS = 0.55;

/** `children` draw the coverage, in photo pixels. */
interface LiftGlowProps extends PropsWithChildren {
  lift: LiftAnimation;
  viewport: SharedValue<Viewport>;
  center: Point;
}

/** Below the subject: a halo at rest, a shadow while raised, and the traveling highlight. */
export function LiftGlow({ lift, viewport, center, children }: LiftGlowProps) {
  const { elevation, highlightProgress } = lift;
  const shadowTransform = useDerivedValue(() => [
    { translateY: (SHADOW_OFFSET * elevation.get()) / viewport.get().scale },
  ]);
  const haloOpacity = useDerivedValue(() =>
    interpolate(highlightProgress.get(), [0.75, 1], [0, 1], 'clamp'),
  );
  const highlightOpacity = useDerivedValue(() =>
    interpolate(highlightProgress.get(), [0, 0.05, 0.8, 1], [0, 1, 1, 0]),
  );
  const highlightRotation = useDerivedValue(() => [
    { rotate: 2 * Math.PI * (HIGHLIGHT_TURN_COUNT * highlightProgress.get() - 0.5) },
  ]);

  // Skia skips a layer whose opacity is 0, so only the halo costs anything at rest.
  return (
    <>
      <Group layer={<Paint opacity={haloOpacity} />}>
        <SubjectGlow variant="halo" viewport={viewport}>
          {children}
        </SubjectGlow>
      </Group>
      <Group layer={<Paint opacity={highlightOpacity} />} transform={shadowTransform}>
        <SubjectGlow variant="shadow" viewport={viewport}>
          {children}
        </SubjectGlow>
      </Group>
      <Group layer={<Paint opacity={highlightOpacity} />}>
        <SubjectGlow variant="flare" viewport={viewport}>
          {children}
        </SubjectGlow>
        <Fill blendMode="srcIn">
          <SweepGradient
            c={center}
            origin={center}
            transform={highlightRotation}
            colors={HIGHLIGHT_COLORS}
            positions={HIGHLIGHT_POSITIONS}
          />
        </Fill>
      </Group>
    </>
  );
}

/** A band of light that crosses the current layer diagonally, as over a glossy sticker. */
export function LiftSheen({ lift, bounds }: { lift: LiftAnimation; bounds: Rect }) {
  const { highlightProgress } = lift;
  // Along the diagonal of a square with the same width plus height as `bounds`.
  const diagonalLength = (bounds.width + bounds.height) / 2;
  const bandWidth = diagonalLength / 3;
  const start = useDerivedValue(() => {
    const range = [-bandWidth, diagonalLength];
    const offset = interpolate(highlightProgress.get(), [0, SHEEN_END_PROGRESS], range, 'clamp');
    return { x: bounds.x + offset, y: bounds.y + offset };
  });
  const end = useDerivedValue(() => ({
    x: start.get().x + bandWidth,
    y: start.get().y + bandWidth,
  }));
  return (
    <SkiaRect rect={bounds} blendMode="srcATop">
      <LinearGradient start={start} end={end} colors={SHEEN_COLORS} />
    </SkiaRect>
  );
}

import { Circle, Group, Path } from '@shopify/react-native-skia';
import { useDerivedValue, withTiming } from 'react-native-reanimated';
import { SWATCH_COLORS } from '@/constants';
import type { Hold } from '../hooks/useHoldGesture';

/** Large enough to show around a thumb. */
export const HOLD_RING_RADIUS = 44;
const RING_WIDTH = 5;
const HALF_CIRCLE = `A${HOLD_RING_RADIUS} ${HOLD_RING_RADIUS} 0 0 1`;
const [TOP, BOTTOM] = [`0 ${-HOLD_RING_RADIUS}`, `0 ${HOLD_RING_RADIUS}`];
/** Clockwise from the top. */
const RING_PATH = `M${TOP} ${HALF_CIRCLE} ${BOTTOM} ${HALF_CIRCLE} ${TOP}`;

/** The ring that fills under the finger during a hold. */
export function HoldRing({ hold: { position, progress, isPressed } }: { hold: Hold }) {
  const opacity = useDerivedValue(() => withTiming(isPressed.get() ? 1 : 0, { duration: 160 }));
  const transform = useDerivedValue(() => [
    { translateX: position.get().x },
    { translateY: position.get().y },
    { scale: 0.8 + 0.2 * opacity.get() },
  ]);

  return (
    <Group transform={transform} opacity={opacity}>
      <Circle cx={0} cy={0} r={HOLD_RING_RADIUS} color="rgba(255, 255, 255, 0.18)" />
      <Path
        path={RING_PATH}
        style="stroke"
        strokeWidth={RING_WIDTH + 4}
        color="rgba(0, 0, 0, 0.35)"
      />
      <Path
        path={RING_PATH}
        end={progress}
        style="stroke"
        strokeWidth={RING_WIDTH}
        strokeCap="round"
        color={SWATCH_COLORS.white}
      />
    </Group>
  );
}

import { Circle, Fill, Group } from '@shopify/react-native-skia';
import type { PropsWithChildren } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { DARK_COLORS, SWATCH_COLORS } from '@/constants';
import { clampNumber, type Point, type Size } from '@/domain/geometry';
import { getMagnifierCenter, MAGNIFIER_RADIUS } from '../utils/magnifierLayout';

const MAGNIFICATION = { min: 1.25, max: 2.5 };
/** The share of the lens that the brush fills, which leaves the edge around it visible. */
const BRUSH_SHARE = 0.5;
const OFF_STAGE: Point = { x: -1000, y: -1000 };
const LENS_SIDE = 2 * MAGNIFIER_RADIUS;
const LENS_CLIP = {
  rect: { x: -MAGNIFIER_RADIUS, y: -MAGNIFIER_RADIUS, width: LENS_SIDE, height: LENS_SIDE },
  rx: MAGNIFIER_RADIUS,
  ry: MAGNIFIER_RADIUS,
};

function OutlinedRing({ radius, width }: { radius: number; width: number }) {
  return (
    <Group style="stroke">
      <Circle cx={0} cy={0} r={radius} strokeWidth={width + 2} color="rgba(0, 0, 0, 0.4)" />
      <Circle cx={0} cy={0} r={radius} strokeWidth={width} color={SWATCH_COLORS.white} />
    </Group>
  );
}

/** `children` draw the stage, in screen points. */
interface MagnifierProps extends PropsWithChildren {
  finger: SharedValue<Point | null>;
  brushSize: number;
  stageSize: Size;
}

/** Outlines the brush, and shows what the finger hides. Without a finger it is off the stage. */
export function Magnifier({ finger, brushSize, stageSize, children }: MagnifierProps) {
  const magnification = clampNumber(
    (BRUSH_SHARE * LENS_SIDE) / brushSize,
    MAGNIFICATION.min,
    MAGNIFICATION.max,
  );
  const brushTransform = useDerivedValue(() => {
    const { x, y } = finger.get() ?? OFF_STAGE;
    return [{ translateX: x }, { translateY: y }];
  });
  const lensTransform = useDerivedValue(() => {
    const position = finger.get();
    const { x, y } = position ? getMagnifierCenter(position, stageSize) : OFF_STAGE;
    return [{ translateX: x }, { translateY: y }];
  });
  const contentTransform = useDerivedValue(() => {
    const { x, y } = finger.get() ?? OFF_STAGE;
    return [{ scale: magnification }, { translateX: -x }, { translateY: -y }];
  });

  return (
    <>
      <Group transform={brushTransform}>
        <OutlinedRing radius={brushSize / 2} width={1.5} />
      </Group>
      <Group transform={lensTransform}>
        <Group clip={LENS_CLIP}>
          <Fill color={DARK_COLORS.background} />
          <Group transform={contentTransform}>{children}</Group>
        </Group>
        <OutlinedRing radius={(brushSize / 2) * magnification} width={1} />
        <OutlinedRing radius={MAGNIFIER_RADIUS} width={3} />
      </Group>
    </>
  );
}

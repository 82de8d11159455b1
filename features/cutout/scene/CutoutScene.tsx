import { FilterMode, Group, Image, MipmapMode, Paint } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useDerivedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Size } from '@/domain/geometry';
import { runAfterDraw } from '@/imaging/scheduling';
import type { Brush } from '../config/tools';
import type { LiveStroke } from '../hooks/useBrushGesture';
import type { LiftAnimation } from '../hooks/useLiftAnimation';
import type { CutoutSession, CutoutState } from '../session/cutoutSession';
import type { Viewport } from '../utils/viewport';
import { LiftGlow, LiftSheen } from './LiftEffects';
import { Magnifier } from './Magnifier';
import { StrokePaths } from './StrokePaths';
import { SubjectGlow } from './SubjectGlow';

const LIFT_GROWTH = 0.05;
/** Brushing needs to see more of what is outside the mask. */
const DIMMED_OPACITY = { select: 0.28, brush: 0.36 };
const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Nearest };

interface CutoutSceneProps {
  session: CutoutSession;
  state: CutoutState;
  stageSize: Size;
  viewport: SharedValue<Viewport>;
  brush: Brush | null;
  liveStroke: LiveStroke;
  lift: LiftAnimation;
  isPreviewing: boolean;
}

/** Draws the dimmed photo, the glow and the subject. Skia's renderer provides no app context. */
export function CutoutScene({
  session,
  state: { mask, maskBounds, pendingStrokes },
  stageSize,
  viewport,
  brush,
  liveStroke,
  lift,
  isPreviewing,
}: CutoutSceneProps) {
  const photoRect = { x: 0, y: 0, ...session.photoSize };
  const { x, y, width, height } = maskBounds ?? photoRect;
  const center = { x: x + width / 2, y: y + height / 2 };
  const isDimmed = maskBounds !== null || brush !== null;
  const isLifted = maskBounds !== null && !brush && !isPreviewing;
  const photoOpacity = isDimmed ? DIMMED_OPACITY[brush ? 'brush' : 'select'] : 1;
  const { elevation } = lift;

  const backgroundOpacity = useDerivedValue(() =>
    withTiming(isPreviewing ? 0 : photoOpacity, { duration: 400 }),
  );
  const photoTransform = useDerivedValue(() => [
    { translateX: viewport.get().x },
    { translateY: viewport.get().y },
    { scale: viewport.get().scale },
  ]);
  const liftTransform = useDerivedValue(() => [{ scale: 1 + LIFT_GROWTH * elevation.get() }]);

  // These effects run after Skia's own commit, which is later than that of the screen.
  useEffect(() => runAfterDraw(() => session.disposeOlderMasks(mask)), [mask, session]);
  useEffect(() => {
    scheduleOnUI(() => {
      if (!liveStroke.finger.get()) liveStroke.points.set([]);
    });
  }, [liveStroke, pendingStrokes]);

  const coverage = (
    <Group clip={photoRect}>
      <Image image={mask} rect={photoRect} sampling={SAMPLING} />
      <StrokePaths
        pendingStrokes={pendingStrokes}
        brush={brush}
        liveStroke={liveStroke}
        viewport={viewport}
      />
    </Group>
  );

  const content = (
    <Group transform={photoTransform}>
      <Image
        image={session.photo}
        rect={photoRect}
        sampling={SAMPLING}
        opacity={backgroundOpacity}
      />
      <Group transform={liftTransform} origin={center}>
        {isLifted && (
          <LiftGlow lift={lift} viewport={viewport} center={center}>
            {coverage}
          </LiftGlow>
        )}
        {isDimmed && !isPreviewing && (
          <SubjectGlow variant={brush ? 'hairline' : 'rim'} viewport={viewport}>
            {coverage}
          </SubjectGlow>
        )}
        <Group layer={<Paint />}>
          {coverage}
          <Image image={session.photo} rect={photoRect} sampling={SAMPLING} blendMode="srcIn" />
          {isLifted && <LiftSheen lift={lift} bounds={maskBounds} />}
        </Group>
      </Group>
    </Group>
  );

  return (
    <>
      {content}
      {brush && (
        <Magnifier finger={liveStroke.finger} brushSize={brush.size} stageSize={stageSize}>
          {content}
        </Magnifier>
      )}
    </>
  );
}

import { Canvas } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Checkerboard } from '@/components/Checkerboard';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants';
import type { Size } from '@/domain/geometry';
import type { BrushStroke } from '@/imaging/segmentation';
import type { Brush } from '../config/tools';
import { useBrushGesture } from '../hooks/useBrushGesture';
import { useHoldGesture } from '../hooks/useHoldGesture';
import { useLiftAnimation } from '../hooks/useLiftAnimation';
import type { SubjectSelection } from '../hooks/useSubjectSelection';
import { useViewport } from '../hooks/useViewport';
import { CutoutScene } from '../scene/CutoutScene';
import { HoldRing } from '../scene/HoldRing';
import type { CutoutSession } from '../session/cutoutSession';
import { SearchPulse } from './SearchPulse';

interface CutoutStageProps {
  session: CutoutSession;
  selection: SubjectSelection;
  size: Size;
  /** Null while the select tool is active. */
  brush: Brush | null;
  isPreviewing: boolean;
  onStroke(stroke: BrushStroke): void;
}

/** The photo with its mask, and the gestures on it. */
export function CutoutStage({
  session,
  selection,
  size,
  brush,
  isPreviewing,
  onStroke,
}: CutoutStageProps) {
  const { t } = useTranslation();
  const state = useStore(session.store);
  const { photoSize } = session;
  const { viewport, isZoomed, toggleZoom, ...zooming } = useViewport(
    photoSize,
    size,
    brush ? 2 : 1,
  );
  const brushing = useBrushGesture({ brush, viewport, photoSize, onStroke });
  const holding = useHoldGesture({
    isEnabled: !brush && !selection.searchPoint,
    viewport,
    photoSize,
    onHold: selection.selectSubject,
  });
  const lift = useLiftAnimation(selection.liftCount, !brush);

  return (
    <>
      {isPreviewing && <Checkerboard style={StyleSheet.absoluteFill} />}
      <GestureDetector
        gesture={Gesture.Simultaneous(zooming.gesture, brushing.gesture, holding.gesture)}
      >
        <View
          accessible
          role="img"
          aria-label={t('cutout.photo')}
          accessibilityActions={[
            { name: 'selectMainSubject', label: t('cutout.selectMainSubject') },
          ]}
          onAccessibilityAction={() => selection.selectMainSubject()}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Canvas style={styles.canvas}>
            <CutoutScene
              session={session}
              state={state}
              stageSize={size}
              viewport={viewport}
              brush={brush}
              liveStroke={brushing.liveStroke}
              lift={lift}
              isPreviewing={isPreviewing}
            />
            <HoldRing hold={holding.hold} />
          </Canvas>
        </View>
      </GestureDetector>
      {selection.searchPoint && <SearchPulse point={selection.searchPoint} viewport={viewport} />}
      <IconButton
        icon={isZoomed ? 'minimize-2' : 'zoom-in'}
        label={t(isZoomed ? 'cutout.fitPhoto' : 'cutout.zoomIn')}
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
  zoomButton: { position: 'absolute', bottom: SPACING.sm, right: SPACING.md },
});

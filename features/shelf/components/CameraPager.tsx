import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { useLibrary, useStores } from '@/context/stores';
import type { Camera } from '@/domain/records';
import { selectCameras } from '@/domain/selectors';
import { PageDots } from './PageDots';

const PAGING_DISTANCE = 56;
/** Seconds of the release velocity that count toward `PAGING_DISTANCE`. */
const FLING_SECONDS = 0.1;
const EDGE_RESISTANCE = 0.25;
const STAGE_ASPECT_RATIO = 1.1;
const SLIDE_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

/**
 * Pages by sliding one child and swapping its camera, because each GL canvas is a context of its
 * own. The paging gesture is on a sibling behind the child, so it never sees a drag on the model.
 */
export function CameraPager({ camera, children }: PropsWithChildren<{ camera: Camera }>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { preferences } = useStores();
  const { width } = useSafeAreaFrame();
  const cameras = useLibrary(selectCameras);
  const cameraCount = cameras.length;
  const pageIndex = cameras.findIndex(({ id }) => id === camera.id);
  const previousPageIndex = useRef(pageIndex);
  const offset = useSharedValue(0);

  useEffect(() => {
    const direction = Math.sign(pageIndex - previousPageIndex.current);
    previousPageIndex.current = pageIndex;
    if (direction === 0) return;
    const jumpToEdge = withTiming(direction * width * 0.8, { duration: 0 });
    offset.set(withSequence(jumpToEdge, withTiming(0, SLIDE_TIMING)));
  }, [offset, pageIndex, width]);

  function showPage(index: number) {
    haptics.playHaptic('selection');
    preferences.selectCamera(cameras[index].id);
  }

  const pagingGesture = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => {
      const targetIndex = pageIndex - Math.sign(translationX);
      const hasTarget = targetIndex >= 0 && targetIndex < cameraCount;
      offset.set(hasTarget ? translationX : translationX * EDGE_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * FLING_SECONDS;
      const targetIndex = pageIndex - Math.sign(distance);
      const hasTarget = targetIndex >= 0 && targetIndex < cameraCount;
      if (hasTarget && Math.abs(distance) > PAGING_DISTANCE) scheduleOnRN(showPage, targetIndex);
      else offset.set(withTiming(0, SLIDE_TIMING));
    })
    .withTestId('paging-gesture');

  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) / width),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <View style={styles.pager}>
      <GestureDetector gesture={pagingGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <Animated.View style={[styles.stage, { height: width / STAGE_ASPECT_RATIO }, slideStyle]}>
        {children}
      </Animated.View>
      <View style={styles.captionRow}>
        <View style={styles.arrowSlot}>
          {pageIndex > 0 && (
            <IconButton
              icon="chevron-left"
              label={t('shelf.previousCamera')}
              variant="plain"
              onPress={() => showPage(pageIndex - 1)}
            />
          )}
        </View>
        <View style={styles.caption}>
          <Text role="heading" aria-live="polite" variant="heading" numberOfLines={1} isInBar>
            {camera.name}
          </Text>
          <PageDots pageIndex={pageIndex} pageCount={cameraCount} />
        </View>
        <View style={styles.arrowSlot}>
          {pageIndex < cameraCount - 1 && (
            <IconButton
              icon="chevron-right"
              label={t('shelf.nextCamera')}
              variant="plain"
              onPress={() => showPage(pageIndex + 1)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  stage: { flexShrink: 1 },
  captionRow: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  arrowSlot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, pointerEvents: 'box-none' },
  caption: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    pointerEvents: 'none',
  },
});

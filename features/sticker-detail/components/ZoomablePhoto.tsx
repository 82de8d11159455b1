import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants';
import { fitRect, type Size } from '@/domain/geometry';
import { useViewport } from '@/features/cutout/hooks/useViewport';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const PAN_FINGER_COUNT = 1;

interface ZoomablePhotoProps {
  uri: string;
  onError(): void;
}

function PhotoStage({ uri, onError, stageSize }: ZoomablePhotoProps & { stageSize: Size }) {
  const { t } = useTranslation();
  const [photoSize, setPhotoSize] = useState(stageSize);
  // The view is laid out at its fitted size: one of 4096 points would exceed a GPU texture.
  const fittedSize = useMemo(() => {
    const { width, height } = fitRect(photoSize, { ...stageSize, x: 0, y: 0 });
    return { width, height };
  }, [photoSize, stageSize]);
  const { viewport, gesture, isZoomed, toggleZoom } = useViewport(
    fittedSize,
    stageSize,
    PAN_FINGER_COUNT,
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SPACING.xl)
    .runOnJS(true)
    .onStart(toggleZoom);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(gesture, doubleTap)}>
        <View style={StyleSheet.absoluteFill} collapsable={false}>
          <Animated.View
            accessible
            role="img"
            aria-label={t('detail.original.title')}
            style={[styles.photo, fittedSize, zoomStyle]}
          >
            <Image
              source={uri}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={({ source: { width, height } }) => setPhotoSize({ width, height })}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? 'minimize-2' : 'zoom-in'}
        label={t(isZoomed ? 'detail.original.zoomOut' : 'detail.original.zoomIn')}
        onPress={toggleZoom}
        style={styles.button}
      />
    </>
  );
}

/** Zooms with a pinch, a double tap or its button, and pans with a drag. */
export function ZoomablePhoto(props: ZoomablePhotoProps) {
  const [stageSize, updateStageSize] = useLayoutSize();
  return (
    <View style={styles.stage} onLayout={updateStageSize}>
      {stageSize && <PhotoStage {...props} stageSize={stageSize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  photo: { transformOrigin: 'top left' },
  button: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});

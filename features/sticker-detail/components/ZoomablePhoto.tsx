import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants';
import type { Point, Size } from '@/domain/geometry';
import { clampOffset, FITTED_ZOOM, MAX_SCALE, scaleZoom } from '../utils/photoZoom';

const BUTTON_ZOOM_FACTOR = 2;
const DOUBLE_TAP_SCALE = 3;
const UNMEASURED_SIZE = { width: 1, height: 1 };

/** Zooms with a pinch, a double tap or its buttons, and pans with a drag. */
export function ZoomablePhoto({ uri, onError }: { uri: string; onError(): void }) {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<Size>(UNMEASURED_SIZE);
  const [viewport, setViewport] = useState<Size>(UNMEASURED_SIZE);
  const zoom = useSharedValue(FITTED_ZOOM);
  const center = { x: viewport.width / 2, y: viewport.height / 2 };

  const getScaledZoom = (factor: number, focus: Point) => {
    'worklet';
    return clampOffset(scaleZoom(zoom.get(), factor, focus, viewport), photo, viewport);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(getScaledZoom(scaleChange, { x: focalX, y: focalY }));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = zoom.get();
        zoom.set(clampOffset({ x: x + changeX, y: y + changeY, scale }, photo, viewport));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SPACING.xl)
      .onStart(({ x, y }) => {
        const factor = zoom.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;
        zoom.set(withTiming(getScaledZoom(factor, { x, y })));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View style={styles.layer} collapsable={false}>
          <Animated.View
            accessible
            role="img"
            aria-label={t('detail.original.title')}
            style={[styles.layer, zoomStyle]}
          >
            <Image
              source={uri}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onLoad={({ source: { width, height } }) => setPhoto({ width, height })}
              onError={onError}
              style={styles.layer}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="zoom-out"
          label={t('detail.original.zoomOut')}
          onPress={() => zoom.set(withTiming(getScaledZoom(1 / BUTTON_ZOOM_FACTOR, center)))}
        />
        <IconButton
          icon="zoom-in"
          label={t('detail.original.zoomIn')}
          onPress={() => zoom.set(withTiming(getScaledZoom(BUTTON_ZOOM_FACTOR, center)))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  layer: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});

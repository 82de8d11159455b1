import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/domain/geometry';
import { fitViewport, panViewport, zoomViewport } from '../utils/viewport';

const BUTTON_ZOOM = 3;
const ZOOMED_THRESHOLD = 1.02;

/** Pinch zoom and panning on the UI thread. Panning takes `panFingerCount` fingers or more. */
export function useViewport(photoSize: Size, stageSize: Size, panFingerCount: number) {
  const fitted = useMemo(() => fitViewport(photoSize, stageSize), [photoSize, stageSize]);
  const viewport = useSharedValue(fitted);
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => viewport.set(fitted), [fitted, viewport]);

  useAnimatedReaction(
    () => viewport.get().scale > fitted.scale * ZOOMED_THRESHOLD,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other one.
      if (numberOfPointers < 2) return;
      const focus = { x: focalX, y: focalY };
      viewport.set(zoomViewport(viewport.get(), scaleChange, focus, fitted, photoSize));
    });
    const pan = Gesture.Pan()
      .minPointers(panFingerCount)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, fitted, photoSize));
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [fitted, panFingerCount, photoSize, viewport]);

  function toggleZoom() {
    const center = { x: stageSize.width / 2, y: stageSize.height / 2 };
    const zoomed = zoomViewport(fitted, BUTTON_ZOOM, center, fitted, photoSize);
    viewport.set(withTiming(isZoomed ? fitted : zoomed));
  }

  return { viewport, gesture, isZoomed, toggleZoom };
}

import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '@/domain/geometry';
import { fitViewport, panViewport, zoomViewport } from '../utils/viewport';

const BUTTON_ZOOM = 3;
const ZOOMED_THRESHOLD = 1.02;

/** Pinch zoom and panning on the UI thread. Panning takes `panFingerCount` fingers or more. */
export function useViewport(photoSize: Size, stageSize: Size, panFingerCount: number) {
  const fitted = useMemo(() => fitViewport(photoSize, stageSize), [photoSize, stageSize]);
  const viewport = useSharedValue(fitted);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => viewport.set(fitted), [fitted, viewport]);

  useAnimatedReaction(
    () => viewport.get().scale > fitted.scale * ZOOMED_THRESHOLD,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('pinch')
      // The event's own focal point has no common origin across platforms, and it jumps when a
      // finger lifts.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (second) focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange }) => {
        viewport.set(zoomViewport(viewport.get(), scaleChange, focus.get(), fitted, photoSize));
      });
    const pan = Gesture.Pan()
      .minPointers(panFingerCount)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, fitted, photoSize));
      });
    return Gesture.Simultaneous(pinch, pan);
  }, [fitted, focus, panFingerCount, photoSize, viewport]);

  function toggleZoom() {
    const center = { x: stageSize.width / 2, y: stageSize.height / 2 };
    const zoomed = zoomViewport(fitted, BUTTON_ZOOM, center, fitted, photoSize);
    viewport.set(withTiming(isZoomed ? fitted : zoomed));
  }

  return { viewport, gesture, isZoomed, toggleZoom };
}

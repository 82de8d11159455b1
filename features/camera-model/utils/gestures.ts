import { Gesture } from 'react-native-gesture-handler';
import type { Point } from '@/domain/geometry';
import type { Orbit } from './Orbit';

// three draws on the JavaScript thread, so these callbacks run there and are not worklets.

const MAX_TAP_DISTANCE = 10;

export function createRotationGesture(orbit: Orbit) {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(() => orbit.stopMotion())
    .onChange(({ changeX, changeY }) => orbit.dragBy(changeX, changeY))
    .onEnd(({ velocityX }, isCompleted) => {
      if (isCompleted) orbit.startInertia(velocityX);
    });
}

export function createZoomGesture(orbit: Orbit) {
  return Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => orbit.zoomBy(scaleChange));
}

export function createTapGesture(onTap: (point: Point) => void) {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) onTap({ x, y });
    });
}

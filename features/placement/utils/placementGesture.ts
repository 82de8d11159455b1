import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '@/constants';
import type { Point } from '@/domain/geometry';
import type { Placement } from '@/domain/records';
import type { CameraScene } from '@/features/camera-model/scene/CameraScene';
import { createTapGesture } from '@/features/camera-model/utils/gestures';
import type { Orbit } from '@/features/camera-model/utils/Orbit';
import { adjustPlacement } from './adjustments';

interface GestureContext {
  stickerId: string;
  placement: Placement;
  scene: CameraScene | null;
  orbit: Orbit;
  /** Called when a gesture that changed the placement ends. */
  onCommit(placement: Placement): void;
}

/** Outlives the gesture objects, which each render replaces. */
export interface GestureState {
  /** The placement during a gesture, until it is committed. */
  pendingPlacement?: Placement;
  /** From the finger to the sticker's center. Undefined if the drag rotates the camera. */
  grabOffset?: Point;
}

/** Edits a placement by touch. A gesture redraws the decal directly, without a React render. */
export function createPlacementGesture(
  state: GestureState,
  { stickerId, placement, scene, orbit, onCommit }: GestureContext,
): ComposedGesture {
  const getPlacement = () => state.pendingPlacement ?? placement;

  const previewChange = (fields: Partial<Placement>) => {
    state.pendingPlacement = adjustPlacement(getPlacement(), fields);
    scene?.stickers.moveDecal(stickerId, state.pendingPlacement);
  };

  const commitChange = () => {
    if (state.pendingPlacement) onCommit(state.pendingPlacement);
    state.pendingPlacement = undefined;
  };

  const findGrabOffset = (point: Point) => {
    const center = scene?.projectLocation(placement);
    if (!center) return undefined;
    const offset = { x: center.x - point.x, y: center.y - point.y };
    const isNear = Math.hypot(offset.x, offset.y) < MIN_TOUCH_SIZE;
    return isNear || scene?.findStickerAt(point) === stickerId ? offset : undefined;
  };

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin((point) => {
      orbit.stopMotion();
      state.grabOffset = findGrabOffset(point);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      if (!scene || !state.grabOffset) return orbit.dragBy(changeX, changeY);
      previewChange(
        scene.findLocationAt({ x: x + state.grabOffset.x, y: y + state.grabOffset.y }).location,
      );
    })
    .onEnd(({ velocityX }, isCompleted) => {
      if (isCompleted && !state.grabOffset) orbit.startInertia(velocityX);
      commitChange();
    });

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => previewChange({ scale: getPlacement().scale * scaleChange }))
    .onEnd(commitChange);

  const twistGesture = Gesture.Rotation()
    .runOnJS(true)
    .onChange(({ rotationChange }) =>
      previewChange({
        rotationDeg: getPlacement().rotationDeg + (rotationChange * 180) / Math.PI,
      }),
    )
    .onEnd(commitChange);

  const tapGesture = createTapGesture((point) => {
    const hit = scene?.findLocationAt(point);
    if (hit?.isOnBody) onCommit(adjustPlacement(placement, hit.location));
  });

  return Gesture.Race(Gesture.Simultaneous(dragGesture, pinchGesture, twistGesture), tapGesture);
}

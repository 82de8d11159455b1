import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useServices } from '@/context/services';
import type { Camera, Sticker } from '@/domain/records';
import { CameraCanvas } from './components/CameraCanvas';
import { useCameraView } from './hooks/useCameraView';
import { createRotationGesture, createTapGesture } from './utils/gestures';

interface CameraStageProps {
  camera: Camera;
  stickers: readonly Sticker[];
  onStickerPress?(stickerId: string): void;
  /** Turns the camera to this sticker's face, and lands the sticker with a spring and a haptic. */
  landingStickerId?: string;
  onLandingEnd?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The 3D camera with its decals. Dragging anywhere in this view rotates it. */
export function CameraStage({
  camera,
  onStickerPress,
  landingStickerId,
  onLandingEnd,
  ...canvasProps
}: CameraStageProps) {
  const { haptics } = useServices();
  const { orbit, scene, sceneRef, isMotionReduced } = useCameraView();
  const [hasFailed, setHasFailed] = useState(false);
  const [landedStickerId, setLandedStickerId] = useState<string>();

  const previousCamera = useRef(camera);
  useLayoutEffect(() => {
    const { id, sortIndex } = previousCamera.current;
    if (id !== camera.id) orbit.swingIn(camera.sortIndex < sortIndex ? -1 : 1);
    previousCamera.current = camera;
  }, [camera, orbit]);

  const hasLanded =
    landingStickerId !== undefined && (hasFailed || landedStickerId === landingStickerId);
  const reportLandingEnd = useEffectEvent(() => onLandingEnd?.());
  useEffect(() => {
    if (hasLanded) reportLandingEnd();
  }, [hasLanded]);

  const landing = useMemo(() => {
    if (landingStickerId === undefined || hasLanded) return undefined;
    return {
      stickerId: landingStickerId,
      isMotionReduced,
      onImpact: () => haptics.playHaptic('impact'),
      onEnd: () => setLandedStickerId(landingStickerId),
    };
  }, [landingStickerId, hasLanded, isMotionReduced, haptics]);

  const tapGesture = createTapGesture((point) => {
    const stickerId = scene?.findStickerAt(point);
    if (stickerId) onStickerPress?.(stickerId);
  });

  return (
    <CameraCanvas
      {...canvasProps}
      camera={camera}
      orbit={orbit}
      sceneRef={sceneRef}
      landing={landing}
      gesture={Gesture.Race(createRotationGesture(orbit), tapGesture)}
      onFailure={() => setHasFailed(true)}
    />
  );
}

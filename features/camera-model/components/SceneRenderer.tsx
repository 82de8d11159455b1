import { useFrame, useThree } from '@react-three/fiber';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type Ref } from 'react';
import type { CameraAppearance } from '@/domain/cameras';
import type { Sticker } from '@/domain/records';
import type { FileStorage } from '@/services/files/FileStorage';
import { CameraScene } from '../scene/CameraScene';
import type { LandingRequest } from '../scene/Landing';
import type { Orbit } from '../utils/Orbit';

export interface SceneContent {
  appearance: CameraAppearance;
  stickers: readonly Sticker[];
  /** Dims every other sticker. */
  selectedStickerId?: string;
  landing?: LandingRequest;
  orbit: Orbit;
  /** Null while there is no canvas. */
  sceneRef: Ref<CameraScene>;
}

const FIRST_FRAME_SECONDS = 1 / 60;
const MAX_FRAME_SECONDS = 0.2;
/** A native surface changes size after its view does, so a single frame could miss the change. */
const RESIZE_FRAME_COUNT = 3;

/** Runs inside the canvas: owns the scene, and draws it only when something has changed. */
export function SceneRenderer({
  appearance,
  stickers,
  selectedStickerId,
  landing,
  orbit,
  sceneRef,
  files,
}: SceneContent & { files: FileStorage }) {
  const { gl, invalidate, size } = useThree();
  const [scene] = useState(() => new CameraScene(gl, orbit, files, invalidate));
  const isAnimating = useRef(false);

  useImperativeHandle(sceneRef, () => scene, [scene]);
  useLayoutEffect(() => () => scene.dispose(), [scene]);
  useLayoutEffect(() => orbit.subscribe(invalidate), [orbit, invalidate]);
  useLayoutEffect(() => invalidate(RESIZE_FRAME_COUNT), [size.width, size.height, invalidate]);
  useLayoutEffect(() => scene.setAppearance(appearance), [scene, appearance]);
  useLayoutEffect(
    () => scene.stickers.setStickers(stickers, selectedStickerId),
    [scene, stickers, selectedStickerId],
  );
  useLayoutEffect(() => scene.setLanding(landing), [scene, landing]);

  // Priority 1 replaces fiber's own render call. After a pause, `delta` is the length of the pause.
  useFrame((_, delta) => {
    const seconds = isAnimating.current ? Math.min(delta, MAX_FRAME_SECONDS) : FIRST_FRAME_SECONDS;
    isAnimating.current = scene.drawFrame(size, seconds);
    if (isAnimating.current) invalidate();
  }, 1);

  return null;
}

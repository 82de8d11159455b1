import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraScene } from '../scene/CameraScene';
import { Orbit, type ViewTarget } from '../utils/Orbit';

/** Returns a screen's orbit, and its scene while the canvas has one. */
export function useCameraView(initialTarget: ViewTarget = { face: 'front', u: 0.5 }) {
  const isMotionReduced = useReducedMotion();
  const [orbit] = useState(() => new Orbit(initialTarget, isMotionReduced));
  const [scene, sceneRef] = useState<CameraScene | null>(null);
  return { orbit, scene, sceneRef, isMotionReduced };
}

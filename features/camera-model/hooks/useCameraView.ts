import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraFace } from '@/domain/records';
import type { CameraScene } from '../scene/CameraScene';
import { Orbit } from '../utils/Orbit';

/** Returns a screen's orbit, and its scene while the canvas has one. */
export function useCameraView(initialFace: CameraFace = 'front') {
  const isMotionReduced = useReducedMotion();
  const [orbit] = useState(() => new Orbit(initialFace, isMotionReduced));
  const [scene, sceneRef] = useState<CameraScene | null>(null);
  return { orbit, scene, sceneRef, isMotionReduced };
}

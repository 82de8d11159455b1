import { useCallback, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CameraScene } from '../scene/CameraScene';
import { Orbit, type ViewTarget } from '../utils/Orbit';

/** Returns a screen's orbit, and its scene while the canvas has one. */
export function useCameraView(initialTarget: ViewTarget = { face: 'front', u: 0.5 }) {
  const isMotionReduced = useReducedMotion();
  const [orbit] = useState(() => new Orbit(initialTarget, isMotionReduced));
  const [scene, setScene] = useState<CameraScene | null>(null);
  // When Android replaces the GL context, the new scene mounts before the old one unmounts.
  const sceneRef = useCallback((mountedScene: CameraScene | null) => {
    setScene(mountedScene);
    return () => setScene((current) => (current === mountedScene ? null : current));
  }, []);
  return { orbit, scene, sceneRef, isMotionReduced };
}

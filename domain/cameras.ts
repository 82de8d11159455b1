import { createId } from './ids';
import type { Camera } from './records';

export type CameraAppearance = Pick<Camera, 'bodyColor' | 'accentColor' | 'material'>;

/** New cameras cycle through these, so neighbors on the shelf differ. */
const INITIAL_APPEARANCES: CameraAppearance[] = [
  { bodyColor: '#8FA68B', accentColor: '#E8A87C', material: 'matte' },
  { bodyColor: '#D9A3B3', accentColor: '#5E705A', material: 'pastel' },
  { bodyColor: '#8FB8DE', accentColor: '#D9564A', material: 'gloss' },
  { bodyColor: '#F2D56B', accentColor: '#3C403D', material: 'gloss' },
  { bodyColor: '#3C403D', accentColor: '#E8A87C', material: 'metal' },
];

/** Creates a camera that sorts after `existingCameras`. The first one is the default camera. */
export function createCameraRecord(
  existingCameras: readonly Camera[],
  name: string,
  now: number,
): Camera {
  const sortIndex = Math.max(-1, ...existingCameras.map((camera) => camera.sortIndex)) + 1;
  return {
    ...INITIAL_APPEARANCES[sortIndex % INITIAL_APPEARANCES.length],
    id: createId(),
    name,
    sortIndex,
    isDefault: existingCameras.length === 0,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}

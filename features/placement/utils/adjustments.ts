import {
  findNearestLocation,
  getFaceLocation,
  getFacePoint,
  wrapFacePoint,
} from '@/domain/cameraSurface';
import { clampNumber, type Point } from '@/domain/geometry';
import { avoidLens } from '@/domain/placement';
import {
  MAX_PLACEMENT_SCALE,
  MIN_PLACEMENT_SCALE,
  type CameraFace,
  type Placement,
} from '@/domain/records';

/** Model units per press of an arrow. */
const NUDGE_DISTANCE = 0.12;

/** The middle of each face's open area. */
const FACE_CENTERS: Record<CameraFace, Point> = {
  front: { x: -0.82, y: -0.24 },
  back: { x: 0, y: -0.24 },
  left: { x: 0, y: -0.24 },
  right: { x: 0, y: -0.24 },
  top: { x: 0.28, y: 0 },
};

/** Applies `fields`, and keeps the scale, the angle and the distance from the lens valid. */
export function adjustPlacement(placement: Placement, fields: Partial<Placement>): Placement {
  const { scale, rotationDeg, ...rest } = { ...placement, ...fields };
  return avoidLens({
    ...rest,
    scale: clampNumber(scale, MIN_PLACEMENT_SCALE, MAX_PLACEMENT_SCALE),
    rotationDeg:
      Math.abs(rotationDeg) > 180 ? rotationDeg - 360 * Math.round(rotationDeg / 360) : rotationDeg,
  });
}

export function moveToFace(placement: Placement, face: CameraFace): Placement {
  if (face === placement.face) return placement;
  return adjustPlacement(placement, getFaceLocation(face, FACE_CENTERS[face]));
}

/** Moves one step along the face, with y up, and across an edge onto the next face. */
export function nudgePlacement(placement: Placement, direction: Point): Placement {
  const { x, y } = getFacePoint(placement);
  const { position } = wrapFacePoint(
    placement.face,
    x + direction.x * NUDGE_DISTANCE,
    y + direction.y * NUDGE_DISTANCE,
  );
  return adjustPlacement(placement, findNearestLocation(position));
}

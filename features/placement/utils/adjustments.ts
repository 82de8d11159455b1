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

function offsetPlacement(placement: Placement, direction: Point, stepCount: number): Placement {
  const { x, y } = getFacePoint(placement);
  const distance = stepCount * NUDGE_DISTANCE;
  const { position } = wrapFacePoint(
    placement.face,
    x + direction.x * distance,
    y + direction.y * distance,
  );
  return { ...placement, ...findNearestLocation(position) };
}

/** Moves one step, with y up. It crosses onto the next face, and sideways it skips the lens. */
export function nudgePlacement(placement: Placement, direction: Point): Placement {
  for (let stepCount = 1; ; stepCount++) {
    const candidate = offsetPlacement(placement, direction, stepCount);
    const adjusted = avoidLens(candidate);
    if (adjusted === candidate || direction.x === 0) return adjusted;
  }
}

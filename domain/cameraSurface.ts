import { clampNumber, type Point } from './geometry';
import type { CameraFace, Placement } from './records';

// Model space has its origin at the body's center, with x right, y up and z out of the front.
// Stored placements are relative to these dimensions.

export const BODY = { width: 3.2, height: 2.2, depth: 1.04, cornerRadius: 0.34, edgeRadius: 0.08 };
export const LENS = { x: 0.58, y: -0.22, radius: 0.7 };

export interface Point3 extends Point {
  z: number;
}

export interface SurfacePoint {
  position: Point3;
  normal: Point3;
}

/** `u` runs left to right and `v` top to bottom, as seen from outside the body. */
export type FaceLocation = Pick<Placement, 'face' | 'u' | 'v'>;

/** Half the size of the rectangle whose vertices are the centers of the rounded corners. */
export const BODY_CORE = {
  x: BODY.width / 2 - BODY.cornerRadius,
  z: BODY.depth / 2 - BODY.cornerRadius,
};

const QUARTER_TURN = Math.PI / 2;
const FLAT_HALF_HEIGHT = BODY.height / 2 - BODY.edgeRadius;
const FLAT_CORNER_RADIUS = BODY.cornerRadius - BODY.edgeRadius;
const EDGE_ARC_LENGTH = BODY.edgeRadius * QUARTER_TURN;

function createWall(face: CameraFace, normalX: number, normalZ: number) {
  const [flatHalfWidth, coreDistance] =
    normalX === 0 ? [BODY_CORE.x, BODY_CORE.z] : [BODY_CORE.z, BODY_CORE.x];
  const halfWidth = flatHalfWidth + (BODY.cornerRadius * QUARTER_TURN) / 2;
  return { face, normalX, normalZ, flatHalfWidth, coreDistance, halfWidth };
}

/** The vertical faces from left to right. Each includes half of its two rounded corners. */
const WALLS = [
  createWall('front', 0, 1),
  createWall('right', 1, 0),
  createWall('back', 0, -1),
  createWall('left', -1, 0),
];
const WALL_INDICES = { front: 0, right: 1, back: 2, left: 3 };

function getFaceSize(face: CameraFace): [width: number, height: number] {
  if (face === 'top') return [BODY.width, BODY.depth];
  return [2 * WALLS[WALL_INDICES[face]].halfWidth, BODY.height];
}

/** Returns the offset from the face's center, in model units along the surface, with y up. */
export function getFacePoint({ face, u, v }: FaceLocation): Point {
  const [width, height] = getFaceSize(face);
  return { x: (u - 0.5) * width, y: (0.5 - v) * height };
}

/** The inverse of `getFacePoint`, clamped to the face. */
export function getFaceLocation(face: CameraFace, { x, y }: Point): FaceLocation {
  const [width, height] = getFaceSize(face);
  return { face, u: clampNumber(0.5 + x / width, 0, 1), v: clampNumber(0.5 - y / height, 0, 1) };
}

function wrapWallPoint(wallIndex: number, x: number, y: number): SurfacePoint {
  const wall = WALLS[wallIndex];
  const side = x < 0 ? -1 : 1;
  if (side * x > wall.halfWidth) {
    const nextIndex = (wallIndex + side + WALLS.length) % WALLS.length;
    return wrapWallPoint(nextIndex, x - side * (wall.halfWidth + WALLS[nextIndex].halfWidth), y);
  }
  const flatX = clampNumber(x, -wall.flatHalfWidth, wall.flatHalfWidth);
  const cornerAngle = (x - flatX) / BODY.cornerRadius;
  const [cornerSin, cornerCos] = [Math.sin(cornerAngle), Math.cos(cornerAngle)];
  const outwardX = wall.normalX * cornerCos + wall.normalZ * cornerSin;
  const outwardZ = wall.normalZ * cornerCos - wall.normalX * cornerSin;

  const flatY = clampNumber(y, -FLAT_HALF_HEIGHT, FLAT_HALF_HEIGHT);
  const edgeAngle = clampNumber((y - flatY) / BODY.edgeRadius, -QUARTER_TURN, QUARTER_TURN);
  const [edgeSin, edgeCos] = [Math.sin(edgeAngle), Math.cos(edgeAngle)];
  // Points of a corner converge on its center. Past it they would cross, and mirror the image.
  const maxInset = cornerAngle === 0 ? BODY.depth - 2 * BODY.edgeRadius : FLAT_CORNER_RADIUS;
  const inset = clampNumber(Math.abs(y - flatY) - EDGE_ARC_LENGTH, 0, maxInset);
  const radius = FLAT_CORNER_RADIUS + BODY.edgeRadius * edgeCos - inset;
  return {
    position: {
      x: wall.normalX * wall.coreDistance + wall.normalZ * flatX + outwardX * radius,
      y: flatY + BODY.edgeRadius * edgeSin,
      z: wall.normalZ * wall.coreDistance - wall.normalX * flatX + outwardZ * radius,
    },
    normal: { x: outwardX * edgeCos, y: edgeSin, z: outwardZ * edgeCos },
  };
}

function wrapTopPoint(x: number, z: number): SurfacePoint {
  const coreX = clampNumber(x, -BODY_CORE.x, BODY_CORE.x);
  const coreZ = clampNumber(z, -BODY_CORE.z, BODY_CORE.z);
  const coreDistance = Math.hypot(x - coreX, z - coreZ);
  const overhang = coreDistance - FLAT_CORNER_RADIUS;
  if (overhang <= 0) {
    return { position: { x, y: BODY.height / 2, z }, normal: { x: 0, y: 1, z: 0 } };
  }
  const [outwardX, outwardZ] = [(x - coreX) / coreDistance, (z - coreZ) / coreDistance];
  const edgeAngle = Math.min(overhang / BODY.edgeRadius, QUARTER_TURN);
  const [edgeSin, edgeCos] = [Math.sin(edgeAngle), Math.cos(edgeAngle)];
  const radius = FLAT_CORNER_RADIUS + BODY.edgeRadius * edgeSin;
  return {
    position: {
      x: coreX + outwardX * radius,
      y: FLAT_HALF_HEIGHT + BODY.edgeRadius * edgeCos - Math.max(0, overhang - EDGE_ARC_LENGTH),
      z: coreZ + outwardZ * radius,
    },
    normal: { x: outwardX * edgeSin, y: edgeCos, z: outwardZ * edgeSin },
  };
}

/** Maps a face point onto the body. A point beyond the face continues around its edges. */
export function wrapFacePoint(face: CameraFace, x: number, y: number): SurfacePoint {
  return face === 'top' ? wrapTopPoint(x, -y) : wrapWallPoint(WALL_INDICES[face], x, y);
}

export function getSurfacePoint(location: FaceLocation): SurfacePoint {
  const { x, y } = getFacePoint(location);
  return wrapFacePoint(location.face, x, y);
}

/** Returns the horizontal and vertical offsets of `point` from the centers of the edge arcs. */
function getEdgeOffset({ x, y, z }: Point3) {
  const cornerX = Math.max(0, Math.abs(x) - BODY_CORE.x);
  const cornerZ = Math.max(0, Math.abs(z) - BODY_CORE.z);
  return {
    cornerX,
    cornerZ,
    horizontal: Math.max(0, Math.hypot(cornerX, cornerZ) - FLAT_CORNER_RADIUS),
    vertical: Math.max(0, Math.abs(y) - FLAT_HALF_HEIGHT),
  };
}

/** Returns the distance from `point` to the body, or at most 0 for a point inside it. */
export function getBodyDistance(point: Point3): number {
  const { horizontal, vertical } = getEdgeOffset(point);
  return Math.hypot(horizontal, vertical) - BODY.edgeRadius;
}

/** Returns the location nearest to a `point` that is on or outside the body. */
export function findNearestLocation(point: Point3): FaceLocation {
  const { x, y, z } = point;
  const { cornerX, cornerZ, horizontal, vertical } = getEdgeOffset(point);
  if (y > 0 && vertical > horizontal) return getFaceLocation('top', { x, y: -z });
  const sideFace = x < 0 ? 'left' : 'right';
  const mainFace = z < 0 ? 'back' : 'front';
  const wall = WALLS[WALL_INDICES[cornerX > cornerZ ? sideFace : mainFace]];
  const tangential = wall.normalZ * x - wall.normalX * z;
  const flatX = clampNumber(tangential, -wall.flatHalfWidth, wall.flatHalfWidth);
  const cornerAngle = Math.atan2(tangential - flatX, Math.max(cornerX, cornerZ));
  return getFaceLocation(wall.face, { x: flatX + cornerAngle * BODY.cornerRadius, y });
}

export function getPointDistance(a: Point3, b: Point3): number {
  return Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
}

import {
  BODY,
  getFaceLocation,
  getFacePoint,
  getPointDistance,
  getSurfacePoint,
  LENS,
  wrapFacePoint,
} from './cameraSurface';
import { clampNumber } from './geometry';
import type { CameraFace, Library, Placement, Sticker } from './records';
import { selectCameraStickers } from './selectors';

/** The longer side of a decal at scale 1, in model units. */
export const DECAL_SIZE = 0.72;
export const MAX_DECAL_COUNT = 96;

export type PlacedSticker = Sticker & { placement: Placement };

type Slot = [face: CameraFace, x: number, y: number, scale: number];

/** In fill order. They clear the lens, the windows and the controls. */
const SLOTS: Slot[] = [
  ['front', -0.52, 0.06, 1.12],
  ['front', -1.16, -0.6, 1.1],
  ['front', -1.26, 0.14, 1],
  ['front', -0.42, -0.68, 0.96],
  ['front', 1.46, 0.24, 0.72],
  ['front', 1.45, -0.74, 0.72],
  ['back', -0.38, 0.06, 1.1],
  ['back', 0.64, -0.64, 0.92],
  ['back', 1.14, 0.08, 1.05],
  ['back', -0.64, -0.68, 0.92],
  ['back', 0.38, 0.12, 1.02],
  ['back', 0, -0.6, 0.92],
  ['back', -1.15, 0.08, 1.02],
  ['back', 1.28, -0.66, 0.88],
  ['back', -1.25, -0.66, 0.84],
  ['left', 0, -0.62, 1],
  ['right', 0.06, -0.56, 0.86],
  ['left', -0.04, 0.12, 1],
  ['right', 0.12, 0.12, 0.94],
  ['top', -0.02, 0, 0.9],
  ['top', 0.6, 0, 0.84],
  ['back', -0.48, 0.78, 0.74],
  ['back', 0.05, 0.8, 0.74],
  ['back', 0.57, 0.77, 0.74],
];

const MAX_TILT_DEG = 12;
/** How far a later layer lies from its slot's center, so that the layer below shows. */
const LAYER_OFFSET = 0.11;
/** A decal occupies a slot if their distance is below this fraction of the sum of their radii. */
const OCCUPIED_DISTANCE_RATIO = 0.68;
/** The fraction of a decal's radius that must clear the lens. Its corners are mostly transparent. */
const LENS_CLEARANCE_RATIO = 0.85;
/** Multiples of this angle never repeat and are evenly spread. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const SLOT_CENTERS = SLOTS.map(([face, x, y]) => wrapFacePoint(face, x, y).position);

/** Moves a placement that the lens would cover to the lens's rim, and returns any other itself. */
export function avoidLens(placement: Placement): Placement {
  if (placement.face !== 'front') return placement;
  const { x, y } = getFacePoint(placement);
  const minDistance = LENS.radius + (LENS_CLEARANCE_RATIO * DECAL_SIZE * placement.scale) / 2;
  if (Math.hypot(x - LENS.x, y - LENS.y) >= minDistance) return placement;
  const angle = Math.atan2(y - LENS.y, x - LENS.x);
  // There is no room above or below the lens, so the decal slides along the rim to one side.
  const maxY = BODY.height / 2 - (DECAL_SIZE * placement.scale) / 4;
  const offsetY = clampNumber(LENS.y + minDistance * Math.sin(angle), -maxY, maxY) - LENS.y;
  const offsetX = Math.sqrt(Math.max(0, minDistance ** 2 - offsetY ** 2));
  const fitsOnRight = getFaceLocation('front', { x: LENS.x + offsetX, y }).u < 1;
  const side = x > LENS.x && fitsOnRight ? 1 : -1;
  const point = { x: LENS.x + side * offsetX, y: LENS.y + offsetY };
  return { ...placement, ...getFaceLocation('front', point) };
}

function countOccupants(placements: readonly Placement[]): number[] {
  const counts = SLOTS.map(() => 0);
  for (const placement of placements) {
    const { position } = getSurfacePoint(placement);
    SLOTS.forEach((slot, index) => {
      const radiusSum = (DECAL_SIZE * (slot[3] + placement.scale)) / 2;
      const distance = getPointDistance(position, SLOT_CENTERS[index]);
      if (distance < OCCUPIED_DISTANCE_RATIO * radiusSum) counts[index]++;
    });
  }
  return counts;
}

function createSlotPlacement(slotIndex: number, layerIndex: number, placedAt: number): Placement {
  const [face, x, y, scale] = SLOTS[slotIndex];
  const angle = GOLDEN_ANGLE * (slotIndex + layerIndex);
  const offset = layerIndex === 0 ? 0 : LAYER_OFFSET * scale;
  const point = { x: x + offset * Math.cos(angle), y: y + offset * Math.sin(angle) };
  const rotationDeg = Math.round(MAX_TILT_DEG * Math.sin(angle - 0.7));
  return avoidLens({ ...getFaceLocation(face, point), rotationDeg, scale, placedAt });
}

export function listPlacements(library: Library, cameraId: string): Placement[] {
  return selectCameraStickers(library, cameraId).flatMap((sticker) => sticker.placement ?? []);
}

/** Returns a `placedAt` above all of `placements`, even if the clock is behind them. */
export function getNextPlacedAt(placements: readonly Placement[], now: number): number {
  return placements.reduce((latest, { placedAt }) => Math.max(latest, placedAt + 1), now);
}

/** Returns placements for `count` more stickers, each in the first of the least occupied slots. */
export function createPlacements(
  existingPlacements: readonly Placement[],
  count: number,
  now: number,
): Placement[] {
  const occupantCounts = countOccupants(existingPlacements);
  const firstPlacedAt = getNextPlacedAt(existingPlacements, now);
  return Array.from({ length: count }, (_, offset) => {
    const layerIndex = Math.min(...occupantCounts);
    const slotIndex = occupantCounts.indexOf(layerIndex);
    occupantCounts[slotIndex]++;
    return createSlotPlacement(slotIndex, layerIndex, firstPlacedAt + offset);
  });
}

function hasPlacement(sticker: Sticker): sticker is PlacedSticker {
  return sticker.placement !== null;
}

/** Returns the most recently placed stickers, which the body draws, from bottom to top. */
export function listDrawnStickers(stickers: readonly Sticker[]): PlacedSticker[] {
  return stickers
    .filter(hasPlacement)
    .sort((a, b) => a.placement.placedAt - b.placement.placedAt || (a.id < b.id ? -1 : 1))
    .slice(-MAX_DECAL_COUNT);
}

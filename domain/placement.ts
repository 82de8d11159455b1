import type { Placement } from './records';

/** Returns placements for `count` more stickers on a camera that already has `existingPlacements`. */
export function createPlacements(
  existingPlacements: readonly Placement[],
  count: number,
  now: number,
): Placement[] {
  return Array.from({ length: count }, (_, offset) => {
    const index = existingPlacements.length + offset;
    const u = 0.15 + (index % 4) * 0.2;
    return { face: 'front', u, v: 0.5, rotationDeg: 0, scale: 1, placedAt: now + offset };
  });
}

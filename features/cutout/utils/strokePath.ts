import type { Point } from '@/domain/geometry';

/** Returns an SVG path. With round caps, one point draws a dot and no points draw nothing. */
export function formatStrokePath(points: readonly Point[]): string {
  'worklet';
  if (points.length === 0) return 'M0 0';
  return `M${points[0].x} ${points[0].y}${points.map(({ x, y }) => `L${x} ${y}`).join('')}`;
}

import type { Point } from '@/domain/geometry';

// Left, up, right and down: each direction is a clockwise turn from the one before.
const DIRECTION_X = [-1, 0, 1, 0];
const DIRECTION_Y = [0, -1, 0, 1];
const LEFT = 0;

/**
 * Traces the closed curves on which `alpha` crosses `threshold`, with subpixel precision (marching
 * squares). Outer contours run clockwise and holes counterclockwise. The first and last column of
 * `alpha` must be below `threshold`.
 */
export function traceContours(alpha: Uint8Array, width: number, threshold: number): Point[][] {
  const indexSteps = [-1, -width, 1, width];
  const tracedLeftEdges = new Set<number>();

  /** The state is an inside pixel and the direction of its outside neighbor. */
  function followContour(startIndex: number): Point[] {
    const points: Point[] = [];
    let index = startIndex;
    let direction = LEFT;
    do {
      const outsideIndex = index + indexSteps[direction];
      const fraction = (alpha[index] - threshold) / (alpha[index] - (alpha[outsideIndex] ?? 0));
      points.push({
        x: (index % width) + 0.5 + DIRECTION_X[direction] * fraction,
        y: Math.floor(index / width) + 0.5 + DIRECTION_Y[direction] * fraction,
      });
      if (direction === LEFT) tracedLeftEdges.add(index);

      const forwardDirection = (direction + 1) % 4;
      const forwardStep = indexSteps[forwardDirection];
      if (alpha[outsideIndex + forwardStep] >= threshold) {
        index = outsideIndex + forwardStep;
        direction = (direction + 3) % 4;
      } else if (alpha[index + forwardStep] >= threshold) {
        index += forwardStep;
      } else {
        direction = forwardDirection;
      }
    } while (index !== startIndex || direction !== LEFT);
    return points;
  }

  const contours: Point[][] = [];
  const pixelCount = alpha.length;
  for (let index = 1; index < pixelCount; index++) {
    if (alpha[index] >= threshold && alpha[index - 1] < threshold && !tracedLeftEdges.has(index)) {
      contours.push(followContour(index));
    }
  }
  return contours;
}

/** Returns the enclosed area, which is negative for a hole. */
export function getSignedArea(contour: Point[]): number {
  const doubleArea = contour.reduce((sum, point, index) => {
    const next = contour[(index + 1) % contour.length];
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return doubleArea / 2;
}

/** Omits the points that lie within `tolerance` of the segment that replaces them. */
export function simplifyContour(contour: Point[], tolerance: number): Point[] {
  const points = [...contour, contour[0]];

  /** Ramer–Douglas–Peucker. Returns the kept points from `firstIndex` to before `lastIndex`. */
  function simplifyRange(firstIndex: number, lastIndex: number): Point[] {
    const first = points[firstIndex];
    const [dx, dy] = [points[lastIndex].x - first.x, points[lastIndex].y - first.y];
    let maxCrossProduct = tolerance * Math.hypot(dx, dy);
    let splitIndex = -1;
    for (let index = firstIndex + 1; index < lastIndex; index++) {
      const { x, y } = points[index];
      const crossProduct = Math.abs((x - first.x) * dy - (y - first.y) * dx);
      if (crossProduct > maxCrossProduct) {
        maxCrossProduct = crossProduct;
        splitIndex = index;
      }
    }
    if (splitIndex < 0) return [first];
    return [...simplifyRange(firstIndex, splitIndex), ...simplifyRange(splitIndex, lastIndex)];
  }

  const middleIndex = Math.floor(contour.length / 2);
  return [...simplifyRange(0, middleIndex), ...simplifyRange(middleIndex, contour.length)];
}

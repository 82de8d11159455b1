import { BufferAttribute, BufferGeometry } from 'three';

type Vector = readonly [x: number, y: number, z: number];

/** A radius of 0 closes the surface. `bevel` is the length over which the corner is rounded. */
export type ProfilePoint = readonly [radius: number, height: number, bevel?: number];

/** A profile swept around a circle, or around a rounded rectangle if it has a `core`. */
export interface Sweep {
  axis: keyof typeof AXIS_BASES;
  origin: Vector;
  /** Half the width and height of the rectangle whose vertices are the corners' centers. */
  core?: readonly [halfWidth: number, halfHeight: number];
  /** Runs up the outside and then toward the axis. */
  profile: readonly ProfilePoint[];
  /** Knurls a circular sweep. */
  ridgeCount?: number;
}

/** The model-space directions of a sweep's width, height and axis. */
const AXIS_BASES = {
  front: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  back: [-1, 0, 0, 0, 1, 0, 0, 0, -1],
  top: [1, 0, 0, 0, 0, -1, 0, 1, 0],
  bottom: [1, 0, 0, 0, 0, 1, 0, -1, 0],
  left: [0, 0, 1, 0, 1, 0, -1, 0, 0],
  right: [0, 0, -1, 0, 1, 0, 1, 0, 0],
};

const DEFAULT_BEVEL = 0.012;
const BEVEL_STEP_LENGTH = 0.018;
/** The radial offset and the normal's rotation at the four vertices of one ridge. */
const RIDGE_OFFSETS = [0, -0.007, -0.014, -0.007];
const RIDGE_ANGLES = [0, 0.85, 0, -0.85];

interface Ring {
  radius: number;
  height: number;
  /** The normal's angle above the radial direction. */
  slope: number;
}

function createRings(profile: Sweep['profile']): Ring[] {
  return profile.flatMap(([radius, height, bevel = DEFAULT_BEVEL], index) => {
    const [previous, next] = [profile[index - 1], profile[index + 1]];
    const incoming = previous && Math.atan2(previous[0] - radius, height - previous[1]);
    const outgoing = next && Math.atan2(radius - next[0], next[1] - height);
    if (radius === 0 && !next) return { radius, height, slope: Math.PI / 2 };
    if (!previous || !next) return { radius, height, slope: incoming ?? outgoing };
    const turn = Math.atan2(Math.sin(outgoing - incoming), Math.cos(outgoing - incoming));
    const stepCount = Math.ceil(bevel / BEVEL_STEP_LENGTH);
    // A quadratic Bézier curve whose control point is the corner.
    return Array.from({ length: stepCount + 1 }, (_, step) => {
      const fraction = step / stepCount;
      const [before, after] = [bevel * (1 - fraction) ** 2, bevel * fraction ** 2];
      return {
        radius: radius + before * Math.sin(incoming) - after * Math.sin(outgoing),
        height: height - before * Math.cos(incoming) + after * Math.cos(outgoing),
        slope: incoming + turn * fraction,
      };
    });
  });
}

function createOutline({ core, profile, ridgeCount }: Sweep) {
  const maxRadius = Math.max(...profile.map(([radius]) => radius));
  const quarterStepCount = ridgeCount ?? Math.ceil(18 * Math.sqrt(maxRadius));
  // A rectangle repeats the last direction of each corner, which makes its straight sides.
  const quarterLength = quarterStepCount + (core ? 1 : 0);
  return Array.from({ length: 4 * quarterLength }, (_, index) => {
    const quarter = Math.floor(index / quarterLength);
    const angle = ((quarter + (index % quarterLength) / quarterStepCount) * Math.PI) / 2;
    const normalAngle = angle + (ridgeCount ? RIDGE_ANGLES[index % 4] : 0);
    return {
      centerX: (core?.[0] ?? 0) * (quarter === 0 || quarter === 3 ? 1 : -1),
      centerY: (core?.[1] ?? 0) * (quarter < 2 ? 1 : -1),
      directionX: Math.cos(angle),
      directionY: Math.sin(angle),
      normalX: Math.cos(normalAngle),
      normalY: Math.sin(normalAngle),
      radiusOffset: ridgeCount ? RIDGE_OFFSETS[index % 4] : 0,
    };
  });
}

/** Builds one geometry from all `sweeps`, so that they cost one draw call. */
export function createSweepGeometry(sweeps: readonly Sweep[]): BufferGeometry {
  const positions: number[] = [];
  const normals: number[] = [];
  const indices: number[] = [];
  for (const sweep of sweeps) {
    const outline = createOutline(sweep);
    const [originX, originY, originZ] = sweep.origin;
    const [xx, xy, xz, yx, yy, yz, zx, zy, zz] = AXIS_BASES[sweep.axis];
    createRings(sweep.profile).forEach(({ radius, height, slope }, ringIndex) => {
      const [radial, axial] = [Math.cos(slope), Math.sin(slope)];
      const ringStart = positions.length / 3;
      for (let index = 0; index < outline.length; index++) {
        const point = outline[index];
        const x = radius && point.centerX + point.directionX * (radius + point.radiusOffset);
        const y = radius && point.centerY + point.directionY * (radius + point.radiusOffset);
        positions.push(
          originX + xx * x + yx * y + zx * height,
          originY + xy * x + yy * y + zy * height,
          originZ + xz * x + yz * y + zz * height,
        );
        const normalX = point.normalX * radial;
        const normalY = point.normalY * radial;
        normals.push(
          xx * normalX + yx * normalY + zx * axial,
          xy * normalX + yy * normalY + zy * axial,
          xz * normalX + yz * normalY + zz * axial,
        );
        if (ringIndex === 0) continue;
        const current = ringStart + index;
        const next = ringStart + ((index + 1) % outline.length);
        const below = current - outline.length;
        indices.push(below, next - outline.length, next, below, next, current);
      }
    });
  }
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(new Float32Array(positions), 3))
    .setAttribute('normal', new BufferAttribute(new Float32Array(normals), 3))
    .setIndex(new BufferAttribute(new Uint16Array(indices), 1));
}

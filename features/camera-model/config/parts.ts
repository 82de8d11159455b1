import { BODY, BODY_CORE, LENS } from '@/domain/cameraSurface';
import type { ProfilePoint, Sweep } from '../scene/sweep';
import {
  BASE_PLATE_Y,
  FRONT_Z,
  GLASS_RADIUS,
  REWIND_KNOB,
  SHUTTER,
  SPEED_DIAL,
  TOP_PLATE_Y,
  TOP_Y,
} from './dimensions';
import type { PaintName } from './paints';

export type Part = Sweep & { paint: PaintName };

type Mount = Pick<Sweep, 'axis' | 'origin' | 'core'>;

const WINDOW_Y = 0.81;
const STRIPE_HEIGHT = 0.06;

/** A flat-topped boss. */
function createCap(paint: PaintName, mount: Mount, radius: number, height: number, bevel = 0.012) {
  const profile: ProfilePoint[] = [
    [radius, 0],
    [radius, height, bevel],
    [0, height],
  ];
  return { ...mount, paint, profile };
}

/** A band around the axis from `bottom` to `top`, closed as far as `innerRadius`. */
function createRing(
  paint: PaintName,
  mount: Mount,
  [innerRadius, radius]: [number, number],
  [bottom, top]: [number, number],
  bevel = 0.012,
): Part {
  const profile: ProfilePoint[] = [
    [innerRadius, bottom],
    [radius, bottom],
    [radius, top, bevel],
    [innerRadius, top],
  ];
  return { ...mount, paint, profile };
}

function createKnurl(
  paint: PaintName,
  mount: Mount,
  radius: number,
  [bottom, top]: [number, number],
): Part {
  const ridgeCount = Math.round(radius * 110);
  return {
    ...mount,
    paint,
    ridgeCount,
    profile: [
      [radius, bottom],
      [radius, top],
    ],
  };
}

/** A raised frame around a slightly convex pane. */
function createWindow(
  frame: PaintName,
  pane: PaintName,
  mount: Mount,
  radius: number,
  height: number,
): Part[] {
  const innerRadius = radius - 0.032;
  const profile: ProfilePoint[] = [
    [radius, 0],
    [radius, height],
    [innerRadius, height],
    [innerRadius, 0],
  ];
  const paneProfile: ProfilePoint[] = [
    [innerRadius, height - 0.024],
    [0, height - 0.016],
  ];
  return [
    { ...mount, paint: frame, profile },
    { ...mount, paint: pane, profile: paneProfile },
  ];
}

function createShell(): Part[] {
  const mount: Mount = { axis: 'top', origin: [0, 0, 0], core: [BODY_CORE.x, BODY_CORE.z] };
  const { cornerRadius: radius, edgeRadius } = BODY;
  const seamRadius = radius - 0.03;
  const stripeY = TOP_PLATE_Y - STRIPE_HEIGHT;
  return [
    {
      ...mount,
      paint: 'plate',
      profile: [
        [0, -TOP_Y],
        [radius, -TOP_Y, edgeRadius],
        [radius, BASE_PLATE_Y],
        [seamRadius, BASE_PLATE_Y],
      ],
    },
    createRing('body', mount, [seamRadius, radius - 0.006], [BASE_PLATE_Y, stripeY]),
    createRing('accent', mount, [seamRadius, radius], [stripeY, TOP_PLATE_Y]),
    {
      ...mount,
      paint: 'plate',
      profile: [
        [seamRadius, TOP_PLATE_Y],
        [radius, TOP_PLATE_Y],
        [radius, TOP_Y, edgeRadius],
        [0, TOP_Y],
      ],
    },
  ];
}

function createLens(): Part[] {
  const mount: Mount = { axis: 'front', origin: [LENS.x, LENS.y, FRONT_Z - 0.01] };
  const baffleProfile: ProfilePoint[] = [
    [0.54, 0.5],
    [0.49, 0.5],
    [0.485, 0.47],
    [0.455, 0.47],
    [0.45, 0.44],
    [GLASS_RADIUS, 0.44],
    [GLASS_RADIUS, 0.38],
  ];
  return [
    createRing('trim', mount, [0.6, LENS.radius], [0, 0.08], 0.03),
    createRing('black', mount, [0.55, 0.62], [0.08, 0.13]),
    createRing('accent', mount, [0.55, 0.655], [0.12, 0.16]),
    createKnurl('accent', mount, 0.655, [0.15, 0.3]),
    createRing('accent', mount, [0.55, 0.655], [0.29, 0.33], 0.018),
    createRing('black', mount, [0.54, 0.595], [0.33, 0.42]),
    {
      ...mount,
      paint: 'trim',
      profile: [
        [0.55, 0.42],
        [0.585, 0.42],
        [0.585, 0.54, 0.02],
        [0.535, 0.54],
        [0.535, 0.49],
      ],
    },
    { ...mount, paint: 'black', profile: baffleProfile },
    {
      ...mount,
      paint: 'lens',
      profile: [
        [GLASS_RADIUS + 0.01, 0.38],
        [0.22, 0.49, 0.2],
        [0, 0.49],
      ],
    },
  ];
}

function createFrontWindows(): Part[] {
  const createMount = (x: number, core?: Mount['core']): Mount => ({
    axis: 'front',
    origin: [x, WINDOW_Y, FRONT_Z],
    core,
  });
  const flashX = -0.92;
  const flashRibs = Array.from({ length: 9 }, (_, index) =>
    createCap('flash', createMount(flashX + (index - 4) * 0.056, [0, 0.075]), 0.028, 0.046, 0.018),
  );
  return [
    ...createWindow('trim', 'flash', createMount(flashX, [0.22, 0.07]), 0.08, 0.04),
    ...flashRibs,
    ...createWindow('black', 'glass', createMount(0.98, [0.17, 0.075]), 0.085, 0.045),
    ...createWindow('trim', 'accent', createMount(0.5), 0.085, 0.035),
  ];
}

function createTopControls(): Part[] {
  const createMount = ({ x, z }: { x: number; z: number }): Mount => ({
    axis: 'top',
    origin: [x, TOP_Y, z],
  });
  const createDial = (dial: typeof SPEED_DIAL, height: number, face: PaintName): Part[] => {
    const mount = createMount(dial);
    return [
      createCap('black', mount, dial.radius - 0.04, 0.04),
      createKnurl('trim', mount, dial.radius, [0.03, height - 0.025]),
      createRing('trim', mount, [dial.radius - 0.07, dial.radius], [height - 0.04, height], 0.018),
      createCap(face, mount, dial.radius - 0.06, height - 0.004),
      createCap('trim', mount, 0.06, height + 0.018),
    ];
  };
  const dialMarks = Array.from({ length: 10 }, (_, index) => {
    const angle = (index * Math.PI) / 5;
    const center = {
      x: SPEED_DIAL.x + 0.145 * Math.cos(angle),
      z: SPEED_DIAL.z + 0.145 * Math.sin(angle),
    };
    return createCap(index === 2 ? 'accent' : 'flash', createMount(center), 0.017, 0.185, 0.006);
  });
  return [
    createCap('trim', createMount(SHUTTER), SHUTTER.radius, 0.08, 0.03),
    createCap('black', createMount(SHUTTER), 0.1, 0.13),
    createRing('accent', createMount(SHUTTER), [0, 0.15], [0.115, 0.23], 0.06),
    ...createDial(SPEED_DIAL, 0.18, 'black'),
    ...dialMarks,
    ...createDial(REWIND_KNOB, 0.14, 'body'),
  ];
}

function createStrapLug(axis: 'left' | 'right'): Part[] {
  const side = axis === 'left' ? -1 : 1;
  const x = (side * BODY.width) / 2;
  const eyeProfile: ProfilePoint[] = [
    [0.05, 0],
    [0.05, -0.03, 0.024],
    [0.1, -0.03, 0.024],
    [0.1, 0.03, 0.024],
    [0.05, 0.03, 0.024],
    [0.05, 0],
  ];
  return [
    createCap('trim', { axis, origin: [x, WINDOW_Y, 0], core: [0, 0.05] }, 0.085, 0.03, 0.018),
    { paint: 'trim', axis: 'front', origin: [x + side * 0.065, WINDOW_Y, 0], profile: eyeProfile },
  ];
}

function createBack(): Part[] {
  const createMount = (x: number, core?: Mount['core']): Mount => ({
    axis: 'back',
    origin: [x, WINDOW_Y, -FRONT_Z],
    core,
  });
  return [
    createCap('black', createMount(1.02, [0.12, 0.06]), 0.12, 0.06, 0.035),
    ...createWindow('trim', 'glass', createMount(1.02, [0.1, 0.045]), 0.08, 0.085),
    ...createWindow('trim', 'black', createMount(-0.95), 0.1, 0.04),
    createCap('accent', createMount(-0.95), 0.06, 0.06, 0.025),
    createCap('trim', createMount(-1.17), 0.065, 0.05, 0.025),
  ];
}

function createBase(): Part[] {
  const createMount = (x: number, core?: Mount['core']): Mount => ({
    axis: 'bottom',
    origin: [x, -TOP_Y, 0],
    core,
  });
  return [
    ...createWindow('trim', 'black', createMount(LENS.x), 0.13, 0.035),
    createCap('black', createMount(-0.6, [0.34, 0.17]), 0.09, 0.006, 0.003),
    createCap('plate', createMount(-0.6, [0.34, 0.17]), 0.075, 0.016, 0.008),
    createCap('accent', createMount(-0.36, [0, 0.08]), 0.04, 0.035),
    ...[-1.3, 1.3].map((x) => createCap('black', createMount(x, [0, 0.14]), 0.06, 0.035)),
  ];
}

/** The convex body, which carries the decals. */
export const SHELL_PARTS = createShell();

/** Everything that is mounted on the shell, and so covers decals. */
export const HARDWARE_PARTS: Part[] = [
  ...createLens(),
  ...createFrontWindows(),
  ...createTopControls(),
  ...createStrapLug('left'),
  ...createStrapLug('right'),
  ...createBack(),
  ...createBase(),
];

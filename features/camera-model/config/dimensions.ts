import { BODY } from '@/domain/cameraSurface';

// Positions in model space that both the geometry and the shaders use.

export const FRONT_Z = BODY.depth / 2;
export const TOP_Y = BODY.height / 2;
/** The top plate's lower edge, and the base plate's upper edge. */
export const TOP_PLATE_Y = 0.54;
export const BASE_PLATE_Y = -0.98;
export const GLASS_RADIUS = 0.41;

export const SHUTTER = { x: -1.2, z: 0.06, radius: 0.19 };
export const SPEED_DIAL = { x: -0.66, z: -0.06, radius: 0.27 };
export const REWIND_KNOB = { x: 1.18, z: 0, radius: 0.23 };

import { clampNumber } from '@/domain/geometry';
import { CAMERA_FACES, type CameraFace, type Placement } from '@/domain/records';

/** Radians. A positive yaw turns the front to the right, and a positive pitch shows the top. */
export interface Pose {
  yaw: number;
  pitch: number;
  zoom: number;
}

export type ViewTarget = Pick<Placement, 'face' | 'u'>;

/** Three-quarter views, in which one face dominates and its neighbors show. */
const FACE_VIEWS: Record<CameraFace, Omit<Pose, 'zoom'>> = {
  front: { yaw: 0.36, pitch: 0.24 },
  right: { yaw: 0.3 - Math.PI / 2, pitch: 0.2 },
  back: { yaw: 0.3 - Math.PI, pitch: 0.24 },
  left: { yaw: Math.PI / 2 - 0.3, pitch: 0.2 },
  top: { yaw: 0.12, pitch: 1.1 },
};
/** For the part of the front that the lens hides in the usual view. */
const BESIDE_LENS_VIEW = { yaw: -0.6, pitch: 0.24 };
const BESIDE_LENS_MIN_U = 0.8;
const FACE_CYCLE: CameraFace[] = ['front', 'right', 'back', 'left', 'top'];

const MAX_ZOOM = 2.2;
const CLOSE_UP_ZOOM = 1.6;
const MIN_ZOOM = 0.8;
const MIN_PITCH = -0.7;
const MAX_PITCH = 1.3;
const TOP_VIEW_MIN_PITCH = 0.85;
const RADIANS_PER_POINT = 0.011;
const MAX_YAW_VELOCITY = 14;
const SWING_ANGLE = 0.9;
/** Exponential decay rates per second. */
const TURN_RATE = 8;
const INERTIA_RATE = 3.2;
const REST_DISTANCE = 0.003;

/** Returns the equivalent of `angle` between -π and π. */
function wrapAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

function getView({ face, u }: ViewTarget) {
  return face === 'front' && u > BESIDE_LENS_MIN_U ? BESIDE_LENS_VIEW : FACE_VIEWS[face];
}

/** The viewer's angle and zoom. It lives outside the canvas, so it survives a lost GL context. */
export class Orbit {
  pose: Pose;
  private target: Pose;
  private decayRate = TURN_RATE;
  private listener?: () => void;

  constructor(
    initialTarget: ViewTarget,
    private readonly isMotionReduced: boolean,
  ) {
    this.pose = this.target = { ...getView(initialTarget), zoom: 1 };
  }

  /** Calls `listener` whenever a frame is needed, until the returned function is called. */
  subscribe(listener: () => void): () => void {
    this.listener = listener;
    return () => {
      if (this.listener === listener) this.listener = undefined;
    };
  }

  /** The distance that the pose has yet to travel. It is 0 at rest. */
  getRemainingDistance(): number {
    const { pose, target } = this;
    return Math.hypot(target.yaw - pose.yaw, target.pitch - pose.pitch, target.zoom - pose.zoom);
  }

  /** Returns the face that dominates the view once the motion has ended. */
  getFace(): CameraFace {
    if (this.target.pitch > TOP_VIEW_MIN_PITCH) return 'top';
    const getOffset = (face: CameraFace) =>
      Math.abs(wrapAngle(FACE_VIEWS[face].yaw - this.target.yaw));
    return CAMERA_FACES.filter((face) => face !== 'top').sort(
      (a, b) => getOffset(a) - getOffset(b),
    )[0];
  }

  stopMotion(): void {
    this.target = this.pose;
  }

  /** Follows a finger that moved by the given points. */
  dragBy(deltaX: number, deltaY: number): void {
    const { yaw, pitch, zoom } = this.pose;
    this.jumpTo({
      yaw: yaw + deltaX * RADIANS_PER_POINT,
      pitch: clampNumber(pitch + deltaY * RADIANS_PER_POINT * 0.7, MIN_PITCH, MAX_PITCH),
      zoom,
    });
  }

  /** Continues a drag that ended at `velocityX` points per second. */
  startInertia(velocityX: number): void {
    if (this.isMotionReduced) return;
    const velocity = clampNumber(
      velocityX * RADIANS_PER_POINT,
      -MAX_YAW_VELOCITY,
      MAX_YAW_VELOCITY,
    );
    this.animateTo({ yaw: this.pose.yaw + velocity / INERTIA_RATE }, INERTIA_RATE);
  }

  zoomBy(factor: number): void {
    this.jumpTo({ ...this.pose, zoom: clampNumber(this.pose.zoom * factor, MIN_ZOOM, MAX_ZOOM) });
  }

  toggleZoom(): void {
    this.animateTo({ zoom: this.target.zoom === 1 ? CLOSE_UP_ZOOM : 1 }, TURN_RATE);
  }

  turnToLocation(location: ViewTarget): void {
    const { yaw, pitch } = getView(location);
    // Takes the shorter way around.
    this.animateTo({ yaw: this.pose.yaw + wrapAngle(yaw - this.pose.yaw), pitch }, TURN_RATE);
  }

  turnToAdjacentFace(direction: 1 | -1): void {
    const index = FACE_CYCLE.indexOf(this.getFace()) + direction;
    const face = FACE_CYCLE[(index + FACE_CYCLE.length) % FACE_CYCLE.length];
    this.turnToLocation({ face, u: 0.5 });
  }

  /** Swings into the front view, from the right if `direction` is 1. */
  swingIn(direction: 1 | -1): void {
    const { yaw, pitch } = FACE_VIEWS.front;
    this.jumpTo({ yaw: yaw + direction * SWING_ANGLE, pitch, zoom: 0.9 });
    this.animateTo({ yaw, zoom: 1 }, TURN_RATE);
  }

  /** Returns true while the pose is still moving. */
  advanceTime(seconds: number): boolean {
    const { pose, target } = this;
    const fraction = 1 - Math.exp(-this.decayRate * seconds);
    this.pose = {
      yaw: pose.yaw + (target.yaw - pose.yaw) * fraction,
      pitch: pose.pitch + (target.pitch - pose.pitch) * fraction,
      zoom: pose.zoom + (target.zoom - pose.zoom) * fraction,
    };
    if (this.getRemainingDistance() > REST_DISTANCE) return true;
    this.pose = target;
    return false;
  }

  private jumpTo(pose: Pose): void {
    this.pose = this.target = pose;
    this.listener?.();
  }

  private animateTo(fields: Partial<Pose>, decayRate: number): void {
    this.target = { ...this.target, ...fields };
    this.decayRate = decayRate;
    if (this.isMotionReduced) this.pose = this.target;
    this.listener?.();
  }
}

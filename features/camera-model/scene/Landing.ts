import type { Orbit } from '../utils/Orbit';
import { RENDER_ORDER } from './layers';
import type { StickerLayer } from './StickerLayer';

export interface LandingRequest {
  stickerId: string;
  isMotionReduced: boolean;
  /** Called when the sticker first touches the body. */
  onImpact(): void;
  onEnd(): void;
}

/** The sticker starts to fall when the turn has this many radians left. */
const START_DISTANCE = 0.2;
const HOVER_SECONDS = 0.35;
const SPRING_SECONDS = 0.75;
const SPRING_FREQUENCY = 11;
const SPRING_DAMPING = 8;

/** A damped spring that is released at 1 without velocity. */
function getSpringOffset(seconds: number): number {
  const phase = SPRING_FREQUENCY * seconds;
  const oscillation = Math.cos(phase) + (SPRING_DAMPING / SPRING_FREQUENCY) * Math.sin(phase);
  return Math.exp(-SPRING_DAMPING * seconds) * oscillation;
}

/** The save animation: the camera turns to the sticker's face, and the sticker drops onto it. */
export class Landing {
  private elapsedSeconds = 0;
  private hasTurned = false;
  private hasTouched = false;

  constructor(
    readonly request: LandingRequest,
    private readonly stickers: StickerLayer,
    private readonly orbit: Orbit,
  ) {}

  /** Returns false once the animation has ended. */
  advanceTime(seconds: number): boolean {
    const { stickerId, isMotionReduced, onImpact } = this.request;
    const entry = this.stickers.getEntry(stickerId);
    if (!entry || entry.decal === null) return false;
    if (!this.hasTurned) this.orbit.turnToLocation(entry.sticker.placement);
    this.hasTurned = true;
    if (!entry.decal) return true;

    if (this.elapsedSeconds > 0 || this.orbit.getRemainingDistance() < START_DISTANCE) {
      this.elapsedSeconds += seconds;
    }
    const springSeconds = Math.max(0, this.elapsedSeconds - HOVER_SECONDS);
    const isFinished = isMotionReduced || springSeconds >= SPRING_SECONDS;
    const lift = isFinished ? 0 : getSpringOffset(springSeconds);
    if (lift <= 0 && !this.hasTouched) {
      this.hasTouched = true;
      onImpact();
    }
    this.stickers.resetDecal(stickerId);
    entry.decal.setLift(lift);
    if (!this.hasTouched) {
      entry.decal.mesh.renderOrder = RENDER_ORDER.landingDecal;
      entry.decal.setOpacity(Math.min(1, (2 * this.elapsedSeconds) / HOVER_SECONDS));
    }
    return !isFinished;
  }
}

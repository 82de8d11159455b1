import { clampNumber, type Point, type Size } from '@/domain/geometry';

export const MAGNIFIER_RADIUS = 60;
const FINGER_DISTANCE = 120;
const STAGE_MARGIN = MAGNIFIER_RADIUS + 8;

/** Returns a center above `finger`. Near the top it swings to the side that has more room. */
export function getMagnifierCenter(finger: Point, stageSize: Size): Point {
  'worklet';
  const y = Math.max(STAGE_MARGIN, finger.y - FINGER_DISTANCE);
  const sideDistance = Math.sqrt(Math.max(0, FINGER_DISTANCE ** 2 - (finger.y - y) ** 2));
  const x = finger.x + (finger.x < stageSize.width / 2 ? sideDistance : -sideDistance);
  return { x: clampNumber(x, STAGE_MARGIN, stageSize.width - STAGE_MARGIN), y };
}

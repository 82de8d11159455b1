import fc from 'fast-check';
import { getMagnifierCenter, MAGNIFIER_RADIUS } from './magnifierLayout';

const stageSize = { width: 320, height: 280 };
const fingers = fc.record({
  x: fc.integer({ min: 0, max: stageSize.width }),
  y: fc.integer({ min: 0, max: stageSize.height }),
});

test('the magnifier stays inside the smallest stage', () => {
  fc.assert(
    fc.property(fingers, (finger) => {
      const { x, y } = getMagnifierCenter(finger, stageSize);
      return Math.min(x, y, stageSize.width - x, stageSize.height - y) >= MAGNIFIER_RADIUS;
    }),
  );
});

test('the magnifier stays clear of the finger', () => {
  const fingerRadius = 30;
  fc.assert(
    fc.property(fingers, (finger) => {
      const { x, y } = getMagnifierCenter(finger, stageSize);
      return Math.hypot(x - finger.x, y - finger.y) >= MAGNIFIER_RADIUS + fingerRadius;
    }),
  );
});

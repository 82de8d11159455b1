import { Orbit } from './Orbit';

const createOrbit = ({ isMotionReduced = false } = {}) =>
  new Orbit({ face: 'front', u: 0.5 }, isMotionReduced);

function runUntilRest(orbit) {
  let frameCount = 0;
  while (orbit.advanceTime(1 / 60)) frameCount++;
  return frameCount;
}

test('a fling keeps turning and then comes to rest', () => {
  const orbit = createOrbit();
  const { yaw } = orbit.pose;

  orbit.startInertia(600);

  expect(runUntilRest(orbit)).toBeLessThan(180);
  expect(orbit.pose.yaw).toBeGreaterThan(yaw + 1);
});

test('a touch stops a fling', () => {
  const orbit = createOrbit();
  orbit.startInertia(600);

  orbit.stopMotion();

  expect(runUntilRest(orbit)).toBe(0);
});

test('Reduce Motion turns inertia off', () => {
  const orbit = createOrbit({ isMotionReduced: true });
  const { pose } = orbit;

  orbit.startInertia(600);
  runUntilRest(orbit);

  expect(orbit.pose).toEqual(pose);
});

test('a turn takes the shorter way after several revolutions', () => {
  const orbit = createOrbit();
  orbit.dragBy(3000, 0);

  orbit.turnToLocation({ face: 'front', u: 0.5 });

  expect(orbit.getRemainingDistance()).toBeLessThanOrEqual(Math.PI);
});

test('stepping visits every face and returns to the front', () => {
  const orbit = createOrbit();

  const faces = Array.from({ length: 5 }, () => {
    orbit.turnToAdjacentFace(1);
    return orbit.getFace();
  });

  expect(faces).toEqual(['right', 'back', 'left', 'top', 'front']);
});

test('a drag cannot turn the camera upside down', () => {
  const orbit = createOrbit();

  orbit.dragBy(0, 5000);

  expect(orbit.pose.pitch).toBeLessThan(Math.PI / 2);
});

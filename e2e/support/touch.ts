import type { Locator, Page } from '@playwright/test';
import type { Point } from '@/domain/geometry';

const MOVE_STEP_COUNT = 8;

/** Sends real touch events. Each call lists every finger that is down. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendEvent = async (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) => {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
  return {
    pressFingers: (points: Point[]) => sendEvent('touchStart', points),
    releaseFingers: () => sendEvent('touchEnd', []),
    async moveFingers(from: Point[], to: Point[]) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const fraction = step / MOVE_STEP_COUNT;
        const points = from.map(({ x, y }, index) => ({
          x: x + (to[index].x - x) * fraction,
          y: y + (to[index].y - y) * fraction,
        }));
        await sendEvent('touchMove', points);
      }
    },
  };
}

/** One finger drags; two fingers pinch or twist. */
export async function dragFingers(page: Page, from: Point[], to: Point[]) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers(from);
  await touchscreen.moveFingers(from, to);
  await touchscreen.releaseFingers();
}

export async function holdFinger(page: Page, point: Point, durationMs = 900) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers([point]);
  await page.waitForTimeout(durationMs);
  await touchscreen.releaseFingers();
}

/** Returns the page position at the given fractions of the element's width and height. */
export async function getPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

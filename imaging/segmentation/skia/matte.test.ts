import { Skia } from '@shopify/react-native-skia';
import { createPaint } from '@/test/photoFixtures';
import { createDisc, getPixelLabels } from '@/test/segmentationScenes';
import { readAlpha } from '../../alpha';
import { renderImage } from '../../images';
import { drawMatte } from './matte';

const SIZE = { width: 480, height: 480 };
const CENTER = { x: 240, y: 240 };
const RADIUS = 180;
const VIEWPORT = { rect: { x: 0, y: 0, ...SIZE }, width: 80, height: 80 };

function drawDiscMatte(discColor, shape = createDisc(CENTER, RADIUS)) {
  const photo = renderImage(SIZE, (canvas) => {
    canvas.clear(Skia.Color('green'));
    canvas.drawCircle(CENTER.x, CENTER.y, RADIUS, createPaint(discColor));
  });
  const labeling = { viewport: VIEWPORT, labels: getPixelLabels(shape, VIEWPORT) };
  return readAlpha(renderImage(SIZE, (canvas) => drawMatte(canvas, photo, labeling)));
}

/** Returns how far from the circle the farthest pixel with a wrong or partial alpha is. */
function getMaxErrorDistance(alpha) {
  return alpha.reduce((maxDistance, value, pixel) => {
    const [x, y] = [(pixel % SIZE.width) + 0.5, Math.floor(pixel / SIZE.width) + 0.5];
    const offset = Math.hypot(x - CENTER.x, y - CENTER.y) - RADIUS;
    const isCorrect = offset < 0 ? value > 230 : value < 25;
    return isCorrect ? maxDistance : Math.max(maxDistance, Math.abs(offset));
  }, 0);
}

test("follows the photo's edge more closely than the 6 px labels", () => {
  expect(getMaxErrorDistance(drawDiscMatte('white'))).toBeLessThan(1.5);
});

test('anti-aliases the edge', () => {
  const partialAlphas = drawDiscMatte('white').filter((value) => value > 0 && value < 255);
  expect(partialAlphas.length).toBeGreaterThan(Math.PI * RADIUS);
});

test('rounds the labels where the photo has no edge', () => {
  expect(getMaxErrorDistance(drawDiscMatte('green'))).toBeLessThan(5);
});

test('stays opaque up to the frame', () => {
  const alpha = drawDiscMatte('green', (x) => x < 240);
  expect(new Set(alpha.subarray(0, 230))).toEqual(new Set([255]));
});

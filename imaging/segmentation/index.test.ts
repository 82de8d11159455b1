import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { createPaint } from '@/test/photoFixtures';
import { countLabels, getIou } from '@/test/segmentationScenes';
import { readAlpha } from '../alpha';
import { decodeImage, renderImage } from '../images';
import { createPortableSegmenter } from '.';

const SIZE = { width: 400, height: 300 };
const LEFT_DISC = { x: 110, y: 150, radius: 60, color: '#d22828' };
const RIGHT_DISC = { x: 300, y: 120, radius: 45, color: '#f0d228' };

function drawDiscs(discs, size = SIZE, background = 'transparent') {
  return renderImage(size, (canvas) => {
    canvas.clear(Skia.Color(background));
    for (const { x, y, radius, color } of discs)
      canvas.drawCircle(x, y, radius, createPaint(color));
  });
}

const createSegmenter = (discs = [LEFT_DISC, RIGHT_DISC], size = SIZE, background = '#5a96dc') =>
  createPortableSegmenter(drawDiscs(discs, size, background));
const readLabels = (mask) => readAlpha(mask).map((alpha) => alpha >> 7);
const getDiscIou = (mask, discs, size) =>
  getIou(readLabels(mask), readLabels(drawDiscs(discs, size)));
const getAlphaAt = (alpha, { x, y }) => alpha[Math.floor(y) * SIZE.width + Math.floor(x)];

/** Returns the pixels whose alpha differs between two masks. */
function listChanges(before, after) {
  const [beforeAlpha, afterAlpha] = [readAlpha(before), readAlpha(after)];
  return [...beforeAlpha.keys()]
    .filter((pixel) => beforeAlpha[pixel] !== afterAlpha[pixel])
    .map((pixel) => ({ x: (pixel % SIZE.width) + 0.5, y: Math.floor(pixel / SIZE.width) + 0.5 }));
}

describe('segmentSubject', () => {
  test('selects only the pressed one of two subjects', async () => {
    const segmenter = createSegmenter();
    expect(getDiscIou(await segmenter.segmentSubject(LEFT_DISC), [LEFT_DISC])).toBeGreaterThan(
      0.98,
    );
    expect(getDiscIou(await segmenter.segmentSubject(RIGHT_DISC), [RIGHT_DISC])).toBeGreaterThan(
      0.98,
    );
  });

  test('returns null for the plain background beside a subject', async () => {
    expect(await createSegmenter().segmentSubject({ x: 210, y: 200 })).toBeNull();
  });

  test.each([
    [
      { width: 64, height: 64 },
      { x: 30, y: 34, radius: 18 },
    ],
    [
      { width: 2048, height: 256 },
      { x: 1700, y: 130, radius: 80 },
    ],
    [
      { width: 256, height: 2048 },
      { x: 120, y: 300, radius: 100 },
    ],
    [SIZE, { x: 200, y: 260, radius: 110 }],
  ])('selects the subject of a %j photo at %j', async (size, circle) => {
    const discs = [{ ...circle, color: 'red' }];
    const mask = await createSegmenter(discs, size).segmentSubject(circle);
    expect(getDiscIou(mask, discs, size)).toBeGreaterThan(0.96);
  });

  test('returns null for a photo of one pixel', async () => {
    expect(
      await createSegmenter([], { width: 1, height: 1 }).segmentSubject({ x: 0, y: 0 }),
    ).toBeNull();
  });

  test.each(['black', 'white'])('selects a %s subject on transparency', async (color) => {
    const discs = [{ ...LEFT_DISC, color }];
    const mask = await createSegmenter(discs, SIZE, 'transparent').segmentSubject(LEFT_DISC);
    expect(getDiscIou(mask, discs)).toBeGreaterThan(0.98);
  });
});

describe('snapStroke', () => {
  const segmenter = createSegmenter();
  const createDot = (mode, { x, y }, radius = 5) => ({ mode, points: [{ x, y }], radius });

  test('grows a Keep dot on an empty mask to the subject', async () => {
    const mask = await segmenter.snapStroke(null, createDot('keep', { x: 125, y: 135 }), []);
    expect(getDiscIou(mask, [LEFT_DISC])).toBeGreaterThan(0.97);
  });

  test('removes excess background with one Erase dot', async () => {
    const mask = drawDiscs([LEFT_DISC, { x: 160, y: 200, radius: 45, color: 'black' }]);
    const result = await segmenter.snapStroke(mask, createDot('erase', { x: 178, y: 215 }), []);
    expect(getDiscIou(result, [LEFT_DISC])).toBeGreaterThan(0.97);
  });

  test('erases the full brush width inside a plain subject', async () => {
    const points = [
      { x: 80, y: 150 },
      { x: 140, y: 150 },
    ];
    const alpha = readAlpha(
      await segmenter.snapStroke(drawDiscs([LEFT_DISC]), { mode: 'erase', points, radius: 12 }, []),
    );
    expect([100, 141, 159, 200].map((y) => getAlphaAt(alpha, { x: 110, y }))).toEqual([
      255, 0, 0, 255,
    ]);
  });

  test("keeps an Erase dot on a dog's face from spreading over its fur", async () => {
    const dogSegmenter = createPortableSegmenter(decodeImage(readFileSync('dev/samples/dog.jpg')));
    const mask = await dogSegmenter.segmentSubject({ x: 256, y: 256 });
    const result = await dogSegmenter.snapStroke(
      mask,
      createDot('erase', { x: 200, y: 220 }, 13),
      [],
    );
    expect(countLabels(readLabels(result)) / countLabels(readLabels(mask))).toBeGreaterThan(0.93);
  });

  test('erases a faint haze under the whole brush', async () => {
    const mask = drawDiscs([{ x: 220, y: 240, radius: 30, color: '#ffffff40' }]);
    const result = await segmenter.snapStroke(mask, createDot('erase', { x: 220, y: 240 }, 20), []);
    expect(getAlphaAt(readAlpha(result), { x: 236, y: 240 })).toBe(0);
  });

  test('leaves the exact values of distant pixels, soft ones included', async () => {
    const mask = drawDiscs([{ ...RIGHT_DISC, color: '#ffffff70' }]);
    const changes = listChanges(
      mask,
      await segmenter.snapStroke(mask, createDot('keep', LEFT_DISC), []),
    );
    expect(Math.max(...changes.map(({ x }) => x))).toBeLessThan(LEFT_DISC.x + LEFT_DISC.radius + 4);
  });

  test('leaves the pixels under an earlier stroke', async () => {
    const point = { x: 140, y: 150 };
    const mask = drawDiscs([]);
    const result = await segmenter.snapStroke(mask, createDot('keep', { x: 95, y: 150 }), [
      createDot('erase', point, 12),
    ]);
    const distances = listChanges(mask, result).map(({ x, y }) =>
      Math.hypot(x - point.x, y - point.y),
    );
    expect(Math.min(...distances)).toBeGreaterThan(12);
  });

  test('overrides an earlier stroke where it paints over it', async () => {
    const result = await segmenter.snapStroke(null, createDot('keep', LEFT_DISC, 12), [
      createDot('erase', LEFT_DISC),
    ]);
    expect(getDiscIou(result, [LEFT_DISC])).toBeGreaterThan(0.97);
    expect(getAlphaAt(readAlpha(result), { x: LEFT_DISC.x + 4, y: LEFT_DISC.y })).toBe(255);
  });

  test.each([
    ['keep', 255],
    ['erase', 0],
  ])('sets the whole center line of a %s stroke that crosses edges', async (mode, expected) => {
    const points = Array.from({ length: 40 }, (_, index) => ({
      x: 5 + 9.7 * index,
      y: 170 - 1.3 * index,
    }));
    const stroke = { mode, points: [points[0], points.at(-1)], radius: 1 };
    const alpha = readAlpha(await segmenter.snapStroke(drawDiscs([LEFT_DISC]), stroke, []));
    expect(new Set(points.map((point) => getAlphaAt(alpha, point)))).toEqual(new Set([expected]));
  });

  test('changes nothing for a stroke outside the photo', async () => {
    const mask = drawDiscs([LEFT_DISC]);
    expect(
      listChanges(
        mask,
        await segmenter.snapStroke(mask, createDot('keep', { x: -50, y: 900 }), []),
      ),
    ).toEqual([]);
  });

  test('gives the same result from a new segmenter', async () => {
    const stroke = createDot('keep', { x: 200, y: 150 }, 20);
    const [first, second] = [
      await segmenter.snapStroke(null, stroke, []),
      await createSegmenter().snapStroke(null, stroke, []),
    ];
    expect(listChanges(first, second)).toEqual([]);
  });
});

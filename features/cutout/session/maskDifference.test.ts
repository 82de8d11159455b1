import { readAlpha } from '@/imaging/alpha';
import { decodeImage } from '@/imaging/images';
import { readPixels } from '@/imaging/pixels';
import { drawRectImage, PHOTO_SIZE } from '@/test/cutoutFixtures';
import { createMaskComposer } from './maskComposer';
import { encodeMaskDifference } from './maskDifference';

// Fractional edges and a translucent color give soft coverage.
const smallMask = drawRectImage(
  { x: 20.5, y: 20.3, width: 50, height: 50 },
  { color: '#FFFFFF90' },
);
const largeMask = drawRectImage(
  { x: 20, y: 20, width: 90.4, height: 60.6 },
  { color: '#FFFFFFD0' },
);

const createStroke = (mode) => ({ mode, points: [{ x: 80, y: 50 }], radius: 5 });

test.each([
  ['keep', smallMask, largeMask],
  ['erase', largeMask, smallMask],
])('in %s mode the difference reproduces the snapped mask', (mode, before, after) => {
  const stroke = createStroke(mode);
  const { bounds, pngBytes } = encodeMaskDifference(readPixels(before), after, stroke);
  const images = { before, difference: decodeImage(pngBytes) };
  const layers = [
    { kind: 'subject', id: '1', bounds: { x: 0, y: 0, ...PHOTO_SIZE }, imagePath: 'before' },
    { kind: 'stroke', id: '2', bounds, imagePath: 'difference', stroke },
  ];

  const actual = readAlpha(
    createMaskComposer(PHOTO_SIZE, (path) => images[path]).composeMask(layers),
  );

  const errors = readAlpha(after).map((alpha, index) => Math.abs(alpha - actual[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test('the difference leaves out the parts of the mask that did not change', () => {
  const { bounds } = encodeMaskDifference(readPixels(smallMask), smallMask, createStroke('keep'));

  expect(bounds.width).toBeLessThan(50);
});

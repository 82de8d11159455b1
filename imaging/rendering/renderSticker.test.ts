import { DEFAULT_STYLE, MAX_SHADOW_OFFSET } from '@/domain/style';
import {
  createDiscSubject,
  createFlatImage,
  decodePixels,
  drawSquareImage,
  renderPixels,
  renderTestSticker,
} from '@/test/stickerPixels';
import { encodePng, renderImage } from '../images';
import { createCutout } from './cutout';
import { drawSticker } from './drawSticker';
import { renderSticker } from './renderSticker';
import { createSceneBuilder } from './scene';

const LARGEST_STYLE = {
  outlineWidth: 20,
  shadowOpacity: 1,
  shadowOffset: { x: MAX_SHADOW_OFFSET, y: -MAX_SHADOW_OFFSET },
};

function createRectSubject(side, rect) {
  return {
    photo: createFlatImage(side, 'red'),
    mask: drawSquareImage(side, (canvas, paint) => canvas.drawRect(rect, paint)),
  };
}

test('a plain sticker is the mask bounds plus 16 pixels', async () => {
  const sticker = await renderPixels(
    createRectSubject(100, { x: 10, y: 30, width: 50, height: 20 }),
  );

  expect([sticker.width, sticker.height, sticker.getMargin()]).toEqual([82, 52, 16]);
  expect(sticker.getPixel(16, 16)).toMatchObject({ red: 255, green: 0, blue: 0, alpha: 255 });
});

test('a plain sticker has the pixels that the preview draws', async () => {
  const subject = createDiscSubject(100);
  const saved = await renderPixels(subject);
  const scene = createSceneBuilder(createCutout(subject.photo, subject.mask)).buildScene(
    DEFAULT_STYLE,
  );
  const viewport = { x: 16, y: 16, scale: scene.subject.pixelsPerUnit, isGpuBacked: true };

  const preview = renderImage(saved, (canvas) => drawSticker(canvas, scene, viewport));

  expect(decodePixels(encodePng(preview)).data.equals(saved.data)).toBe(true);
});

test('the thumbnail is 256 pixels on its longer side', async () => {
  const sticker = await renderTestSticker(
    createRectSubject(500, { x: 0, y: 0, width: 480, height: 224 }),
  );

  expect(decodePixels(sticker.thumbnailBytes)).toMatchObject({ width: 256, height: 128 });
});

describe.each([
  [
    'a subject that touches every photo edge',
    () => createRectSubject(200, { x: 0, y: 0, width: 200, height: 200 }),
  ],
  ['a 1 pixel mask', () => createRectSubject(64, { x: 63, y: 0, width: 1, height: 1 })],
  ['a 1 pixel line', () => createRectSubject(300, { x: 0, y: 9, width: 300, height: 1 })],
])('%s', (_name, createSubject) => {
  test.each([
    ['no style', {}],
    ['the widest outline and the largest shadow', LARGEST_STYLE],
    ['a filter and a material', { filterId: 'comic', material: 'glossy' }],
  ])('keeps its padding with %s', async (_styleName, style) => {
    const margin = (await renderPixels(createSubject(), style)).getMargin();

    expect(margin).toBeGreaterThanOrEqual(15);
    expect(margin).toBeLessThanOrEqual(20);
  });
});

test('the shadow falls toward its offset', async () => {
  const { pixels } = await renderPixels(createDiscSubject(), { ...LARGEST_STYLE, outlineWidth: 0 });
  const getMean = (isIncluded, axis) => {
    const included = pixels.filter(isIncluded);
    return included.reduce((sum, pixel) => sum + pixel[axis], 0) / included.length;
  };
  const isShadow = ({ red, alpha }) => alpha > 100 && red === 0;
  const isSubject = ({ red }) => red === 255;

  expect(getMean(isShadow, 'x')).toBeGreaterThan(getMean(isSubject, 'x') + 10);
  expect(getMean(isShadow, 'y')).toBeLessThan(getMean(isSubject, 'y') - 10);
});

test('the shadow is no darker than its opacity', async () => {
  const style = { ...LARGEST_STYLE, outlineWidth: 0, shadowOpacity: 0.4 };
  const { pixels } = await renderPixels(createDiscSubject(), style);

  const maxAlpha = Math.max(...pixels.filter(({ red }) => red === 0).map(({ alpha }) => alpha));

  expect(maxAlpha).toBeGreaterThan(90);
  expect(maxAlpha).toBeLessThanOrEqual(103);
});

test('a shadow offset beyond the sliders is limited to their range', async () => {
  const subject = createDiscSubject();

  const sticker = await renderTestSticker(subject, {
    ...LARGEST_STYLE,
    shadowOffset: { x: 1e9, y: -1e9 },
  });

  expect(sticker).toEqual(await renderTestSticker(subject, LARGEST_STYLE));
});

test('the instant frame is an opaque upright card around the subject', async () => {
  const { width, height, getPixel } = await renderPixels(createDiscSubject(), { frame: 'instant' });

  expect(height).toBeGreaterThan(1.1 * width);
  expect(getPixel(width / 2, width / 2)).toMatchObject({ red: 255, green: 0, alpha: 255 });
  expect(getPixel(width / 2, height - 24)).toMatchObject({ red: 253, green: 252, alpha: 255 });
});

test('a mask without a subject is rejected', () => {
  const [photo, mask] = [createFlatImage(8, 'red'), createFlatImage(8, 'transparent')];

  expect(() => renderSticker(photo, mask, DEFAULT_STYLE)).toThrow('at least one pixel');
});

test('a mask of another size than the photo is rejected', () => {
  const [photo, mask] = [createFlatImage(8, 'red'), createFlatImage(4, 'white')];

  expect(() => renderSticker(photo, mask, DEFAULT_STYLE)).toThrow('must be 8 × 8, received 4 × 4');
});

test('a subject with a flat bottom stands on the lower edge of the frame’s window', () => {
  const { photo, mask } = createRectSubject(100, { x: 10, y: 20, width: 80, height: 80 });

  const { frame, subject } = createSceneBuilder(createCutout(photo, mask)).buildScene({
    ...DEFAULT_STYLE,
    frame: 'instant',
  });

  expect(frame.window.y + frame.window.height).toBe(subject.rect.height);
});

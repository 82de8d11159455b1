import { DEFAULT_STYLE } from '@/domain/style';
import { loadTextFonts } from '@/services/fonts/loadTextFonts';
import { FONT_IDS } from '@/services/fonts/stickerFonts';
import { createDiscSubject, renderPixels, renderTestSticker } from '@/test/stickerPixels';
import { createTestFonts } from '@/test/testFonts';
import { createCutout } from './cutout';
import { getPathBounds } from './dieCut';
import { renderSticker } from './renderSticker';
import { createSceneBuilder } from './scene';

const subject = createDiscSubject(64);
const fontService = createTestFonts();
const sceneBuilder = createSceneBuilder(createCutout(subject.photo, subject.mask));

async function buildScene(fields) {
  const style = { ...DEFAULT_STYLE, ...fields };
  return sceneBuilder.buildScene(style, await loadTextFonts(fontService, style));
}

const isInk = ({ red, green, alpha }) => alpha === 255 && red < 60 && green < 60;

test.each([
  ['one letter', 'j', 'script'],
  ['40 wide letters', 'W'.repeat(40), 'rounded'],
  ['a 40 character sentence', 'The quick brown fox jumps over a lazy ox', 'script'],
  ['stacked accents', `Z${'\u0301'.repeat(30)}algo`, 'serif'],
  ['40 emoji', '🐶'.repeat(40), 'marker'],
  ['40 ideographs', '猫'.repeat(40), 'comic'],
  ['Arabic', 'مرحبا بالعالم', 'rounded'],
])('a caption of %s fits its box', async (_name, text, textFont) => {
  const scene = await buildScene({ text, textFont, frame: 'instant' });

  const [ink, box] = [getPathBounds(scene.text.contour), scene.frame.captionBox];

  expect(scene.text.fontSize).toBeGreaterThan(20);
  expect(Math.abs(ink.x + ink.width / 2 - (box.x + box.width / 2))).toBeLessThan(4);
  expect(ink.width).toBeLessThan(box.width + 4);
  expect(ink.height).toBeLessThan(box.height + 4);
});

test.each([
  ['accented letters', 'şğ', 'ğş'],
  ['ideographs', '你好', '好你'],
  ['Hangul', '안녕', '녕안'],
  ['Hebrew letters', 'של', 'לש'],
])(
  '%s are drawn as distinct glyphs, not as replacement boxes',
  async (_name, text, reversedText) => {
    const [first, second] = await Promise.all(
      [text, reversedText].map((value) => renderTestSticker(subject, { text: value })),
    );

    expect(Buffer.from(first.pngBytes).equals(second.pngBytes)).toBe(false);
  },
);

test('an emoji keeps its colors', async () => {
  const { pixels } = await renderPixels(subject, { text: '💙' });

  expect(pixels.filter(({ red, blue }) => blue > red + 100).length).toBeGreaterThan(1000);
});

test('right-to-left text has its final punctuation on the left', async () => {
  const { width, pixels } = await renderPixels(subject, { text: 'ששש.....' });

  const ink = pixels.filter(isInk);

  expect(ink.filter(({ x }) => x > width / 2).length).toBeGreaterThan(0.6 * ink.length);
});

test('every font has its own letter shapes', async () => {
  const widths = [];
  for (const textFont of FONT_IDS) {
    widths.push(getPathBounds((await buildScene({ text: 'Peel', textFont })).text.contour).width);
  }

  expect(new Set(widths.map(Math.round)).size).toBe(FONT_IDS.length);
});

test('a font from a newer version is drawn as the default one', async () => {
  const sticker = await renderTestSticker(subject, { text: 'Hi', textFont: 'toString' });

  expect(sticker).toEqual(await renderTestSticker(subject, { text: 'Hi' }));
});

test('the outline surrounds the text and joins it to the subject', async () => {
  const { width, height, getPixel, getMargin, pixels } = await renderPixels(subject, {
    text: 'HIH',
    outlineWidth: 20,
  });
  const lastInkRow = pixels.findLast(isInk).y;

  const centerColumn = Array.from({ length: lastInkRow - 20 }, (_, y) =>
    getPixel(width / 2, y + 20),
  );

  expect(centerColumn.every(({ alpha }) => alpha === 255)).toBe(true);
  expect(Math.abs(height - 16 - lastInkRow - 20)).toBeLessThanOrEqual(3);
  expect(getMargin()).toBeGreaterThanOrEqual(15);
});

test('text on a dark outline is white', async () => {
  const { pixels } = await renderPixels(subject, { text: 'Hi', outlineColor: '#000000' });

  expect(pixels.filter(({ green }) => green === 255).length).toBeGreaterThan(1000);
});

test('text with no visible glyph adds nothing to the sticker', async () => {
  const scene = await buildScene({ text: '\u200B' });

  expect(scene.paintedBounds).toEqual(scene.subject.rect);
});

test('text without fonts is rejected', () => {
  const style = { ...DEFAULT_STYLE, text: 'Hi' };

  expect(() => renderSticker(subject.photo, subject.mask, style)).toThrow('fonts is required');
});

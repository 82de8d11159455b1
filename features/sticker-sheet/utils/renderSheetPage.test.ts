import { crc32 } from 'node:zlib';
import { Skia } from '@shopify/react-native-skia';
import { encodePng, renderImage } from '@/imaging/images';
import { buildCamera, buildStickers } from '@/test/builders';
import { createMemoryStorage } from '@/test/memoryStorage';
import { decodePng, getPixel } from '@/test/pngPixels';
import { renderSheetPage } from './renderSheetPage';

const stickers = buildStickers(2, { cameraId: buildCamera().id });
const tiles = stickers.map((sticker, index) => ({
  sticker,
  rect: { x: 10 + 50 * index, y: 10, width: 30, height: 20 },
}));

/** Renders two red stickers, of which the first has `firstBytes` as its file if given. */
async function renderPage({
  firstBytes = undefined as Uint8Array | undefined,
  signal = new AbortController().signal,
  onProgress = (_drawnCount: number) => {},
} = {}) {
  const files = createMemoryStorage().documentFiles;
  const image = renderImage({ width: 60, height: 40 }, (canvas) => canvas.clear(Skia.Color('red')));
  await files.writeBytes(stickers[0].pngPath, firstBytes ?? encodePng(image));
  await files.writeBytes(stickers[1].pngPath, encodePng(image));
  const page = await renderSheetPage(
    files,
    { width: 100, height: 40, tiles },
    { signal, onProgress },
  );
  return page && { ...page, bytes: Buffer.from(page.pngBytes), png: decodePng(page.pngBytes) };
}

test('draws each sticker in its rectangle on a transparent page', async () => {
  const { png } = (await renderPage())!;
  expect([25, 50, 75].map((x) => getPixel(png, x, 20))).toEqual([
    [255, 0, 0, 255],
    [0, 0, 0, 0],
    [255, 0, 0, 255],
  ]);
});

test('declares 300 dpi in one valid pHYs chunk', async () => {
  const { bytes } = (await renderPage())!;
  const typeOffset = bytes.indexOf('pHYs');
  const dpis = [4, 8].map((offset) => Math.round(bytes.readUInt32BE(typeOffset + offset) * 0.0254));
  expect(dpis).toEqual([300, 300]);
  expect(bytes.lastIndexOf('pHYs')).toBe(typeOffset);
  expect(bytes.readUInt32BE(typeOffset + 13)).toBe(
    crc32(bytes.subarray(typeOffset, typeOffset + 13)),
  );
});

test('skips and counts a sticker whose file cannot be decoded', async () => {
  const { png, missingCount } = (await renderPage({ firstBytes: Uint8Array.of(1, 2) }))!;
  expect(missingCount).toBe(1);
  expect([25, 75].map((x) => getPixel(png, x, 20)[3])).toEqual([0, 255]);
});

test('reports progress after each sticker', async () => {
  const onProgress = jest.fn();
  await renderPage({ onProgress });
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

test('stops at the next sticker when aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  expect(await renderPage({ signal: controller.signal, onProgress })).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

import { crc32 } from 'node:zlib';
import { Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';
import { encodePng, renderImage } from '@/imaging/images';
import { buildCamera, buildStickers } from '@/test/builders';
import { createMemoryStorage } from '@/test/memoryStorage';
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
  return page && { ...page, bytes: Buffer.from(page.pngBytes) };
}

function getPixel(bytes: Buffer, x: number, y: number) {
  const { data, width } = PNG.sync.read(bytes);
  return [...data.subarray(4 * (y * width + x), 4 * (y * width + x + 1))];
}

it('draws each sticker in its rectangle on a transparent page', async () => {
  const { bytes } = (await renderPage())!;
  expect([25, 50, 75].map((x) => getPixel(bytes, x, 20))).toEqual([
    [255, 0, 0, 255],
    [0, 0, 0, 0],
    [255, 0, 0, 255],
  ]);
});

it('declares 300 dpi in one valid pHYs chunk', async () => {
  const { bytes } = (await renderPage())!;
  const typeOffset = bytes.indexOf('pHYs');
  const dpis = [4, 8].map((offset) => Math.round(bytes.readUInt32BE(typeOffset + offset) * 0.0254));
  expect(dpis).toEqual([300, 300]);
  expect(bytes.lastIndexOf('pHYs')).toBe(typeOffset);
  expect(bytes.readUInt32BE(typeOffset + 13)).toBe(
    crc32(bytes.subarray(typeOffset, typeOffset + 13)),
  );
});

it('skips and counts a sticker whose file cannot be decoded', async () => {
  const { bytes, missingCount } = (await renderPage({ firstBytes: Uint8Array.of(1, 2) }))!;
  expect(missingCount).toBe(1);
  expect([25, 75].map((x) => getPixel(bytes, x, 20)[3])).toEqual([0, 255]);
});

it('reports progress after each sticker', async () => {
  const onProgress = jest.fn();
  await renderPage({ onProgress });
  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

it('stops at the next sticker when aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  expect(await renderPage({ signal: controller.signal, onProgress })).toBeNull();
  expect(onProgress).toHaveBeenCalledTimes(1);
});

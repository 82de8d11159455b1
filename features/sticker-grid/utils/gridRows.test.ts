import { buildCamera, buildSticker, buildStickers } from '@/test/builders';
import { createGridRows, groupByDay } from './gridRows';

const cameraId = buildCamera().id;

test('starts a new day at local midnight', () => {
  const midnight = new Date(2027, 0, 8).getTime();
  const stickers = [midnight + 1, midnight, midnight - 1].map((createdAt) =>
    buildSticker({ cameraId, createdAt }),
  );
  expect(groupByDay(stickers)).toEqual([
    { dayStart: midnight, stickers: stickers.slice(0, 2) },
    { dayStart: new Date(2027, 0, 7).getTime(), stickers: [stickers[2]] },
  ]);
});

test('fills rows under each header without mixing days', () => {
  const stickers = [
    ...buildStickers(4, { cameraId, createdAt: new Date(2027, 0, 8, 9).getTime() }),
    ...buildStickers(1, { cameraId, createdAt: new Date(2027, 0, 2, 9).getTime() }),
  ];
  const rowSizes = createGridRows(stickers, 3).map((row) =>
    row.kind === 'header' ? 'header' : row.stickers.length,
  );
  expect(rowSizes).toEqual(['header', 3, 1, 'header', 1]);
});

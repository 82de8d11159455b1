import { createFlatImage, drawSquareImage } from '@/test/stickerPixels';
import { findAlphaBounds, readAlpha } from './alpha';

test('readAlpha returns one byte per pixel', () => {
  expect([...readAlpha(createFlatImage(2, '#00000080'))]).toEqual([128, 128, 128, 128]);
});

test('the bounds include separate and almost transparent parts', () => {
  const drawParts = (canvas, paint) => {
    canvas.drawRect({ x: 6, y: 1, width: 1, height: 1 }, paint);
    canvas.drawRect({ x: 2, y: 7, width: 2, height: 3 }, paint);
  };

  const bounds = findAlphaBounds(drawSquareImage(10, drawParts, { color: '#00000002' }));

  expect(bounds).toEqual({ x: 2, y: 1, width: 5, height: 9 });
});

test('a transparent image has no bounds', () => {
  expect(findAlphaBounds(createFlatImage(4, 'transparent'))).toBeNull();
});

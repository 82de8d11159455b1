import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createPaint, drawImageFile, readImageFile } from '@/test/photoFixtures';
import { createPortableSegmentation } from './portableSegmentation';

const PHOTO_URI = 'file:///documents/working.jpg';
const PHOTO_SIZE = { width: 300, height: 200 };

async function segmentDrawing(draw, point) {
  const storage = createMemoryStorage();
  const bytes = drawImageFile(PHOTO_SIZE, ImageFormat.JPEG, (canvas) => {
    canvas.clear(Skia.Color('skyblue'));
    draw(canvas);
  });
  storage.files.set(PHOTO_URI, bytes);
  const subject = await createPortableSegmentation(storage).segmentSubject(PHOTO_URI, point);
  return subject && readImageFile(storage.files.get(subject.maskUri));
}

test('the mask file has the photo’s size and covers an off-center subject', async () => {
  const drawDisc = (canvas) => canvas.drawCircle(90, 70, 45, createPaint('red'));

  const mask = await segmentDrawing(drawDisc, { x: 90, y: 70 });

  expect(mask.size).toEqual(PHOTO_SIZE);
  expect([mask.getPixel(90, 70)[3], mask.getPixel(210, 130)[3]]).toEqual([255, 0]);
});

test('a plain photo has no subject', async () => {
  expect(await segmentDrawing(() => undefined, { x: 90, y: 70 })).toBeNull();
});

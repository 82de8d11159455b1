import { ImageFormat } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { addExif, buildPhotoFile } from '@/test/photoFixtures';
import { isTruncated } from './fileStructure';

function buildBox(type, contentLength) {
  const box = Buffer.alloc(8 + contentLength);
  box.writeUInt32BE(box.length);
  box.write(type, 4);
  return box;
}

function buildWebp() {
  const bytes = Buffer.alloc(200);
  bytes.write('RIFF....WEBP');
  bytes.writeUInt32LE(bytes.length - 8, 4);
  return bytes;
}

const FILES = {
  JPEG: buildPhotoFile(),
  PNG: buildPhotoFile(undefined, ImageFormat.PNG),
  WebP: buildWebp(),
  HEIC: Buffer.concat([buildBox('ftyp', 16), buildBox('meta', 40), buildBox('mdat', 200)]),
};

describe.each(Object.entries(FILES))('%s', (_format, bytes) => {
  test('a whole file is not truncated', () => {
    expect(isTruncated(bytes)).toBe(false);
  });

  test('data appended to a whole file, as in a motion photo, is accepted', () => {
    expect(isTruncated(Buffer.concat([bytes, Buffer.alloc(100, 0xd9)]))).toBe(false);
  });

  test('a file that ends anywhere after its signature is truncated', () => {
    const lengths = Array.from({ length: bytes.length - 12 }, (_, index) => 12 + index);

    expect(lengths.filter((length) => !isTruncated(bytes.subarray(0, length)))).toEqual([]);
  });

  test('arbitrary bytes after the signature never throw', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (tail) => {
        isTruncated(Buffer.concat([bytes.subarray(0, 12), tail]));
      }),
    );
  });
});

test('the end marker of an EXIF thumbnail does not hide a truncation', () => {
  const bytes = addExif(FILES.JPEG, 1, Buffer.from(FILES.JPEG));

  expect(isTruncated(bytes.subarray(0, -40))).toBe(true);
});

import { readTakenAt } from './exifDate';

test('DateTimeOriginal is read as local time', () => {
  expect(readTakenAt({ DateTimeOriginal: '2022:02:16 12:55:41' })).toBe(
    new Date(2022, 1, 16, 12, 55, 41).getTime(),
  );
});

test.each([
  null,
  {},
  { DateTimeOriginal: '0000:00:00 00:00:00' },
  { DateTimeOriginal: '    :  :     :  :  ' },
  { DateTimeOriginal: 2022 },
])('the tags %j have no date', (exif) => {
  expect(readTakenAt(exif)).toBeNull();
});

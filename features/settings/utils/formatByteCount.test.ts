import { formatByteCount } from './formatByteCount';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_999, '1 MB'],
  [12_340_000, '12.3 MB'],
  [999_600_000, '1 GB'],
])('%d bytes are %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount, 'en')).toBe(expected);
});

test('the decimal separator follows the language', () => {
  expect(formatByteCount(1_500_000, 'tr')).toBe('1,5 MB');
});

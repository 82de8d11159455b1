import { DEFAULT_STYLE } from '@/domain/style';
import { createTestFonts } from '@/test/testFonts';
import { loadTextFonts } from './loadTextFonts';

function setUp() {
  const fontService = createTestFonts();
  const readFont = jest.spyOn(fontService, 'readFont');
  const loadFonts = (text) => loadTextFonts(fontService, { ...DEFAULT_STYLE, text });
  return { readFont, loadFonts };
}

test('a style without text reads no font', async () => {
  const { readFont, loadFonts } = setUp();

  expect(await loadFonts('  ')).toBeNull();
  expect(readFont).not.toHaveBeenCalled();
});

test('a font is read once while text is typed', async () => {
  const { readFont, loadFonts } = setUp();

  await Promise.all([loadFonts('H'), loadFonts('Hi')]);

  expect(readFont).toHaveBeenCalledTimes(1);
});

test('a font that failed to load is read again', async () => {
  const { readFont, loadFonts } = setUp();
  readFont.mockRejectedValueOnce(new Error('Read failed.'));

  await expect(loadFonts('Hi')).rejects.toThrow('Read failed.');

  expect((await loadFonts('Hi')).families).toEqual(['Nunito_900Black']);
});

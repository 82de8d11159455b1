import { Asset } from 'expo-asset';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createDeviceFonts } from './deviceFonts';
import { STICKER_FONTS } from './stickerFonts';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

test('a bundled font is read from the local copy of its asset', async () => {
  const storage = createMemoryStorage();
  const localUri = 'file:///cache/font.ttf';
  storage.files.set(localUri, Uint8Array.of(1, 2));
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync: async () => ({ localUri }) });

  const bytes = await createDeviceFonts(storage).readFont(STICKER_FONTS.script);

  expect(bytes).toEqual(Uint8Array.of(1, 2));
});

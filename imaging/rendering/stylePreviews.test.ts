import { DEFAULT_STYLE } from '@/domain/style';
import { createDiscSubject, decodePixels } from '@/test/stickerPixels';
import { createCutout } from './cutout';
import { createStylePreviews } from './stylePreviews';

test('a preview shows the cutout in its style', () => {
  const { photo, mask } = createDiscSubject();
  const previews = createStylePreviews(createCutout(photo, mask));
  const style = { ...DEFAULT_STYLE, filterId: 'mono' };

  previews.renderPreview(style);

  const base64 = previews.getPreviewUri(style).replace('data:image/png;base64,', '');
  const { width, getPixel } = decodePixels(Buffer.from(base64, 'base64'));
  const { red, green, alpha } = getPixel(width / 2, width / 2);
  expect([green, alpha]).toEqual([red, 255]);
  expect(getPixel(0, 0).alpha).toBe(0);
});

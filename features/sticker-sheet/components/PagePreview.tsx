import { Checkerboard } from '@/components/Checkerboard';
import { StickerImage } from '@/components/StickerImage';
import { RADIUS } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import type { SheetPage } from '../utils/sheetLayout';

/** Shows a page's layout with thumbnails, without rendering the page. */
export function PagePreview({ page, height }: { page: SheetPage; height: number }) {
  const styles = useStyles();
  const scale = height / page.height;
  return (
    <Checkerboard aria-hidden style={[styles.page, { width: page.width * scale, height }]}>
      {page.tiles.map(({ sticker, rect }) => (
        <StickerImage
          key={sticker.id}
          sticker={sticker}
          style={{
            position: 'absolute',
            left: rect.x * scale,
            top: rect.y * scale,
            width: rect.width * scale,
            height: rect.height * scale,
          }}
        />
      ))}
    </Checkerboard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { borderWidth: 1, borderColor: colors.trackInactive, borderRadius: RADIUS.sm },
}));

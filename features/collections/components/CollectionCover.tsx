import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '@/components/Icon';
import { StickerImage } from '@/components/StickerImage';
import { RADIUS } from '@/constants';
import { useLibrary } from '@/context/stores';
import { createThemedStyles } from '@/context/theme';
import { listCoverStickers } from '@/domain/collections';
import type { Collection } from '@/domain/records';

/** The tiles for 1 to 4 stickers. `left`, `top` and `size` are percentages of the cover's side. */
const MOSAIC_LAYOUTS = [
  [{ left: 11, top: 11, size: 78, rotationDeg: -3 }],
  [
    { left: 6, top: 7, size: 54, rotationDeg: -6 },
    { left: 41, top: 40, size: 53, rotationDeg: 6 },
  ],
  [
    { left: 25, top: 5, size: 50, rotationDeg: 3 },
    { left: 5, top: 49, size: 45, rotationDeg: -7 },
    { left: 50, top: 49, size: 45, rotationDeg: 6 },
  ],
  [
    { left: 6, top: 6, size: 44, rotationDeg: -6 },
    { left: 50, top: 7, size: 44, rotationDeg: 5 },
    { left: 6, top: 50, size: 44, rotationDeg: 4 },
    { left: 50, top: 50, size: 44, rotationDeg: -5 },
  ],
];

const ROW_COVER_SIDE = 40;

function getTileStyle(stickerCount: number, index: number): ViewStyle {
  const { left, top, size, rotationDeg } = MOSAIC_LAYOUTS[stickerCount - 1][index];
  return {
    position: 'absolute',
    left: `${left}%`,
    top: `${top}%`,
    width: `${size}%`,
    height: `${size}%`,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };
}

interface CollectionCoverProps {
  collection: Collection;
  /** Sets the width. The default fits a list row. */
  style?: StyleProp<ViewStyle>;
}

/** A square with the chosen cover sticker, or a mosaic of the newest stickers. */
export function CollectionCover({ collection, style }: CollectionCoverProps) {
  const styles = useStyles();
  const stickers = useLibrary(useShallow((library) => listCoverStickers(library, collection)));
  return (
    <View aria-hidden style={[styles.cover, style]}>
      {stickers.length === 0 && <Icon name="folder" size={24} color="primary" />}
      {stickers.map((sticker, index) => (
        <StickerImage key={index} sticker={sticker} style={getTileStyle(stickers.length, index)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    width: ROW_COVER_SIDE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.primaryTint,
  },
}));

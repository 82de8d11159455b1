import { memo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CheckMark } from '@/components/CheckMark';
import { StickerImage } from '@/components/StickerImage';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { createThemedStyles } from '@/context/theme';
import type { Sticker } from '@/domain/records';
import { describeSticker } from '@/i18n/describeSticker';
import type { SelectionStore } from '../utils/selectionStore';

const TILT_ANGLES = ['-3deg', '1.5deg', '-1deg', '3deg'];

export interface StickerCellActions {
  selection: SelectionStore;
  /** Called for a tap outside selection mode. */
  onPressSticker?(sticker: Sticker): void;
  /** False ignores the long press that starts selection mode. */
  isSelectable?: boolean;
}

export const StickerCell = memo(function StickerCell({
  sticker,
  selection,
  onPressSticker,
  isSelectable = true,
}: StickerCellActions & { sticker: Sticker }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  const isSelected = useStore(selection, (state) => state.selectedIds.has(sticker.id));
  const rotate = TILT_ANGLES[sticker.id.charCodeAt(0) % TILT_ANGLES.length];

  function toggleSticker() {
    haptics.playHaptic(isSelecting ? 'selection' : 'impact');
    selection.toggleStickers([sticker]);
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={describeSticker(sticker)}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={isSelecting ? toggleSticker : () => onPressSticker?.(sticker)}
      onLongPress={isSelectable ? toggleSticker : undefined}
      style={styles.cell}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <StickerImage
          sticker={sticker}
          style={[styles.image, { transform: [{ rotate }, { scale: isSelected ? 0.86 : 1 }] }]}
        />
      </View>
      {isSelecting && <CheckMark isChecked={isSelected} style={styles.checkMark} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { aspectRatio: 1, padding: SPACING.xs },
  frame: {
    flex: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.lg,
  },
  selectedFrame: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  image: { flex: 1, pointerEvents: 'none' },
  checkMark: { position: 'absolute', top: 10, right: 10 },
}));

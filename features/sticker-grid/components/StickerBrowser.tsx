import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { SHADOWS, SPACING } from '@/constants';
import type { Collection, Sticker } from '@/domain/records';
import { DottedScreen } from './DottedScreen';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { StickerList, type StickerListProps } from './StickerList';

interface StickerBrowserProps extends Omit<StickerListProps, 'onPressSticker' | 'isSelectable'> {
  /** Shown outside selection mode. */
  header: ReactNode;
  filters?: ReactNode;
  emptyState: ReactNode;
  /** The collection that is listed, if any. */
  collection?: Collection;
}

/** A screen of stickers that open on a tap, with selection mode and its actions. */
export function StickerBrowser({
  header,
  filters,
  emptyState,
  collection,
  ...listProps
}: StickerBrowserProps) {
  const { selection, stickers } = listProps;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const isSelecting = useStore(selection, (state) => state.isSelecting);
  const isEmpty = stickers.length === 0;

  const openSticker = useCallback(
    (sticker: Sticker) => {
      Keyboard.dismiss();
      navigation.navigate('StickerDetail', { stickerId: sticker.id });
    },
    [navigation],
  );

  return (
    <DottedScreen>
      {isSelecting ? (
        <SelectionHeader
          selection={selection}
          stickers={stickers}
          onClose={selection.stopSelecting}
        />
      ) : (
        header
      )}
      {filters}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {isEmpty ? emptyState : <StickerList {...listProps} onPressSticker={openSticker} />}
      </KeyboardAvoidingView>
      {isSelecting && (
        <SelectionActions selection={selection} stickers={stickers} collection={collection} />
      )}
      {!isSelecting && !isEmpty && (
        <Button
          label={t('grid.select')}
          icon="check-circle"
          variant="surface"
          size="compact"
          onPress={selection.startSelecting}
          style={[styles.selectButton, { bottom }]}
        />
      )}
    </DottedScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  selectButton: { position: 'absolute', alignSelf: 'center', boxShadow: SHADOWS.raised },
});

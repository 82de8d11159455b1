import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants';
import type { Sticker } from '@/domain/records';
import { useToday } from '../hooks/useToday';
import { createGridRows, type GridRow } from '../utils/gridRows';
import { DayHeader } from './DayHeader';
import { StickerCell, type StickerCellActions } from './StickerCell';

const MIN_COLUMN_COUNT = 3;
const MIN_TABLET_COLUMN_WIDTH = 130;
/** Lets the last row scroll clear of the "Select" button and the selection's action panel. */
const END_PADDING = 112;

export interface StickerListProps extends StickerCellActions {
  /** Newest first. */
  stickers: readonly Sticker[];
  /** Scrolls with the stickers. */
  listHeader?: ReactElement;
  /** The list returns to its top when this changes. */
  scrollKey?: string;
}

/** A virtualized grid of thumbnails under date headers. */
export function StickerList({
  stickers,
  listHeader,
  scrollKey,
  selection,
  onPressSticker,
  isSelectable,
}: StickerListProps) {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + END_PADDING;
  const { width } = useSafeAreaFrame();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_TABLET_COLUMN_WIDTH));
  const rows = useMemo(
    () => createGridRows(stickers, columnCount),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A new time zone changes `today` and moves every day's start.
    [stickers, columnCount, today],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<GridRow>) =>
      row.kind === 'header' ? (
        <DayHeader day={row.day} today={today} selection={selection} />
      ) : (
        <View style={styles.row}>
          {row.stickers.map((sticker, columnIndex) => (
            // Keyed by column, so FlashList recycles the cells along with their row.
            <View key={columnIndex} style={{ width: `${100 / columnCount}%` }}>
              <StickerCell
                sticker={sticker}
                selection={selection}
                onPressSticker={onPressSticker}
                isSelectable={isSelectable}
              />
            </View>
          ))}
        </View>
      ),
    [columnCount, isSelectable, onPressSticker, selection, today],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={listHeader}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md - SPACING.xs },
});

import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import { clampNumber } from '@/domain/geometry';
import type { Sticker } from '@/domain/records';
import {
  getDefaultPaper,
  PAPER_NAMES,
  STICKER_SIDES,
  STICKER_SIZE_NAMES,
  type SheetFormat,
} from '../config/sheetFormats';
import { usePageSharing } from '../hooks/usePageSharing';
import { countPages, layOutPage } from '../utils/sheetLayout';
import { PagePreview } from './PagePreview';
import { PageProgress } from './PageProgress';

/** The screen height that the title, the controls and the system bars need. */
const RESERVED_HEIGHT = 520;
const PREVIEW_HEIGHT = { min: 180, max: 420 };

interface SheetComposerProps {
  /** Names the shared files. */
  title: string;
  stickers: readonly Sticker[];
}

/** Previews and shares a page at a time, since the share sheet takes one file. */
export function SheetComposer({ title, stickers }: SheetComposerProps) {
  const { t } = useTranslation();
  const { height } = useSafeAreaFrame();
  const { sharePage, isSharing, drawnCount, cancelSharing } = usePageSharing();
  const [pageIndex, setPageIndex] = useState(0);
  const [format, setFormat] = useState<SheetFormat>(() => ({
    paper: getDefaultPaper(getLocales()[0].regionCode),
    stickerSize: 'medium',
  }));
  const pageCount = countPages(stickers.length, format);
  const page = layOutPage(stickers, format, pageIndex);
  const pageNumber = pageIndex + 1;
  const hasManyPages = pageCount > 1;

  function changeFormat(fields: Partial<SheetFormat>) {
    cancelSharing();
    setFormat({ ...format, ...fields });
    setPageIndex(0);
  }

  return (
    <View style={styles.composer}>
      <View style={styles.pager}>
        {hasManyPages && (
          <IconButton
            icon="chevron-left"
            label={t('collections.sheet.previousPage')}
            variant="muted"
            disabled={isSharing || pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        )}
        <PagePreview
          page={page}
          height={clampNumber(height - RESERVED_HEIGHT, PREVIEW_HEIGHT.min, PREVIEW_HEIGHT.max)}
        />
        {hasManyPages && (
          <IconButton
            icon="chevron-right"
            label={t('collections.sheet.nextPage')}
            variant="muted"
            disabled={isSharing || pageNumber === pageCount}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </View>
      <Text aria-live="polite" variant="footnote" color="textSecondary" align="center">
        {t('collections.sheet.caption', {
          current: pageNumber,
          total: pageCount,
          millimeters: STICKER_SIDES[format.stickerSize],
        })}
      </Text>
      <SegmentedControl
        segments={PAPER_NAMES.map((id) => ({ id, label: t(`collections.sheet.paper.${id}`) }))}
        selectedId={format.paper}
        onSelect={(paper) => changeFormat({ paper })}
      />
      <SegmentedControl
        segments={STICKER_SIZE_NAMES.map((id) => ({
          id,
          label: t(`collections.sheet.size.${id}`),
        }))}
        selectedId={format.stickerSize}
        onSelect={(stickerSize) => changeFormat({ stickerSize })}
      />
      <View style={styles.action}>
        {drawnCount === null ? (
          <Button
            label={
              hasManyPages
                ? t('collections.sheet.sharePage', { number: pageNumber })
                : t('collections.sheet.share')
            }
            icon="share"
            isBusy={isSharing}
            onPress={() => sharePage(page, hasManyPages ? `${title} ${pageNumber}` : title)}
          />
        ) : (
          <PageProgress
            drawnCount={drawnCount}
            stickerCount={page.tiles.length}
            onCancel={cancelSharing}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  action: { marginTop: SPACING.sm },
});

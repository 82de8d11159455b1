import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import type { Sticker } from '@/domain/records';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useSelectedStickers } from '../hooks/useSelectedStickers';
import type { SelectionStore } from '../utils/selectionStore';

interface SelectionHeaderProps {
  selection: SelectionStore;
  stickers: readonly Sticker[];
  /** Called by the close button and by Android's back button. */
  onClose(): void;
}

/** The count bar that replaces a screen's header in selection mode. */
export function SelectionHeader({ selection, stickers, onClose }: SelectionHeaderProps) {
  const { t } = useTranslation();
  const count = useSelectedStickers(selection, stickers).length;
  const areAllSelected = count > 0 && count === stickers.length;
  useBackHandler(true, onClose);
  return (
    <ScreenHeader
      backKind="close"
      onBack={onClose}
      center={
        <Text role="heading" aria-live="polite" variant="heading" numberOfLines={1} isInBar>
          {t('grid.selectedCount', { count })}
        </Text>
      }
      actions={
        <Button
          label={areAllSelected ? t('grid.selectNone') : t('grid.selectAll')}
          aria-label={areAllSelected ? t('grid.selectNoneLabel') : t('grid.selectAllLabel')}
          variant="surface"
          size="compact"
          disabled={stickers.length === 0}
          onPress={() => selection.toggleStickers(stickers)}
        />
      }
    />
  );
}

import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import { useAction } from '@/hooks/useAction';
import { useScreenRecord } from '@/hooks/useScreenRecord';
import { StickerActions } from './components/StickerActions';
import { StickerSummary } from './components/StickerSummary';

export function StickerDetail({ stickerId }: { stickerId: string }) {
  const { t } = useTranslation();
  const { library } = useStores();
  const { confirmAction, showToast } = useOverlays();
  const sticker = useScreenRecord((library) => library.stickers, stickerId);

  const [deleteSticker] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('detail.delete.title'),
      message: t('detail.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await library.deleteStickers([stickerId]);
    showToast(t('detail.delete.done'), 'success');
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('common.sticker')}
        actions={
          <IconButton icon="trash-2" label={t('detail.delete.action')} onPress={deleteSticker} />
        }
      />
      {sticker && <StickerSummary sticker={sticker} />}
      {sticker && <StickerActions sticker={sticker} />}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import type { Sticker } from '@/domain/records';
import { useAction } from '@/hooks/useAction';
import { SheetComposer } from './components/SheetComposer';

/** Returns a function that offers `stickers` as printable pages. `title` names the files. */
export function useStickerSheet(): (title: string, stickers: readonly Sticker[]) => Promise<void> {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const [openStickerSheet] = useAction((title: string, stickers: readonly Sticker[]) =>
    showSheet({ title: t('collections.sheet.title') }, () => (
      <SheetComposer title={title} stickers={stickers} />
    )),
  );
  return openStickerSheet;
}

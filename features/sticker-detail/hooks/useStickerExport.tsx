import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import type { Sticker } from '@/domain/records';
import { usePermissionNotice } from '@/features/photo-source/hooks/usePermissionNotice';
import { useAction } from '@/hooks/useAction';
import { exportPng } from '@/imaging/exportPng';
import type { PngFile } from '@/services/sharing/SharingService';
import { readStickerFile } from '@/services/sharing/stickerFile';
import { ExportForm, type ExportRequest } from '../components/ExportForm';
import { EXPORT_LIMITS } from '../config/exportSizes';

/** The ways in which a sticker's PNG leaves the app. */
export function useStickerExport(sticker: Sticker) {
  const { t } = useTranslation();
  const { documentFiles, haptics, sharing } = useServices();
  const { showSheet, showToast } = useOverlays();
  const showPermissionNotice = usePermissionNotice();

  // One action for all of them: Android rejects a second share sheet while one is open.
  const [runWithFile] = useAction(async (sendFile: (file: PngFile) => Promise<void>) => {
    if (await documentFiles.hasFile(sticker.pngPath)) {
      await sendFile(await readStickerFile(documentFiles, sticker));
    } else {
      showToast(t('detail.imageMissing'), 'error');
    }
  });

  function showSuccess(message: string): void {
    haptics.playHaptic('success');
    showToast(message, 'success');
  }

  async function copyFile(file: PngFile): Promise<void> {
    await sharing.copyToClipboard(file);
    showSuccess(t('detail.copied'));
  }

  async function saveToPhotos(file: PngFile): Promise<void> {
    if ((await sharing.saveToPhotos(file)) === 'saved')
      return showSuccess(t('detail.export.saved'));
    await showPermissionNotice(t('detail.export.denied.title'), t('detail.export.denied.message'));
  }

  async function exportFile(file: PngFile): Promise<void> {
    const request = await showSheet<ExportRequest>({ title: t('detail.export.title') }, (close) => (
      <ExportForm fullSize={sticker} onSubmit={close} />
    ));
    if (!request) return;
    const limits = EXPORT_LIMITS[request.sizeId];
    const exportedFile = limits ? { ...file, bytes: exportPng(file.bytes, limits) } : file;
    if (request.destination === 'photos') await saveToPhotos(exportedFile);
    // The share sheet has the system's "Save to Files" action.
    else await sharing.sharePng(exportedFile);
  }

  return {
    shareSticker: () => runWithFile((file) => sharing.sharePng(file)),
    copySticker: () => runWithFile(copyFile),
    exportSticker: () => runWithFile(exportFile),
  };
}

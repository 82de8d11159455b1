import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import type { SourcePhoto, Sticker } from '@/domain/records';
import { useDraftLauncher } from '@/features/photo-source/hooks/useDraftLauncher';
import { useAction } from '@/hooks/useAction';
import { createEditDraft } from '@/services/photos/draftFiles';

/** Returns a function that opens Editor, or says that the sticker's source is missing. */
export function useEditSticker(sticker: Sticker, sourcePhoto: SourcePhoto | null) {
  const { t } = useTranslation();
  const services = useServices();
  const { confirmAction } = useOverlays();
  const { resolveStoredDraft, launchDraft } = useDraftLauncher();

  const [editSticker] = useAction(async () => {
    if (!sourcePhoto || !(await services.documentFiles.hasFile(sticker.maskPath))) {
      await confirmAction({
        title: t('detail.cannotEdit.title'),
        message: t('detail.cannotEdit.message'),
        confirmLabel: t('common.ok'),
        cancelLabel: null,
      });
    } else if (await resolveStoredDraft()) {
      await launchDraft(() => createEditDraft(services, sticker, sourcePhoto));
    }
  });
  return editSticker;
}

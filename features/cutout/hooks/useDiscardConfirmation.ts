import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';

/** Returns a function that asks whether to discard unsaved work, and resolves to true if so. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useOverlays();
  return () =>
    confirmAction({
      title: t('common.discardDraft.title'),
      message: t('common.discardDraft.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardDraft.keepEditing'),
      isDestructive: true,
    });
}

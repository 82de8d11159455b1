import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';

/** Returns a function that explains a denied permission and offers the system settings. */
export function usePermissionNotice(): (title: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { confirmAction } = useOverlays();
  const { photos } = useServices();
  return async (title, message) => {
    const confirmLabel = t('common.openSettings');
    if (await confirmAction({ title, message, confirmLabel })) await photos.openSettings();
  };
}

import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import type { PhotoOrigin } from '@/domain/records';
import { useAction } from '@/hooks/useAction';
import { importPhoto } from '@/services/photos/importPhoto';
import { useDraftLauncher } from './useDraftLauncher';
import { usePermissionNotice } from './usePermissionNotice';

/** Returns a function that opens the Source Picker, imports the photo and opens Cutout. */
export function useStartSticker(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { chooseOption, confirmAction } = useOverlays();
  const { resolveStoredDraft, runWithProgress, launchDraft } = useDraftLauncher();
  const showPermissionNotice = usePermissionNotice();

  async function pickPhoto(origin: PhotoOrigin): Promise<void> {
    // The picker closes before it has downloaded a photo that is only in the cloud.
    const result = await runWithProgress(() => services.photos.pickPhoto(origin));
    if (result.status === 'picked') {
      await launchDraft(() => importPhoto(services, result.photo));
    } else if (result.status === 'cameraDenied') {
      await showPermissionNotice(t('photoSource.denied.title'), t('photoSource.denied.message'));
    } else if (result.status === 'cameraUnavailable') {
      const shouldUseLibrary = await confirmAction({
        title: t('photoSource.noCamera.title'),
        message: t('photoSource.noCamera.message'),
        confirmLabel: t('photoSource.library.label'),
      });
      if (shouldUseLibrary) await pickPhoto('library');
    }
  }

  const [startSticker] = useAction(async () => {
    if (!(await resolveStoredDraft())) return;
    const origin = await chooseOption<PhotoOrigin>(t('photoSource.title'), [
      {
        id: 'camera',
        icon: 'camera',
        label: t('photoSource.camera.label'),
        description: t('photoSource.camera.description'),
      },
      {
        id: 'library',
        icon: 'image',
        label: t('photoSource.library.label'),
        description: t('photoSource.library.description'),
      },
    ]);
    if (origin) await pickPhoto(origin);
  });
  return startSticker;
}

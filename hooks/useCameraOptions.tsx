import { useTranslation } from 'react-i18next';
import { CameraBadge } from '@/components/CameraBadge';
import { useStores } from '@/context/stores';
import { FREE_STICKER_LIMIT } from '@/domain/limits';
import { selectCameras, selectCameraStickers } from '@/domain/selectors';
import type { Option } from '@/components/OptionList';

/** Returns a function that lists the cameras as options, each with its sticker count. */
export function useCameraOptions(): () => Option<string>[] {
  const { t } = useTranslation();
  const stores = useStores();
  return () => {
    const { library } = stores.library.getState();
    return selectCameras(library).map((camera) => {
      const count = selectCameraStickers(library, camera.id).length;
      return {
        id: camera.id,
        label: camera.name,
        description: stores.entitlement.getState().isPro
          ? t('common.stickerCount', { count })
          : t('common.stickerCountOfLimit', { current: count, limit: FREE_STICKER_LIMIT }),
        leading: <CameraBadge camera={camera} />,
      };
    });
  };
}

import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import type { Sticker } from '@/domain/records';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useCameraOptions } from '@/hooks/useCameraOptions';

/** Returns a function that asks for a camera and resolves to true if the stickers moved there. */
export function useMoveStickers(): (stickers: readonly Sticker[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { library } = useStores();
  const { chooseOption, showToast } = useOverlays();
  const listCameraOptions = useCameraOptions();
  const openPaywall = usePaywall();

  async function moveToCamera(stickerIds: string[], cameraId: string): Promise<boolean> {
    const result = await library.moveStickers(stickerIds, cameraId);
    if (result.status === 'done') {
      const name = library.getState().library.cameras.get(cameraId)?.name;
      showToast(t('grid.move.done', { count: result.value, name }), 'success');
      return true;
    }
    const outcome = await openPaywall(result.violation);
    if (outcome.kind === 'upgraded') return moveToCamera(stickerIds, cameraId);
    if (outcome.kind === 'useCamera') return moveToCamera(stickerIds, outcome.cameraId);
    return false;
  }

  return async (stickers) => {
    const options = listCameraOptions().map((option) => ({
      ...option,
      disabled: stickers.every((sticker) => sticker.cameraId === option.id),
    }));
    if (options.every((option) => option.disabled)) {
      showToast(t('grid.move.noOtherCamera'));
      return false;
    }
    const cameraId = await chooseOption(t('grid.move.title'), options);
    const stickerIds = stickers.map((sticker) => sticker.id);
    return cameraId !== undefined && moveToCamera(stickerIds, cameraId);
  };
}

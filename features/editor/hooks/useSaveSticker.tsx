import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import type { Sticker, StickerStyle } from '@/domain/records';
import { removeProStyling } from '@/domain/style';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAction } from '@/hooks/useAction';
import { useCameraOptions } from '@/hooks/useCameraOptions';
import { useCurrentCamera } from '@/hooks/useCurrentCamera';
import { decodeImage } from '@/imaging/images';
import { renderSticker } from '@/imaging/rendering/renderSticker';
import { CameraChoice } from '../components/CameraChoice';

export function useSaveSticker(draft: Draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentFiles } = useServices();
  const stores = useStores();
  const { showSheet } = useOverlays();
  const openPaywall = usePaywall();
  const listCameraOptions = useCameraOptions();
  const currentCamera = useCurrentCamera();

  async function saveWithinLimits(cameraId: string, style: StickerStyle): Promise<Sticker | null> {
    const maskBytes = await documentFiles.readBytes(draft.maskPath ?? '');
    const photo = decodeImage(await documentFiles.readBytes(draft.workingPath));
    const renderImages = async () => renderSticker(photo, decodeImage(maskBytes), style);
    const content = { style, maskBytes, renderImages };
    const result = draft.stickerId
      ? await stores.library.editSticker(draft.stickerId, content)
      : await stores.library.addSticker({
          ...content,
          id: draft.id,
          cameraId,
          sourcePhoto: draft.sourcePhoto,
          sourceUri: documentFiles.getUri(draft.sourcePath),
        });
    if (result.status === 'done') return result.value;
    const outcome = await openPaywall(result.violation);
    if (outcome.kind === 'dismissed') return null;
    return saveWithinLimits(
      outcome.kind === 'useCamera' ? outcome.cameraId : cameraId,
      outcome.kind === 'saveWithoutPro' ? removeProStyling(style) : style,
    );
  }

  return useAction(async () => {
    const cameraId = draft.stickerId
      ? currentCamera.id
      : await showSheet<string>({ title: t('editor.chooseCamera') }, (close) => (
          <CameraChoice
            options={listCameraOptions()}
            initialCameraId={currentCamera.id}
            onConfirm={close}
          />
        ));
    const sticker = cameraId && (await saveWithinLimits(cameraId, draft.style));
    if (!sticker) return;
    await stores.draft.discardDraft();
    if (draft.stickerId) return navigation.goBack();
    await stores.preferences.updatePreferences({ currentCameraId: sticker.cameraId });
    navigation.dispatch(StackActions.popTo('Shelf', { landingStickerId: sticker.id }));
  });
}

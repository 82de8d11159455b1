import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import type { Draft } from '@/domain/draft';
import type { Sticker, StickerStyle } from '@/domain/records';
import { hasProStyling, removeProStyling } from '@/domain/style';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAction } from '@/hooks/useAction';
import { useCameraOptions } from '@/hooks/useCameraOptions';
import { useCurrentCamera } from '@/hooks/useCurrentCamera';
import { encodeScene } from '@/imaging/rendering/renderSticker';
import { waitForPaint } from '@/imaging/scheduling';
import { loadTextFonts } from '@/services/fonts/loadTextFonts';
import { CameraChoice } from '../components/CameraChoice';
import type { EditorSource } from '../utils/editorSource';

interface SaveRequest {
  source: EditorSource;
  style: StickerStyle;
  cameraId: string;
}

/**
 * `savedSticker` is the live sticker that `draft` edits. Without one, a new sticker is saved, which
 * also keeps an edit whose sticker sync has deleted.
 */
export function useSaveSticker(draft: Draft, savedSticker: Sticker | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentFiles, fonts, haptics } = useServices();
  const stores = useStores();
  const { showSheet, confirmAction } = useOverlays();
  const openPaywall = usePaywall();
  const listCameraOptions = useCameraOptions();
  const currentCamera = useCurrentCamera();
  const [isWriting, setIsWriting] = useState(false);

  function chooseCamera(): Promise<string | undefined> {
    return showSheet<string>({ title: t('editor.chooseCamera') }, (close) => (
      <CameraChoice
        options={listCameraOptions()}
        initialCameraId={currentCamera.id}
        onConfirm={close}
      />
    ));
  }

  async function writeSticker({ source, style, cameraId }: SaveRequest) {
    const content = {
      style,
      maskBytes: source.maskBytes,
      async renderImages() {
        const [textFonts] = await Promise.all([loadTextFonts(fonts, style), waitForPaint()]);
        return encodeScene(source.sceneBuilder.buildScene(style, textFonts));
      },
    };
    if (savedSticker) return stores.library.editSticker(savedSticker.id, content);
    return stores.library.addSticker({
      ...content,
      id: draft.id,
      cameraId,
      sourcePhoto: draft.sourcePhoto,
      sourceUri: documentFiles.getUri(draft.sourcePath),
    });
  }

  /** Asks only if the saved sticker has Pro styling, which it keeps from before a lapse. */
  async function confirmStylingRemoval(): Promise<boolean> {
    if (!savedSticker?.style || !hasProStyling(savedSticker.style)) return true;
    return confirmAction({
      title: t('editor.removeStyling.title'),
      message: t('editor.removeStyling.message'),
      confirmLabel: t('editor.removeStyling.confirm'),
      isDestructive: true,
    });
  }

  /** Repeats a blocked save with the paywall's outcome. Returns null if the user backs out. */
  async function saveWithinLimits(request: SaveRequest): Promise<Sticker | null> {
    setIsWriting(true);
    const result = await writeSticker(request);
    if (result.status === 'done') return result.value;
    setIsWriting(false);
    const outcome = await openPaywall(result.violation);
    switch (outcome.kind) {
      case 'dismissed':
        return null;
      case 'upgraded':
        return saveWithinLimits(request);
      case 'useCamera':
        return saveWithinLimits({ ...request, cameraId: outcome.cameraId });
      case 'saveWithoutPro':
        if (!(await confirmStylingRemoval())) return null;
        return saveWithinLimits({ ...request, style: removeProStyling(request.style) });
    }
  }

  async function leaveEditor(sticker: Sticker): Promise<void> {
    await stores.draft.discardDraft();
    if (savedSticker) {
      haptics.playHaptic('success');
      navigation.goBack();
      return;
    }
    stores.preferences.selectCamera(sticker.cameraId);
    navigation.dispatch(StackActions.popTo('Shelf', { landingStickerId: sticker.id }));
  }

  const [saveSticker] = useAction(async (source: EditorSource, style: StickerStyle) => {
    Keyboard.dismiss();
    const cameraId = savedSticker?.cameraId ?? (await chooseCamera());
    if (!cameraId) return;
    try {
      const sticker = await saveWithinLimits({ source, style, cameraId });
      if (sticker) await leaveEditor(sticker);
    } finally {
      setIsWriting(false);
    }
  });

  return { saveSticker, isWriting };
}

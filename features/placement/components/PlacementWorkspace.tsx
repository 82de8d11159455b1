import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { useLibrary, useStores } from '@/context/stores';
import { avoidLens, createPlacements, listPlacements } from '@/domain/placement';
import type { Camera, Placement, Sticker } from '@/domain/records';
import { selectCameraStickers } from '@/domain/selectors';
import { CameraBackdrop } from '@/features/camera-model/components/CameraBackdrop';
import { CameraCanvas } from '@/features/camera-model/components/CameraCanvas';
import { useCameraView } from '@/features/camera-model/hooks/useCameraView';
import { useAction } from '@/hooks/useAction';
import { createPlacementGesture, type GestureState } from '../utils/placementGesture';
import { PlacementControls } from './PlacementControls';

/** Draws the edited sticker above all others, where saving puts it. */
const TOPMOST = { placedAt: Number.MAX_SAFE_INTEGER };

export function PlacementWorkspace({ sticker, camera }: { sticker: Sticker; camera: Camera }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useStores();
  const { haptics } = useServices();
  const savedStickers = useLibrary((records) => selectCameraStickers(records, camera.id));
  const [placement, setPlacement] = useState(() =>
    avoidLens(
      sticker.placement ??
        createPlacements(listPlacements(library.getState().library, camera.id), 1, 0)[0],
    ),
  );
  const { orbit, scene, sceneRef } = useCameraView(placement);
  const [hasFailed, setHasFailed] = useState(false);
  const [gestureState] = useState<GestureState>({});

  const stickers = useMemo(
    () =>
      savedStickers.map((saved) =>
        saved.id === sticker.id ? { ...saved, placement: { ...placement, ...TOPMOST } } : saved,
      ),
    [savedStickers, sticker.id, placement],
  );

  function changePlacement(nextPlacement: Placement) {
    const hasChangedFace = nextPlacement.face !== placement.face;
    if (hasChangedFace) haptics.playHaptic('selection');
    if (hasChangedFace || !scene?.projectLocation(nextPlacement))
      orbit.turnToLocation(nextPlacement);
    setPlacement(nextPlacement);
  }

  const [savePlacement, isSaving] = useAction(async () => {
    await library.placeSticker(sticker.id, placement);
    haptics.playHaptic('success');
    navigation.goBack();
  });

  return (
    <Screen>
      <CameraBackdrop bodyColor={camera.bodyColor} />
      <View style={styles.header}>
        <Button
          label={t('common.cancel')}
          variant="surface"
          size="compact"
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          numberOfLines={2}
          isInBar
          style={styles.fill}
        >
          {t('placement.title')}
        </Text>
        <Button
          label={t('common.done')}
          size="compact"
          disabled={isSaving}
          onPress={savePlacement}
        />
      </View>
      <CameraCanvas
        camera={camera}
        stickers={stickers}
        selectedStickerId={sticker.id}
        orbit={orbit}
        sceneRef={sceneRef}
        gesture={createPlacementGesture(gestureState, {
          stickerId: sticker.id,
          placement,
          scene,
          orbit,
          onCommit: changePlacement,
        })}
        onFailure={() => setHasFailed(true)}
        style={styles.fill}
      />
      {!hasFailed && (
        <Text variant="footnote" align="center" isInBar style={styles.hint}>
          {t('placement.hint')}
        </Text>
      )}
      <PlacementControls placement={placement} onChange={changePlacement} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  fill: { flex: 1 },
  hint: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

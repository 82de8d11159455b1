import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Screen } from '@/components/Screen';
import { useServices } from '@/context/services';
import { useLibrary, useStores } from '@/context/stores';
import type { CameraAppearance } from '@/domain/cameras';
import type { Camera } from '@/domain/records';
import { selectCameraStickers } from '@/domain/selectors';
import { CameraBackdrop } from '@/features/camera-model/components/CameraBackdrop';
import { CameraCanvas } from '@/features/camera-model/components/CameraCanvas';
import { ControlPanel } from '@/features/camera-model/components/ControlPanel';
import { useCameraView } from '@/features/camera-model/hooks/useCameraView';
import { createRotationGesture, createZoomGesture } from '@/features/camera-model/utils/gestures';
import { useAction } from '@/hooks/useAction';
import { COLOR_FIELDS, type ColorField } from '../config/swatches';
import { ColorRow } from './ColorRow';
import { CustomColorPanel } from './CustomColorPanel';
import { MaterialPicker } from './MaterialPicker';
import { StudioHeader } from './StudioHeader';
import { ViewButtons } from './ViewButtons';

export function StudioWorkspace({ savedCamera }: { savedCamera: Camera }) {
  const { t } = useTranslation();
  const { library } = useStores();
  const { haptics } = useServices();
  const stickers = useLibrary((records) => selectCameraStickers(records, savedCamera.id));
  const { orbit, scene, sceneRef } = useCameraView();
  const [custom, setCustom] = useState<{ field: ColorField; color: string }>();
  const camera = useMemo(
    () => (custom ? { ...savedCamera, [custom.field]: custom.color } : savedCamera),
    [savedCamera, custom],
  );

  const [saveAppearance] = useAction((appearance: Partial<CameraAppearance>) => {
    haptics.playHaptic('selection');
    return library.setCameraAppearance(camera.id, appearance);
  });

  return (
    <Screen>
      <CameraBackdrop bodyColor={camera.bodyColor} />
      <StudioHeader camera={camera} stickerCount={stickers.length} scene={scene} />
      <View style={styles.stage}>
        <CameraCanvas
          camera={camera}
          stickers={stickers}
          orbit={orbit}
          sceneRef={sceneRef}
          gesture={Gesture.Simultaneous(createRotationGesture(orbit), createZoomGesture(orbit))}
          style={styles.stage}
        />
        {scene && <ViewButtons orbit={orbit} />}
      </View>
      <ControlPanel>
        {custom ? (
          <CustomColorPanel
            title={t(`studio.${custom.field}`)}
            color={custom.color}
            onPreview={(color) => setCustom({ ...custom, color })}
            onSelect={(color) => saveAppearance({ [custom.field]: color })}
            onClose={() => setCustom(undefined)}
          />
        ) : (
          <>
            {COLOR_FIELDS.map((field) => (
              <ColorRow
                key={field}
                field={field}
                color={camera[field]}
                onSelect={(color) => saveAppearance({ [field]: color })}
                onCustomPress={() => setCustom({ field, color: camera[field] })}
              />
            ))}
            <MaterialPicker
              bodyColor={camera.bodyColor}
              selectedMaterial={camera.material}
              onSelect={(material) => saveAppearance({ material })}
            />
          </>
        )}
      </ControlPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});

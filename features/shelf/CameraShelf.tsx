import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/Screen';
import { useLibrary } from '@/context/stores';
import { selectCameraStickers } from '@/domain/selectors';
import { CameraStage } from '@/features/camera-model/CameraStage';
import { CameraBackdrop } from '@/features/camera-model/components/CameraBackdrop';
import { useLaunchRecovery } from '@/features/photo-source/hooks/useLaunchRecovery';
import { useCurrentCamera } from '@/hooks/useCurrentCamera';
import { CameraPager } from './components/CameraPager';
import { ShelfActions } from './components/ShelfActions';
import { ShelfHeader } from './components/ShelfHeader';
import { StickerStrip } from './components/StickerStrip';

interface CameraShelfProps {
  landingStickerId?: string;
  onLandingEnd(): void;
}

export function CameraShelf({ landingStickerId, onLandingEnd }: CameraShelfProps) {
  const navigation = useNavigation();
  const camera = useCurrentCamera();
  const stickers = useLibrary((library) => selectCameraStickers(library, camera.id));
  const openSticker = (stickerId: string) => navigation.navigate('StickerDetail', { stickerId });
  useLaunchRecovery();

  return (
    <Screen>
      <CameraBackdrop bodyColor={camera.bodyColor} />
      <ShelfHeader stickerCount={stickers.length} />
      <CameraPager camera={camera}>
        <CameraStage
          camera={camera}
          stickers={stickers}
          onStickerPress={openSticker}
          landingStickerId={landingStickerId}
          onLandingEnd={onLandingEnd}
          style={styles.stage}
        />
      </CameraPager>
      <StickerStrip key={camera.id} stickers={stickers} onStickerPress={openSticker} />
      <ShelfActions cameraId={camera.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});

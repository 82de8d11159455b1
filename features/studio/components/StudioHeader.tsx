import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import type { Camera } from '@/domain/records';
import { MAX_CAMERA_NAME_LENGTH } from '@/domain/text';
import type { CameraScene } from '@/features/camera-model/scene/CameraScene';
import { useAction } from '@/hooks/useAction';
import { createFileName } from '@/services/sharing/fileName';

interface StudioHeaderProps {
  camera: Camera;
  stickerCount: number;
  /** Null disables sharing. */
  scene: CameraScene | null;
}

export function StudioHeader({ camera, stickerCount, scene }: StudioHeaderProps) {
  const { t } = useTranslation();
  const { library } = useStores();
  const { sharing } = useServices();
  const { confirmAction, promptName } = useOverlays();

  const [renameCamera] = useAction(() =>
    promptName({
      title: t('studio.rename'),
      initialName: camera.name,
      maxLength: MAX_CAMERA_NAME_LENGTH,
      submitLabel: t('common.save'),
      onSubmit: (name) => library.renameCamera(camera.id, name),
    }),
  );

  const [shareCamera, isSharing] = useAction(async () => {
    if (!scene) return;
    const bytes = await scene.capturePng();
    await sharing.sharePng({ fileName: createFileName(camera.name), bytes });
  });

  const [deleteCamera] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('studio.deleteTitle', { name: camera.name }),
      message:
        stickerCount === 0
          ? t('studio.deleteEmptyMessage')
          : t('studio.deleteMessage', { count: stickerCount }),
      confirmLabel: t('studio.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await library.deleteCamera(camera.id);
  });

  return (
    <ScreenHeader
      center={
        <Touchable
          aria-label={t('studio.renameLabel', { name: camera.name })}
          onPress={renameCamera}
          style={styles.nameButton}
        >
          <Text variant="heading" numberOfLines={1} isInBar style={styles.name}>
            {camera.name}
          </Text>
          <Icon name="edit-2" size={16} color="textSecondary" />
        </Touchable>
      }
      actions={
        <>
          <IconButton
            icon="share"
            label={t('studio.share')}
            aria-busy={isSharing}
            disabled={!scene || isSharing}
            onPress={shareCamera}
          />
          <IconButton icon="trash-2" label={t('studio.delete')} onPress={deleteCamera} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  nameButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  name: { flexShrink: 1 },
});

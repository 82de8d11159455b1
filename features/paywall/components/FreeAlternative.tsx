import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { MIN_TOUCH_SIZE } from '@/constants';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import type { Camera } from '@/domain/records';
import { useAction } from '@/hooks/useAction';
import { useCameraOptions } from '@/hooks/useCameraOptions';
import type { PaywallOutcome, PaywallReason } from '../usePaywall';

interface FreeAlternativeProps {
  reason: PaywallReason;
  onChoose(outcome: PaywallOutcome): void;
}

/** The button that completes the blocked action without Pro, if `reason` allows one. */
export function FreeAlternative({ reason, onChoose }: FreeAlternativeProps) {
  const { t } = useTranslation();
  const { chooseOption } = useOverlays();
  const listCameraOptions = useCameraOptions();
  const [chooseCamera] = useAction(async (cameras: Camera[]) => {
    const options = listCameraOptions().filter(({ id }) =>
      cameras.some((camera) => camera.id === id),
    );
    const cameraId = await chooseOption(t('paywall.camerasWithRoom'), options);
    if (cameraId) onChoose({ kind: 'useCamera', cameraId });
  });

  if (reason.kind === 'proStyle') {
    return (
      <Button
        label={t('paywall.saveWithoutPro')}
        variant="secondary"
        onPress={() => onChoose({ kind: 'saveWithoutPro' })}
        style={styles.button}
      />
    );
  }
  if (reason.kind === 'stickerLimit' && reason.camerasWithRoom.length > 0) {
    return (
      <Button
        label={t('paywall.useAnotherCamera')}
        variant="secondary"
        onPress={() => chooseCamera(reason.camerasWithRoom)}
        style={styles.button}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE },
});

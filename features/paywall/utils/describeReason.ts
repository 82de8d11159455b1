import type { TFunction } from 'i18next';
import { FREE_CAMERA_LIMIT, FREE_STICKER_LIMIT } from '@/domain/limits';
import type { PaywallReason } from '../usePaywall';

/** Returns the headline and the sentence that say why the paywall opened. */
export function describeReason(t: TFunction, { kind }: PaywallReason) {
  const limits = { cameraLimit: FREE_CAMERA_LIMIT, stickerLimit: FREE_STICKER_LIMIT };
  return {
    title: t(`paywall.reason.${kind}.title`),
    message: t(`paywall.reason.${kind}.message`, limits),
  };
}

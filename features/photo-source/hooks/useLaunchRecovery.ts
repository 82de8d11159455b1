import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/context/services';
import { useAction } from '@/hooks/useAction';
import { importPhoto } from '@/services/photos/importPhoto';
import { useDraftLauncher } from './useDraftLauncher';

/** Offers the stored draft, then imports Android's pending photo. For the app's root screen. */
export function useLaunchRecovery(): void {
  const services = useServices();
  const { resolveStoredDraft, launchDraft } = useDraftLauncher();

  const [recoverWork] = useAction(async () => {
    const canStartDraft = await resolveStoredDraft();
    const photo = await services.photos.getPendingPhoto();
    if (!photo) return;
    if (canStartDraft) await launchDraft(() => importPhoto(services, photo));
    else await services.photos.releasePhoto(photo);
  });

  const onLaunch = useEffectEvent(recoverWork);
  useEffect(() => void onLaunch(), []);
}

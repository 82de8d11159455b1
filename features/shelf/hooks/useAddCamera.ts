import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAction } from '@/hooks/useAction';

/** Returns a function that creates a camera and shows it, through the paywall at the limit. */
export function useAddCamera(): () => Promise<void> {
  const { haptics } = useServices();
  const { library, preferences } = useStores();
  const openPaywall = usePaywall();

  const [addCamera] = useAction(async () => {
    let result = await library.addCamera();
    while (result.status === 'blocked') {
      const outcome = await openPaywall(result.violation);
      if (outcome.kind !== 'upgraded') return;
      result = await library.addCamera();
    }
    haptics.playHaptic('success');
    preferences.selectCamera(result.value.id);
  });
  return addCamera;
}

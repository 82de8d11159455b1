import { useOverlays } from '@/context/overlays/OverlayProvider';
import { describeError } from '@/i18n/errors';

/** Returns a function that logs an error and shows its cause in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useOverlays();
  return (error) => {
    console.warn(error);
    showToast(describeError(error), 'error');
  };
}

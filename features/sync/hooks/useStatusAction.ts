import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useStores } from '@/context/stores';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAction } from '@/hooks/useAction';
import type { StatusAction } from '../config/statusAppearances';

/** Returns the handler of the status panel's button. */
export function useStatusAction(): (action: StatusAction) => Promise<void> {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { confirmAction } = useOverlays();
  const openPaywall = usePaywall();

  async function confirmAccount() {
    const isConfirmed = await confirmAction({
      title: t('sync.accountChanged.confirmTitle'),
      message: t('sync.accountChanged.confirmMessage'),
      confirmLabel: t('sync.accountChanged.confirmLabel'),
    });
    if (isConfirmed) await sync.acceptAccount();
  }

  const [runAction] = useAction(async (action: StatusAction) => {
    if (action === 'getPro') await openPaywall({ kind: 'sync' });
    else if (action === 'useAccount') await confirmAccount();
    else sync.requestSync();
  });
  return runAction;
}

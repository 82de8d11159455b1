import { useState } from 'react';
import { useStores } from '@/context/stores';
import { useAction } from '@/hooks/useAction';
import type { Plan } from '@/services/billing/BillingService';

export type CheckoutStatus =
  | 'idle'
  | 'purchasing'
  | 'purchased'
  | 'pending'
  | 'purchaseFailed'
  | 'restoring'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'cancelled';

/** Runs one purchase or restore at a time, and keeps the status of the last one. */
export function useCheckout() {
  const { entitlement } = useStores();
  const [status, setStatus] = useState<CheckoutStatus>('idle');
  const [runRequest] = useAction(async (sendRequest: () => Promise<CheckoutStatus>) =>
    setStatus(await sendRequest()),
  );

  return {
    status,
    purchasePlan: (plan: Plan) =>
      runRequest(() => {
        setStatus('purchasing');
        return entitlement.purchasePlan(plan).catch(() => 'purchaseFailed');
      }),
    restorePurchases: () =>
      runRequest(() => {
        setStatus('restoring');
        return entitlement.restorePurchases().catch(() => 'restoreFailed');
      }),
  };
}

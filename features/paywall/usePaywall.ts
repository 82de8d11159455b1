import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStores } from '@/context/stores';
import type { LimitViolation } from '@/domain/limits';
import type { AppStores } from '@/stores/appStores';

export type PaywallReason = LimitViolation | { kind: 'sync' } | { kind: 'general' };

export type PaywallOutcome =
  /** Pro is active: repeat the action that was blocked. */
  | { kind: 'upgraded' }
  | { kind: 'dismissed' }
  /** Offered for `proStyle`. */
  | { kind: 'saveWithoutPro' }
  /** Offered for `stickerLimit`: one of its `camerasWithRoom`. */
  | { kind: 'useCamera'; cameraId: string };

interface PaywallRequest {
  reason: PaywallReason;
  resolve(outcome: PaywallOutcome): void;
}

/** The latest request of each app instance. Route parameters must not hold functions. */
const latestRequests = new WeakMap<AppStores, PaywallRequest>();

/**
 * Returns a function that opens the paywall and resolves after it has been left. A call while it
 * is open resolves to `dismissed`, so a double tap does not repeat the blocked action twice.
 */
export function usePaywall(): (reason: PaywallReason) => Promise<PaywallOutcome> {
  const navigation = useNavigation();
  const stores = useStores();
  return useCallback(
    async (reason) => {
      const isOpen = navigation.getState()?.routes.some(({ name }) => name === 'Paywall');
      if (isOpen) return { kind: 'dismissed' };
      return new Promise((resolve) => {
        latestRequests.set(stores, { reason, resolve });
        navigation.navigate('Paywall');
      });
    },
    [navigation, stores],
  );
}

/** The screen's side of `usePaywall`. It resolves on unmount, which covers every way to leave. */
export function usePaywallRequest() {
  const navigation = useNavigation();
  const stores = useStores();
  const [request] = useState(() => latestRequests.get(stores));
  const chosenOutcome = useRef<PaywallOutcome>(undefined);

  useEffect(
    () => () => {
      const { isPro } = stores.entitlement.getState();
      request?.resolve(chosenOutcome.current ?? { kind: isPro ? 'upgraded' : 'dismissed' });
    },
    [request, stores],
  );

  function closePaywall(outcome?: PaywallOutcome): void {
    if (!navigation.isFocused()) return;
    chosenOutcome.current = outcome;
    navigation.goBack();
  }

  const reason: PaywallReason = request?.reason ?? { kind: 'general' };
  return { reason, closePaywall };
}

import type { LimitViolation } from '@/domain/limits';

export type PaywallReason = LimitViolation | { kind: 'sync' } | { kind: 'general' };

export type PaywallOutcome =
  /** Pro is active: repeat the action that was blocked. */
  | { kind: 'upgraded' }
  | { kind: 'dismissed' }
  /** Offered for `proStyle`. */
  | { kind: 'saveWithoutPro' }
  /** Offered for `stickerLimit`: one of its `camerasWithRoom`. */
  | { kind: 'useCamera'; cameraId: string };

/** Returns a function that opens the paywall and resolves after it has been left. */
export function usePaywall(): (reason: PaywallReason) => Promise<PaywallOutcome> {
  return async () => ({ kind: 'dismissed' }); // STARTER
}

import { z } from 'zod';

export const PLANS = ['annual', 'monthly'] as const;

export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(PLANS).nullable(),
  /** Null on Google Play. It is in the past during a grace period, so it never decides `isPro`. */
  expiresAt: z.number().nullable(),
  lastCheckedAt: z.number(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export interface Product {
  plan: Plan;
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  /** The same price as a number, for comparing the plans. */
  price: number;
}

/** `cancelled` and `pending` leave the entitlement unchanged. */
export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  /** An approval or a payment is outstanding. It arrives through `onEntitlementChange`. */
  | { status: 'pending' };

/** The platform's store. Each request rejects if the store is unreachable or refuses it. */
export interface BillingService {
  /** Resolves to the plans on sale, in the order of `PLANS`. Rejects if there is none. */
  getProducts(): Promise<Product[]>;
  purchasePlan(plan: Plan): Promise<PurchaseResult>;
  /** May show a sign-in prompt. Resolves to null if the user cancels it. */
  restorePurchases(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports renewals, approvals and refunds. Returns the function that removes `listener`. */
  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionManagement(): Promise<void>;
}

/** Returns the entitlement for a store response that was received now. */
export function createEntitlement(
  subscription: { plan: Plan; expiresAt: number | null } | null,
): Entitlement {
  return {
    isPro: subscription !== null,
    plan: subscription?.plan ?? null,
    expiresAt: subscription?.expiresAt ?? null,
    lastCheckedAt: Date.now(),
  };
}

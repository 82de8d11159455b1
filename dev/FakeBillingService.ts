import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  createEntitlement,
  PLANS,
  type BillingService,
  type Entitlement,
  type Plan,
  type Product,
  type PurchaseResult,
} from '@/services/billing/BillingService';
import {
  createStoredValue,
  type KeyValueStorage,
  type StoredValue,
} from '@/services/keyValue/KeyValueStorage';

export const PURCHASE_MODES = ['purchased', 'cancelled', 'pending', 'failed'] as const;

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIODS_MS: Record<Plan, number> = { annual: 365 * DAY_MS, monthly: 30 * DAY_MS };
const PRODUCTS: Product[] = [
  { plan: 'annual', displayPrice: '$19.99', price: 19.99 },
  { plan: 'monthly', displayPrice: '$2.99', price: 2.99 },
];

const stateSchema = z.object({
  /** It does not renew. A null `expiresAt` never expires, and is what Google Play reports. */
  subscription: z.object({ plan: z.enum(PLANS), expiresAt: z.number().nullable() }).nullable(),
  pendingPlan: z.enum(PLANS).nullable(),
  /** The outcome of each purchase. */
  purchaseMode: z.enum(PURCHASE_MODES),
  latencyMs: z.number(),
  isUnreachable: z.boolean(),
  managementOpenCount: z.number(),
});

export type FakeBillingState = z.infer<typeof stateSchema>;

/** A store that charges nothing. Its state is kept in memory and in `storage`. */
export class FakeBillingService implements BillingService {
  readonly store = createStore<FakeBillingState>(() => ({
    subscription: null,
    pendingPlan: null,
    purchaseMode: 'purchased',
    latencyMs: 0,
    isUnreachable: false,
    managementOpenCount: 0,
  }));
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();
  private readonly storedState: StoredValue<FakeBillingState>;
  private loading?: Promise<void>;

  constructor(storage: KeyValueStorage) {
    this.storedState = createStoredValue(storage, 'fakeBilling', stateSchema);
  }

  async getProducts(): Promise<Product[]> {
    await this.simulateRequest();
    return PRODUCTS;
  }

  async purchasePlan(plan: Plan): Promise<PurchaseResult> {
    await this.simulateRequest();
    const status = this.store.getState().purchaseMode;
    if (status === 'failed') throw new Error(`The fake store refused the ${plan} plan.`);
    if (status === 'pending') await this.updateState({ pendingPlan: plan });
    if (status !== 'purchased') return { status };
    await this.setSubscription(plan);
    return { status, entitlement: this.createCurrentEntitlement() };
  }

  restorePurchases(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.simulateRequest();
    return this.createCurrentEntitlement();
  }

  onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openSubscriptionManagement(): Promise<void> {
    return this.updateState({ managementOpenCount: this.store.getState().managementOpenCount + 1 });
  }

  /** Changes the store's state without notifying the app. */
  async updateState(fields: Partial<FakeBillingState>): Promise<void> {
    await this.loadState();
    this.store.setState(fields);
    await this.storedState.writeValue(this.store.getState());
  }

  /** Also notifies the app, if the store is reachable. `expiresAt` defaults to one period. */
  async setSubscription(
    plan: Plan,
    expiresAt: number | null = Date.now() + PERIODS_MS[plan],
  ): Promise<void> {
    await this.updateState({ subscription: { plan, expiresAt }, pendingPlan: null });
    this.notifyListeners();
  }

  /** Ends the subscription, as an expiry or a refund does, and notifies like `setSubscription`. */
  async expireSubscription(): Promise<void> {
    await this.updateState({ subscription: null });
    this.notifyListeners();
  }

  async approvePendingPurchase(): Promise<void> {
    const { pendingPlan } = this.store.getState();
    if (pendingPlan) await this.setSubscription(pendingPlan);
  }

  private loadState(): Promise<void> {
    this.loading ??= this.storedState.readValue().then((state) => this.store.setState(state ?? {}));
    return this.loading;
  }

  private async simulateRequest(): Promise<void> {
    await this.loadState();
    const { latencyMs, isUnreachable } = this.store.getState();
    if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
    if (isUnreachable) throw new Error('The fake store is unreachable.');
  }

  private createCurrentEntitlement(): Entitlement {
    const { subscription } = this.store.getState();
    const isExpired = (subscription?.expiresAt ?? Infinity) <= Date.now();
    return createEntitlement(isExpired ? null : subscription);
  }

  private notifyListeners(): void {
    if (this.store.getState().isUnreachable) return;
    for (const listener of this.listeners) listener(this.createCurrentEntitlement());
  }
}

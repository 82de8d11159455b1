import { Linking } from 'react-native';
import { getBillingModule, type NativeTransaction } from '@/modules/billing';
import { isDeviceOnline } from '../network/deviceNetwork';
import {
  createEntitlement,
  PLANS,
  type BillingService,
  type Entitlement,
  type Plan,
  type Product,
  type PurchaseResult,
} from './BillingService';
import { SUBSCRIPTION_MANAGEMENT_URL } from './platformStore';

/** Each plan is a product of its own, because a Google Play purchase does not name its base plan. */
export const PRODUCT_IDS: Record<Plan, string> = {
  annual: 'app.peelcam.pro.annual',
  monthly: 'app.peelcam.pro.monthly',
};

function deriveEntitlement(transactions: NativeTransaction[]): Entitlement {
  const subscriptions = PLANS.flatMap((plan) =>
    transactions
      .filter(({ productId, state }) => productId === PRODUCT_IDS[plan] && state === 'purchased')
      .map(({ expiresAt }) => ({ plan, expiresAt: expiresAt ?? null })),
  );
  return createEntitlement(subscriptions[0] ?? null);
}

/** Returns null if `transactions` hold neither an active nor a pending subscription. */
function derivePurchaseResult(transactions: NativeTransaction[]): PurchaseResult | null {
  const entitlement = deriveEntitlement(transactions);
  if (entitlement.isPro) return { status: 'purchased', entitlement };
  return transactions.some(({ state }) => state === 'pending') ? { status: 'pending' } : null;
}

/** A failure does not withhold Pro: the transaction stays unfinished, and the next query retries. */
async function finishTransactions(transactions: NativeTransaction[]): Promise<void> {
  for (const { id, state, isFinished } of transactions) {
    if (isFinished || (state !== 'purchased' && state !== 'inactive')) continue;
    await getBillingModule().finishTransaction(id).catch(console.warn);
  }
}

async function getProducts(): Promise<Product[]> {
  const nativeProducts = await getBillingModule().queryProducts(Object.values(PRODUCT_IDS));
  const products = PLANS.flatMap((plan) =>
    nativeProducts
      .filter(({ productId }) => productId === PRODUCT_IDS[plan])
      .map(({ displayPrice, price }) => ({ plan, displayPrice, price })),
  );
  if (products.length === 0) {
    throw new Error(`The store sells none of ${Object.values(PRODUCT_IDS).join(', ')}.`);
  }
  return products;
}

async function loadTransactions(): Promise<NativeTransaction[]> {
  // Offline, both stores answer from a local cache, which must not count as a check.
  if (!(await isDeviceOnline()))
    throw new Error('The store is unreachable: the device is offline.');

  const transactions = await getBillingModule().queryTransactions();
  await finishTransactions(transactions);
  return transactions;
}

async function getEntitlement(): Promise<Entitlement> {
  const entitlement = deriveEntitlement(await loadTransactions());
  // A connection without Internet access can also give an empty list, but fails a product query.
  if (!entitlement.isPro) await getBillingModule().queryProducts(Object.values(PRODUCT_IDS));
  return entitlement;
}

async function purchasePlan(plan: Plan): Promise<PurchaseResult> {
  // Google Play would sell the second plan to a buyer of the first, and bill for both.
  const existingResult = derivePurchaseResult(await loadTransactions());
  if (existingResult) return existingResult;

  const { outcome, transactions } = await getBillingModule().purchaseProduct(PRODUCT_IDS[plan]);
  if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };
  await finishTransactions(transactions);
  const result = derivePurchaseResult(
    outcome === 'alreadyOwned' ? await loadTransactions() : transactions,
  );
  if (result) return result;
  throw new Error(`The purchase of ${PRODUCT_IDS[plan]} gave no active, verified transaction.`);
}

async function restorePurchases(): Promise<Entitlement | null> {
  const isSynced = await getBillingModule().syncTransactions();
  return isSynced ? getEntitlement() : null;
}

function onEntitlementChange(listener: (entitlement: Entitlement) => void): () => void {
  let eventCount = 0;
  const subscription = getBillingModule().addListener('onTransactionsChange', async () => {
    const eventNumber = ++eventCount;
    const entitlement = await getEntitlement().catch(() => null);
    if (entitlement && eventNumber === eventCount) listener(entitlement);
  });
  return () => subscription.remove();
}

export function createDeviceBilling(): BillingService {
  return {
    getProducts,
    purchasePlan,
    restorePurchases,
    getEntitlement,
    onEntitlementChange,
    openSubscriptionManagement: () => Linking.openURL(SUBSCRIPTION_MANAGEMENT_URL),
  };
}

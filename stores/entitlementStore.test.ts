import { AppState } from 'react-native';
import { FakeBillingService } from '@/dev/FakeBillingService';
import { createEntitlement } from '@/services/billing/BillingService';
import { BASE_TIME } from '@/test/builders';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createEntitlementStore, REFRESH_INTERVAL_MS } from './entitlementStore';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Passing `storage` again is a restart. */
async function openStore(storage = createMemoryStorage()) {
  const billing = new FakeBillingService(storage.keyValueStorage);
  const store = createEntitlementStore({ billing, keyValueStorage: storage.keyValueStorage });
  await store.loadEntitlement();
  return { billing, store, storage };
}

/** Returns a subscriber whose last check was at `BASE_TIME`, with the store unreachable. */
async function openOfflineSubscriber() {
  const device = await openStore();
  await device.store.purchasePlan('monthly');
  await device.billing.updateState({ isUnreachable: true });
  return device;
}

async function refreshAt(store, elapsedMs) {
  jest.setSystemTime(BASE_TIME + elapsedMs);
  await store.refreshEntitlement();
}

beforeEach(() => jest.useFakeTimers({ now: BASE_TIME }));
afterEach(() => jest.useRealTimers());

describe('purchases', () => {
  test('a purchase gives Pro with its plan and expiry', async () => {
    const { store } = await openStore();
    expect(await store.purchasePlan('monthly')).toBe('purchased');
    expect(store.getState()).toEqual({
      isPro: true,
      plan: 'monthly',
      expiresAt: BASE_TIME + 30 * DAY_MS,
    });
  });

  test.each(['cancelled', 'pending'] as const)('a %s purchase gives no Pro', async (mode) => {
    const { store, billing } = await openStore();
    await billing.updateState({ purchaseMode: mode });
    expect(await store.purchasePlan('annual')).toBe(mode);
    expect(store.getState().isPro).toBe(false);
  });

  test('a purchase gives Pro even if the cache cannot be written', async () => {
    const { store, billing, storage } = await openStore();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const entitlement = createEntitlement({ plan: 'annual', expiresAt: null });
    jest.spyOn(billing, 'purchasePlan').mockResolvedValue({ status: 'purchased', entitlement });
    storage.failWrites('ENOSPC');
    await store.purchasePlan('annual');
    expect(store.getState().isPro).toBe(true);
    warn.mockRestore();
  });

  test('a slow query that started before a purchase does not undo it', async () => {
    const { store, billing } = await openStore();
    let resolveQuery;
    jest
      .spyOn(billing, 'getEntitlement')
      .mockReturnValue(new Promise((resolve) => (resolveQuery = resolve)));
    const refresh = store.refreshEntitlement();
    await store.purchasePlan('annual');
    resolveQuery(createEntitlement(null));
    await refresh;
    expect(store.getState().isPro).toBe(true);
  });

  test('a failed restore keeps the cached entitlement', async () => {
    const { store } = await openOfflineSubscriber();
    await expect(store.restorePurchases()).rejects.toThrow('unreachable');
    expect(store.getState().isPro).toBe(true);
  });
});

describe('the cache', () => {
  test('gives Pro after a restart, before the store has responded', async () => {
    const { storage } = await openOfflineSubscriber();
    expect((await openStore(storage)).store.getState().isPro).toBe(true);
  });

  test('is trusted until 7 days after the last check', async () => {
    const { store } = await openOfflineSubscriber();
    await refreshAt(store, 7 * DAY_MS - 1);
    expect(store.getState().isPro).toBe(true);
    await refreshAt(store, 7 * DAY_MS);
    expect(store.getState()).toEqual({ isPro: false, plan: null, expiresAt: null });
  });

  test('is not trusted on a launch after 7 days', async () => {
    const { storage } = await openOfflineSubscriber();
    jest.setSystemTime(BASE_TIME + 8 * DAY_MS);
    expect((await openStore(storage)).store.getState().isPro).toBe(false);
  });

  test('is not extended by setting the clock back and restarting', async () => {
    const { store, storage } = await openOfflineSubscriber();
    await refreshAt(store, 6 * DAY_MS);
    jest.setSystemTime(BASE_TIME + DAY_MS);
    expect((await openStore(storage)).store.getState().isPro).toBe(false);
  });

  test('survives a small backward correction of the clock', async () => {
    const { store } = await openOfflineSubscriber();
    await refreshAt(store, -MINUTE_MS);
    expect(store.getState().isPro).toBe(true);
  });

  test('is renewed by the next store response after the clock was set back', async () => {
    const { store, billing } = await openOfflineSubscriber();
    await refreshAt(store, -DAY_MS);
    await billing.updateState({ isUnreachable: false });
    await store.refreshEntitlement();
    expect(store.getState().isPro).toBe(true);
  });

  test('counts as free if it is corrupt', async () => {
    const { storage } = await openOfflineSubscriber();
    storage.values.set('v1/entitlement', '{"isPro":true}');
    expect((await openStore(storage)).store.getState().isPro).toBe(false);
  });
});

describe('monitoring', () => {
  async function openMonitoredSubscriber() {
    const device = await openStore();
    await device.billing.setSubscription('monthly', BASE_TIME + MINUTE_MS);
    const stopMonitoring = device.store.startMonitoring();
    await jest.advanceTimersByTimeAsync(0);
    return { ...device, stopMonitoring };
  }

  test('finds an existing subscription at launch', async () => {
    const { store } = await openMonitoredSubscriber();
    expect(store.getState().isPro).toBe(true);
  });

  test('applies a change that the store reports', async () => {
    const { store, billing } = await openMonitoredSubscriber();
    await billing.expireSubscription();
    expect(store.getState().isPro).toBe(false);
  });

  test('finds an unreported refund on the next foreground', async () => {
    const { store, billing } = await openMonitoredSubscriber();
    await billing.updateState({ subscription: null });
    const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    onAppStateChange('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().isPro).toBe(false);
  });

  test('finds an expiry while the app stays in the foreground', async () => {
    const { store } = await openMonitoredSubscriber();
    await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);
    expect(store.getState().isPro).toBe(false);
  });

  test('ignores the store after it is stopped', async () => {
    const { store, billing, stopMonitoring } = await openMonitoredSubscriber();
    stopMonitoring();
    await billing.expireSubscription();
    await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);
    expect(store.getState().isPro).toBe(true);
  });
});

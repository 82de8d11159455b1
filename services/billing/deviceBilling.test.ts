import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import { getBillingModule, type NativeTransaction } from '@/modules/billing';
import { createDeviceBilling, PRODUCT_IDS } from './deviceBilling';

jest.mock('@/modules/billing');

const billing = createDeviceBilling();
let nativeModule;

function buildTransaction(fields: Partial<NativeTransaction> = {}): NativeTransaction {
  const productId = PRODUCT_IDS.monthly;
  return { id: 'token-1', productId, state: 'purchased', isFinished: true, ...fields };
}

function setTransactions(...transactions: NativeTransaction[]) {
  nativeModule.queryTransactions.mockResolvedValue(transactions);
}

function setPurchaseResult(outcome: string, ...transactions: NativeTransaction[]) {
  nativeModule.purchaseProduct.mockResolvedValue({ outcome, transactions });
}

beforeEach(() => {
  nativeModule = {
    queryProducts: jest.fn().mockResolvedValue([]),
    queryTransactions: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: jest.fn().mockResolvedValue(true),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  jest.mocked(getBillingModule).mockReturnValue(nativeModule);
});

describe('getProducts', () => {
  test('returns the store’s localized prices, annual first', async () => {
    nativeModule.queryProducts.mockResolvedValue([
      { productId: PRODUCT_IDS.monthly, displayPrice: '₺49,99', price: 49.99 },
      { productId: PRODUCT_IDS.annual, displayPrice: '₺349,99', price: 349.99 },
    ]);
    expect(await billing.getProducts()).toEqual([
      { plan: 'annual', displayPrice: '₺349,99', price: 349.99 },
      { plan: 'monthly', displayPrice: '₺49,99', price: 49.99 },
    ]);
  });

  test('rejects if the store sells neither plan', async () => {
    await expect(billing.getProducts()).rejects.toThrow(PRODUCT_IDS.annual);
  });
});

describe('getEntitlement', () => {
  test('gives Pro for a subscription without an expiry date', async () => {
    setTransactions(buildTransaction());
    expect(await billing.getEntitlement()).toMatchObject({
      isPro: true,
      plan: 'monthly',
      expiresAt: null,
    });
  });

  test('gives Pro during a grace period, when the expiry date has passed', async () => {
    setTransactions(buildTransaction({ expiresAt: Date.now() - 1000 }));
    expect((await billing.getEntitlement()).isPro).toBe(true);
  });

  test.each([
    { state: 'pending' },
    { state: 'unverified' },
    { state: 'inactive' },
    { productId: 'app.peelcam.other' },
  ] as const)('gives no Pro for a transaction with %j', async (fields) => {
    setTransactions(buildTransaction(fields));
    expect((await billing.getEntitlement()).isPro).toBe(false);
  });

  test('finishes only transactions that are unfinished, verified and paid', async () => {
    setTransactions(
      buildTransaction({ id: 'finished' }),
      ...(['purchased', 'inactive', 'pending', 'unverified'] as const).map((state) =>
        buildTransaction({ id: state, state, isFinished: false }),
      ),
    );
    await billing.getEntitlement();
    expect(nativeModule.finishTransaction.mock.calls).toEqual([['purchased'], ['inactive']]);
  });

  test('gives Pro although finishing the transaction fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    setTransactions(buildTransaction({ isFinished: false }));
    nativeModule.finishTransaction.mockRejectedValue(new Error('NETWORK_ERROR'));
    expect((await billing.getEntitlement()).isPro).toBe(true);
    warn.mockRestore();
  });

  test('rejects offline, although the store’s local cache lists a subscription', async () => {
    setTransactions(buildTransaction());
    jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ isConnected: false } as never);
    await expect(billing.getEntitlement()).rejects.toThrow('offline');
  });

  test('does not report a lapse on a connection that cannot reach the store', async () => {
    nativeModule.queryProducts.mockRejectedValue(new Error('NETWORK_ERROR'));
    await expect(billing.getEntitlement()).rejects.toThrow('NETWORK_ERROR');
  });

  test('never shows the sign-in prompt', async () => {
    await billing.getEntitlement();
    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('purchasePlan', () => {
  test('buys the plan’s product and finishes the transaction', async () => {
    setPurchaseResult('completed', buildTransaction({ isFinished: false }));
    expect(await billing.purchasePlan('monthly')).toMatchObject({
      status: 'purchased',
      entitlement: { isPro: true, plan: 'monthly' },
    });
    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('token-1');
  });

  test.each(['cancelled', 'pending'])('resolves for a %s purchase', async (outcome) => {
    setPurchaseResult(outcome);
    expect(await billing.purchasePlan('annual')).toEqual({ status: outcome });
  });

  test('reports a completed flow with an outstanding payment as pending', async () => {
    setPurchaseResult('completed', buildTransaction({ state: 'pending', isFinished: false }));
    expect(await billing.purchasePlan('monthly')).toEqual({ status: 'pending' });
  });

  test('rejects for an unverified transaction', async () => {
    setPurchaseResult('completed', buildTransaction({ state: 'unverified', isFinished: false }));
    await expect(billing.purchasePlan('monthly')).rejects.toThrow('verified');
  });

  test('queries again if the store says that the product is owned', async () => {
    setTransactions(buildTransaction());
    nativeModule.queryTransactions.mockResolvedValueOnce([]);
    setPurchaseResult('alreadyOwned');
    expect(await billing.purchasePlan('monthly')).toMatchObject({ status: 'purchased' });
  });

  test('does not sell a second plan to a subscriber', async () => {
    setTransactions(buildTransaction());
    expect(await billing.purchasePlan('annual')).toMatchObject({
      entitlement: { plan: 'monthly' },
    });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('does not sell a second plan while a payment is outstanding', async () => {
    setTransactions(buildTransaction({ state: 'pending', isFinished: false }));
    expect(await billing.purchasePlan('annual')).toEqual({ status: 'pending' });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });
});

test('a restore finds the subscription that the sync brought', async () => {
  nativeModule.syncTransactions.mockImplementation(async () => {
    setTransactions(buildTransaction());
    return true;
  });
  expect(await billing.restorePurchases()).toMatchObject({ isPro: true });
});

test('a restore resolves to null if the sign-in prompt is cancelled', async () => {
  nativeModule.syncTransactions.mockResolvedValue(false);
  expect(await billing.restorePurchases()).toBeNull();
});

test('of two overlapping store events, only the later one is reported', async () => {
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  const [, emitEvent] = nativeModule.addListener.mock.lastCall;
  setTransactions(buildTransaction());
  nativeModule.queryTransactions.mockResolvedValueOnce([]);
  await Promise.all([emitEvent(), emitEvent()]);
  expect(listener.mock.calls).toEqual([[expect.objectContaining({ isPro: true })]]);
});

test('subscription management opens the platform’s own store', async () => {
  await billing.openSubscriptionManagement();
  const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeBillingState } from '@/dev/FakeBillingService';
import { grantPro } from '@/test/entitlement';
import '@/test/mockShelf';
import { getButton, pressButton, pressControl } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

// The showcase renders on a timer. It has tests of its own.
jest.mock('./hooks/useShowcaseUris', () => ({ useShowcaseUris: () => [] }));

async function renderPaywall(storeState: Partial<FakeBillingState> = {}) {
  const app = await loadTestApp();
  await app.services.billing.updateState(storeState);
  return { ...app, ...(await renderScreen(app.services, 'Paywall')) };
}

const createUnsettledPromise = () => new Promise<never>(() => undefined);

test('shows both plans with the store’s prices, and selects the annual one', async () => {
  await renderPaywall();
  expect(screen.getByRole('radio', { name: /Annual.*\$19\.99.*Save 44%/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Monthly.*\$2\.99/ })).not.toBeChecked();
});

test('states the renewal terms of the selected plan', async () => {
  await renderPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  expect(screen.getByText(/Renews automatically at \$2\.99 a month/)).toBeVisible();
});

test('cannot be subscribed to while the prices load', async () => {
  const { services } = await loadTestApp();
  jest.spyOn(services.billing, 'getProducts').mockImplementation(createUnsettledPromise);
  await renderScreen(services, 'Paywall');
  expect(screen.getByText('Loading prices…')).toBeVisible();
  expect(getButton('Subscribe')).toBeDisabled();
});

test('unavailable prices can be loaded again', async () => {
  const { services } = await renderPaywall({ isUnreachable: true });
  expect(screen.getByText(/Couldn’t load the prices/)).toBeVisible();
  await services.billing.updateState({ isUnreachable: false });
  await pressButton('Try again');
  expect(screen.getByText('$19.99')).toBeVisible();
});

test('buys the selected plan and confirms it', async () => {
  const { stores } = await renderPaywall();
  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe');
  expect(stores.entitlement.getState().plan).toBe('monthly');
  expect(screen.getByText('Welcome to Pro')).toBeVisible();
});

test('a slow purchase shows a spinner and is not started twice', async () => {
  const { services } = await renderPaywall();
  const purchasePlan = jest.spyOn(services.billing, 'purchasePlan');
  purchasePlan.mockImplementation(createUnsettledPromise);
  await pressButton('Subscribe');
  await pressButton('Subscribe');
  expect(getButton('Subscribe')).toBeBusy();
  expect(purchasePlan).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase shows no error', async () => {
  await renderPaywall({ purchaseMode: 'cancelled' });
  await pressButton('Subscribe');
  expect(getButton('Subscribe')).not.toBeBusy();
  expect(screen.queryByText(/didn’t go through/)).toBeNull();
});

test('a failed purchase can be tried again', async () => {
  const { services } = await renderPaywall({ purchaseMode: 'failed' });
  await pressButton('Subscribe');
  expect(screen.getByText(/didn’t go through/)).toBeVisible();
  await services.billing.updateState({ purchaseMode: 'purchased' });
  await pressButton('Try again');
  expect(screen.getByText('Welcome to Pro')).toBeVisible();
});

test('a pending purchase succeeds when it is approved', async () => {
  const { services, stores } = await renderPaywall({ purchaseMode: 'pending' });
  await pressButton('Subscribe');
  expect(screen.getByText(/Waiting for approval/)).toBeVisible();
  await act(async () => {
    await services.billing.approvePendingPurchase();
    await stores.entitlement.refreshEntitlement();
  });
  expect(screen.getByText('Welcome to Pro')).toBeVisible();
});

test('Restore says when there is no subscription', async () => {
  await renderPaywall();
  await pressButton('Restore');
  expect(screen.getByText(/No subscription was found/)).toBeVisible();
});

test('Restore activates an existing subscription', async () => {
  await renderPaywall({ subscription: { plan: 'annual', expiresAt: null } });
  await pressButton('Restore');
  expect(screen.getByText('Welcome to Pro')).toBeVisible();
});

test('a subscriber is offered no plan', async () => {
  const { services } = await loadTestApp();
  await grantPro(services);
  await renderScreen(services, 'Paywall');
  expect(screen.getByText('You already have Pro')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  ['Terms of Use', /Your stickers are yours/],
  ['Privacy Policy', /collects no data/],
])('the %s link opens that document', async (name, expectedText) => {
  await renderPaywall();
  await pressControl('link', name);
  expect(screen.getByText(expectedText)).toBeVisible();
});

import { act, screen } from '@testing-library/react-native';
import { applyLanguage } from '@/i18n';
import { createTestServices } from '@/test/createTestServices';
import { grantPro, purchasePro } from '@/test/entitlement';
import '@/test/mockShelf';
import { pressButton, pressControl } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { version: '4.5.6' } },
}));
jest.mock('@/features/paywall/hooks/useShowcaseUris', () => ({ useShowcaseUris: () => [] }));

async function renderSettings(services = createTestServices()) {
  const app = await loadTestApp({}, services);
  await app.stores.entitlement.refreshEntitlement();
  await renderScreen(services, 'Settings');
  return app;
}

async function chooseOption(rowName: RegExp, optionName: string) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

beforeEach(() => applyLanguage('en'));

describe('the subscription', () => {
  test('can be bought by a free user', async () => {
    await renderSettings();
    await pressButton('Get Pro');
    await purchasePro();
    expect(screen.getByText('Annual plan is active')).toBeVisible();
  });

  test('shows the date that the store gives', async () => {
    const services = createTestServices();
    await services.billing.setSubscription('monthly', new Date(2099, 2, 5).getTime());
    await renderSettings(services);
    expect(screen.getByText('Paid through Mar 5, 2099')).toBeVisible();
  });

  test('shows no date if the store gives none', async () => {
    const services = createTestServices();
    await services.billing.setSubscription('monthly', null);
    await renderSettings(services);
    expect(screen.getByText('Monthly plan is active')).toBeVisible();
    expect(screen.queryByText(/Paid through/)).toBeNull();
  });

  test('is managed on the store’s page', async () => {
    const { services } = await renderSettings();
    await grantPro(services);
    await pressControl('link', /Manage/);
    expect(services.billing.store.getState().managementOpenCount).toBe(1);
  });

  test.each([
    [{ subscription: { plan: 'annual', expiresAt: null } }, /Pro is restored/],
    [{ subscription: null }, /No subscription was found/],
    [{ isUnreachable: true }, /Couldn’t restore/],
  ] as const)('restored from a store with %j reports %s', async (storeState, expectedText) => {
    const { services } = await renderSettings();
    await services.billing.updateState(storeState);
    await pressButton(/Restore purchases/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('is measured from the files, split into stickers and original photos', async () => {
    const services = createTestServices();
    for (const directory of ['stickers', 'masks', 'thumbnails']) {
      await services.documentFiles.writeBytes(`${directory}/a.png`, new Uint8Array(100_000));
    }
    await services.documentFiles.writeBytes('photos/a.jpg', new Uint8Array(1_200_000));
    await renderSettings(services);
    for (const size of ['300 KB', '1.2 MB', '1.5 MB']) expect(screen.getByText(size)).toBeVisible();
  });

  test('can be measured again after a failure', async () => {
    const services = createTestServices();
    jest.spyOn(services.documentFiles, 'getDirectorySize').mockRejectedValueOnce(new Error('EIO'));
    await renderSettings(services);
    await pressButton(/Couldn’t measure/);
    expect(screen.getByText('Original photos')).toBeVisible();
  });

  test('reports unreadable records', async () => {
    const { stores } = await renderSettings();
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
    act(() => stores.library.setState({ unreadableKeys: ['a', 'b'] }));
    expect(screen.getByText('2 items couldn’t be read')).toBeVisible();
  });
});

test('a chosen language applies at once', async () => {
  await renderSettings();
  await chooseOption(/Language/, 'Türkçe');
  expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
});

test('a chosen appearance is saved', async () => {
  const { stores } = await renderSettings();
  await chooseOption(/Appearance/, 'Dark');
  expect(stores.preferences.getState().appearance).toBe('dark');
});

test('shows the app’s version', async () => {
  await renderSettings();
  expect(screen.getByText('Version 4.5.6')).toBeVisible();
});

test('a license opens with its copyright line and its text', async () => {
  await renderSettings();
  await pressButton(/Licenses/);
  await pressButton(/^Bangers/);
  expect(screen.getByText(/Bangers Project Authors.*SIL Open Font License/s)).toBeVisible();
});

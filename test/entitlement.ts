import { act } from '@testing-library/react-native';
import { getStores } from '@/stores/appStores';
import type { TestServices } from './createTestServices';
import { pressButton } from './pressButton';

/** Works before and after rendering. The subscription survives a restart on the same storage. */
export async function grantPro(services: TestServices) {
  await act(async () => {
    await services.billing.setSubscription('annual');
    await getStores(services).entitlement.refreshEntitlement();
  });
}

export async function expirePro(services: TestServices) {
  await act(async () => {
    await services.billing.expireSubscription();
    await getStores(services).entitlement.refreshEntitlement();
  });
}

/** Buys the selected plan on the open paywall and leaves the paywall. */
export async function purchasePro() {
  await pressButton(/^(Subscribe|Upgrade)$/);
  await pressButton('Continue');
}

import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { OverlayProvider } from '@/context/overlays/OverlayProvider';
import { ServicesContext } from '@/context/services';
import { i18n } from '@/i18n';
import { buildCamera } from '@/test/builders';
import { grantPro, purchasePro } from '@/test/entitlement';
import { getButton, pressButton } from '@/test/pressButton';
import { loadTestApp } from '@/test/renderScreen';
import { Paywall } from './Paywall';
import { usePaywall, type PaywallReason } from './usePaywall';

jest.mock('./hooks/useShowcaseUris', () => ({ useShowcaseUris: () => [] }));

const Stack = createNativeStackNavigator();
const fullCamera = buildCamera({ name: 'Full' });
const spareCamera = buildCamera({ name: 'Spare' });

function Caller({ onReady }: { onReady(openPaywall: ReturnType<typeof usePaywall>): void }) {
  const openPaywall = usePaywall();
  useEffect(() => onReady(openPaywall), [onReady, openPaywall]);
  return null;
}

/** Opens the paywall `callCount` times in one frame. `onOutcome` receives each call's outcome. */
async function openPaywall(reason: PaywallReason, callCount = 1) {
  const { services } = await loadTestApp({ cameras: [fullCamera, spareCamera] });
  const navigationRef = createNavigationContainerRef();
  const [onReady, onOutcome] = [jest.fn(), jest.fn()];
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <NavigationContainer ref={navigationRef}>
          <OverlayProvider>
            <Stack.Navigator>
              <Stack.Screen name="Caller">{() => <Caller onReady={onReady} />}</Stack.Screen>
              <Stack.Screen name="Paywall" component={Paywall} />
            </Stack.Navigator>
          </OverlayProvider>
        </NavigationContainer>
      </I18nextProvider>
    </ServicesContext>,
  );
  await act(async () => {
    for (let index = 0; index < callCount; index++)
      onReady.mock.lastCall[0](reason).then(onOutcome);
  });
  return { services, navigationRef, onOutcome };
}

test('the close button resolves to dismissed', async () => {
  const { onOutcome } = await openPaywall({ kind: 'cameraLimit' });
  expect(onOutcome).not.toHaveBeenCalled();
  await pressButton('Close');
  expect(onOutcome.mock.calls).toEqual([[{ kind: 'dismissed' }]]);
});

test('system back navigation resolves to dismissed', async () => {
  const { onOutcome, navigationRef } = await openPaywall({ kind: 'cameraLimit' });
  await act(async () => navigationRef.goBack());
  expect(onOutcome.mock.calls).toEqual([[{ kind: 'dismissed' }]]);
});

test('a purchase resolves to upgraded', async () => {
  const { onOutcome } = await openPaywall({ kind: 'cameraLimit' });
  await purchasePro();
  expect(onOutcome.mock.calls).toEqual([[{ kind: 'upgraded' }]]);
});

test('system back navigation after Pro became active resolves to upgraded', async () => {
  const { onOutcome, navigationRef, services } = await openPaywall({ kind: 'sync' });
  await grantPro(services);
  await act(async () => navigationRef.goBack());
  expect(onOutcome.mock.calls).toEqual([[{ kind: 'upgraded' }]]);
});

test('a double tap opens one paywall, and only one call resolves to upgraded', async () => {
  const { onOutcome } = await openPaywall({ kind: 'cameraLimit' }, 2);
  await purchasePro();
  expect(onOutcome.mock.calls).toEqual([[{ kind: 'dismissed' }], [{ kind: 'upgraded' }]]);
});

test('Pro styling offers an upgrade or a save without Pro edits', async () => {
  const { onOutcome } = await openPaywall({ kind: 'proStyle' });
  expect(getButton('Upgrade')).toBeEnabled();
  await pressButton('Save without Pro edits');
  expect(onOutcome.mock.calls).toEqual([[{ kind: 'saveWithoutPro' }]]);
});

test('a full camera offers only the cameras that have room', async () => {
  const { onOutcome } = await openPaywall({
    kind: 'stickerLimit',
    cameraId: fullCamera.id,
    camerasWithRoom: [spareCamera],
  });
  await pressButton('Use another camera');
  expect(screen.queryByText('Full')).toBeNull();
  await pressButton(/Spare/);
  expect(onOutcome.mock.calls).toEqual([[{ kind: 'useCamera', cameraId: spareCamera.id }]]);
});

test('no other camera is offered when none has room', async () => {
  await openPaywall({ kind: 'stickerLimit', cameraId: fullCamera.id, camerasWithRoom: [] });
  expect(screen.getByText(/24 stickers per camera/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Use another camera' })).toBeNull();
});

test('a library over the limit is told what to remove', async () => {
  await openPaywall({
    kind: 'overLimit',
    excessCameraCount: 2,
    overfullCameras: [{ camera: fullCamera, excessStickerCount: 1 }],
  });
  expect(screen.getByText('Delete 2 cameras')).toBeVisible();
  expect(screen.getByText('Move or delete 1 sticker from “Full”')).toBeVisible();
});

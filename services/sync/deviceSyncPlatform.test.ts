import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createDeviceSyncPlatform } from './deviceSyncPlatform';

test("uses the platform's provider without loading its native module", () => {
  const { provider } = createDeviceSyncPlatform(createMemoryStorage());

  expect(provider).toBe(Platform.select({ ios: 'iCloud', android: 'googleDrive' }));
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createDeviceSyncPlatform(createMemoryStorage()).subscribeToConnectivity(listener);

  // Without NetInfo's reachability probe, iOS always reports the internet as unreachable.
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createDeviceSyncPlatform } from './deviceSyncPlatform';

beforeEach(() => jest.clearAllMocks());

test("uses the platform's provider without loading its native module", () => {
  const { provider } = createDeviceSyncPlatform(createMemoryStorage());

  expect(provider).toBe(Platform.select({ ios: 'iCloud', android: 'googleDrive' }));
});

test("turns NetInfo's reachability probe off before it listens", () => {
  createDeviceSyncPlatform(createMemoryStorage()).subscribeToConnectivity(jest.fn());

  const { configure, addEventListener } = NetInfo;
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  createDeviceSyncPlatform(createMemoryStorage()).subscribeToConnectivity(listener);

  // Without the probe, iOS always reports the internet as unreachable.
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

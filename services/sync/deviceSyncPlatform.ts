import { Platform } from 'react-native';
import { getCloudKitModule, getDriveAuthorizationModule } from '@/modules/cloud-storage';
import type { StorageServices } from '../AppServices';
import { subscribeToConnectivity } from '../network/deviceNetwork';
import { createCloudKitStore } from './cloud/cloudKitStore';
import { createDriveStore } from './cloud/driveStore';
import type { SyncPlatform } from './SyncPlatform';

export function createDeviceSyncPlatform({ documentFiles }: StorageServices): SyncPlatform {
  if (Platform.OS === 'ios') {
    return {
      provider: 'iCloud',
      cloudStore: createCloudKitStore(getCloudKitModule, documentFiles),
      subscribeToConnectivity,
      subscribeToAccountChange(listener) {
        const subscription = getCloudKitModule().addListener('onAccountChange', listener);
        return () => subscription.remove();
      },
    };
  }
  return {
    provider: 'googleDrive',
    cloudStore: createDriveStore(getDriveAuthorizationModule, documentFiles, (url, request) =>
      fetch(url, request),
    ),
    subscribeToConnectivity,
    // Android has no such event. One access token, and so one account, serves a whole sync.
    subscribeToAccountChange: () => () => undefined,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import type { AppServices, StorageServices } from './AppServices';
import { createDeviceBilling } from './billing/deviceBilling';
import { createDeviceFileStorage } from './files/deviceFileStorage';
import { createDeviceFonts } from './fonts/deviceFonts';
import { createDeviceHaptics } from './haptics/deviceHaptics';
import { createDevicePhotos } from './photos/devicePhotos';
import { createDeviceSegmentation } from './segmentation/deviceSegmentation';
import { createDeviceSharing } from './sharing/deviceSharing';
import { createDeviceSyncPlatform } from './sync/deviceSyncPlatform';

export function createDeviceServices(): AppServices {
  const storage: StorageServices = {
    keyValueStorage: AsyncStorage,
    documentFiles: createDeviceFileStorage(Paths.document),
    cacheFiles: createDeviceFileStorage(Paths.cache),
  };
  return {
    ...storage,
    billing: createDeviceBilling(),
    fonts: createDeviceFonts(storage),
    haptics: createDeviceHaptics(),
    photos: createDevicePhotos(storage),
    segmentation: createDeviceSegmentation(storage),
    sharing: createDeviceSharing(storage),
    syncPlatform: createDeviceSyncPlatform(storage),
  };
}

import { Directory, Paths } from 'expo-file-system';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDeviceFileStorage } from '@/services/files/deviceFileStorage';
import type { DevEnvironment } from './DevEnvironment';
import { FakeBillingService } from './FakeBillingService';
import { createDevSyncPlatform } from './sync/devSyncPlatform';

export function createPhoneEnvironment(): DevEnvironment {
  const deviceServices = createDeviceServices();
  const billing = new FakeBillingService(deviceServices.keyValueStorage);
  const cloudFiles = createDeviceFileStorage(new Directory(Paths.document, 'dev-cloud'));
  const syncPlatform = createDevSyncPlatform(deviceServices, cloudFiles);
  const services = { ...deviceServices, billing, syncPlatform };
  return { services, billing, syncPlatform, preview: null };
}

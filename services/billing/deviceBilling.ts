import type { StorageServices } from '../AppServices';
import type { BillingService } from './BillingService';

export function createDeviceBilling(_platform: StorageServices): BillingService {
  return {} as BillingService; // STARTER
}

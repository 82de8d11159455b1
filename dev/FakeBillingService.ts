import type { BillingService } from '@/services/billing/BillingService';
import type { KeyValueStorage } from '@/services/keyValue/KeyValueStorage';

// STARTER
export class FakeBillingService implements BillingService {
  STARTER?: never;
  constructor(readonly storage: KeyValueStorage) {}
}

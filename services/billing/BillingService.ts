export interface BillingService {
  STARTER?: never;
}

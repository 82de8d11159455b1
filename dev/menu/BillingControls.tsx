import type { DevEnvironment } from '../DevEnvironment';

export function BillingControls(_props: { environment: DevEnvironment }) {
  return null; // STARTER
}

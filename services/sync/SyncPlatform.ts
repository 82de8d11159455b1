import type { CloudStore } from './cloud/CloudStore';

export type CloudProvider = 'iCloud' | 'googleDrive';

/** What sync needs from the device. Nothing here is called while sync is off. */
export interface SyncPlatform {
  provider: CloudProvider;
  cloudStore: CloudStore;
  /** Reports the current state and then each change. Returns the function that unsubscribes. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Reports a sign-in, sign-out or account switch. Returns the function that unsubscribes. */
  subscribeToAccountChange(listener: () => void): () => void;
}

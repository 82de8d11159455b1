export interface SyncPlatform {
  STARTER?: never;
}

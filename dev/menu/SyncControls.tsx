import type { DevEnvironment } from '../DevEnvironment';

export function SyncControls(_props: { environment: DevEnvironment }) {
  return null; // STARTER
}

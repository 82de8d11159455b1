import type { DevEnvironment } from '../DevEnvironment';

export function PermissionControls(_props: { environment: DevEnvironment }) {
  return null; // STARTER
}

import type { DevEnvironment } from '../DevEnvironment';

export function LibraryControls(_props: { environment: DevEnvironment }) {
  return null; // STARTER
}

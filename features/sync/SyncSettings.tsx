/** The rows of the Settings screen's sync card: the toggle, the status and its actions. */
export function SyncSettings() {
  return null; // STARTER
}

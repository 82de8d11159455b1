import { AppState } from 'react-native';
import type { SyncPlatform } from '@/services/sync/SyncPlatform';
import type { ObservableLibrary } from './localLibrary';

/** A burst of edits becomes one sync. */
export const EDIT_DEBOUNCE_MS = 2000;
export const INITIAL_BACKOFF_MS = 4000;
const MAX_BACKOFF_MS = 15 * 60_000;

export interface SyncAttempt {
  signal: AbortSignal;
  isOnline: boolean;
  /** True after a user action, which allows the provider's consent screen. */
  isInteractive: boolean;
}

export interface SyncOutcome {
  shouldRetry: boolean;
  /** The delay that the server requires before the next request. */
  retryAfterMs?: number | null;
}

export interface SyncScheduler {
  /** Starts an interactive sync as soon as the server allows it. */
  requestSync(): void;
  stopScheduler(): void;
}

/** Between half and all of an exponential delay, so devices do not retry in step. */
function getBackoffMs(failureCount: number): number {
  const limitMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return (limitMs * (1 + Math.random())) / 2;
}

/**
 * Calls `runSync`, one call at a time: at the start, after an edit, on foreground, on a change of
 * connectivity or account, and after a failure. `runSync` must not reject.
 */
export function startSyncScheduler(
  platform: SyncPlatform,
  library: ObservableLibrary,
  runSync: (attempt: SyncAttempt) => Promise<SyncOutcome>,
): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let runningSync: AbortController | null = null;
  let isRepeatRequested = false;
  let isInteractive = false;
  let isOnline: boolean | null = null;
  let isStopped = false;
  let failureCount = 0;
  let earliestStartAt = 0;

  function scheduleSync(delayMs: number): void {
    if (isStopped) return;
    clearTimeout(timer);
    timer = setTimeout(startAttempt, Math.max(delayMs, earliestStartAt - Date.now()));
  }

  async function startAttempt(): Promise<void> {
    isRepeatRequested = runningSync !== null;
    if (isRepeatRequested) return;
    runningSync = new AbortController();
    const attempt = { signal: runningSync.signal, isOnline: isOnline !== false, isInteractive };
    isInteractive = false;
    const { shouldRetry, retryAfterMs } = await runSync(attempt);
    runningSync = null;
    failureCount = shouldRetry ? failureCount + 1 : 0;
    earliestStartAt = Date.now() + (retryAfterMs ?? 0);
    if (isRepeatRequested) scheduleSync(0);
    else if (shouldRetry) scheduleSync(getBackoffMs(failureCount));
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') scheduleSync(0);
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    library.subscribeToEdits(() => scheduleSync(EDIT_DEBOUNCE_MS)),
    platform.subscribeToConnectivity((isNowOnline) => {
      if (isNowOnline !== isOnline) scheduleSync(0);
      isOnline = isNowOnline;
    }),
    platform.subscribeToAccountChange(() => {
      // A running sync would continue in the new account.
      runningSync?.abort();
      scheduleSync(0);
    }),
  ];

  return {
    requestSync() {
      isInteractive = true;
      scheduleSync(0);
    },
    stopScheduler() {
      isStopped = true;
      clearTimeout(timer);
      runningSync?.abort();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}

import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToDate(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function refreshDate() {
    clearTimeout(timer);
    timer = setTimeout(refreshDate, startOfTomorrow().getTime() - Date.now());
    onChange();
  }
  refreshDate();
  // Timers are suspended in the background, where the time zone can also change.
  const subscription = AppState.addEventListener('change', refreshDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the first millisecond of the current day, and renders again when that changes. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToDate, () => startOfToday().getTime());
}

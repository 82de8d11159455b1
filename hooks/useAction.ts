import { useRef, useState } from 'react';
import { useErrorToast } from './useErrorToast';

/** Wraps a user action: a call during a run is ignored, and a rejection shows an error toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [runAction: (...actionArguments: Arguments) => Promise<void>, isRunning: boolean] {
  const reportError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // State updates are asynchronous, so only a ref stops a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      reportError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}

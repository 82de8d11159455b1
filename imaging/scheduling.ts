// Skia's work blocks the JavaScript thread, so long jobs pause between their steps.

/** Lets touches and renders run. A resolved promise would not, because it is a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves after pending updates are on screen. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Calls `callback` two frames later, when the UI thread has taken over the current scene. */
export function runAfterDraw(callback: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(callback));
}

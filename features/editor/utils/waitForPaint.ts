/** Resolves after pending updates are on screen. Rendering blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

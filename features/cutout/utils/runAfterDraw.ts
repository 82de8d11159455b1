/** Calls `callback` two frames later, when the UI thread has taken over the current scene. */
export function runAfterDraw(callback: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(callback));
}

/** Lets touches and renders run. A resolved promise would not, because it is a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

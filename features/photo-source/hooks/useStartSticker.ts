/** Returns a function that opens the Source Picker, imports the photo and opens Cutout. */
export function useStartSticker(): () => Promise<void> {
  return async () => {}; // STARTER
}

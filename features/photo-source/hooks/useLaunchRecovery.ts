/** Once per launch, continues with Android's pending photo or offers the stored draft. */
export function useLaunchRecovery(): void {
  // STARTER
}

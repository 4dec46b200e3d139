/** A page has no say over the screen's brightness. */
export async function raiseBrightness(): Promise<() => Promise<void>> {
  return async () => {};
}

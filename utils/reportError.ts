/** Where failures go that have no caller to throw to. */
export function reportError(error: unknown): void {
  console.error(error);
}

import { Emitter } from './Emitter';

const reported = new Emitter<unknown>();
export const onErrorReported = reported.subscribe;

/** Where failures go that have no caller to throw to. */
export function reportError(error: unknown): void {
  console.error(error);
  reported.emit(error);
}

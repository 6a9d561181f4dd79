import type { SessionCore } from './types';

export type Session = SessionCore;

/** Each feature is one line here and one in the type above. */
export function addFeatures(core: SessionCore): Session {
  return Object.assign(core, {});
}

import { useEffect, useState } from 'react';
import type { Unsubscribe } from '@/utils/Emitter';

export interface Loaded<Value> {
  value?: Value;
  error?: unknown;
  reload: () => void;
}

/**
 * Runs `load`, and again whenever `subscribe` calls back. Both must keep their identity between
 * renders. A value is shown only for the `load` that gave it, as list rows are recycled.
 */
export function useLoaded<Value>(
  load: () => Promise<Value>,
  subscribe: (listener: () => void) => Unsubscribe,
): Loaded<Value> {
  const [outcome, setOutcome] = useState<{ source: typeof load; value?: Value; error?: unknown }>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let latest = 0;
    const run = (): void => {
      const turn = ++latest;
      load().then(
        (value) => turn === latest && setOutcome({ source: load, value }),
        (error: unknown) => turn === latest && setOutcome({ source: load, error }),
      );
    };
    run();
    const unsubscribe = subscribe(run);
    return () => {
      latest++;
      unsubscribe();
    };
  }, [load, subscribe, attempt]);
  return {
    ...(outcome?.source === load && outcome),
    reload: () => setAttempt((count) => count + 1),
  };
}

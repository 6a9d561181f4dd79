import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that calls the latest handler, so that a memoised control is not drawn again for it. */
export function useStableHandler<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args) => latest.current(...args), []);
}

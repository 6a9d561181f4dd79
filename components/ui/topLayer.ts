import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that tells each mounted caller whether it is the one that mounted last. */
export function createTopLayerHook(): () => boolean {
  const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useIsTopLayer() {
    const id = useId();
    useEffect(() => {
      useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useLayers(({ ids }) => ids.at(-1) === id);
  };
}

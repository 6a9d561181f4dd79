import { useEffect } from 'react';
import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

const AFTER_LIST_MS = 250;

/** Once the room list is up, loads what comes next, so that the first room opens at once. */
export function usePreloadedScreens(): void {
  const { hasSynced } = useObservable(useSession().sync.status);
  useEffect(() => {
    if (!hasSynced) return;
    const timer = setTimeout(() => {
      // A script that fails here is asked for again when it is needed.
      void Promise.allSettled([
        import('@/components/room/RoomScreen'),
        import('@/components/ui/SheetPanel'),
      ]);
    }, AFTER_LIST_MS);
    return () => clearTimeout(timer);
  }, [hasSynced]);
}

import { useMemo } from 'react';
import useSWRImmutable from 'swr/immutable';
import type { OfferedService } from '@/protocol/integrations';
import { declaredKinds, offeredServices } from '@/services/integrations/bots';
import { useObservable } from './useObservable';
import { useSession } from './useSession';

const NONE: OfferedService[] = [];

/** Asked for once, as they change only when the server restarts. */
export function useOfferedServices(): OfferedService[] {
  const session = useSession();
  const key = [session.storageId, 'services'];
  return useSWRImmutable(key, () => offeredServices(session)).data ?? NONE;
}

export function useBotKinds(roomId: string): ReturnType<typeof declaredKinds> {
  const details = useObservable(useSession().rooms.watchDetails(roomId));
  const offered = useOfferedServices();
  return useMemo(() => declaredKinds(details, offered), [details, offered]);
}

import { useObservable } from '@/hooks/useObservable';
import { useSession } from '@/hooks/useSession';

/** Signals are room events, so calling takes the right to post. Guests never call. */
export function useMayCall(roomId: string): boolean {
  const { account, rooms } = useSession();
  const room = useObservable(rooms.watch(roomId));
  const details = useObservable(rooms.watchDetails(roomId));
  const isOpen = room?.membership === 'join' && !room.isSpace && !room.successorId;
  return isOpen && !account.isGuest && details?.can.post !== false;
}

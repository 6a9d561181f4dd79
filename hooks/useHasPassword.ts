import { hasPassword } from '@/services/accounts/ownAccount';
import { useFetched } from './useFetched';
import { useSession } from './useSession';

/** Most accounts have one, so that is assumed until the server has said. */
export function useHasPassword(): boolean {
  const session = useSession();
  return useFetched(['hasPassword'], () => hasPassword(session)).data ?? true;
}

import { use } from 'react';
import { SessionContext } from '@/context/SessionContext';
import type { Session } from '@/services/session/Session';

/** The signed-in account. The frame shows Sign-in in place of any screen that would lack one. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside a session.');
  return session;
}

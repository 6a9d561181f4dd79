import { create } from 'zustand';
import { fetchProfile } from '@/services/rooms/actions/profile';
import type { Profile } from '@/services/rooms/types';
import type { Session } from '@/services/session/Session';

export const useOwnProfileStore = create<{ profile?: Profile }>(() => ({}));

export async function refreshOwnProfile(session: Session): Promise<void> {
  useOwnProfileStore.setState({ profile: await fetchProfile(session, session.account.userId) });
}

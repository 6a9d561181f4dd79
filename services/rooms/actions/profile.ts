import { asString } from '@/protocol/json';
import { path } from '@/services/http/path';
import type { Profile } from '@/services/rooms/types';
import type { SessionCore } from '@/services/session/types';

export async function fetchProfile({ http }: SessionCore, userId: string): Promise<Profile> {
  const profile = await http.request('GET', path`/profile/${userId}`);
  return {
    userId,
    name: asString(profile.displayname) || userId,
    avatarUrl: asString(profile.avatar_url) || undefined,
  };
}

export async function setDisplayName({ account, http }: SessionCore, name: string): Promise<void> {
  await http.request('PUT', path`/profile/${account.userId}/displayname`, {
    body: { displayname: name.trim() },
  });
}

export async function setAvatar(
  { account, http }: SessionCore,
  url: string | undefined,
): Promise<void> {
  await http.request('PUT', path`/profile/${account.userId}/avatar_url`, {
    body: { avatar_url: url ?? '' },
  });
}

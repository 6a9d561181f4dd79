import { randomBytes } from 'node:crypto';
import { perServer, type Homeserver } from '@/server/Homeserver';
import { keepValue } from '@/server/storage/serverValues';
import { hashToken } from './sessions';

const acceptedOf = perServer(() => new Set<string>());

/** Unless the operator chose a token, makes one at the first start and shows it that once. */
export async function prepareRegistrationToken(server: Homeserver): Promise<void> {
  const { registration, registrationToken } = server.settings;
  if (registration !== 'token') return;
  if (registrationToken) {
    acceptedOf(server).add(hashToken(registrationToken));
    return;
  }
  const token = randomBytes(12).toString('hex');
  const kept = await server.db.write((tx) => keepValue(tx, 'registration_token', hashToken(token)));
  acceptedOf(server).add(kept);
  if (kept === hashToken(token)) console.log(`Registration token (shown only once): ${token}`);
}

export function isRegistrationToken(server: Homeserver, token: unknown): boolean {
  return typeof token === 'string' && acceptedOf(server).has(hashToken(token.trim()));
}

import type { CallContext } from '@/services/calls/types';
import { mayHaveKeys } from '@/services/crypto/sharing/policy';
import type { Device } from '@/services/crypto/types';
import type { Party } from './seats';

/** The party's device, if it is a member's and may read the room: no other gets our media. */
export async function findDevice(
  { core, crypto }: CallContext,
  roomId: string,
  { userId, deviceId }: Party,
): Promise<Device | undefined> {
  const members = await core.members.load(roomId);
  if (!members.some((each) => each.userId === userId && each.membership === 'join'))
    return undefined;
  const rules = {
    ownUserId: core.account.userId,
    verifiedOnly: await crypto.settings.verifiedOnly(),
  };
  // Sync need not announce the new devices of someone met only in unencrypted rooms.
  for (const force of [false, true]) {
    await crypto.devices.refresh([userId], { force });
    const { devices, identity } = await crypto.devices.user(userId);
    const device = devices.find((each) => each.deviceId === deviceId);
    if (device) return mayHaveKeys(device, identity, rules) ? device : undefined;
  }
  return undefined;
}

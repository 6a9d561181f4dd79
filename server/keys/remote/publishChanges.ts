import { serverNameOf } from '@/protocol/ids';
import type { DeviceRef } from '@/server/accounts/hooks';
import { queueEdu } from '@/server/federation/transactions/outbox';
import type { Homeserver } from '@/server/Homeserver';
import { queryKeys } from '@/server/keys/queryKeys';
import { serversAround } from '@/server/profiles/remoteUsers';
import type { MembershipChange } from '@/server/rooms/hooks';
import { serversIn } from '@/server/rooms/members/roomServers';
import type { Sql, Transaction } from '@/server/storage/sql';

/** People encrypt for those whom they have invited, so the inviters' servers are told too. */
async function audienceOf(sql: Sql, userId: string): Promise<string[]> {
  const invites = await sql.all<{ sender: string }>(
    `SELECT sender FROM memberships WHERE user_id = ? AND membership = 'invite'`,
    [userId],
  );
  return [...(await serversAround(sql, userId)), ...invites.map((row) => serverNameOf(row.sender))];
}

/** An update that names no earlier one has its receiver fetch the whole list, and so heals any gap. */
async function publishDevice(
  server: Homeserver,
  tx: Transaction,
  destinations: string[],
  { userId, deviceId }: DeviceRef,
  position: number,
): Promise<void> {
  const { device_keys } = await queryKeys(tx, undefined, { [userId]: [deviceId] });
  const keys = device_keys[userId]?.[deviceId];
  await queueEdu(server, tx, destinations, {
    type: 'm.device_list_update',
    topic: `device ${userId} ${deviceId}`,
    content: {
      user_id: userId,
      device_id: deviceId,
      stream_id: position,
      prev_id: [],
      ...(keys ? { keys } : { deleted: true }),
    },
  });
}

/** With no `deviceId`, it is the user's cross-signing keys that changed. */
export async function publishKeyChange(
  server: Homeserver,
  tx: Transaction,
  { userId, deviceId }: { userId: string; deviceId?: string },
  position: number,
): Promise<void> {
  if (!server.settings.federates) return;
  const destinations = await audienceOf(tx, userId);
  if (deviceId !== undefined) {
    return publishDevice(server, tx, destinations, { userId, deviceId }, position);
  }
  const { master_keys, self_signing_keys } = await queryKeys(tx, undefined, { [userId]: [] });
  await queueEdu(server, tx, destinations, {
    type: 'm.signing_key_update',
    topic: `identity ${userId}`,
    content: {
      user_id: userId,
      master_key: master_keys[userId],
      self_signing_key: self_signing_keys[userId],
    },
  });
}

/** The servers that a join brings a user into touch with may hold a list from an earlier time. */
export async function publishOnJoin(
  server: Homeserver,
  tx: Transaction,
  { roomId, userId, membership }: MembershipChange,
): Promise<void> {
  if (membership !== 'join' || serverNameOf(userId) !== server.settings.serverName) return;
  const present = await serversIn(tx, roomId);
  if (present.length === 0) return;
  const informed = new Set(await serversAround(tx, userId, roomId));
  const device = await tx.get<{ device_id: string; position: number }>(
    'SELECT device_id, position FROM device_keys JOIN key_changes USING (user_id) WHERE user_id = ? LIMIT 1',
    [userId],
  );
  if (!device) return;
  const strangers = present.filter((name) => !informed.has(name));
  await publishDevice(
    server,
    tx,
    strangers,
    { userId, deviceId: device.device_id },
    device.position,
  );
}

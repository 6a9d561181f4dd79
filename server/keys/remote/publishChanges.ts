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

export async function lastStreamId(sql: Sql, userId: string): Promise<number> {
  const select = 'SELECT stream_id FROM key_changes WHERE user_id = ?';
  return (await sql.get<{ stream_id: number | null }>(select, [userId]))?.stream_id ?? 0;
}

/** A receiver that has not seen `previous`, or is given none, fetches the whole list. */
async function publishDevice(
  server: Homeserver,
  tx: Transaction,
  destinations: string[],
  { userId, deviceId }: DeviceRef,
  streamId: number,
  previous?: number,
): Promise<void> {
  const { device_keys } = await queryKeys(tx, undefined, { [userId]: [deviceId] });
  const keys = device_keys[userId]?.[deviceId];
  await queueEdu(server, tx, destinations, {
    type: 'm.device_list_update',
    topic: `device ${userId} ${deviceId}`,
    content: {
      user_id: userId,
      device_id: deviceId,
      stream_id: streamId,
      prev_id: previous === undefined ? [] : [previous],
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
    const previous = await lastStreamId(tx, userId);
    await tx.run('UPDATE key_changes SET stream_id = ? WHERE user_id = ?', [position, userId]);
    return publishDevice(server, tx, destinations, { userId, deviceId }, position, previous);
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
  const device = await tx.get<{ device_id: string }>(
    'SELECT device_id FROM device_keys WHERE user_id = ? LIMIT 1',
    [userId],
  );
  if (!device) return;
  const strangers = present.filter((name) => !informed.has(name));
  await publishDevice(
    server,
    tx,
    strangers,
    { userId, deviceId: device.device_id },
    await lastStreamId(tx, userId),
  );
}

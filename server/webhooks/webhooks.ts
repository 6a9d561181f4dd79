import { createHash, randomBytes } from 'node:crypto';
import { forbidden, notFound } from '@/protocol/MatrixError';
import { WEBHOOK_STATE } from '@/protocol/webhooks';
import { hashPassword, toUserId } from '@/server/accounts/passwords';
import { createAccount } from '@/server/accounts/register';
import type { Homeserver } from '@/server/Homeserver';
import { limitRate } from '@/server/http/rateLimits';
import { appendEvent } from '@/server/rooms/events/appendEvent';
import { changeMembership } from '@/server/rooms/members/changeMembership';
import { membershipOf, requireJoined } from '@/server/rooms/members/memberships';
import { findRoom } from '@/server/rooms/roomRecords';
import { powerLevelsOf } from '@/server/rooms/state/readState';
import type { Sql } from '@/server/storage/sql';

const MAX_PER_ROOM = 20;

interface Admin {
  roomId: string;
  sender: string;
}

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');
const botOf = (server: Homeserver, id: string): string => toUserId(server, `webhook-${id}`);

async function requireAdmin(sql: Sql, { roomId, sender }: Admin): Promise<void> {
  await requireJoined(sql, roomId, sender);
  if (!(await powerLevelsOf(sql, roomId)).isAdmin(sender)) {
    throw forbidden('Only a room’s admins may add or remove its webhooks.');
  }
}

/** The server holds no keys, and an encrypted room takes no plaintext. */
async function refuseIfEncrypted(sql: Sql, roomId: string): Promise<void> {
  if ((await findRoom(sql, roomId))?.encryption)
    throw forbidden('A webhook cannot post in an encrypted room.');
}

/** Makes a bot, and brings it into the room. Only the token's hash is kept. */
export async function addWebhook(
  server: Homeserver,
  admin: Admin,
  name: string,
): Promise<{ id: string; token: string }> {
  const id = randomBytes(6).toString('hex');
  const token = randomBytes(32).toString('base64url');
  const bot = botOf(server, id);
  const unknownPassword = await hashPassword(randomBytes(32).toString('hex'));
  await server.db.write(async (tx) => {
    const { roomId } = admin;
    await requireAdmin(tx, admin);
    await refuseIfEncrypted(tx, roomId);
    const existing = await tx.all('SELECT id FROM webhooks WHERE room_id = ?', [roomId]);
    if (existing.length >= MAX_PER_ROOM)
      throw forbidden(`A room can have ${MAX_PER_ROOM} webhooks.`);
    await createAccount(server, tx, bot, unknownPassword);
    await tx.run('INSERT INTO webhooks (token_hash, id, room_id) VALUES (?, ?, ?)', [
      hashOf(token),
      id,
      roomId,
    ]);
    for (const [sender, membership] of [
      [admin.sender, 'invite'],
      [bot, 'join'],
    ] as const) {
      const content = { membership, displayname: name };
      await changeMembership(server, tx, { roomId, sender, target: bot, content });
    }
    await appendEvent(server, tx, {
      ...admin,
      type: WEBHOOK_STATE,
      stateKey: id,
      content: { name, user_id: bot },
    });
  });
  return { id, token };
}

export function removeWebhook(server: Homeserver, admin: Admin, id: string): Promise<void> {
  return server.db.write(async (tx) => {
    const { roomId } = admin;
    await requireAdmin(tx, admin);
    const found = await tx.get('SELECT id FROM webhooks WHERE room_id = ? AND id = ?', [
      roomId,
      id,
    ]);
    if (!found) throw notFound('This server has no such webhook.');
    await tx.run('DELETE FROM webhooks WHERE room_id = ? AND id = ?', [roomId, id]);
    await appendEvent(server, tx, { ...admin, type: WEBHOOK_STATE, stateKey: id, content: {} });
    const bot = botOf(server, id);
    if ((await membershipOf(tx, roomId, bot)) !== 'join') return;
    await changeMembership(server, tx, {
      roomId,
      sender: bot,
      target: bot,
      content: { membership: 'leave' },
    });
  });
}

/** Posts as a notice, which other bots do not answer. Returns the event's ID. */
export async function postThroughWebhook(
  server: Homeserver,
  token: string,
  text: string,
): Promise<string> {
  const webhook = await server.db.get<{ id: string; room_id: string }>(
    'SELECT id, room_id FROM webhooks WHERE token_hash = ?',
    [hashOf(token)],
  );
  if (!webhook) throw notFound('There is no such webhook.');
  const sender = botOf(server, webhook.id);
  await limitRate(server, 'send', sender);
  return server.db.write(async (tx) => {
    await refuseIfEncrypted(tx, webhook.room_id);
    const content = { msgtype: 'm.notice', body: text, 'm.mentions': {} };
    const draft = { roomId: webhook.room_id, sender, type: 'm.room.message', content };
    return (await appendEvent(server, tx, draft)).eventId;
  });
}

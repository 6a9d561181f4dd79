import type { Reader, Transaction } from '@/database/Database';
import type { Pickle } from '@/platform/cryptoEngine/types';

interface SessionAtIndex {
  roomId: string;
  sessionId: string;
  pickle: Pickle;
  sharedHistory: number;
  createdAt: number;
}

export interface OutboundSession extends SessionAtIndex {
  messages: number;
}

export interface Share extends SessionAtIndex {
  userId: string;
  curve25519: string;
  /** `due` must go before the next message. `waiting` is tried again in the background. */
  state: 'due' | 'waiting' | 'sent' | 'withheld';
}

const SESSION_COLUMNS = `room_id AS roomId, session_id AS sessionId, pickle,
  shared_history AS sharedHistory, created_at AS createdAt`;

/** A recipient is a key, never a device ID, which the server could give to another device. */
export function recipientOf({
  userId,
  curve25519,
}: {
  userId: string;
  curve25519: string;
}): string {
  return `${curve25519} ${userId}`;
}

export function readOutbound(reader: Reader, roomId: string): Promise<OutboundSession | undefined> {
  return reader.get(
    `SELECT ${SESSION_COLUMNS}, messages FROM outbound_sessions WHERE room_id = ?`,
    [roomId],
  );
}

export function writeOutbound(tx: Transaction, session: OutboundSession): void {
  const { roomId, sessionId, pickle, createdAt, messages, sharedHistory } = session;
  tx.run('REPLACE INTO outbound_sessions VALUES (?, ?, ?, ?, ?, ?)', [
    roomId,
    sessionId,
    pickle,
    createdAt,
    messages,
    sharedHistory,
  ]);
}

export function discardOutbound(tx: Transaction, roomId: string): void {
  tx.run('DELETE FROM outbound_sessions WHERE room_id = ?', [roomId]);
}

export function readShares(
  reader: Reader,
  column: 'session_id' | 'state',
  value: string,
): Promise<Share[]> {
  return reader.all(
    `SELECT ${SESSION_COLUMNS}, user_id AS userId, curve25519, state FROM key_shares WHERE ${column} = ?`,
    [value],
  );
}

export function writeShare(tx: Transaction, share: Share): void {
  tx.run('REPLACE INTO key_shares VALUES (?, ?, ?, ?, ?, ?, ?, ?)', [
    share.sessionId,
    share.userId,
    share.curve25519,
    share.roomId,
    share.pickle,
    share.sharedHistory,
    share.state,
    share.createdAt,
  ]);
}

/** Leaves a share alone if its state has changed since it was read. */
export function setState(tx: Transaction, share: Share, state: Share['state']): void {
  tx.run(
    'UPDATE key_shares SET state = ? WHERE session_id = ? AND user_id = ? AND curve25519 = ? AND state = ?',
    [state, share.sessionId, share.userId, share.curve25519, share.state],
  );
}

import type { Pickle } from '@/platform/cryptoEngine/types';
import type { JsonObject } from '@/protocol/json';
import type { CryptoContext } from '@/services/crypto/context';
import { directOffer } from '@/services/crypto/megolm/keyOffers';
import type { StoredKey } from '@/services/crypto/megolm/keyRows';
import type { RoomKeys } from '@/services/crypto/megolm/RoomKeys';
import type { ToDevice } from '@/services/crypto/olm/ToDevice';
import { MEGOLM } from '@/services/crypto/types';
import { SerialQueue } from '@/utils/SerialQueue';
import type { Audiences } from './Audiences';
import type { KeyDelivery } from './KeyDelivery';
import { roomPolicy, type RoomPolicy } from './policy';
import {
  ANY_DEVICE,
  readOutbound,
  readShares,
  recipientOf,
  writeOutbound,
  type OutboundSession,
} from './shareRows';

/** Encrypts room events, having first rotated and shared the room's session as needed. */
export class Encryptor {
  private readonly queues = new Map<string, SerialQueue>();
  /** By room: the session and audience that were last brought into line. */
  private readonly settled = new Map<string, string>();

  constructor(
    private readonly context: CryptoContext,
    private readonly toDevice: ToDevice,
    private readonly roomKeys: RoomKeys,
    private readonly audiences: Audiences,
    private readonly delivery: KeyDelivery,
  ) {}

  /** Nothing is encrypted for the room while `job` runs. */
  inTurn<Result>(roomId: string, job: () => Promise<Result>): Promise<Result> {
    const queue = this.queues.get(roomId) ?? new SerialQueue();
    this.queues.set(roomId, queue);
    return queue.run(job);
  }

  async prepare(roomId: string): Promise<void> {
    await this.inTurn(roomId, () => this.sharedSession(roomId));
  }

  encrypt(roomId: string, type: string, content: JsonObject): Promise<JsonObject> {
    const { core } = this.context;
    return this.inTurn(roomId, async () => {
      // After a start or a spell offline, members and devices may have come and gone unseen.
      if (core.sync.status.get().connection !== 'online') await core.sync.catchUp();
      const session = await this.sharedSession(roomId);
      const { pickle, encrypted } = await this.seal(session, type, content);
      await core.db.write((tx) =>
        tx.run(
          'UPDATE outbound_sessions SET pickle = ?, messages = messages + 1 WHERE room_id = ? AND session_id = ?',
          [pickle, roomId, session.sessionId],
        ),
      );
      return encrypted;
    });
  }

  /** Encrypts for one person's devices and ours, trusted or not, with a key that opens nothing else. */
  async encryptAlone(
    roomId: string,
    userId: string,
    type: string,
    content: JsonObject,
  ): Promise<JsonObject> {
    const { core } = this.context;
    const { session, roomKey, ownCopy } = await this.newSession(roomId, false);
    await core.db.write((tx) => this.roomKeys.store(tx, ownCopy));
    const { allowed, refused } = await this.audiences.ofUsers([userId, core.account.userId]);
    await this.toDevice.sendEncrypted([...allowed, ...refused], 'm.room_key', roomKey);
    return (await this.seal(session, type, content)).encrypted;
  }

  /** Gives the event's content, and the session as it stands afterwards. */
  private async seal(
    { roomId, sessionId, pickle }: OutboundSession,
    type: string,
    content: JsonObject,
  ): Promise<{ pickle: Pickle; encrypted: JsonObject }> {
    const { core, engine, account } = this.context;
    const plaintext = JSON.stringify({ type, content, room_id: roomId });
    const { session, ciphertext } = await engine.encryptGroup(pickle, plaintext);
    const relation = content['m.relates_to'];
    const encrypted = {
      algorithm: MEGOLM,
      sender_key: (await account.state()).identityKeys.curve25519,
      device_id: core.account.deviceId,
      session_id: sessionId,
      ciphertext,
      ...(relation !== undefined && { 'm.relates_to': relation }),
    };
    return { pickle: session, encrypted };
  }

  private async sharedSession(roomId: string): Promise<OutboundSession> {
    const { db, rooms } = this.context.core;
    const policy = roomPolicy(await rooms.details(roomId));
    const revision = `${policy.includesInvited} ${this.audiences.revision(roomId)}`;
    const known = await this.usableSession(roomId, policy);
    if (known && this.settled.get(roomId) === `${known.sessionId} ${revision}`) return known;

    const audience = await this.audiences.ofRoom(roomId, policy.includesInvited);
    const allowed = new Set(audience.allowed.map(recipientOf));
    // Read again, as a sync during the wait may have discarded it.
    let session = await this.usableSession(roomId, policy);
    let shares = session ? await readShares(db, 'session_id', session.sessionId) : [];
    const holders = shares.filter(
      ({ state, curve25519 }) => state !== 'withheld' && curve25519 !== ANY_DEVICE,
    );
    if (!session || holders.some((holder) => !allowed.has(recipientOf(holder)))) {
      session = await this.createSession(roomId, policy);
      shares = [];
    }
    await this.delivery.share(session, audience, shares);
    if (audience.unanswered.length === 0)
      this.settled.set(roomId, `${session.sessionId} ${revision}`);
    return session;
  }

  private async usableSession(
    roomId: string,
    policy: RoomPolicy,
  ): Promise<OutboundSession | undefined> {
    const { db, env } = this.context.core;
    const session = await db.read((reader) => readOutbound(reader, roomId));
    if (!session || session.sharedHistory !== Number(policy.sharedHistory)) return undefined;
    const age = Math.abs(env.clock.now() - session.createdAt);
    return age < policy.maxAgeMs && session.messages < policy.maxMessages ? session : undefined;
  }

  private async createSession(roomId: string, policy: RoomPolicy): Promise<OutboundSession> {
    const { session, ownCopy } = await this.newSession(roomId, policy.sharedHistory);
    await this.context.core.db.write((tx) => {
      writeOutbound(tx, session);
      return this.roomKeys.store(tx, ownCopy);
    });
    return session;
  }

  private async newSession(
    roomId: string,
    sharedHistory: boolean,
  ): Promise<{ session: OutboundSession; roomKey: JsonObject; ownCopy: StoredKey[] }> {
    const { core, engine, account } = this.context;
    const { sessionId, pickle, sessionKey } = await engine.createGroupSession();
    const { identityKeys } = await account.state();
    const roomKey = {
      algorithm: MEGOLM,
      room_id: roomId,
      session_id: sessionId,
      session_key: sessionKey,
      shared_history: sharedHistory,
    };
    const ownCopy = await this.roomKeys.read(
      directOffer({
        sender: core.account.userId,
        senderKey: identityKeys.curve25519,
        signingKey: identityKeys.ed25519,
        content: roomKey,
      }),
    );
    const session = {
      roomId,
      sessionId,
      pickle,
      createdAt: core.env.clock.now(),
      messages: 0,
      sharedHistory: Number(sharedHistory),
    };
    return { session, roomKey, ownCopy };
  }
}

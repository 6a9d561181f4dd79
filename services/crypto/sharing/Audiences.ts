import { isWebhookBot } from '@/protocol/integrations';
import type { CryptoContext } from '@/services/crypto/context';
import type { CryptoSettings } from '@/services/crypto/CryptoSettings';
import { IdentityChangedError } from '@/services/crypto/IdentityChangedError';
import type { Device, Identity } from '@/services/crypto/types';
import { mayHaveKeys } from './policy';

export interface Audience {
  allowed: Device[];
  refused: Device[];
}

export interface RoomAudience extends Audience {
  /** Members whose servers did not say what devices they have. */
  unanswered: string[];
}

/** Who gets a room's keys. Remembers when that was last worked out, as it seldom changes. */
export class Audiences {
  private readonly roomRevisions = new Map<string, number>();
  /** Rooms where we invited or removed someone, which sync may not show yet. */
  private readonly aheadOfSync = new Set<string>();
  private settingsRevision = 0;

  constructor(
    private readonly context: CryptoContext,
    private readonly settings: CryptoSettings,
  ) {
    settings.changed.subscribe(() => this.settingsRevision++);
  }

  /** While this stays the same, so does the room's audience. */
  revision(roomId: string): string {
    return [
      this.context.devices.revision,
      this.settingsRevision,
      this.roomRevisions.get(roomId),
    ].join();
  }

  membersChanged(roomId: string, { aheadOfSync = false } = {}): void {
    this.roomRevisions.set(roomId, (this.roomRevisions.get(roomId) ?? 0) + 1);
    if (aheadOfSync) this.aheadOfSync.add(roomId);
  }

  async ofRoom(roomId: string, includesInvited: boolean): Promise<RoomAudience> {
    const userIds = await this.memberIds(roomId, includesInvited);
    const unanswered = await this.context.devices.refresh(userIds);
    const unacknowledged = (await this.changedAmong(userIds)).filter(
      (identity) => identity.wasVerified,
    );
    if (unacknowledged.length > 0)
      throw new IdentityChangedError(unacknowledged.map(({ userId }) => userId));
    return { ...(await this.ofUsers(userIds)), unanswered };
  }

  async ofUsers(userIds: string[]): Promise<Audience> {
    const { userId: ownUserId, deviceId } = this.context.core.account;
    const rules = { ownUserId, verifiedOnly: await this.settings.verifiedOnly() };
    const audience: Audience = { allowed: [], refused: [] };
    for (const { devices, identity } of (await this.context.devices.users(userIds)).values()) {
      for (const device of devices) {
        if (device.userId === ownUserId && device.deviceId === deviceId) continue;
        audience[mayHaveKeys(device, identity, rules) ? 'allowed' : 'refused'].push(device);
      }
    }
    return audience;
  }

  async changedIdentities(roomId: string): Promise<Identity[]> {
    const userIds = await this.memberIds(roomId, true);
    // Offline, the answer rests on what is stored.
    await this.context.devices.refresh(userIds).catch(() => undefined);
    return this.changedAmong(userIds);
  }

  private async changedAmong(userIds: string[]): Promise<Identity[]> {
    const others = userIds.filter((userId) => userId !== this.context.core.account.userId);
    const users = await this.context.devices.users(others);
    return [...users.values()].flatMap(({ identity }) => (identity?.changed ? [identity] : []));
  }

  /** A webhook's account is the server's, which could give it a device, so it never counts. */
  private async memberIds(roomId: string, includesInvited: boolean): Promise<string[]> {
    const { core } = this.context;
    const revision = this.roomRevisions.get(roomId);
    if (this.aheadOfSync.has(roomId)) await core.sync.catchUp();
    if (revision === this.roomRevisions.get(roomId)) this.aheadOfSync.delete(roomId);
    return (await core.members.load(roomId))
      .filter(
        ({ membership }) => membership === 'join' || (membership === 'invite' && includesInvited),
      )
      .map((member) => member.userId)
      .filter((userId) => !isWebhookBot(userId));
  }
}

import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { authEventKeys } from '@/protocol/auth/authEvents';
import { authorise } from '@/protocol/auth/authorise';
import type { Pdu } from '@/protocol/pdu';
import { findRoomVersion, type RoomVersion } from '@/protocol/roomVersions';
import { hashAndSignEvent } from '@/protocol/signing';
import { resolveState } from '@/protocol/stateResolution/resolveState';
import {
  CREATE_SLOT,
  LEVELS_SLOT,
  slotOf,
  stateSlot,
  type StateMap,
} from '@/protocol/stateResolution/stateMap';

export const USERS = ['@ann:a', '@ben:a', '@cat:a', '@dov:a'] as const;

const sha256 = (text: string) => createHash('sha256').update(text).digest();
const sha1 = (text: string) => createHash('sha1').update(text).digest('hex');
const signer = { name: 'a', keyId: 'ed25519:1', sign: () => 'unchecked' };
const verify = () => false;

/** A public room in memory. Ann made it, Ben and Cat have level 50, and Dov has none. */
export class ForkedRoom {
  readonly events = new Map<string, Pdu>();
  readonly trunk: StateMap = new Map();
  readonly version: RoomVersion;
  private roomId: string | undefined;

  constructor(versionId: string) {
    const [ann, ben, cat] = USERS;
    this.version = findRoomVersion(versionId)!;
    if (!this.version.roomIdIsCreateEventId) this.roomId = '!room:a';
    this.add(this.trunk, ann, 'm.room.create', { room_version: versionId, creator: ann });
    this.roomId ??= `!${this.trunk.get(CREATE_SLOT)!.slice(1)}`;
    this.setMembership(this.trunk, ann, ann, 'join');
    const users = { ...(!this.version.privilegedCreators && { [ann]: 100 }), [ben]: 50, [cat]: 50 };
    this.add(this.trunk, ann, 'm.room.power_levels', { users });
    this.add(this.trunk, ann, 'm.room.join_rules', { join_rule: 'public' });
    for (const user of USERS.slice(1)) this.setMembership(this.trunk, user, user, 'join');
  }

  contentOf(state: StateMap, type: string, stateKey = ''): any {
    return this.events.get(state.get(stateSlot(type, stateKey))!)?.content;
  }

  /** Changes `state` in place, if it allows the event. */
  add(
    state: StateMap,
    sender: string,
    type: string,
    content: any,
    { key = '', time = this.events.size } = {},
  ) {
    const { version } = this;
    const createEventId = state.get(CREATE_SLOT) ?? '';
    const isNamed = version.eventIds === 'named';
    const link = (eventId: string) => (isNamed ? [eventId, {}] : eventId);
    const prev_events = [...this.events.keys()].slice(-1).map(link);
    const draft = {
      event_id: isNamed ? `$${this.events.size}:a` : undefined,
      room_id: this.roomId,
      sender,
      type,
      content,
      state_key: key,
      origin_server_ts: time,
      depth: isNamed ? time + 1 : 1,
      prev_events,
    };
    const auth_events = authEventKeys(draft, version)
      .flatMap((cited) => state.get(stateSlot(...cited)) ?? [])
      .map(link);
    const { eventId, pdu } = hashAndSignEvent(
      JSON.parse(JSON.stringify({ ...draft, auth_events })),
      version,
      signer,
      sha256,
    );
    const lookUp = (...cited: [string, string]) => this.events.get(state.get(stateSlot(...cited))!);
    if (authorise(pdu, { version, createEventId, verify, state: lookUp })) return;
    this.events.set(eventId, pdu);
    state.set(slotOf(pdu), eventId);
  }

  setMembership(state: StateMap, sender: string, key: string, membership: string, time?: number) {
    this.add(state, sender, 'm.room.member', { membership }, { key, time });
  }

  setLevel(state: StateMap, sender: string, target: string, level: number, time?: number) {
    const users = {
      ...(this.events.get(state.get(LEVELS_SLOT)!)?.content.users as object),
      [target]: level,
    };
    this.add(state, sender, 'm.room.power_levels', { users }, { time });
  }

  resolve(states: StateMap[]) {
    const load = async (eventIds: string[]) =>
      new Map(eventIds.filter((id) => this.events.has(id)).map((id) => [id, this.events.get(id)!]));
    return resolveState(states, { version: this.version, load, verify, sha1 });
  }
}

const user = fc.constantFrom(...USERS);
const step = fc.record({
  fork: fc.nat(2),
  sender: user,
  target: user,
  time: fc.nat(20),
  level: fc.constantFrom(0, 50, 75, 100),
  action: fc.constantFrom(
    'join',
    'rejoin',
    'leave',
    'ban',
    'invite',
    'level',
    'level',
    'rule',
    'name',
    'merge',
    'forget',
  ),
});

/** Three forks of a room after seeded random changes, with clocks that disagree. */
export async function randomForks(versionId: string, seed: number) {
  const room = new ForkedRoom(versionId);
  const forks = [0, 1, 2].map((): StateMap => new Map(room.trunk));
  for (const { fork, sender, target, time, level, action } of fc.sample(step, {
    seed,
    numRuns: 70,
    unbiased: true,
  })) {
    const state = forks[fork]!;
    if (action === 'merge') forks[fork] = await room.resolve([state, forks[(fork + 1) % 3]!]);
    // As when a faulty server hands out state that has lost a change.
    else if (action === 'forget')
      state.set(LEVELS_SLOT, (time >= 5 && state.get(LEVELS_SLOT)) || room.trunk.get(LEVELS_SLOT)!);
    else if (action === 'level') room.setLevel(state, sender, target, level, time);
    else if (action === 'rule')
      room.add(
        state,
        sender,
        'm.room.join_rules',
        { join_rule: level ? 'public' : 'invite' },
        { time },
      );
    else if (action === 'name') room.add(state, sender, 'm.room.name', { name: target }, { time });
    else if (action === 'rejoin') room.setMembership(state, sender, sender, 'join', time);
    else room.setMembership(state, sender, target, action, time);
  }
  return { room, forks };
}

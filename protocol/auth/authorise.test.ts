import { expect, test } from 'vitest';
import { findRoomVersion } from '@/protocol/roomVersions';
import { authEventKeys, checkAuthEventList } from './authEvents';
import { authorise } from './authorise';

const [CREATOR, ADMIN, MOD, PEER, USER] = [
  '@creator:x',
  '@admin:x',
  '@mod:x',
  '@peer:x',
  '@user:x',
];
const [INVITED, BANNED, KNOCKER, STRANGER] = [
  '@invited:x',
  '@banned:x',
  '@knocker:x',
  '@stranger:y',
];
const LEVELS = { users: { [ADMIN]: 100, [MOD]: 50, [PEER]: 50 }, invite: 50, redact: 100 };

interface Setting {
  version?: string;
  joinRule?: string;
  create?: object;
  levels?: object;
}

const state = (sender: string, type: string, content: object, state_key = '') => ({
  sender,
  type,
  state_key,
  content,
});
const member = (sender: string, membership: string, target = sender, more = {}) =>
  state(sender, 'm.room.member', { membership, ...more }, target);
const say = (sender: string) => ({ sender, type: 'm.room.message', content: {} });
const levels = (sender: string, change: object) =>
  state(sender, 'm.room.power_levels', { ...LEVELS, ...change });
const rank = (sender: string, target: string, level: unknown) =>
  levels(sender, { users: { ...LEVELS.users, [target]: level } });
const create = (content: object, more = {}) => ({
  ...state(CREATOR, 'm.room.create', content),
  prev_events: [],
  room_id: undefined,
  ...more,
});
const vouched = (by: string) =>
  member(STRANGER, 'join', STRANGER, { join_authorised_via_users_server: by });
const byEmail = (sender: string, change = {}) =>
  member(sender, 'invite', STRANGER, {
    third_party_invite: {
      signed: {
        mxid: STRANGER,
        token: 't',
        signatures: { id: { k: 'signed by second' } },
        ...change,
      },
    },
  });

function isAllowed(
  event: object,
  { version: id = '12', joinRule = 'invite', ...setting }: Setting,
) {
  const version = findRoomVersion(id)!;
  const room = [
    state(CREATOR, 'm.room.create', { room_version: id, creator: CREATOR, ...setting.create }),
    levels(CREATOR, setting.levels ?? {}),
    state(CREATOR, 'm.room.join_rules', { join_rule: joinRule }),
    state(
      MOD,
      'm.room.third_party_invite',
      { public_key: 'first', public_keys: [{ public_key: 'second' }] },
      't',
    ),
    ...[CREATOR, ADMIN, MOD, PEER, USER].map((userId) => member(userId, 'join')),
    member(MOD, 'invite', INVITED),
    member(MOD, 'ban', BANNED),
    member(KNOCKER, 'knock'),
  ];
  const pdu: any = {
    room_id: id === '12' ? '!create' : '!room:x',
    prev_events: ['$last'],
    ...event,
  };
  // The rules must need no state beyond what the event cites.
  const cited = [['m.room.create', ''], ...authEventKeys(pdu, version)].map(String);
  const refusal = authorise(pdu, {
    version,
    createEventId: '$create',
    state: (type, key): any =>
      room.find((e) => e.type === type && e.state_key === key && cited.includes(`${type},${key}`)),
    verify: (_text, signature, publicKey) => signature === `signed by ${publicKey}`,
  });
  return refusal === undefined;
}

// prettier-ignore
const CASES: [string, boolean, object, Setting?][] = [
  ['creating', true, create({ room_version: '12', additional_creators: [ADMIN] })],
  ['creating after another event', false, create({}, { prev_events: ['$a'] })],
  ['creating with a room ID in version 12', false, create({}, { room_id: '!a:x' })],
  ['creating with a bad additional creator', false, create({ additional_creators: ['admin'] })],
  ['creating an unknown version', false, create({ room_version: '0' })],
  ["creating under another server's name", false, create({}, { room_id: '!a:y' }), { version: '11' }],
  ['creating with no creator in version 11', true, create({}, { room_id: '!a:x' }), { version: '11' }],
  ['creating with no creator in version 10', false, create({}, { room_id: '!a:x' }), { version: '10' }],

  ['a member speaking', true, say(USER)],
  ["speaking under another room's ID", false, { ...say(USER), room_id: '!other' }],
  ['an invitee speaking', false, say(INVITED)],
  ['speaking in an announcement room', false, say(USER), { levels: { events_default: 50 } }],
  ['a member setting state', false, state(USER, 'm.room.name', {})],
  ['a moderator setting state', true, state(MOD, 'm.room.name', {})],
  ["setting state under another's ID", false, state(ADMIN, 'x', {}, USER)],
  ['a member inviting by email', false, state(USER, 'm.room.third_party_invite', {}, 'u')],

  ['joining a public room', true, member(STRANGER, 'join'), { joinRule: 'public' }],
  ['joining one that does not federate', false, member(STRANGER, 'join'), { joinRule: 'public', create: { 'm.federate': false } }],
  ['joining when banned', false, member(BANNED, 'join'), { joinRule: 'public' }],
  ['joining for someone else', false, member(ADMIN, 'join', INVITED), { joinRule: 'public' }],
  ['joining uninvited', false, member(STRANGER, 'join')],
  ['joining invited', true, member(INVITED, 'join')],
  ['joining under an unknown rule', false, member(INVITED, 'join'), { joinRule: 'private' }],
  ['joining straight after the create event', false, { ...member(STRANGER, 'join'), prev_events: ['$create'] }],
  ['joining on a knock alone', false, member(KNOCKER, 'join'), { joinRule: 'knock' }],
  ['a restricted join, vouched for', true, vouched(MOD), { joinRule: 'restricted' }],
  ['a restricted join, vouched for without power', false, vouched(USER), { joinRule: 'restricted' }],
  ['a restricted join, vouched for from outside', false, vouched(INVITED), { joinRule: 'restricted', levels: { invite: 0 } }],
  ['a restricted join in version 7', false, vouched(MOD), { joinRule: 'restricted', version: '7' }],
  ['a knock_restricted join in version 9', false, vouched(MOD), { joinRule: 'knock_restricted', version: '9' }],
  ['a knock_restricted join in version 10', true, vouched(MOD), { joinRule: 'knock_restricted', version: '10' }],

  ['knocking', true, member(STRANGER, 'knock'), { joinRule: 'knock' }],
  ['knocking in version 6', false, member(STRANGER, 'knock'), { joinRule: 'knock', version: '6' }],
  ['knocking on an invite-only room', false, member(STRANGER, 'knock')],
  ['knocking when banned', false, member(BANNED, 'knock'), { joinRule: 'knock' }],
  ['knocking when invited', false, member(INVITED, 'knock'), { joinRule: 'knock' }],

  ['a moderator inviting', true, member(MOD, 'invite', STRANGER)],
  ['a member inviting', false, member(USER, 'invite', STRANGER)],
  ['inviting a member', false, member(MOD, 'invite', USER)],
  ['inviting someone banned', false, member(MOD, 'invite', BANNED)],
  ['redeeming an email invitation', true, byEmail(MOD)],
  ["redeeming another sender's", false, byEmail(ADMIN)],
  ['redeeming one for another user', false, byEmail(MOD, { mxid: USER })],
  ['redeeming one with a bad signature', false, byEmail(MOD, { signatures: { id: { k: 'x' } } })],

  ['declining', true, member(INVITED, 'leave')],
  ['withdrawing a knock', true, member(KNOCKER, 'leave')],
  ['leaving a ban', false, member(BANNED, 'leave')],
  ['kicking a member', true, member(MOD, 'leave', USER)],
  ['kicking an equal', false, member(MOD, 'leave', PEER)],
  ['kicking a creator in version 12', false, member(ADMIN, 'leave', CREATOR)],
  ['kicking an unlisted creator in version 11', true, member(ADMIN, 'leave', CREATOR), { version: '11' }],
  ['unbanning', true, member(MOD, 'leave', BANNED)],
  ['unbanning below the ban level', false, member(MOD, 'leave', BANNED), { levels: { ban: 100 } }],
  ['banning a stranger', true, member(MOD, 'ban', STRANGER)],
  ['banning an admin', false, member(MOD, 'ban', ADMIN)],
  ['an unknown membership', false, member(ADMIN, 'constructor')],

  ["promoting to one's own level", true, rank(MOD, USER, 50)],
  ['promoting above it', false, rank(MOD, USER, 51)],
  ['demoting oneself', true, rank(MOD, MOD, 0)],
  ['demoting an equal', false, rank(MOD, PEER, 0)],
  ['unlisting an equal', false, levels(MOD, { users: { [ADMIN]: 100, [MOD]: 50 } })],
  ['a creator granting any level', true, rank(CREATOR, USER, 2 ** 53 - 1)],
  ['listing a creator', false, rank(CREATOR, CREATOR, 100)],
  ['listing an additional creator', false, rank(CREATOR, USER, 1), { create: { additional_creators: [USER] } }],
  ['listing what is no user', false, rank(ADMIN, 'user', 1)],
  ['a level as text in version 9', true, rank(ADMIN, USER, '1'), { version: '9' }],
  ['a level as text in version 10', false, rank(ADMIN, USER, '1'), { version: '10' }],
  ['lowering a permission from above oneself', false, levels(MOD, { redact: 0 })],
  ['raising a permission above oneself', false, levels(MOD, { events: { x: 51 } })],
  ['raising a notification level above oneself', false, levels(MOD, { notifications: { room: 51 } })],
];

test.each(CASES)('%s: allowed is %s', (_name, allowed, event, setting = {}) => {
  expect(isAllowed(event, setting)).toBe(allowed);
});

test('an event may cite only what bears on it, once, from its own room', () => {
  const inRoom = (event: object, room_id = '!room:x'): any => ({ ...event, room_id });
  const [creation, joined] = [inRoom(create({})), inRoom(member(USER, 'join'))];
  const accepts = (id: string, cited: any[]) =>
    checkAuthEventList(inRoom(say(USER)), cited, findRoomVersion(id)!) === undefined;

  expect([accepts('11', [creation, joined]), accepts('12', [joined])]).toEqual([true, true]);
  expect([
    accepts('11', [joined]),
    accepts('12', [creation, joined]),
    accepts('12', [joined, joined]),
    accepts('12', [inRoom(member(MOD, 'join'))]),
    accepts('12', [inRoom(joined, '!other:x')]),
  ]).not.toContain(true);
});

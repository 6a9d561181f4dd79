import { expect, test } from 'vitest';
import { redactContent, redactEvent } from './redaction';
import { findRoomVersion } from './roomVersions';

const member = {
  membership: 'join',
  displayname: 'A',
  join_authorised_via_users_server: '@b:x',
  third_party_invite: { display_name: 'a', signed: {} },
};

test.each([
  ['8', 'm.room.member', member, ['membership']],
  ['9', 'm.room.member', member, ['membership', 'join_authorised_via_users_server']],
  ['7', 'm.room.join_rules', { join_rule: 'x', allow: [] }, ['join_rule']],
  ['8', 'm.room.join_rules', { join_rule: 'x', allow: [] }, ['join_rule', 'allow']],
  ['10', 'm.room.create', { creator: '@a:x', type: 'm.space' }, ['creator']],
  ['11', 'm.room.create', { type: 'm.space' }, ['type']],
  ['10', 'm.room.power_levels', { ban: 1, invite: 1, notifications: {} }, ['ban']],
  ['11', 'm.room.power_levels', { ban: 1, invite: 1, notifications: {} }, ['ban', 'invite']],
  ['10', 'm.room.redaction', { redacts: '$a', reason: 'x' }, []],
  ['11', 'm.room.redaction', { redacts: '$a', reason: 'x' }, ['redacts']],
  ['12', 'm.room.message', { body: 'x', membership: 'join' }, []],
])('version %s keeps the right keys of %s', (id, type, content, kept) => {
  expect(Object.keys(redactContent({ type, content }, findRoomVersion(id)!))).toEqual(kept);
});

test("version 11 keeps an invitation's signed part, and drops origin", () => {
  const event = { type: 'm.room.member', content: member, origin: 'x', unsigned: {} };
  const redacted = redactEvent(event, findRoomVersion('11')!);
  expect(Object.keys(redacted)).toEqual(['type', 'content']);
  expect(redacted.content.third_party_invite).toEqual({ signed: {} });
  expect(redactEvent(event, findRoomVersion('10')!).origin).toBe('x');
});

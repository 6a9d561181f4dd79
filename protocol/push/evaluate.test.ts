import { describe, expect, it } from 'vitest';
import { defaultRules } from './defaultRules';
import { compileRules } from './evaluate';

const context = {
  userId: '@me:x',
  displayName: 'Mr. M*',
  memberCount: 3,
  mayNotify: (sender: string) => sender === '@admin:x',
};
const event = (content: object, more: object = {}) => ({
  type: 'm.room.message',
  room_id: '!r:x',
  sender: '@you:x',
  content: { ...content },
  ...more,
});

describe('the default rules', () => {
  const evaluate = compileRules(defaultRules(context.userId));
  const everyone = { 'm.mentions': { room: true } };
  const edit = { 'm.relates_to': { rel_type: 'm.replace' } };
  const me = { 'm.mentions': { user_ids: ['@me:x'] } };

  it.each([
    ['a message', event({ body: 'hi' }), true, false],
    ['my own message', event(me, { sender: '@me:x' }), false, false],
    ['a notice', event({ msgtype: 'm.notice' }), false, false],
    ['a mention', event(me), true, true],
    ['@room from a member', event(everyone), true, false],
    ['@room from an admin', event(everyone, { sender: '@admin:x' }), true, true],
    ['an edit', event(edit), false, false],
    ['an edit that adds a mention', event({ ...edit, ...me }), true, true],
    ['a reaction', event({}, { type: 'm.reaction' }), false, false],
    ['a tombstone that is not state', event({}, { type: 'm.room.tombstone' }), false, false],
    ['a tombstone', event({}, { type: 'm.room.tombstone', state_key: '' }), true, true],
  ])('%s', (_name, subject, notify, highlight) => {
    expect(evaluate(subject, context)).toMatchObject({ notify, highlight });
  });
});

describe('conditions', () => {
  const body = (pattern: string) => ({ kind: 'event_match', key: 'content.body', pattern });
  const topic = (pattern: string) => ({ kind: 'event_match', key: 'content.topic', pattern });
  const count = (is: string) => ({ kind: 'room_member_count', is });

  it.each([
    [body('cake'), { body: 'I like CAKE!' }, true],
    [body('cake'), { body: 'pancakes' }, false],
    [body('ca*ke'), { body: 'a cat,\nawake' }, true],
    [body('c++'), { body: 'c++17' }, true],
    [body('吃饭'), { body: '一起吃饭吧' }, true],
    [body(`${'a*'.repeat(50)}b`), { body: 'a'.repeat(60_000) }, false],
    [topic('te?*'), { topic: 'Tea time' }, true],
    [topic('te?*'), { topic: ' tea' }, false],
    [topic('*a'), { topic: 'a ab' }, false],
    [topic('*'), { topic: null }, false],
    [
      { kind: 'event_property_is', key: 'content.a\\.b.c\\\\', value: 1 },
      { 'a.b': { 'c\\': 1 } },
      true,
    ],
    [{ kind: 'event_property_is', key: 'content.a', value: true }, { a: 1 }, false],
    [{ kind: 'event_property_is', key: 'content.a', value: null }, {}, false],
    [{ kind: 'contains_display_name' }, { body: 'hi mr. m*' }, true],
    [{ kind: 'contains_display_name' }, { body: 'hi Mr. Moon' }, false],
    [count('3'), {}, true],
    [count('>=3'), {}, true],
    [count('<3'), {}, false],
    [count('<10'), {}, true],
    [count('lots'), {}, false],
    [{ kind: 'unheard_of' }, {}, false],
  ])('case %#', (condition, content, matches) => {
    const rule = { rule_id: 'r', default: false, enabled: true, actions: ['notify'] };
    const evaluate = compileRules({ override: [{ ...rule, conditions: [condition] }] });
    expect(evaluate(event(content), context).notify).toBe(matches);
  });
});

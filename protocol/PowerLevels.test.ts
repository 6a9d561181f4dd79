import { expect, test } from 'vitest';
import { PowerLevels } from './PowerLevels';

const create = (room_version: string) => ({
  sender: '@a:x',
  content: { room_version, creator: '@a:x', additional_creators: ['@b:x'] },
});

test('in version 12 every creator outranks every level, unlisted', () => {
  const levels = new PowerLevels(create('12'), {
    users: { '@c:x': 9000 },
    events: { 'm.room.tombstone': 150 },
  });
  expect(levels.rankedUsers()).toEqual(['@a:x', '@b:x', '@c:x']);
  expect([levels.mayKick('@b:x', '@c:x'), levels.mayKick('@a:x', '@b:x')]).toEqual([true, false]);
  expect(levels.maySetLevel('@a:x', '@a:x', 0)).toBe(false);
  expect(levels.levelForEverything()).toBe(150);
});

test('before version 12 the creator is an admin only until levels are set', () => {
  expect(new PowerLevels(create('10'), undefined).levelOf('@a:x')).toBe(100);
  expect(new PowerLevels(create('10'), undefined).levelOf('@b:x')).toBe(0);
  expect(new PowerLevels(create('5'), { users_default: ' +07 ' }).levelOf('@a:x')).toBe(7);
});

test("deleting one's own message takes less than deleting another's", () => {
  const levels = new PowerLevels(create('12'), {});
  expect([levels.mayRedact('@c:x', '@c:x'), levels.mayRedact('@c:x', '@d:x')]).toEqual([
    true,
    false,
  ]);
});

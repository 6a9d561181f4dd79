import { describe, expect, test } from 'vitest';
import { stateSlot } from './stateMap';
import { ForkedRoom, randomForks, USERS } from './testing/ForkedRoom';

const [ann, ben, cat, dov] = USERS;

function twoForks(version: string) {
  const room = new ForkedRoom(version);
  return { room, left: new Map(room.trunk), right: new Map(room.trunk) };
}

describe.each(['10', '12'])('version %s', (version) => {
  test('of two names the later one stands', async () => {
    const { room, left, right } = twoForks(version);
    room.add(left, ben, 'm.room.name', { name: 'Later' }, { time: 200 });
    room.add(right, ann, 'm.room.name', { name: 'Earlier' }, { time: 100 });
    expect(room.contentOf(await room.resolve([left, right]), 'm.room.name')).toEqual({
      name: 'Later',
    });
  });

  test('a demotion undoes what its target did meanwhile, whatever their clock says', async () => {
    const { room, left, right } = twoForks(version);
    room.setLevel(left, ann, ben, 0, 500);
    room.setMembership(right, ben, dov, 'ban', 100);
    room.add(right, ben, 'm.room.name', { name: 'Mine' }, { time: 900 });
    const resolved = await room.resolve([left, right]);
    expect(resolved).toEqual(left);
  });

  test('a ban holds against a later join', async () => {
    const { room, left, right } = twoForks(version);
    room.setMembership(left, ben, dov, 'ban', 100);
    room.setMembership(right, dov, dov, 'join', 200);
    expect(room.contentOf(await room.resolve([left, right]), 'm.room.member', dov)).toEqual({
      membership: 'ban',
    });
  });

  test('the order of the forks does not matter', async () => {
    for (let seed = 0; seed < 25; seed++) {
      const { room, forks } = await randomForks(version, seed);
      expect(await room.resolve(forks.toReversed())).toEqual(await room.resolve(forks));
    }
  });
});

test.each([
  ['11', undefined],
  ['12', { name: 'Second' }],
])(
  'version %s: state whose author has since left on every fork becomes %o',
  async (version, name) => {
    const { room, left } = twoForks(version);
    room.add(left, cat, 'm.room.name', { name: 'First' });
    const first = left.get(stateSlot('m.room.name'))!;
    room.add(left, cat, 'm.room.name', { name: 'Second' });
    room.setMembership(left, cat, cat, 'leave');
    const right = new Map(left).set(stateSlot('m.room.name'), first);
    expect(room.contentOf(await room.resolve([left, right]), 'm.room.name')).toEqual(name);
  },
);

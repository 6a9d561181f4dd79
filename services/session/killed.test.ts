import { afterEach, expect, it } from 'vitest';
import { KillSwitch } from '@/services/testing/KillSwitch';
import { pair, scrollToEnd } from '@/services/testing/rooms';
import { TestDevice, textsOf } from '@/services/testing/TestDevice';
import { useServer } from '@/services/testing/useServer';

const server = useServer();

afterEach(async () => expect(await TestDevice.closeAll()).toEqual([]));

/** Runs `round` with the kill one call to SQLite later each time, until the app outlives a round. */
async function killAtEveryStep(
  round: (people: Awaited<ReturnType<typeof pair>>, text: string) => Promise<boolean>,
) {
  const people = await pair(server().url, { encrypted: true });
  const { alice, bob, roomId } = people;
  const killSwitch = await KillSwitch.fit(alice);
  const theirs = await bob.open(roomId);
  const said: string[] = [];
  const hasSettled = async () =>
    killSwitch.isDead ||
    (alice.session.rooms.get(roomId)?.preview?.text === said.at(-1) &&
      (await alice.session.db.all('SELECT 1 FROM outbox').catch(() => [1])).length === 0);

  let calls = 0;
  for (let wasKilled = true; wasKilled; calls++) {
    killSwitch.arm(calls);
    if (await round(people, `step ${calls}`)) said.push(`step ${calls}`);
    await expect.poll(hasSettled, { interval: 5 }).toBe(true);
    wasKilled = killSwitch.isDead;
    await killSwitch.restart();
    await expect.poll(hasSettled, { interval: 5 }).toBe(true);
  }

  expect(calls).toBeGreaterThan(10);
  const ours = await alice.open(roomId);
  for (const timeline of [ours, theirs]) {
    await scrollToEnd(timeline, 'older');
    await expect.poll(() => textsOf(timeline)).toEqual(said);
  }
}

it('killed at each step of a sync that brings a room key, reads every message once', () =>
  killAtEveryStep(async ({ bob, roomId }, text) => {
    await bob.session.db.write((tx) => tx.run('DELETE FROM outbound_sessions'));
    await bob.say(roomId, text);
    return true;
  }));

it('killed at each step of an encrypted send, delivers what it accepted once and in order', () =>
  killAtEveryStep(({ alice, roomId }, body) =>
    alice.session.outbox.sendText(roomId, { body }).then(
      () => true,
      () => false,
    ),
  ));

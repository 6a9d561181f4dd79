import { expect, test } from 'vitest';
import { see, useApp } from '@/e2e/support/app';
import { button, field } from '@/e2e/support/controls';
import { choose, createDefaultRoom, message, say } from '@/e2e/support/conversation';

const app = useApp();

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test('12, on a device that signed in afterwards and used the recovery key', async () => {
  const user = await app.server.register();
  const first = await app.signedIn(user);
  await button(first, 'Show key').click();
  await button(first, 'Copy').click();
  await see(first.getByText('Copied'));
  const recoveryKey = await clipboard(first);
  await button(first, "I've saved it").click();

  const roomId = await createDefaultRoom(first, 'Trip');
  await say(first, 'Remember this');
  await choose(first, 'Remember this', 'Copy permalink');
  await expect.poll(() => clipboard(first)).toContain('/app/room/');
  const link = await clipboard(first);
  await expect.poll(async () => (await user.ok('GET', '/room_keys/version')).count).toBe(1);
  await first.close();
  for (let index = 0; index < 70; index++) await user.send(roomId, `Later ${index}`);

  const later = await app.signedIn(user);
  await later.goto(link);
  const linked = later.locator('[aria-current=true]');
  await button(linked, 'Unlock your history').click();
  await field(later, 'Recovery key').fill(recoveryKey);
  await button(later, 'Unlock').click();
  await see(later.getByText('1 key backed up'));
  await later.goBack();
  await see(message(later, 'Remember this'));
});

import { expect, it } from 'vitest';
import { see, useApp } from '@/e2e/support/app';
import { button, field, roomRow, tab } from '@/e2e/support/controls';
import { message, roomPath } from '@/e2e/support/conversation';
import { signIn, type Login } from '@/e2e/support/signIn';

const app = useApp();

async function withFlag(user: Login, path = '') {
  const page = await app.newDevice();
  await page.addInitScript(() =>
    localStorage.setItem('parley.preferences', '{"state":{"plannedFeatures":true},"version":0}'),
  );
  await page.goto(path);
  await signIn(page, user);
  return page;
}

it('keeps two accounts signed in, and switches between them', async () => {
  const [ann, bob] = await Promise.all([app.server.register('ann'), app.server.register('bob')]);
  await ann.createRoom({ name: 'Home' });
  await bob.createRoom({ name: 'Office' });
  const page = await withFlag(ann);
  await tab(page, 'Settings').click();
  await button(page, 'Add an account').click();
  await signIn(page, bob);
  await see(roomRow(page, 'Office'));

  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: ann.userId }).click();
  await tab(page, 'Rooms').click();
  await see(roomRow(page, 'Home'));
  await page.reload();
  await see(roomRow(page, 'Home'));

  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await see(roomRow(page, 'Office'));
});

it('lets an admin add a webhook that posts as a bot, in plain text that an encrypted room marks', async () => {
  const admin = await app.server.register();
  const roomId = await admin.createRoom({
    name: 'Builds',
    initial_state: [{ type: 'm.room.encryption', content: { algorithm: 'm.megolm.v1.aes-sha2' } }],
  });
  const page = await withFlag(admin, `${roomPath(roomId)}/info`);
  await button(page, 'Integrations').click();
  await button(page, 'Add a webhook').click();
  await see(page.getByText('What a webhook posts is not encrypted'));
  await field(page, 'Bot name').fill('CI');
  await button(page, 'Create').click();
  await button(page, 'Copy address').click();
  await see(button(page, 'Remove CI'));
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect((await fetch(url, { method: 'POST', body: '{"text":"Passed"}' })).status).toBe(200);
  await page.goto(roomPath(roomId));
  await see(message(page, 'Passed').getByText('CI', { exact: true }));
  await see(message(page, 'Passed').getByRole('button', { name: /not encrypted/i }));
});

import { see, useApp } from '@/e2e/support/app';
import { button, field, roomRow, tab } from '@/e2e/support/controls';
import { signIn } from '@/e2e/support/signIn';
import { expect, test } from 'vitest';

const app = useApp();

async function openSignIn(path = '') {
  const page = await app.newDevice();
  await page.goto(path);
  return page;
}

test('1. Fresh install. Sign in with valid credentials → Room list shows "No rooms yet"', async () => {
  const page = await openSignIn();
  expect(await field(page, 'Server').inputValue()).toBe(app.server.url);
  await signIn(page, await app.server.register());
  await see(page.getByText('No rooms yet'));
  await see(button(page, 'Explore'));
  await see(button(page, 'Create'));
});

test('each failure is named, nothing typed is lost, and Retry gets in', async () => {
  const alice = await app.server.register('alice');
  const page = await openSignIn();
  await button(page, 'Sign in').click();
  await see(page.getByText('Enter a username.'));

  await field(page, 'Server').fill(` ${new URL(app.server.url).host}/ `);
  await field(page, 'Username').fill('Alice ');
  await field(page, 'Password').fill('not her password');
  await page.keyboard.press('Enter');
  await see(page.getByText('Incorrect username or password'));
  expect(await field(page, 'Username').inputValue()).toBe('Alice ');

  await field(page, 'Password').fill(alice.password);
  await app.server.stop();
  try {
    await button(page, 'Sign in').click();
    await see(page.getByText("Can't reach server"));
  } finally {
    await app.server.restart();
  }
  await button(page, 'Retry').click();
  await see(page.getByText('No rooms yet'));
});

test('a new account is made, signs out, and leaves the form empty behind it', async () => {
  await app.server.register('taken');
  const page = await openSignIn();
  await button(page, 'Create account').click();
  await see(page.getByText('Join Parley'));
  await field(page, 'Username').fill('taken');
  await field(page, 'Password').fill('correct horse battery');
  await button(page, 'Create account').click();
  await see(page.getByText('That username is taken.'));
  await field(page, 'Username').fill('Newcomer');
  await button(page, 'Create account').click();
  await see(page.getByText('No rooms yet'));

  await tab(page, 'Settings').click();
  await see(page.getByText('@newcomer:localhost'));
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await see(button(page, 'Sign in'));
  await page.reload();
  expect(await field(page, 'Password').inputValue()).toBe('');
});

test('a link opened while signed out leads to its room after signing in', async () => {
  const user = await app.server.register();
  const roomId = await user.createRoom({ name: 'Wanted' });
  await user.send(roomId, 'You found it');
  const page = await openSignIn(`room/${encodeURIComponent(roomId)}`);
  await signIn(page, user);
  await see(page.getByText('You found it'));
  expect(decodeURIComponent(page.url())).toContain(roomId);
});

test('a guest lands in Explore, and keeps their rooms on registering', async () => {
  const host = await app.server.register();
  await host.createRoom({
    name: 'Lobby',
    preset: 'public_chat',
    room_alias_name: 'lobby',
    initial_state: [{ type: 'm.room.guest_access', content: { guest_access: 'can_join' } }],
  });
  const page = await openSignIn();
  await button(page, 'Continue as guest').click();
  await expect.poll(() => page.url()).toMatch(/\/explore$/);

  await page.goto('join');
  await field(page, 'Address or link').fill(' #lobby:localhost\n');
  await button(page, 'Join').click();
  await page.waitForURL(/\/room\//);

  await page.goto('settings');
  await button(page, 'Create account').click();
  await field(page, 'Password').fill('correct horse battery');
  await page.keyboard.press('Enter');
  await tab(page, 'Rooms').click();
  await see(roomRow(page, 'Lobby'));
  await button(page, 'Start a conversation').click();
  await see(button(page, 'New room'));
});

test('a session ended from elsewhere returns to Sign-in', async () => {
  const user = await app.server.register();
  const page = await app.signedIn(user);
  await see(page.getByText('No rooms yet'));
  await user.ok('POST', '/logout/all', {});
  await button(page, 'Sign in').waitFor({ timeout: 60_000 });
  expect(await page.getByRole('tab').count()).toBe(0);
});

import { expect, it } from 'vitest';
import { see, useApp } from '@/e2e/support/app';
import { button, field, roomRow, tab } from '@/e2e/support/controls';

const LAST_YEAR = new Date(2024, 2, 4, 12).getTime();
const app = useApp({}, { now: () => LAST_YEAR });

it('follows the device, then the choice in Settings, dates included', async () => {
  const user = await app.server.register();
  await user.createRoom({ name: 'Trip' });
  const page = await app.newDevice({ locale: 'de-AT' });
  await page.goto('');
  await field(page, 'Benutzername').fill(user.userId);
  await field(page, 'Passwort').fill(user.password);
  await button(page, 'Anmelden').click();
  await see(roomRow(page, 'Trip').getByText('4.3.2024'));

  await tab(page, 'Einstellungen').click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await tab(page, 'ルーム').click();
  await see(roomRow(page, 'Trip').getByText('2024/03/04'));
  await page.reload();
  await see(roomRow(page, 'Trip').getByText('メッセージはまだありません'));
  expect(await page.locator('html').getAttribute('lang')).toBe('ja');
});

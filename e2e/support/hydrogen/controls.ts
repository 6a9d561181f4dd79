import type { Locator, Page } from 'playwright-core';
import type { Login } from '@/e2e/support/signIn';

export const HYDROGEN_ROOM_ROW = '.RoomList li';

/** Fills in Hydrogen's sign-in form, and gives the button that sends it. */
export async function fillHydrogenForm(page: Page, { userId, password }: Login): Promise<Locator> {
  await page.getByLabel('Username').fill(userId);
  await page.getByLabel('Password').fill(password);
  return page.getByRole('button', { name: 'Log In', exact: true });
}

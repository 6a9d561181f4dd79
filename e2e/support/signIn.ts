import type { Page } from 'playwright-core';

export interface Login {
  userId: string;
  password: string;
}

/** Fills in the sign-in form that the page shows, and waits for it to go. */
export async function signIn(page: Page, user: Login, serverUrl?: string): Promise<void> {
  const password = page.getByLabel('Password', { exact: true });
  if (serverUrl) await page.getByLabel('Server', { exact: true }).fill(serverUrl);
  await page.getByLabel('Username', { exact: true }).fill(user.userId);
  await password.fill(user.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await password.waitFor({ state: 'detached' });
}

import { expect, onTestFinished, test } from 'vitest';
import { openProfilePage } from '@/e2e/support/profilePage';
import { signIn } from '@/e2e/support/signIn';
import { watchDownloads } from '@/e2e/support/watchDownloads';
import { startTestServer } from '@/server/testing/startTestServer';

// Chromium installs nothing from a private window, so this test has a profile of its own.
test('the app shows its list on under 700 KB of script, and can be installed', async () => {
  const [server, { page, close }] = await Promise.all([startTestServer(), openProfilePage()]);
  onTestFinished(() => close().then(server.close));
  const user = await server.register();
  await user.createRoom({ name: 'Kitchen' });
  const weigh = await watchDownloads(page, '[data-testid=room-row]');
  await page.goto(`${server.url}/app/`);
  await signIn(page, user);

  // Past this, load what the list does not need through `lazyComponent` or `import()`.
  const { script, wasm } = await weigh();
  expect(script).toBeLessThan(700_000);
  expect(wasm, "the workers' downloads are seen").toBeGreaterThan(0);

  const devtools = await page.context().newCDPSession(page);
  expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await page.goto(`${server.url}/app/manifest.json`);
  expect(await devtools.send('Page.getInstallabilityErrors')).not.toEqual({
    installabilityErrors: [],
  });
});

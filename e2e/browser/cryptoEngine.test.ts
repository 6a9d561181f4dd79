import { build } from 'esbuild';
import type { Browser, Page } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { launchChromium } from '@/e2e/support/chromium';
import { engineCalling, type EngineCall } from '@/platform/cryptoEngine/calls';
import { PageBridge } from '@/platform/cryptoEngine/PageBridge';
import { RemoteHost } from '@/platform/cryptoEngine/RemoteHost';
import { behavesAsAnEngine, keepsSecrets } from '@/platform/cryptoEngine/testing/contract';
import { buildEnginePage } from '@/scripts/enginePage';

/** Playwright answers every request to this origin itself. */
const ORIGIN = 'https://localhost';
let browser: Browser;

beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());

describe('Olm in the web worker', () => {
  let page: Page;
  const call = (call: EngineCall) =>
    page.evaluate(
      ({ pickleKey, method, args }) =>
        (window as any).host.createCryptoEngine(pickleKey)[method](...args),
      call,
    );
  const create = (pickleKey: string) => engineCalling(pickleKey, call);

  beforeAll(async () => {
    const entryPoints = ['platform/cryptoEngine/index.web.ts'];
    const { outputFiles } = await build({
      entryPoints,
      bundle: true,
      write: false,
      globalName: 'host',
    });
    const context = await browser.newContext();
    await context.route('**/*', (route) => {
      const { pathname } = new URL(route.request().url());
      return route.fulfill(
        pathname === '/'
          ? { contentType: 'text/html', body: '' }
          : { path: pathname.replace('/app', 'public') },
      );
    });
    page = await context.newPage();
    await page.addInitScript(`${outputFiles[0]!.text}; window.host = host;`);
    await page.goto(ORIGIN);
  });

  behavesAsAnEngine(create);
  keepsSecrets(create);

  it('starts once the server is back, if it could not be fetched at first', async () => {
    await page.reload();
    await page.context().route('**/olm.wasm', (route) => route.abort(), { times: 3 });
    await expect(create('key').createGroupSession()).rejects.toThrow('keeps stopping');
    expect(await create('key').createGroupSession()).toMatchObject({ messageIndex: 0 });
    await expect.poll(() => page.workers()).toHaveLength(1);
  });

  it('finishes a call whose worker dies', async () => {
    await create('key').createGroupSession();
    const [worker] = page.workers();
    await worker!.evaluate(() => {
      self.onmessage = () => {
        throw new Error('Stopped by the test');
      };
    });
    expect(await create('key').createGroupSession()).toMatchObject({ messageIndex: 0 });
    await expect.poll(() => page.workers().map((each) => each === worker)).toEqual([false]);
  });
});

describe.each([
  ['Android', 'document'],
  ['iOS', 'window'],
])("Olm in the phone's page, with messages delivered as on %s", (_platform, target) => {
  const requests: string[] = [];
  let lives = 0;
  let repliesToDieOn = 0;

  /** Plays the part of react-native-webview: strings each way, and a notice when the page dies. */
  async function mount(bridge: PageBridge, opening: Promise<Page>) {
    const [page, html] = await Promise.all([opening, buildEnginePage()]);
    const post = (data: string) =>
      void page
        .evaluate(
          ([on, data]) => (window as any)[on!].dispatchEvent(new MessageEvent('message', { data })),
          [target, data],
        )
        .catch(() => {});
    let dead = false;
    await page.exposeFunction('postToApp', (message: string) => {
      if (dead) return;
      dead = message !== 'ready' && repliesToDieOn-- > 0;
      if (dead) bridge.onDeath();
      else bridge.receive(message, post);
    });
    await page.addInitScript(
      'window.ReactNativeWebView = { postMessage: (text) => void postToApp(text) }',
    );
    await page.route('**/*', (route) => {
      requests.push(route.request().url());
      return route.fulfill({ contentType: 'text/html', body: html });
    });
    await page.goto(ORIGIN);
  }

  const host = new RemoteHost((onReply, onDeath) => {
    lives++;
    const opening = browser.newPage();
    const close = async () => (await mounted.then(() => opening)).close();
    const bridge = new PageBridge(onReply, onDeath, () => void close());
    const mounted = mount(bridge, opening);
    return bridge;
  });
  const create = (pickleKey: string) => engineCalling(pickleKey, host.call);

  behavesAsAnEngine(create);
  keepsSecrets(create);

  it('finishes the calls that were open when the page died, without skipping a ratchet step', async () => {
    const engine = create('key');
    const { pickle } = await engine.createGroupSession();
    const sas = await engine.createSas();
    const expected = await engine.encryptGroup(pickle, 'once');
    const livesBefore = lives;
    repliesToDieOn = 2;
    const [encrypted, account] = await Promise.all([
      engine.encryptGroup(pickle, 'once'),
      engine.createAccount(),
    ]);
    expect(lives).toBe(livesBefore + 2);
    expect(encrypted).toEqual(expected);
    expect(account.identityKeys.ed25519).toHaveLength(43);
    await expect(engine.sasBytes(sas, sas, 'info', 6)).rejects.toThrow('no longer in progress');
  });

  it('loads nothing but itself', async () => {
    await create('key').createAccount();
    expect(new Set(requests)).toEqual(new Set([`${ORIGIN}/`]));
  });
});

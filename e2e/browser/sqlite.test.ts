import { build } from 'esbuild';
import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { launchChromium } from '@/e2e/support/chromium';

/** Playwright answers every request to this origin itself. */
const ORIGIN = 'https://localhost';
let browser: Browser;

beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());

async function openPage() {
  const { outputFiles } = await build({
    stdin: {
      contents:
        "export * from './platform/sqlite/index.web'; export * from './platform/secrets/index.web';",
      resolveDir: '.',
    },
    bundle: true,
    write: false,
    globalName: 'platform',
  });
  const context = await browser.newContext();
  await context.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    if (pathname === '/')
      return route.fulfill({ contentType: 'text/html', body: '<script src="/main.js"></script>' });
    if (pathname === '/main.js')
      return route.fulfill({ contentType: 'text/javascript', body: outputFiles[0].text });
    return route.fulfill({ path: pathname.replace('/app', 'public') });
  });
  const page = await context.newPage();
  await page.goto(ORIGIN);
  return page;
}

it('keeps what was committed through a reload, and nothing after removal', async () => {
  const page = await openPage();
  const failure = await page.evaluate(`(async () => {
    await platform.secrets.set('token', 'sécret');
    const db = await platform.sqlite.open('test.db');
    await db.query('CREATE TABLE notes (text TEXT UNIQUE, ts INTEGER, data BLOB)', []);
    const insert = (text) => ({ sql: 'INSERT INTO notes VALUES (?, ?, ?)', params: [text, 1790000000123, null] });
    const failure = await db.batch([insert('晚上'), insert('晚上'), insert('skipped')]).catch((error) => error.message);
    await db.batch([insert('kept'), { sql: 'BEGIN', params: [] }, insert('uncommitted')]);
    return failure;
  })()`);
  expect(failure).toContain('UNIQUE');
  const values = await page.evaluate(`(async () => {
    const db = await platform.sqlite.open('values.db');
    const seen = [];
    for (const value of ['', '\\ufeffa\\0b😀', '晚'.repeat(9e6), -(2 ** 53 - 1), 0.5, null, new Uint8Array(), Uint8Array.of(0, 255)]) {
      const [row] = (await db.query('SELECT ?1 AS value, typeof(?1) AS type', [value])).rows;
      seen.push(JSON.stringify(row.value) === JSON.stringify(value) && row.type);
    }
    return seen.join(' ');
  })()`);
  expect(values).toBe('text text text integer real null blob blob');

  await page.reload();
  const found = await page.evaluate(`(async () => {
    const db = await platform.sqlite.open('test.db');
    const { rows } = await db.query('SELECT text, ts FROM notes', []);
    await db.close();
    await platform.sqlite.remove('test.db');
    const tables = await (await platform.sqlite.open('test.db')).query('SELECT 1 FROM sqlite_master WHERE name = ?', ['notes']);
    return { rows, tables: tables.rows, token: await platform.secrets.get('token') };
  })()`);
  expect(found).toEqual({
    rows: [
      { text: '晚上', ts: 1790000000123 },
      { text: 'kept', ts: 1790000000123 },
    ],
    tables: [],
    token: 'sécret',
  });
});

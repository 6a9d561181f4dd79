import { run, step } from '@/scripts/steps';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';
import { deferSharedScript } from './deferSharedScript';
import { precompress } from './precompress';
import { buildServiceWorker } from './serviceWorker';
import { buildWorkers, WORKERS_DIR } from './workers';

const WEB_DIR = 'dist/web';
const STAMP_FILE = `${WEB_DIR}/.sources`;

const SOURCES = [
  '{app,assets,components,context,database,hooks,locales,platform,protocol,public,services,utils}/**',
  'scripts/build/**',
  '*.{js,ts,css}',
  '{app,package-lock}.json',
];

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

async function hashSources(): Promise<string> {
  const files = await glob(SOURCES, {
    ignore: ['**/*.test.*', '**/*.generated.js', '**/testing/**', WORKERS_DIR],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(file));
  return hash.digest('hex');
}

/** Builds the web app into `dist/web`, unless what is there came from these very sources. */
export async function buildWeb(): Promise<void> {
  const sources = await hashSources();
  if (sources === (await readFile(STAMP_FILE, 'utf8').catch(() => undefined))) return;

  await step('Building the web app', async () => {
    await buildWorkers();
    await run(`npx expo export --platform web --output-dir ${WEB_DIR}`, EXPO_ENV);
    await deferSharedScript(WEB_DIR);
    await buildServiceWorker(WEB_DIR);
    await precompress(WEB_DIR);
    await writeFile(STAMP_FILE, sources);
  });
}

import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/**
 * Expo has the page load, before anything shows, all code that two on-demand screens share: about
 * 300 KB that the room list never uses. platform/host/sharedScript.ts loads it when it is needed.
 */
export async function deferSharedScript(directory: string): Promise<void> {
  const page = path.join(directory, 'index.html');
  const html = await readFile(page, 'utf8');
  if (!SHARED_SCRIPT.test(html)) throw new Error(`${page} does not load a shared script.`);
  await writeFile(page, html.replace(SHARED_SCRIPT, '<meta name="shared-script" content="$1">'));
}

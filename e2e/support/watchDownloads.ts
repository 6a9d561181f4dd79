import { gzipSync } from 'node:zlib';
import type { Page } from 'playwright-core';

/** Notes what a page and its workers ask for from now on. The result weighs it, gzipped, in bytes. */
export function watchDownloads(page: Page): () => Promise<{ script: number; wasm: number }> {
  const urls = new Set<string>();
  page.context().on('request', (request) => urls.add(request.url()));

  async function weigh(ending: string): Promise<number> {
    const files = [...urls].filter((url) => url.endsWith(ending));
    const bodies = await Promise.all(files.map(async (url) => (await fetch(url)).arrayBuffer()));
    return bodies.reduce((sum, body) => sum + gzipSync(body).length, 0);
  }
  return async () => {
    const [script, wasm] = await Promise.all([weigh('.js'), weigh('.wasm')]);
    return { script, wasm };
  };
}

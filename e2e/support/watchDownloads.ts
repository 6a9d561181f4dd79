import { gzipSync } from 'node:zlib';
import type { Page, Request } from 'playwright-core';

export interface Downloads {
  script: number;
  wasm: number;
}

async function gzippedBytes(requests: Request[], ending: string): Promise<number> {
  const urls = new Set(requests.map((request) => request.url()));
  const files = [...urls].filter((url) => url.endsWith(ending));
  const bodies = await Promise.all(files.map(async (url) => (await fetch(url)).arrayBuffer()));
  return bodies.reduce((sum, body) => sum + gzipSync(body).length, 0);
}

/** Call on a blank page. The result weighs what the page and its workers asked for before a match. */
export async function watchDownloads(
  page: Page,
  selector: string,
): Promise<() => Promise<Downloads>> {
  const requests: Request[] = [];
  let onMatch: (before: Request[]) => void;
  const matched = new Promise<Request[]>((resolve) => (onMatch = resolve));
  page.context().on('request', (request) => requests.push(request));
  // The console and the network report to Playwright in the order in which things happened.
  page.on('console', (line) => line.text() === selector && onMatch([...requests]));
  await page.addInitScript((wanted) => {
    new MutationObserver((_changes, observer) => {
      if (!document.querySelector(wanted)) return;
      console.debug(wanted);
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  }, selector);

  return async () => ({
    script: await gzippedBytes(await matched, '.js'),
    wasm: await gzippedBytes(await matched, '.wasm'),
  });
}

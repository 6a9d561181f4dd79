import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { build } from 'esbuild';
import fastify from 'fastify';
import { precompress } from '@/scripts/build/precompress';
import { HYDROGEN_DIR } from '@/scripts/hydrogen';

const PACKAGES = path.join(HYDROGEN_DIR, 'node_modules');
const COPIED = {
  assets: 'hydrogen-view-sdk/asset-build/assets',
  'sw.js': 'hydrogen-view-sdk/lib-build/sw.js',
  'olm.js': '@matrix-org/olm/olm.js',
  'olm.wasm': '@matrix-org/olm/olm.wasm',
};
const PAGE = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<link rel="stylesheet" href="assets/theme-element-light.css">
<script type="module" src="page.js"></script>
<body class="hydrogen">`;

export interface Site {
  url: string;
  close(): Promise<void>;
}

/**
 * Serves Hydrogen on loopback, minified, compressed and cached as a deployment would be. Its policy
 * lets the page and its service worker reach that one homeserver and nothing else.
 */
export async function serveHydrogen(homeserverUrl: string): Promise<Site> {
  const root = await mkdtemp(path.join(tmpdir(), 'parley-hydrogen-'));
  await build({
    entryPoints: ['e2e/support/hydrogen/page.mjs'],
    outdir: root,
    nodePaths: [PACKAGES],
    define: { HOMESERVER: JSON.stringify(homeserverUrl) },
    external: ['crypto', 'fs', 'path'],
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
  await writeFile(path.join(root, 'index.html'), PAGE);
  await precompress(root);
  for (const [name, source] of Object.entries(COPIED))
    await cp(path.join(PACKAGES, source), path.join(root, name), { recursive: true });

  const app = fastify({ forceCloseConnections: true });
  const policy = `default-src 'self' 'unsafe-inline' 'wasm-unsafe-eval' blob: data: ${homeserverUrl}`;
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    maxAge: '1y',
    immutable: true,
    setHeaders: (reply) => void reply.header('content-security-policy', policy),
  });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await rm(root, { recursive: true });
    },
  };
}

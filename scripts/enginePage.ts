import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

/** The phone's hidden page: Olm and its WASM in one script, forbidden to load anything else. */
export async function buildEnginePage(): Promise<string> {
  const wasm = await readFile('node_modules/@matrix-org/olm/olm.wasm', 'base64');
  const { outputFiles } = await build({
    entryPoints: ['platform/cryptoEngine/page.ts'],
    define: { OLM_WASM: JSON.stringify(wasm) },
    external: ['crypto', 'fs', 'path'],
    target: ['safari16', 'chrome100'],
    bundle: true,
    minify: true,
    write: false,
  });
  const script = outputFiles.map((file) => file.text).join('');
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${hash}' 'wasm-unsafe-eval'`;
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`;
}

import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

// Brotli's top quality takes twenty times as long for a tenth fewer bytes.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Writes `.br` and `.gz` beside each file, so that the server compresses nothing per request. */
export async function precompress(directory: string): Promise<void> {
  const files = await glob('**/*.{js,mjs,css,html,json,wasm,db,ttf,svg}', {
    cwd: directory,
    absolute: true,
  });
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
      await writeFile(`${file}.gz`, await promisify(gzip)(content));
    }),
  );
}

import { build } from 'esbuild';

/** Bundles our own code for Node, with each capability's Node twin. Packages stay outside. */
export async function bundleForNode(entry: string, outfile: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    resolveExtensions: ['.node.ts', '.ts', '.tsx', '.js', '.json'],
    sourcemap: true,
    logLevel: 'warning',
  });
}

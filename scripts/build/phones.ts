import { buildEnginePage } from '@/scripts/enginePage';
import { run, step } from '@/scripts/steps';
import { writeFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';
import { checkPhoneProjects } from './phoneProjects';
import { EXPO_ENV } from './web';

/** The page that phones run Olm in. Metro needs it for any iOS or Android build. */
export async function writeEnginePage(): Promise<void> {
  const html = JSON.stringify(await buildEnginePage());
  await writeFile('platform/cryptoEngine/page.generated.js', `export const html = ${html};\n`);
}

/** Hermes ships no compiler for Linux on Arm. */
const HERMES_BUILDS: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const HERMES_BUILD = HERMES_BUILDS[`${process.platform}-${process.arch}`];

/** Finds syntax and regular expressions that Hermes refuses. Optimising would only take longer. */
async function compileBundles(): Promise<void> {
  const compiler = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;
  for (const bundle of await glob('dist/phones/_expo/static/js/*/*.js'))
    await run(`${compiler} -w -O0 -emit-binary -out ${bundle}.hbc ${bundle}`);
}

/** Exporting both bundles catches imports that only the web accepts. */
export async function buildPhoneBundles(): Promise<void> {
  await writeEnginePage();
  await step('Writing the iOS and Android projects', checkPhoneProjects);
  await step('Exporting the iOS and Android bundles', () =>
    // These only serve as a check: Xcode and Gradle bundle and compile for themselves.
    run(
      'npx expo export -p ios -p android --no-bytecode --no-minify --output-dir dist/phones',
      EXPO_ENV,
    ),
  );
  if (HERMES_BUILD) await step('Compiling them for Hermes', compileBundles);
}

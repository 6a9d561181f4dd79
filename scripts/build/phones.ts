import { buildEnginePage } from '@/scripts/enginePage';
import { run, step } from '@/scripts/steps';
import { writeFile } from 'node:fs/promises';
import { checkPhoneProjects } from './phoneProjects';
import { EXPO_ENV } from './web';

/** The page that phones run Olm in. Metro needs it for any iOS or Android build. */
export async function writeEnginePage(): Promise<void> {
  const html = JSON.stringify(await buildEnginePage());
  await writeFile('platform/cryptoEngine/page.generated.js', `export const html = ${html};\n`);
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
}

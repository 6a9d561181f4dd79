import { run, step } from '@/scripts/steps';
import { EXPO_ENV } from './web';

/** Exporting both bundles catches imports that only the web accepts. */
export function buildPhoneBundles(): Promise<void> {
  return step('Exporting the iOS and Android bundles', () =>
    // Hermes has no bytecode compiler for Linux on Arm.
    run('npx expo export -p ios -p android --no-bytecode --output-dir dist/phones', EXPO_ENV),
  );
}

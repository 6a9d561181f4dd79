import { spawnSync } from 'node:child_process';
import { installDebianPackages } from './debianPackages';
import { installHydrogen } from './hydrogen';
import { installJsSdk } from './jsSdk';
import { run, step } from './steps';

const DEBIAN_PACKAGES = [
  'coturn',
  'curl',
  'nginx',
  'openssl',
  'python3-matrix-nio',
  'python3-olm',
  'python3-peewee',
  'python3-cachetools',
  'python3-atomicwrites',
];

const isInstalled = (name: string): boolean => spawnSync('dpkg', ['-s', name]).status === 0;

/** Installs the outside software that Parley is tested and measured against. */
export async function installPeers(): Promise<void> {
  const missing = DEBIAN_PACKAGES.filter((name) => !isInstalled(name));
  if (missing.length > 0) await installDebianPackages(missing);
  await step('Installing Synapse', () => run('bash e2e/support/synapse.sh install'));
  await step('Installing matrix-js-sdk', installJsSdk);
  await step('Installing Hydrogen', installHydrogen);
}

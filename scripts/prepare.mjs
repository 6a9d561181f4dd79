// npm runs `prepare` before it packs, when it installs from a git URL, and after a plain install in
// a clone. Only the first two need a build. Like installPackages.mjs, this imports no package.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isDependency = project !== process.cwd();

if (isPacking || isDependency) {
  // The settings of the npm that runs this, such as --global or --dry-run, are not for ours.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|location|prefix|dry_run|omit)$/.test(name),
    ),
  );
  // Standard output belongs to `npm pack`, which prints the tarball's name there.
  execSync('node scripts/installPackages.mjs && tsx scripts/build.ts web server', {
    env,
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

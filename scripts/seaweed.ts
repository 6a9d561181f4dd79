import { existsSync } from 'node:fs';
import path from 'node:path';
import { PEERS_HOME } from './jsSdk';
import { run } from './steps';

const PREFIX = path.join(PEERS_HOME, 'seaweedfs');

/** Resolves to the path of SeaweedFS's one program. */
export async function installSeaweed(): Promise<string> {
  const program = path.join(PREFIX, 'bin/weed');
  if (!existsSync(program)) {
    await run('micromamba create -y -q -p "$PREFIX" -c conda-forge seaweedfs=4.18', {
      PREFIX,
    }).catch(() => {
      throw new Error(
        'The tests of S3 need SeaweedFS, which micromamba installs. Install micromamba.',
      );
    });
  }
  return program;
}

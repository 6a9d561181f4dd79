import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { create } from 'tar';
import { version } from '@/package.json';
import { runScript } from '@/scripts/steps';
import { TestDevice } from '@/services/testing/TestDevice';
import { foundCommunity } from './community';
import { SAMPLE_PASSWORD } from './people';

const FIXTURE = `services/testing/storedData/${version}.tar.gz`;
const MESSAGES = 60;

runScript(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'parley-fixture-'));
  const { visitor, ...known } = await foundCommunity(
    { DATA_DIR: join(folder, 'server') },
    MESSAGES,
  );
  await cp(visitor.directory, join(folder, 'device'), { recursive: true });
  const facts = {
    ...known,
    messages: MESSAGES,
    userId: visitor.userId,
    password: SAMPLE_PASSWORD,
    url: visitor.server,
    secrets: [...visitor.env.secrets.values],
    preferences: [...visitor.env.preferences.values],
  };
  await writeFile(join(folder, 'facts.json'), JSON.stringify(facts));
  await TestDevice.closeAll();

  await mkdir(dirname(FIXTURE), { recursive: true });
  const options = { file: FIXTURE, cwd: folder, portable: true, gzip: { level: 9 } };
  await create(options, ['facts.json', 'server', 'device']);
  await rm(folder, { recursive: true });
  console.log(`Wrote ${FIXTURE}`);
});

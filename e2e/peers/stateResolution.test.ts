import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { randomForks } from '@/protocol/stateResolution/testing/ForkedRoom';

const ROOMS = Number(process.env.RESOLUTION_RUNS ?? 100);

test.each(['1', '2', '10', '11', '12'])(
  "Synapse's code resolves random forks of version %s as we do",
  async (version) => {
    const cases = [];
    const ours = [];
    for (let seed = 0; seed < ROOMS; seed++) {
      const { room, forks } = await randomForks(version, seed);
      cases.push({
        version,
        pdus: [...room.events.values()],
        forks: forks.map((fork) => [...fork.values()]),
      });
      ours.push([...(await room.resolve(forks)).values()].sort());
    }
    const theirs = execFileSync(
      'bash',
      ['e2e/support/synapse.sh', 'python', 'e2e/peers/resolveForks.py'],
      {
        input: JSON.stringify(cases),
        encoding: 'utf8',
      },
    );
    expect(ours).toEqual(JSON.parse(theirs));
  },
);

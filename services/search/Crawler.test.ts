import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { TestClock } from '@/services/testing/TestClock';
import { ObservableValue } from '@/utils/Observable';
import { Crawler } from './Crawler';
import { QuietTime } from './QuietTime';

it('fetches no page for as long as the user keeps typing', async () => {
  const clock = new TestClock();
  const room = { roomId: '!room', membership: 'join', encrypted: true };
  const fillOlder = vi.fn(async () => ({ complete: true }));
  const core = {
    env: { clock },
    signal: new AbortController().signal,
    background: () => undefined,
    network: new ObservableValue({ metered: false }),
    sync: { addParticipant: vi.fn(), status: new ObservableValue({ connection: 'online' }) },
    rooms: { list: new ObservableValue([room]), get: () => room },
    history: { lineage: (id) => [id], coverage: async () => ({ complete: false }), fillOlder },
  };
  const index = { quiet: new QuietTime(clock, core.signal), drain: async () => undefined };
  const crawler = new Crawler(core as any, index as any);
  const pass = (ms: number) => setImmediate(clock.advance(ms));

  index.quiet.begin();
  crawler.start();
  for (let keystroke = 0; keystroke < 10; keystroke++) {
    index.quiet.begin();
    await pass(200);
  }
  expect(fillOlder).not.toHaveBeenCalled();
  await pass(600);
  expect(fillOlder).toHaveBeenCalledOnce();
});

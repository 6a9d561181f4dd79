import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { sqlite } from '@/platform/sqlite';
import { Database } from './Database';
import { readValue, writeValue } from './keyValues';

const onHookError = vi.fn();
let db: Database;

beforeEach(async () => void (db = await Database.open(await sqlite.open('test', ''), onHookError)));
afterEach(() => db.close());

it('rolls back one write without touching those queued around it', async () => {
  const committed: string[] = [];
  const results = await Promise.allSettled(
    ['a', 'b', 'c'].map((key) =>
      db.write(async (tx) => {
        writeValue(tx, key, 1);
        tx.afterCommit(() => committed.push(key));
        if (key === 'b') tx.run('INSERT INTO missing VALUES (1)');
        await readValue(tx, key);
      }),
    ),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await db.all('SELECT key FROM key_values')).toEqual([{ key: 'a' }, { key: 'c' }]);
  expect(committed).toEqual(['a', 'c']);
});

it('lets a transaction read its own held writes, and drops them if it throws', async () => {
  const write = db.write(async (tx) => {
    writeValue(tx, 'a', { n: 1 });
    expect(await readValue(tx, 'a')).toEqual({ n: 1 });
    writeValue(tx, 'b', 2);
    throw new Error('Stop');
  });
  await expect(write).rejects.toThrow('Stop');
  expect(await db.all('SELECT key FROM key_values')).toEqual([]);
});

it('runs the other hooks when one throws', async () => {
  const later = vi.fn();
  await db.write((tx) => {
    tx.afterCommit(() => JSON.parse('{'));
    tx.afterCommit(later);
  });
  expect([later.mock.calls.length, onHookError.mock.calls.length]).toEqual([1, 1]);
});

it('lets an urgent read pass the writes that wait, but not the one under way', async () => {
  const writes = ['a', 'b'].map((key) => db.write((tx) => writeValue(tx, key, 1)));
  const seen = await db.readUrgently((reader) => reader.all('SELECT key FROM key_values'));
  expect(seen).toEqual([{ key: 'a' }]);
  await Promise.all(writes);
});

it('refuses a database from a newer release, and lets go of it', async () => {
  const connection = await sqlite.open('newer', '');
  const close = vi.spyOn(connection, 'close');
  const newer = await Database.open(connection, onHookError);
  await newer.write((tx) => tx.run(`INSERT INTO migrations (timestamp, name) VALUES (1, 'Later')`));
  await expect(Database.open(connection, onHookError)).rejects.toThrow('a newer release');
  expect(close).toHaveBeenCalledOnce();
});

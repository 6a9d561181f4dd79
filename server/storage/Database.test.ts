import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { Database } from './Database';
import { migration } from './migration';

const notes = migration('Notes1790000009000', () => ['CREATE TABLE notes (text TEXT)']);

async function open() {
  const dir = await mkdtemp(join(tmpdir(), 'parley-db-'));
  const file = join(dir, 'test.db');
  const db = await Database.open(file, { entities: [], migrations: [notes] }, () => {});
  onTestFinished(async () => {
    await db.close();
    await rm(dir, { recursive: true });
  });
  return { db, file };
}

it('undoes a failed job, with its hooks and positions, and commits the rest of its group', async () => {
  const { db } = await open();
  const announced: string[] = [];
  const results = await Promise.allSettled(
    ['first', 'bad', 'last'].map((text) =>
      db.write(async (tx) => {
        await tx.run('INSERT INTO notes VALUES (?)', [text]);
        tx.afterCommit(() => announced.push(text));
        const position = await tx.nextPosition();
        if (text === 'bad') throw new Error('refused');
        return position;
      }),
    ),
  );
  expect(results).toMatchObject([{ value: 1 }, { status: 'rejected' }, { value: 2 }]);
  expect(announced).toEqual(['first', 'last']);
  expect(await db.all('SELECT text FROM notes')).toEqual([{ text: 'first' }, { text: 'last' }]);
});

it('shows readers nothing before the commit', async () => {
  const { db } = await open();
  const find = () => db.all('SELECT text FROM notes WHERE text IN (?)', [['a', 'b']]);
  const during = await db.write(async (tx) => {
    await tx.run("INSERT INTO notes VALUES ('a')");
    return find();
  });
  expect([during, await find()]).toEqual([[], [{ text: 'a' }]]);
});

it('acknowledges nothing that a full disk lost, and writes again once there is room', async () => {
  const { db } = await open();
  const insert = (text: string) => db.write((tx) => tx.run('INSERT INTO notes VALUES (?)', [text]));
  await db.write((tx) => tx.get('PRAGMA max_page_count = 50'));
  const results = await Promise.allSettled(['a', 'x'.repeat(1e6), 'b'].map(insert));
  expect(results[1].status).toBe('rejected');
  const acknowledged = results.filter(({ status }) => status === 'fulfilled');
  expect(await db.all('SELECT text FROM notes')).toHaveLength(acknowledged.length);
  expect(await insert('c')).toBe(1);
});

it('refuses a database from a newer release', async () => {
  const { file } = await open();
  const older = Database.open(file, { entities: [], migrations: [] }, () => {});
  await expect(older).rejects.toThrow('newer release');
});

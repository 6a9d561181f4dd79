import { randomBytes } from 'node:crypto';
import { connect } from '@/server/storage/postgres/connections';

/** Whether this is the run of the server's tests on PostgreSQL. */
export function isOnPostgres(): boolean {
  return Boolean(process.env.TEST_POSTGRES_URL);
}

/** The address of an empty schema, which lasts as long as the tests' cluster. */
export async function createTestDatabase(): Promise<string> {
  const cluster = process.env.TEST_POSTGRES_URL;
  if (!cluster) throw new Error('This test belongs to the project `postgres`.');
  const schema = `test_${randomBytes(8).toString('hex')}`;
  const client = await connect(cluster);
  await client.query(`CREATE SCHEMA ${schema}`).finally(() => client.end());
  return `${cluster}&options=-csearch_path%3D${schema}`;
}

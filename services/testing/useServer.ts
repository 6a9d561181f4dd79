import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '@/server/testing/startTestServer';

/** One real server for a test file. Call the result inside a test. */
export function useServer(env?: Record<string, string>) {
  let server: Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void (server = await startTestServer(env)));
  afterAll(() => server.close());
  return () => server;
}

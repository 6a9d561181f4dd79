import { afterAll, inject } from 'vitest';

// Through the environment, since benchmarks use the test server without Vitest.
process.env.TEST_POSTGRES_URL = inject('postgresUrl');
afterAll(() => void delete process.env.TEST_POSTGRES_URL);

import { defineConfig } from 'vitest/config';

const suites = {
  unit: {
    include: ['{protocol,utils,database,platform,locales}/**/*.test.ts'],
    testTimeout: 30_000,
  },
  server: {
    include: ['{server,examples}/**/*.test.ts'],
    exclude: ['**/*.postgres.test.ts'],
    testTimeout: 30_000,
  },
  postgres: {
    include: ['server/**/*.test.ts'],
    globalSetup: 'server/testing/preparePostgres.ts',
    setupFiles: 'server/testing/usePostgres.ts',
    testTimeout: 30_000,
  },
  client: { include: ['services/**/*.test.ts'], testTimeout: 60_000 },
  faults: {
    include: ['e2e/faults/**/*.test.ts'],
    globalSetup: 'e2e/support/prepareServer.ts',
    testTimeout: 120_000,
  },
  browser: {
    include: ['e2e/browser/**/*.test.ts'],
    globalSetup: 'e2e/support/prepareBrowser.ts',
    // A click can miss on a busy machine. A test that needed its second try is marked in the report.
    retry: 1,
    testTimeout: 150_000,
  },
  peers: {
    include: ['e2e/peers/**/*.test.ts'],
    globalSetup: 'e2e/support/preparePeers.ts',
    testTimeout: 150_000,
  },
};

export default defineConfig({
  resolve: {
    alias: { '@': import.meta.dirname },
    // As Metro prefers `.web.ts` and `.native.ts`, tests prefer a capability's Node twin.
    extensions: ['.node.ts', '.ts', '.tsx', '.mjs', '.js', '.json'],
  },
  oxc: { decorator: { legacy: true } },
  test: {
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
    projects: Object.entries(suites).map(([name, suite]) => ({
      extends: true,
      test: { name, ...suite },
    })),
  },
});

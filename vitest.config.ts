import { defaultExclude, defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

type ProjectOptions = NonNullable<TestProjectInlineConfiguration['test']>;

const RELEASE_TESTS = '**/*.release.test.ts';
const SERVER_TESTS = 'apps/server/**/*.test.ts';
const MINUTE = 60_000;

// Files share a worker's modules and its database, which halves the time; each test still gets a world of its own.
const onPostgres = {
  isolate: false,
  env: { TEST_DATABASE: 'postgres' },
  globalSetup: ['scripts/support/vitest-postgres.ts'],
};
const onBuiltServer = { ...onPostgres, globalSetup: [...onPostgres.globalSetup, 'scripts/support/vitest-build.ts'] };
const onPglite = { isolate: false, env: { TEST_DATABASE: 'pglite' } };

function project(name: string, { exclude = [], ...options }: ProjectOptions): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      // These only catch a hang: no test asserts on time, and the machine may be busy.
      testTimeout: 2 * MINUTE,
      hookTimeout: 3 * MINUTE,
      expect: { poll: { timeout: MINUTE / 2 } },
      exclude: [...defaultExclude, '**/dist/**', ...(name === 'release' ? [] : [RELEASE_TESTS]), ...exclude],
      ...options,
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      project('rules', { include: ['packages/**/*.test.ts', '{apps/server,apps/mobile,scripts}/**/*.unit.test.ts'] }),
      project('pglite', { ...onPglite, include: [SERVER_TESTS], exclude: ['**/*.{unit,postgres}.test.ts'] }),
      project('postgres', { ...onPostgres, include: [SERVER_TESTS], exclude: ['**/*.unit.test.ts'] }),
      project('sync', { ...onPglite, include: ['apps/mobile/src/sync/**/*.test.ts'], exclude: ['**/*.unit.test.ts'] }),
      project('simulation', { include: ['simulation/**/*.test.ts'], testTimeout: 10 * MINUTE }),
      project('office', { include: ['apps/office/**/*.test.ts'] }),
      project('outside', { ...onBuiltServer, include: ['e2e/outside/**/*.test.ts'] }),
      project('release', { ...onBuiltServer, include: [RELEASE_TESTS], testTimeout: 20 * MINUTE }),
    ],
  },
});

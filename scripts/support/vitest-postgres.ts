import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres.ts';

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const cluster = await startPostgres();
  project.config.env.TEST_DATABASE_URL = cluster.url;
  return cluster.stop;
}

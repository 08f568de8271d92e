import { installWhatIsMissing } from './lib/install.js';
import { attempt, fail } from './lib/run.js';

await installWhatIsMissing();
const { startPostgresCluster } = await import('./lib/postgres-cluster.js');

// Ctrl+C ends the tests; this process stays to remove the cluster.
process.on('SIGINT', () => {});
const cluster = process.env.TEST_DATABASE_URL
  ? undefined
  : await startPostgresCluster().catch((error) => fail(error.message));
const TEST_DATABASE_URL = cluster?.url ?? process.env.TEST_DATABASE_URL;
const passed = attempt(['vitest run --mode postgres', ...process.argv.slice(2)].join(' '), {
  env: { TEST_DATABASE_URL },
});
cluster?.stop();
process.exit(passed ? 0 : 1);

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import which from 'which';

// Debian keeps the server's programs off the PATH.
const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  const initdb = [
    which.sync('initdb', { nothrow: true }),
    ...versions.map((version) => join(DEBIAN_FOLDER, version, 'bin/initdb')),
  ].find((path) => path && existsSync(path));
  if (!initdb) {
    throw new Error(
      'PostgreSQL is not installed. Run "apt-get install postgresql" or "brew install postgresql", or set TEST_DATABASE_URL.',
    );
  }
  return dirname(realpathSync(initdb));
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** Starts a throw-away cluster on loopback from the installed programs. */
export async function startPostgresCluster() {
  const programs = findPrograms();
  const user = unprivilegedUser();
  // Root's own TMPDIR may be closed to other users.
  const folder = mkdtempSync(join(user ? '/tmp' : tmpdir(), 'recipe-shopping-pg-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const run = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', folder, ...args], { ...user, cwd: folder });
  const control = (...args) => void run('pg_ctl', '--wait', '--log', join(folder, 'log'), ...args);

  run('initdb', '--username=test', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  control('start', '-o', `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c max_connections=300`);
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    /** `immediate` is a crash, which recovery follows. */
    restart: (mode = 'fast') => control('restart', `--mode=${mode}`),
    program: (name) => join(programs, name),
    stop() {
      control('stop', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

// The processes of the development server, shared by `npm run dev` and the end-to-end tests.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const serverDirectory = fileURLToPath(new URL('../server', import.meta.url));
const celery = 'poetry run celery --quiet --app dev.main:worker';
// Compression costs about 40 KB a socket, and the events are small.
const socketOptions = '--ws-per-message-deflate false --ws-max-size 4096';

/** Runs a module of `server/`, and exits with its status if it fails. */
export function runServerModule(moduleName, options = []) {
  const { status, error } = spawnSync('poetry', ['run', 'python', '-m', moduleName, ...options], {
    cwd: serverDirectory,
    stdio: 'inherit',
  });
  if (error) throw new Error('Poetry must be on PATH; see README.md.', { cause: error });
  if (status !== 0) process.exit(status ?? 1);
}

/** Returns the API, both workers and beat as commands for `concurrently`. */
export function listServerCommands(uvicornOptions) {
  return [
    `poetry run uvicorn dev.main:api --log-level warning ${socketOptions} ${uvicornOptions}`,
    `${celery} worker --hostname default@%h --queues default --pool threads --concurrency 8`,
    `${celery} worker --hostname search@%h --queues search --pool prefork --concurrency 2`,
    `${celery} beat --scheduler celery.beat.Scheduler`,
  ].map((command) => ({ command, cwd: serverDirectory }));
}

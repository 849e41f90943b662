// Starts a private server and browser preview. Tests read their addresses from the environment.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import concurrently from 'concurrently';
import sirv from 'sirv';

import { listServerCommands, runServerModule } from '../../scripts/server-processes.mjs';

const HOST = '127.0.0.1';
const DEFAULT_DATABASE_URL = `postgresql://postgres@${HOST}:5432`;
/** Wednesday, 09:00 in New York. */
const START_TIME = Date.parse('2027-03-10T14:00:00Z');
const STARTUP_TIMEOUT_MS = 120_000;

async function listenOnFreePort(server) {
  await once(server.listen(0, HOST), 'listening');
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

function buildEnvironment({ apiUrl, previewUrl, uploadDirectory }) {
  const runName = `whenabouts_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = runName;
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: runName,
    PUBLIC_URL: apiUrl,
    PREVIEW_URL: previewUrl,
    APP_RETURN_URLS: JSON.stringify([`${previewUrl}/oauth`]),
    UPLOAD_DIRECTORY: uploadDirectory,
    CLOCK_OFFSET_SECONDS: String((START_TIME - Date.now()) / 1000),
    // Every test signs in from the same address.
    CODES_PER_IP_ADDRESS_LIMIT: '10000/hour',
  };
}

/** Prints nothing unless the export fails. */
async function exportPreview(outputDirectory) {
  const args = ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'];
  await promisify(execFile)('npx', args, { env: { ...process.env, EXPO_OFFLINE: '1' } });
}

async function waitUntilReady(apiUrl, hasExited) {
  const isReady = () =>
    fetch(`${apiUrl}/health/ready`).then(
      (response) => response.ok,
      () => false,
    );
  await expect.poll(() => hasExited() || isReady(), { timeout: STARTUP_TIMEOUT_MS }).toBe(true);
  if (hasExited()) throw new Error('A server process exited during startup; see its output.');
}

/** Returns the teardown function. */
export default async function startStack() {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'whenabouts-e2e-'));
  const previewDirectory = path.join(runDirectory, 'preview');
  const previewServer = createServer(sirv(previewDirectory, { single: true, dev: true }));
  const previewUrl = `http://${HOST}:${await listenOnFreePort(previewServer)}`;
  const apiPort = await findFreePort();
  const apiUrl = `http://${HOST}:${apiPort}`;
  const uploadDirectory = path.join(runDirectory, 'uploads');
  Object.assign(process.env, buildEnvironment({ apiUrl, previewUrl, uploadDirectory }));

  runServerModule('dev.prepare', ['--quiet']);
  const server = concurrently(listServerCommands(`--host ${HOST} --port ${apiPort}`), {
    raw: true,
    killOthersOn: ['success', 'failure'],
  });
  const serverExit = Promise.allSettled([server.result]);
  const hasExited = () => server.commands.some((command) => command.exited);

  async function stopStack() {
    for (const command of server.commands) command.kill('SIGKILL');
    await serverExit;
    previewServer.close();
    runServerModule('dev.cleanup');
    rmSync(runDirectory, { recursive: true });
  }

  try {
    await exportPreview(previewDirectory);
    await waitUntilReady(apiUrl, hasExited);
  } catch (error) {
    await stopStack();
    throw error;
  }
  return stopStack;
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { SERVER_BINARY_PATH } from './environment';

const STARTUP_TIMEOUT_MS = 60_000;

/** Starts the dev server on an in-memory database and waits until it answers. */
export async function startServer(address: string, isSeeded: boolean) {
  const url = `http://${address}`;
  const child = spawn(SERVER_BINARY_PATH, ['-addr', address, ...(isSeeded ? ['-seed'] : [])]);
  const exited = once(child, 'exit');
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  child.stderr.on('data', (chunk) => (log += chunk));

  await expect(async () => {
    if (child.exitCode === null) await fetch(`${url}/healthz`);
  }).toPass({ intervals: [50], timeout: STARTUP_TIMEOUT_MS });
  if (child.exitCode !== null) throw new Error(`dev server exited: address=${address}\n${log}`);

  return {
    url,
    getLog: () => log,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

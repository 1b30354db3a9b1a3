import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPOSITORY_DIRECTORY } from './paths';
import type { RunningServer } from './previewServer';

const HEALTH_POLL_INTERVAL_MS = 100;

export interface ApiServer extends RunningServer {
  /** Returns what the server has printed since the previous call. */
  takeLog: () => string;
}

/** Starts the development API on a free port, with a temporary database of its own. */
export async function startApiServer(isSeeded: boolean): Promise<ApiServer> {
  const port = await findFreePort();
  const serverProcess = spawn('scripts/venv', ['python', '-m', 'dev.temporary_server'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      SEED_DATA: String(isSeeded),
      PYTHONUNBUFFERED: '1',
    },
  });
  // Covers a worker that exits without tearing its fixtures down.
  process.once('exit', () => serverProcess.kill());

  const logChunks: Buffer[] = [];
  serverProcess.stdout.on('data', (chunk: Buffer) => logChunks.push(chunk));
  serverProcess.stderr.on('data', (chunk: Buffer) => logChunks.push(chunk));

  const server: ApiServer = {
    url: `http://127.0.0.1:${port}`,
    takeLog: () => Buffer.concat(logChunks.splice(0)).toString(),
    stop: () => stopProcess(serverProcess),
  };
  while (!(await checkHealth(server.url))) {
    if (hasExited(serverProcess)) {
      throw new Error(`The API server exited during startup:\n${server.takeLog()}`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return server;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function checkHealth(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

function hasExited(childProcess: ChildProcess): boolean {
  return childProcess.exitCode !== null || childProcess.signalCode !== null;
}

async function stopProcess(childProcess: ChildProcess): Promise<void> {
  if (!hasExited(childProcess)) {
    childProcess.kill();
    await once(childProcess, 'exit');
  }
}

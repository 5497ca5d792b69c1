import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

/** Starts the dev server with its own database, and sets TEST_SERVER_URL to its address. */
export async function startServer() {
  const server = spawn('.venv/bin/python', ['-m', 'dev.temporary_server'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const firstLine = once(createInterface(server.stdout), 'line');
  const [serverUrl] = await Promise.race([firstLine, exit]);
  if (typeof serverUrl !== 'string') throw new Error('The server exited before it was ready');
  process.env.TEST_SERVER_URL = serverUrl;

  return async function stopServer() {
    server.kill('SIGINT');
    await exit;
  };
}

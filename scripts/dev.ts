/**
 * Starts the server and the app through their dev entries. Ctrl-C, or either one's exit, stops both.
 *
 * Usage: tsx scripts/dev.ts [--lan]
 */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

const appPort = Number(process.env.PORT ?? 8081);
// The dev entry looks for the API one port above the bundler.
const apiPort = appPort + 1;
const isLan = process.argv.includes('--lan');

if (spawnSync('server/.venv/bin/python', ['-c', 'import fastapi']).status !== 0) {
  console.error(
    "The server's Python packages are missing: run `python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock`.",
  );
  process.exit(1);
}

console.log(`In the browser preview: open http://localhost:${appPort}`);
console.log(
  isLan
    ? 'On a phone on this network: scan the QR code below with Expo Go\n'
    : 'On a phone: run `npm run dev:device` instead and scan its QR code with Expo Go\n',
);

const { result } = concurrently(
  [
    {
      command: `.venv/bin/python -m dev --host ${isLan ? '0.0.0.0' : '127.0.0.1'} --port ${apiPort}`,
      cwd: 'server',
      env: { PYTHONPATH: 'src' },
    },
    {
      command: `expo start dev --go --port ${appPort} ${isLan ? '--lan' : '--localhost'}`,
      cwd: 'mobile',
      // Expo would otherwise need the internet, for its account service and its DevTools.
      env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});

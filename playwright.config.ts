import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432');
databaseUrl.pathname = '/pairakeet_e2e';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: process.env.SCREENSHOTS ? 600_000 : 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  // With PORT set to that of a running `npm run dev`, the tests use it and build nothing.
  webServer: [
    {
      command: `.venv/bin/python -m dev --port ${API_PORT}`,
      cwd: 'server',
      env: { PYTHONPATH: 'src', DATABASE_URL: databaseUrl.href },
      url: `${API_URL}/health/ready`,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run export:preview && serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} mobile/dev/dist`,
      env: { NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});

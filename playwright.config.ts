import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '8199';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  webServer: {
    command: 'node dist/cli/shiftpay.mjs serve',
    env: { PORT: port },
    url: `http://127.0.0.1:${port}/health`,
  },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'he-IL',
    timezoneId: 'Asia/Jerusalem',
    serviceWorkers: 'block',
    actionTimeout: 10_000,
    launchOptions: {
      executablePath: execSync('command -v chromium || command -v chromium-browser', {
        encoding: 'utf8',
      }).trim(),
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND , EXCLUDE 127.0.0.1 , EXCLUDE localhost',
      ],
    },
  },
});

import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/chromium';

const port = process.env.E2E_PORT ?? '8199';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  // The screenshots are a script, and assert nothing.
  ...(process.env.npm_lifecycle_event === 'screenshots'
    ? { testMatch: 'screenshots.spec.ts' }
    : { testIgnore: 'screenshots.spec.ts' }),
  forbidOnly: true,
  webServer: {
    command: 'node dist/cli/shiftpay.mjs serve',
    env: { PORT: port, SHIFTPAY_DATA: '.cache/e2e-server', SHIFTPAY_RATE_LIMIT: '100000' },
    url: `http://127.0.0.1:${port}/health`,
  },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'he-IL',
    timezoneId: 'Asia/Jerusalem',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    actionTimeout: 10_000,
    launchOptions: launchOptions(),
  },
});

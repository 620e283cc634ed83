import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These bound a hung test. They are long because two cores may be encoding video in software.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    viewport: { width: 393, height: 852 },
    colorScheme: 'dark',
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'bench',
      testDir: 'bench',
      timeout: 3_600_000,
      use: { actionTimeout: 60_000, screenshot: 'off' },
    },
  ],
  webServer: {
    command: `npx serve build/preview --single --no-clipboard --listen tcp://localhost:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});

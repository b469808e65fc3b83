import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './scripts/chromium.mjs';

const PORT = 4173;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, baseURL: `http://localhost:${PORT}`, actionTimeout: 20_000, launchOptions },
  webServer: { command: `sirv dist --quiet --port ${PORT}`, port: PORT },
});

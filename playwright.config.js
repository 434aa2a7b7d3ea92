import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './tools/chromium';

// Tests build their records in the same zone as the browser.
process.env.TZ = PHONE.timezoneId;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM, serviceWorkers: 'block', actionTimeout: 15_000 },
});

import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/Chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/BuildPreview.ts',
  fullyParallel: true,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});

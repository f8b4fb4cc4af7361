import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { BANNER_HEIGHT } from './dev/browser/frameSize';

const environment: Record<string, string | undefined> = process.env;
const port = environment.PREVIEW_PORT ?? '8081';
const baseURL = `http://127.0.0.1:${port}`;
const executablePath =
  environment.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-US',
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 + BANNER_HEIGHT },
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    ...SCREEN_SIZES.map(({ width, height }) => ({
      name: `screenshots-${width}`,
      testMatch: '*.screenshots.ts',
      use: { viewport: { width, height: height + BANNER_HEIGHT } },
    })),
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: !environment.CI,
    timeout: 180_000,
  },
});

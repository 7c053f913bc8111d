import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORT = 8090;
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** The address of a running `npm run dev`. Without it, the dev entry is exported and served. */
const previewUrl = process.env.PREVIEW_URL;
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'journeys', testDir: 'tests/e2e/journeys' },
    {
      name: 'benchmark',
      testDir: 'bench/interface',
      // Hermes has no JIT compiler.
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
    ...SCREENSHOT_VIEWPORTS.flatMap((viewport) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        name: `screenshots-${viewport.width}-${colorScheme}`,
        testDir: 'tests/e2e/screenshots',
        use: { viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' as const } },
      })),
    ),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `expo export --platform web && serve dist --single --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
        cwd: 'dev',
        env: { NO_UPDATE_CHECK: '1' },
        port: PORT,
        timeout: 600_000,
      },
});

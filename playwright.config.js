const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { API_PORT, PREVIEW_PORT, SECOND_API_PORT } = require('./e2e/support/ports');

function findChromium() {
  const command =
    'command -v chromium || command -v chromium-browser || command -v google-chrome || true';
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
  if (!executablePath) {
    console.error('Chromium is missing: install it, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return executablePath;
}

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const screenshotProjects = ['el', 'en'].flatMap((locale) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `screenshots-${locale}-${colorScheme}-${viewport.width}`,
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    timezoneId: 'Europe/Athens',
    permissions: ['local-network-access', 'microphone', 'camera'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: '**/screenshots/**',
      use: { locale: 'en', viewport: VIEWPORTS[0] },
    },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      timeout: 300_000,
      use: { locale: 'en', viewport: VIEWPORTS[0] },
    },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev.e2e ${API_PORT} ${SECOND_API_PORT}`,
      cwd: 'server',
      url: `http://127.0.0.1:${SECOND_API_PORT}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
    {
      command: `server/.venv/bin/python -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/build`,
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      stderr: 'ignore',
    },
  ],
});

import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PORT = 5174;
const VITE_CONFIG = 'dev/vite.config.mts';

function findChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error('No chromium executable is on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export default defineConfig({
  outputDir: '../../../../output/browser-tests',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  // axe misreads the contrast of a toast that fades in while it runs.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    // A development build keeps React's warnings, and loads faster than the development server.
    command: `vite build --config ${VITE_CONFIG} --mode development && vite preview --config ${VITE_CONFIG} --port ${PORT}`,
    env: { NODE_ENV: 'development' },
    timeout: 300_000,
    cwd: '../..',
    url: `http://127.0.0.1:${PORT}`,
  },
});

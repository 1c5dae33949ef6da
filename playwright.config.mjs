import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap(directory =>
    BROWSER_NAMES.map(name => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: ['./test/support/templateDatabase.js', './test/support/browser/buildPreview.js'],
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screens', testDir: 'test/screens', timeout: 240_000 },
  ],
});

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, findHeadlessShell } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  retries: 0,
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: 25_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    // A test about motion or about the service worker turns that on for itself.
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findHeadlessShell() ?? findChromium(),
      // As on Android. Without it the headless shell does not tell NetInfo of going offline.
      args: ['--enable-network-information-downlink-max'],
    },
  },
});

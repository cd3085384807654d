import { defineConfig } from 'vitest/config';

// Each check installs from scratch, and one of them builds the web app too.
const TIMEOUT_MS = 30 * 60_000;

export default defineConfig({
  test: {
    include: ['scripts/install-check/*.test.ts'],
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});

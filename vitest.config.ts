import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: [{ find: /^@\//, replacement: fileURLToPath(new URL('mobile/src/', import.meta.url)) }],
  },
  test: {
    include: ['{contract,server,mobile,authors}/src/**/*.test.ts'],
    // By default one core stays free, though these tests often wait for a disk or a process.
    maxWorkers: '100%',
    // Generous, so that a slow machine fails nothing: speed is the benchmark's business.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

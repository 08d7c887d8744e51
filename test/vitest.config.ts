import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev}/**/*.test.ts'],
    // Each file has its own database and server, so the files can share loaded modules.
    isolate: false,
    // A server opens up to 22 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { fileParallelism: false, testTimeout: 20 * 60_000, hookTimeout: 60_000 },
});

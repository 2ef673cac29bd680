import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    testTimeout: 60_000,
    // The first hook runs kotlinc.
    hookTimeout: 300_000,
  },
});

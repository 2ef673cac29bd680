import { defineConfig } from 'vitest/config';

// Vitest runs every `.test.ts` file. Jest runs the `.test.tsx` files, which render the app.
export default defineConfig({
  test: {
    include: ['{apps,packages,services,scripts,tests}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'tests/kotlin/**'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

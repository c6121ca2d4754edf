import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,services,dev,test}/**/*.test.ts'],
    // Some tests build real fonts or run Expo's tools, on as few as two cores.
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});

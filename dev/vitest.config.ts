import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['daybyday-source', 'node'] } },
  test: {
    include: ['**/*.spec.ts'],
    globalSetup: '../backend/test/support/global-setup.ts',
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});

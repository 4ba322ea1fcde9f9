import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['daybyday-source', 'node'] } },
  test: {
    include: ['**/*.spec.ts'],
    globalSetup: '../backend/test/support/global-setup.ts',
    setupFiles: '../backend/test/support/child-process-setup.ts',
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});

import { defineConfig } from 'vitest/config';

// No result may depend on the device's zone, so every test runs at UTC+14 and at UTC-11.
const DEVICE_TIMEZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];

export default defineConfig({
  test: {
    projects: DEVICE_TIMEZONES.map((timezone) => ({
      test: {
        name: timezone,
        env: { TZ: timezone },
        include: ['{src,test}/**/*.spec.ts'],
        isolate: false,
        testTimeout: 60_000,
      },
    })),
  },
});

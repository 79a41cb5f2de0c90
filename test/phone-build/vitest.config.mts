import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['test/phone-build/*.test.ts'], fileParallelism: false, hookTimeout: 1_800_000 },
});

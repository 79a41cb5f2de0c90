import path from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.resolve('src') } },
  test: { include: ['test/integration/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});

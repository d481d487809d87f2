import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // Autoload imports TypeScript files, so its import() calls must pass through Vitest.
    server: { deps: { inline: ['@fastify/autoload'] } },
  },
});

import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;

const project = (name: string, include: string[], timeoutMs: number, exclude: string[] = []) => ({
  extends: true as const,
  test: { name, include, exclude, testTimeout: timeoutMs, hookTimeout: timeoutMs },
});

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    projects: [
      project('unit', ['test/**/*.test.ts'], 2 * MINUTE_MS, ['test/corpus', 'test/android']),
      project('corpus', ['test/corpus/**/*.test.ts'], 10 * MINUTE_MS),
      project('android', ['test/android/**/*.test.ts'], 10 * MINUTE_MS),
    ],
  },
});

import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const MINUTE_MS = 60_000;

// Started last, one of these would keep a single core busy for a minute after the rest have ended.
const LONGEST = /\/(crashSweep|bundle|sameAsNode|corpus\/(compress|convert))\.test\.ts$/;

/** In a fresh clone Vitest has no times to go by, and takes a long text for a long run. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ moduleId }: TestSpecification) => (LONGEST.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((one, other) => rank(one) - rank(other));
  }
}

const project = (name: string, include: string[], timeoutMs: number, exclude: string[] = []) => ({
  resolve: { tsconfigPaths: true },
  // Files share a process, so that Skia, PDFium and SQLite are compiled once for each core.
  test: { name, include, exclude, testTimeout: timeoutMs, hookTimeout: timeoutMs, isolate: false },
});

export default defineConfig({
  test: {
    maxWorkers: availableParallelism(),
    sequence: { sequencer: LongestFirst },
    projects: [
      project('unit', ['test/**/*.test.ts'], 2 * MINUTE_MS, ['test/corpus', 'test/android']),
      project('corpus', ['test/corpus/**/*.test.ts'], 10 * MINUTE_MS),
      project('android', ['test/android/**/*.test.ts'], 10 * MINUTE_MS),
    ],
  },
});

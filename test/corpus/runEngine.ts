import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import type { Corners } from '@/domain/geometry';

export interface RunnerLine {
  input: string;
  outputs: string[];
  ms: number;
  corners: Corners;
  error?: string;
  cause?: string;
}

/** A folder that lasts for one test. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'deckle-corpus-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the engine runner as `npm run engine` does. */
export function runEngine(...args: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/runner/main.ts', ...args, '--out', temporaryFolder()],
    { encoding: 'utf8' },
  );
  const lines = stdout
    .split('\n')
    .filter(Boolean)
    .map((line): RunnerLine => JSON.parse(line));
  return { status, lines, stderr };
}

/** What another program prints. Throws if it ends with a warning or an error. */
export const askReader = (program: string, ...args: string[]) =>
  execFileSync(program, args, { maxBuffer: 1 << 28 });

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { runRunner } from '../../dev/bench/runRunner';

export type { RunnerLine } from '../../dev/bench/runRunner';

/** A folder that lasts for one test. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'deckle-corpus-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const runEngine = (...args: string[]) => runRunner(temporaryFolder(), ...args);

/** What another program prints. Throws if it ends with a warning or an error. */
export const askReader = (program: string, ...args: string[]) =>
  execFileSync(program, args, { maxBuffer: 1 << 28 });

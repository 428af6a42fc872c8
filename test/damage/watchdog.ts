import { type ChildProcess, fork } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Outcome } from './uses/bench';

const WATCHED = fileURLToPath(new URL('watched.ts', import.meta.url));

/**
 * Puts files to every use in a process that is stopped once a file passes a cap. The time is the
 * process's own CPU time, so a busy machine changes nothing. The memory includes Skia's and PDFium's.
 */
export function startWatchdog({ mostCpuS = 30, mostMegabytes = 1200 } = {}) {
  const root = mkdtempSync(join(tmpdir(), 'deckle-test-'));
  let child: ChildProcess | null = null;
  let settle: (outcome: Outcome) => void = () => {};

  function start() {
    const started = fork(WATCHED, [root, String(mostCpuS), String(mostMegabytes)], {
      execArgv: [
        '--import',
        'tsx',
        '--max-semi-space-size=16',
        `--max-old-space-size=${mostMegabytes / 2}`,
      ],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    let lastWords = '';
    started.stderr!.on('data', (text) => (lastWords = (lastWords + text).slice(-2000)));
    started.on('message', (outcome: Outcome) => settle(outcome));
    return started.on('close', () => {
      child = null;
      settle({ faults: [`The process ended: ${lastWords}`], refusals: {} });
    });
  }

  return {
    outcomeOf: (bytes: Uint8Array) =>
      new Promise<Outcome>((resolve) => {
        settle = resolve;
        (child ??= start()).send(bytes);
      }),
    stop() {
      child?.kill();
      rmSync(root, { recursive: true, force: true });
    },
  };
}

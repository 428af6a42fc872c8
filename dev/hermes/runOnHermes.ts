import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';

import { babelPlugin, ROOT } from './babelPlugin';
import type { CaseResults, Inputs } from './cases';
import { CLOSING_LINE } from './report';

const BINARY_FOLDERS: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' };
export const BINARY_FOLDER = BINARY_FOLDERS[process.platform] ?? 'linux64-bin';
const HERMES = path.join(ROOT, 'node_modules/hermes-engine-cli', BINARY_FOLDER, 'hermes');

// The VM's timers ignore their delays, so only a limit from outside ends an endless loop.
const TIME_LIMIT_MS = 5 * 60_000;

interface Options {
  /** False shows what would happen on a phone without `src/device/polyfills.ts`. */
  hasPolyfills?: boolean;
}

async function bundle(caseFile: string, { hasPolyfills = true }: Options): Promise<string> {
  const entry = `
    require('./dev/hermes/prelude');
    ${hasPolyfills ? `require('./src/device/polyfills');` : ''}
    require('./dev/hermes/report').report(() => require(${JSON.stringify(caseFile)}), INPUTS);`;
  const { outputFiles } = await build({
    stdin: { contents: entry, resolveDir: ROOT },
    absWorkingDir: ROOT,
    tsconfig: 'tsconfig.json',
    nodePaths: [path.join(ROOT, 'node_modules')],
    bundle: true,
    write: false,
    format: 'iife',
    logLevel: 'silent',
    // Metro's choice among a package's builds. Like Metro, drop no code as unused.
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    resolveExtensions: ['.ts', '.tsx', '.mjs', '.android.js', '.native.js', '.js', '.json', '.cjs'],
    treeShaking: false,
    ignoreAnnotations: true,
    define: { __DEV__: 'false' },
    // For esbuild's own helpers: on 0.12 all rounds of a loop share one `let`.
    supported: { 'const-and-let': false },
    plugins: [babelPlugin],
  });
  return outputFiles[0].text;
}

function embed(inputs: Inputs): string {
  const strings = Object.entries(inputs).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('latin1'),
  ]);
  return `var INPUTS = ${JSON.stringify(Object.fromEntries(strings))};\n`;
}

/** Runs the `cases` that a TypeScript file exports on the Hermes VM, with a phone's globals. */
export async function runOnHermes(
  caseFile: string,
  inputs: Inputs = {},
  options: Options = {},
): Promise<CaseResults> {
  const folder = await mkdtemp(path.join(tmpdir(), 'deckle-hermes-'));
  try {
    const script = path.join(folder, 'run.js');
    await writeFile(script, embed(inputs) + (await bundle(path.resolve(caseFile), options)));
    const { stdout } = await promisify(execFile)(
      HERMES,
      ['-w', '-O', '-Xmicrotask-queue', script],
      {
        timeout: TIME_LIMIT_MS,
        maxBuffer: Infinity,
      },
    );
    // A rejected or stuck promise ends the VM with status 0.
    const closing = stdout.split('\n').find((line) => line.startsWith(CLOSING_LINE));
    if (!closing) {
      throw new Error(
        `Hermes did not finish ${caseFile}:\n${stdout || 'A promise never settled.'}`,
      );
    }
    return JSON.parse(closing.slice(CLOSING_LINE.length));
  } finally {
    await rm(folder, { recursive: true });
  }
}

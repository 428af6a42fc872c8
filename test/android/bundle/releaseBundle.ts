import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { BINARY_FOLDER } from '../../../dev/hermes/runOnHermes';
import { ROOT, runExpo } from '../expo';

export interface Bundle {
  file: string;
  code: string;
  /** Each file in it, from the source map, as `/src/createApp.tsx`. */
  sources: string[];
  /** In the order of their numbers. */
  modules: { source: string; code: string }[];
}

/** Builds with the flags that Gradle gives for a release. */
export async function buildBundle(entry: string, folder: string): Promise<Bundle> {
  const file = path.join(folder, 'index.android.bundle');
  await runExpo('cli', ROOT, [
    'export:embed',
    '--platform=android',
    ...['--dev', 'false', '--minify', 'false'],
    `--entry-file=${entry}`,
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${folder}`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  const code = readFileSync(file, 'utf8');
  // The polyfills come first, and are not modules.
  const modules = code
    .split(/^(?=__d\()/m)
    .slice(1)
    .map((module, index, all) => ({ source: sources.at(index - all.length), code: module }));
  return { file, code, sources, modules };
}

/** Compiles with the `hermesc` that React Native pins, which refuses some code that Metro passes. */
export async function compileBundle({ file }: Bundle): Promise<Buffer> {
  const fromReactNative = createRequire(path.join(ROOT, 'node_modules/react-native/package.json'));
  const compiler = path.dirname(fromReactNative.resolve('hermes-compiler/package.json'));
  const hermesc = path.join(compiler, 'hermesc', BINARY_FOLDER, 'hermesc');
  await promisify(execFile)(hermesc, ['-w', '-O', '-emit-binary', '-out', `${file}.hbc`, file]);
  return readFileSync(`${file}.hbc`);
}

import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';
import { version as presetVersion } from 'babel-preset-expo/package.json';
import type { Plugin } from 'esbuild';

export const ROOT = path.resolve(__dirname, '../..');
const CACHE = path.join(ROOT, 'node_modules/.cache/deckle-hermes');

const isOurs = (file: string) => !file.includes('node_modules');

function compile(file: string): string {
  const source = readFileSync(file, 'utf8');
  const options = {
    filename: file,
    cwd: ROOT,
    babelrc: false,
    configFile: false,
    sourceType: 'unambiguous' as const,
    compact: false,
    // The app's own profile keeps classes, which Hermes 0.12 cannot parse.
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0' }]],
    // As under Metro, our modules reach each other through their exports: a hot loop pays for it.
    caller: { name: 'metro', platform: 'android', isDev: false, supportsStaticESM: !isOurs(file) },
  };
  const key = createHash('sha1').update(JSON.stringify([presetVersion, options, source]));
  const cached = path.join(CACHE, key.digest('hex'));
  if (existsSync(cached)) return readFileSync(cached, 'utf8');

  const code = transformSync(source, options)?.code ?? '';
  const draft = path.join(CACHE, randomUUID());
  mkdirSync(CACHE, { recursive: true });
  writeFileSync(draft, code);
  renameSync(draft, cached);
  return code;
}

/** A package may swap its own files in a `react-native` map, of which esbuild knows nothing. */
function swapForReactNative(file: string): string | undefined {
  const folder = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/.exec(file)?.[0];
  if (!folder) return undefined;
  const swaps = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'))['react-native'];
  const swap = swaps?.[`.${file.slice(folder.length).replaceAll(path.sep, '/')}`];
  return swap ? path.join(folder, swap) : undefined;
}

/** Compiles each file as Metro would, which leaves esbuild only the linking. */
export const babelPlugin: Plugin = {
  name: 'babel-preset-expo',
  setup(build) {
    build.onLoad({ filter: /\.[cm]?[jt]sx?$/ }, (file) => ({ contents: compile(file.path) }));

    build.onResolve({ filter: /^\./ }, ({ path: name, resolveDir }) => {
      const swap = swapForReactNative(path.join(resolveDir, name));
      return swap ? { path: swap } : undefined;
    });

    // Our imports have become `require` calls, but must still get a package's `import` build.
    build.onResolve({ filter: /^[@a-z]/ }, ({ path: name, importer, kind, resolveDir }) =>
      kind === 'require-call' && isOurs(importer) && !name.startsWith('@babel/runtime')
        ? build.resolve(name, { kind: 'import-statement', importer, resolveDir })
        : undefined,
    );
  },
};

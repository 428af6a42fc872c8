import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';
import { afterAll, expect, test } from 'vitest';

import { runOnHermes } from '../../../dev/hermes/runOnHermes';
import { ROOT } from '../expo';

const scratch = mkdtempSync(path.join(tmpdir(), 'deckle-packages-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const NATIVE = /^(@?expo|@?react-native)\b/;

/** Such a package cannot load without a phone. */
function needsReactNative(project: string, specifier: string): boolean {
  const [name] = /^(@[^/]+\/)?[^/]+/.exec(specifier) ?? [specifier];
  const manifest = readFileSync(path.join(project, 'node_modules', name, 'package.json'), 'utf8');
  const peers = Object.keys(JSON.parse(manifest).peerDependencies ?? {});
  return [name, ...peers].some((needed) => NATIVE.test(needed));
}

async function purePackagesIn(project: string, sources: string[]): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: project,
    entryPoints: sources,
    bundle: true,
    external: ['*'],
    metafile: true,
    write: false,
    outdir: scratch,
  });
  const specifiers = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.map((item) => item.path))
    .filter((specifier) => !/^(\.|@\/)/.test(specifier));
  return [...new Set(specifiers)].filter((specifier) => !needsReactNative(project, specifier));
}

function writeLoadingCases(name: string, specifiers: string[]): string {
  const cases = specifiers.map(
    (item) => `'${item}': async () => Object.keys(await import('${item}'))`,
  );
  const caseFile = path.join(scratch, name);
  writeFileSync(caseFile, `export const cases = { ${cases.join(',\n')} };`);
  return caseFile;
}

test('every pure package that the app imports loads on Hermes', async () => {
  const packages = await purePackagesIn(ROOT, ['index.ts', 'app/**/*.ts*', 'src/**/*.ts*']);
  expect(packages).toEqual(expect.arrayContaining(['@exodus/bytes/encoding.js', 'zustand']));

  const results = await runOnHermes(writeLoadingCases('ours.ts', packages));
  for (const name of packages) expect(results[name].value, name).not.toEqual([]);
});

test('a new package joins by itself, and fails if it throws while loading', async () => {
  // fontkit makes this decoder as it loads.
  const folder = path.join(scratch, 'node_modules/font-reader');
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'package.json'), '{}');
  writeFileSync(path.join(folder, 'index.js'), `exports.decoder = new TextDecoder('ascii');`);
  writeFileSync(path.join(scratch, 'fonts.ts'), `export const load = () => import('font-reader');`);

  const caseFile = writeLoadingCases('new.ts', await purePackagesIn(scratch, ['fonts.ts']));
  await expect(runOnHermes(caseFile, {}, { hasPolyfills: false })).rejects.toThrow(
    'Unknown encoding: ascii',
  );
  expect((await runOnHermes(caseFile))['font-reader'].value).toContain('decoder');
});

import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { SHIPPED_FILE } from '../../licences/collect';
import { dependencies, main } from '../../package.json';
import { buildBundle } from './bundle/releaseBundle';

const PACKAGE_FOLDER = /^\/node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)\//;

test('the licences screen lists what a release holds (to update it: npm run licences)', async () => {
  const scratch = mkdtempSync(path.join(tmpdir(), 'deckle-licences-'));
  onTestFinished(() => rmSync(scratch, { recursive: true }));
  const { sources } = await buildBundle(main, scratch);
  const reviewed = readFileSync(path.join(__dirname, 'native/reviewed.json'), 'utf8');

  const folders = new Set([
    ...sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[1] ?? []),
    // `android` is the app's own project.
    ...Object.keys(JSON.parse(reviewed)).filter((name) => name !== 'android'),
    // PDFium and the fallback fonts are copied in, and not imported.
    ...Object.keys(dependencies),
  ]);
  await expect(`${JSON.stringify([...folders].sort(), null, 2)}\n`).toMatchFileSnapshot(
    SHIPPED_FILE,
  );
});

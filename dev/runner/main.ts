// Runs the engine as one bundle, as the app does. File by file, tsx starts slower, and adds a step
// to each closure that is made and to each call between files, which is a sixth of a conversion.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';

import { buildSync } from 'esbuild';

const { outputFiles } = buildSync({
  entryPoints: [fileURLToPath(new URL('commandLine.ts', import.meta.url))],
  bundle: true,
  write: false,
  platform: 'node',
  packages: 'external',
  supported: { 'dynamic-import': false },
  // The stand-ins use it only to find packages.
  define: { 'import.meta.url': JSON.stringify(import.meta.url) },
});

compileFunction(outputFiles[0].text, ['require'], { filename: 'engine' })(
  createRequire(import.meta.url),
);

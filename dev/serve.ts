import { spawn } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { buildPdfHost } from '../pdf-host/build';
import { DEV_PORT } from './address';
import { gatherLanguages } from './standins/node/recogniser';
import { LANGUAGES } from './standins/tesseract';

const { resolve } = createRequire(import.meta.url);
const DEV = dirname(fileURLToPath(import.meta.url));
const GENERATED = join(DEV, 'public', 'generated');

const TESSERACT_SCRIPTS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
];

// Offline alone would still download React Native DevTools; headless stops that.
const NO_OUTSIDE_REQUESTS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function copyTesseract(folder: string) {
  for (const script of TESSERACT_SCRIPTS) await cp(resolve(script), join(folder, basename(script)));
  await gatherLanguages(Object.values(LANGUAGES).flat(), folder);
}

async function serve() {
  await rm(GENERATED, { recursive: true, force: true });
  await cp(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), join(GENERATED, 'canvaskit.wasm'));
  await cp(join(DEV, 'samples', 'files'), join(GENERATED, 'samples'), { recursive: true });
  await copyTesseract(join(GENERATED, 'tesseract'));
  await buildPdfHost(join(GENERATED, 'pdf-host'));

  const options = ['--localhost', '--port', DEV_PORT, ...process.argv.slice(2)];
  const command = [resolve('expo/bin/cli'), 'start', DEV, ...options];
  const env = { ...process.env, ...NO_OUTSIDE_REQUESTS };
  const expo = spawn(process.execPath, command, { env, stdio: 'inherit' });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('SIGTERM', () => expo.kill());
}

void serve();

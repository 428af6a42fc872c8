import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { build } from 'esbuild';

import { FACES, fileOfFace } from '../src/domain/ports/fonts';
import { packagedFileOf } from './fonts/packagedFaces';

// The first WebView whose Content-Security-Policy can allow WebAssembly without allowing `eval`.
const OLDEST_WEBVIEW = 'chrome97';

/** Writes index.html, page.js, worker.js, pdfium.wasm and fonts/: all that the host loads. */
export async function buildPdfHost(outDir: string): Promise<void> {
  const locate = createRequire(__filename).resolve;
  await mkdir(join(outDir, 'fonts'), { recursive: true });
  await Promise.all([
    copyFile(join(__dirname, 'index.html'), join(outDir, 'index.html')),
    copyFile(locate('@embedpdf/pdfium/pdfium.wasm'), join(outDir, 'pdfium.wasm')),
    ...FACES.map((face) => copyFile(locate(packagedFileOf(face)), join(outDir, fileOfFace(face)))),
    build({
      absWorkingDir: __dirname,
      entryPoints: ['page.ts', 'worker.ts'],
      outdir: resolve(outDir),
      bundle: true,
      minify: true,
      // A page at a `file:` address cannot load modules.
      format: 'iife',
      target: OLDEST_WEBVIEW,
      define: { 'import.meta.url': 'undefined' },
    }),
  ]);
}

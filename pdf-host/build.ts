import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { build } from 'esbuild';

// The first WebView whose Content-Security-Policy can allow WebAssembly without allowing `eval`.
const OLDEST_WEBVIEW = 'chrome97';

/** Writes index.html, page.js, worker.js and pdfium.wasm, which is all that the host loads. */
export async function buildPdfHost(outDir: string): Promise<void> {
  const wasmPath = createRequire(__filename).resolve('@embedpdf/pdfium/pdfium.wasm');
  await mkdir(outDir, { recursive: true });
  await Promise.all([
    copyFile(join(__dirname, 'index.html'), join(outDir, 'index.html')),
    copyFile(wasmPath, join(outDir, 'pdfium.wasm')),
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

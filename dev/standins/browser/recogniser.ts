import type { Files } from '@/domain/ports/files';

import { createTesseractRecogniser, onFirstUse, startTesseract } from '../tesseract';

/** Each place is given, as tesseract.js would otherwise fetch that part from the internet. */
export function createServedRecogniser(files: Files) {
  const folder = `${location.origin}/generated/tesseract`;
  const places = {
    workerPath: `${folder}/worker.min.js`,
    corePath: `${folder}/tesseract-core-simd-lstm.wasm.js`,
    langPath: folder,
    workerBlobURL: false,
  };
  return createTesseractRecogniser(
    files,
    onFirstUse((languages) => startTesseract(languages, places)),
  );
}

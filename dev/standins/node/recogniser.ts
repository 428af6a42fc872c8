import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Files } from '@/domain/ports/files';
import type { TextRecogniser } from '@/domain/ports/recogniser';

import { createTesseractRecogniser, onFirstUse, startTesseract } from '../tesseract';

const { resolve } = createRequire(import.meta.url);

/** Tesseract reads all its languages from one folder, and npm has each in a package of its own. */
export async function gatherLanguages(languages: string[], folder: string) {
  for (const language of new Set(languages)) {
    const file = `${language}.traineddata.gz`;
    await fs.cp(
      resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${file}`),
      join(folder, file),
    );
  }
}

const workerFor = onFirstUse(async (languages) => {
  const langPath = await fs.mkdtemp(join(tmpdir(), 'deckle-languages-'));
  await gatherLanguages(languages, langPath);
  // An idle worker must not keep the process from ending.
  process.once('worker', (thread) => thread.once('message', () => thread.unref()));
  return startTesseract(languages, { langPath }).finally(() =>
    fs.rm(langPath, { recursive: true }),
  );
});

export function createNodeRecogniser(files: Files): TextRecogniser {
  const { recognise } = createTesseractRecogniser(files, workerFor);
  return {
    recognise(picture, script) {
      const keepAlive = setInterval(() => {}, 60_000);
      return recognise(picture, script).finally(() => clearInterval(keepAlive));
    },
  };
}

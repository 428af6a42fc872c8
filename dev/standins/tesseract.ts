import type { Line, PSM, Worker, WorkerOptions } from 'tesseract.js';

import type { Files } from '@/domain/ports/files';
import type { Script, TextRecogniser } from '@/domain/ports/recogniser';

import { findRuledRows, runsDown, toLine, worthOf } from './tesseractLines';

/** The names of the `@tesseract.js-data` packages. */
export const LANGUAGES: Record<Script, string[]> = {
  latin: ['eng'],
  chinese: ['chi_sim', 'eng'],
  devanagari: ['hin', 'eng'],
  japanese: ['jpn', 'eng'],
  korean: ['kor', 'eng'],
};

// In characters that Tesseract is sure of.
const RECEIPT = { least: 80, most: 800 };
const LEAST_GAIN = 1.05;

const loadTesseract = async () => (await import('tesseract.js')).default;

export async function startTesseract(languages: string[], places: Partial<WorkerOptions>) {
  const { createWorker, OEM } = await loadTesseract();
  // A failed call rejects. Without a handler it would also throw where nothing can catch it.
  const options = { ...places, cacheMethod: 'none', errorHandler: () => {} };
  const worker = await createWorker(languages, OEM.LSTM_ONLY, options);
  await worker.setParameters({
    preserve_interword_spaces: '1',
    user_defined_dpi: '300',
  });
  return worker;
}

async function readLines(worker: Worker, picture: Uint8Array, layout: keyof typeof PSM) {
  const options = { rotateAuto: false, tessedit_pageseg_mode: (await loadTesseract()).PSM[layout] };
  // With `debug`, its remarks come back with the result, and stay off the console.
  const wanted = { text: false, blocks: true, debug: true };
  const { data } = await worker.recognize(picture as Buffer, options, wanted);
  return (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
}

/** Tesseract takes a till's column of prices for a picture, or for lines that run down the page. */
function mayLackFigures(lines: Line[]): boolean {
  const [worth, falling] = [worthOf(lines), lines.filter(runsDown)];
  if (worthOf(falling) > worth / 2) return false;
  return falling.length > 0 || (worth >= RECEIPT.least && worth <= RECEIPT.most);
}

const betterOf = (first: Line[], second: Line[]) =>
  worthOf(second) > worthOf(first) * LEAST_GAIN ? second : first;

async function readPage(worker: Worker, picture: Uint8Array): Promise<Line[]> {
  const lines = await readLines(worker, picture, 'AUTO');
  if (mayLackFigures(lines))
    return betterOf(lines, await readLines(worker, picture, 'SINGLE_COLUMN'));
  const isInTable = findRuledRows(lines);
  if (!isInTable) return lines;
  // The whole page again: asked for a rectangle, Tesseract reads the wrong part of the picture.
  const rows = (await readLines(worker, picture, 'SINGLE_BLOCK')).filter(isInTable);
  return [...lines.filter((line) => !isInTable(line)), ...betterOf(lines.filter(isInTable), rows)];
}

export function createTesseractRecogniser(
  files: Files,
  workerFor: (script: Script) => Promise<Worker>,
): TextRecogniser {
  return {
    async recognise(path, script) {
      const [picture, worker] = await Promise.all([files.read(path), workerFor(script)]);
      return (await readPage(worker, picture)).flatMap(toLine);
    },
  };
}

/** Starts a worker for each script, and keeps it. */
export function onFirstUse(start: (languages: string[]) => Promise<Worker>) {
  const workers = new Map<Script, Promise<Worker>>();
  return (script: Script) => {
    const worker = workers.get(script) ?? start(LANGUAGES[script]);
    workers.set(script, worker);
    return worker;
  };
}

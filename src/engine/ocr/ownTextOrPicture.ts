import type { PageSize } from '@/domain/geometry';
import type { ReadWord } from '@/domain/ocr';
import type { PageRegion } from '@/domain/openPdf';
import { type PageText, type TextPoint, type TextRun, turnPoint } from '@/domain/pageText';

import { runAlike } from './layout/arrange';

// Scanners often store a page as strips or layers, so the pictures' share is found by sampling.
const SAMPLES_A_SIDE = 20;
// The lines of a printed page take a third of it, and a footer or a stamp a hundredth.
const LEAST_COVER = 0.08;
// A watermark covers no more text than a line of this share of the page's length does.
const TALLEST_LINE = 1 / 50;
const MOST_HEIGHT_RATIO = 3;

const spanOf = ({ edgesPt }: TextRun) =>
  [edgesPt[0], edgesPt[edgesPt.length - 1]].sort((a, b) => a - b);

const isOn = (pictures: PageRegion[], { xPt, yPt }: TextPoint) =>
  pictures.some(
    ({ leftPt, topPt, widthPt, heightPt }) =>
      xPt >= leftPt && xPt <= leftPt + widthPt && yPt >= topPt && yPt <= topPt + heightPt,
  );

function shareOf(pictures: PageRegion[], page: PageSize): number {
  if (pictures.length === 0) return 0;
  const samples = Array.from({ length: SAMPLES_A_SIDE ** 2 }, (_, index) => ({
    xPt: (((index % SAMPLES_A_SIDE) + 0.5) * page.widthPt) / SAMPLES_A_SIDE,
    yPt: ((Math.floor(index / SAMPLES_A_SIDE) + 0.5) * page.heightPt) / SAMPLES_A_SIDE,
  }));
  return samples.filter((point) => isOn(pictures, point)).length / samples.length;
}

/** The first half of `isScanned`, which needs no places of words. */
export const mayBeScanned = (page: PageSize, pictures: PageRegion[], ownText: string) =>
  ownText === '' || shareOf(pictures, page) > 0.5;

/**
 * The one rule by which a page is recognised: it has no text of its own, or pictures cover most of
 * it and its own text does not cover them.
 */
export function isScanned(
  page: PageSize,
  pictures: PageRegion[],
  { text, runs }: PageText,
): boolean {
  if (!mayBeScanned(page, pictures, text)) return false;
  const tallestPt = Math.max(page.widthPt, page.heightPt) * TALLEST_LINE;
  let textArea = 0;
  for (const run of runs) {
    const [leftPt, rightPt] = spanOf(run);
    const middle = { xPt: (leftPt + rightPt) / 2, yPt: (run.topPt + run.bottomPt) / 2 };
    if (!isOn(pictures, turnPoint(middle, run.angleDeg))) continue;
    textArea += (rightPt - leftPt) * Math.min(tallestPt, run.bottomPt - run.topPt);
  }
  return textArea <= LEAST_COVER * shareOf(pictures, page) * page.widthPt * page.heightPt;
}

function spells(run: TextRun, word: ReadWord): boolean {
  if (!runAlike(run.angleDeg, word.angleDeg)) return false;
  if (run.bottomPt - run.topPt > word.heightPt * MOST_HEIGHT_RATIO) return false;
  const half = turnPoint({ xPt: word.widthPt / 2, yPt: word.heightPt / 2 }, word.angleDeg);
  const middle = { xPt: word.leftPt + half.xPt, yPt: word.topPt + half.yPt };
  const { xPt, yPt } = turnPoint(middle, -run.angleDeg);
  if (yPt < run.topPt || yPt > run.bottomPt) return false;
  const [leftPt, rightPt] = spanOf(run);
  return xPt >= leftPt && xPt <= rightPt;
}

/** The recogniser sees the page's own text too, and its reading of that is dropped. */
export const withoutOwnText = (lines: ReadWord[][], { runs }: PageText): ReadWord[][] =>
  lines
    .map((words) => words.filter((word) => !runs.some((run) => spells(run, word))))
    .filter((words) => words.length > 0);

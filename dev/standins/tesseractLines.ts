import type { Bbox, Line } from 'tesseract.js';

import { type PixelPoint, type RecognisedLine, uprightQuad } from '@/domain/ports/recogniser';
import { median } from '@/engine/ocr/layout/pieces';

// Tesseract finds letters in anything. The port has no confidence, so its guesses are dropped here.
const SURE_LINE = 55;
const SURE_WORD = 70;
const CLEAN_LINE = 85;
// In heights of the page's usual line.
const SWOLLEN_LINE = 1.6;

export const runsDown = ({ baseline: { x0, y0, x1, y1 } }: Line) =>
  Math.abs(y1 - y0) > Math.abs(x1 - x0);

/** How many characters it is sure of. */
export const worthOf = (lines: Line[]) =>
  lines
    .flatMap(({ words }) => words)
    .reduce((sum, { text, confidence }) => sum + (confidence >= SURE_WORD ? text.length : 0), 0);

const around = (a: Bbox, b: Bbox): Bbox => ({
  x0: Math.min(a.x0, b.x0),
  y0: Math.min(a.y0, b.y0),
  x1: Math.max(a.x1, b.x1),
  y1: Math.max(a.y1, b.y1),
});

const heightOf = ({ bbox }: Line) => bbox.y1 - bbox.y0;

/** The wavy rules of a photographed table are taken for part of its lines, which swell and read badly. */
export function findRuledRows(lines: Line[]): ((line: Line) => boolean) | null {
  const long = lines.filter((line) => line.words.length > 3 && !runsDown(line));
  const usual = median(long.map(heightOf));
  const swollen = long.filter((line) => heightOf(line) > usual * SWOLLEN_LINE);
  if (swollen.length < 2 || swollen.every(({ confidence }) => confidence >= CLEAN_LINE))
    return null;
  const { y0, y1 } = swollen.map(({ bbox }) => bbox).reduce(around);
  return ({ bbox }) => bbox.y0 + bbox.y1 > 2 * y0 && bbox.y0 + bbox.y1 < 2 * y1;
}

/** Tesseract cuts Korean into syllables, and only the line's text shows where the spaces are. */
function wordsOf({ words, text, confidence }: Line): RecognisedLine['words'] {
  const joined: Pick<Line, 'text' | 'bbox' | 'confidence'>[] = [];
  let end = 0;
  for (const word of words) {
    const start = text.indexOf(word.text, end);
    const last = start === end ? joined.pop() : undefined;
    joined.push(
      last ? { ...word, text: last.text + word.text, bbox: around(last.bbox, word.bbox) } : word,
    );
    end = start + word.text.length;
  }
  return joined
    .filter((word) => confidence >= SURE_LINE || word.confidence >= SURE_WORD)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({ text, quad: uprightQuad(x0, y0, x1, y1) }));
}

/** Its boxes are all upright, so a line's slant comes from its baseline. */
export function toLine(line: Line): RecognisedLine[] {
  const words = wordsOf(line);
  if (words.length === 0) return [];
  const { x0, y0, x1, y1 } = line.baseline;
  const angle = Math.atan2(y1 - y0, x1 - x0);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const pointAt = (along: number, down: number): PixelPoint => [
    x0 + along * cos - down * sin,
    y0 + along * sin + down * cos,
  ];
  const corners = words.flatMap(({ quad }) => quad.map(([x, y]) => [x - x0, y - y0]));
  const alongs = corners.map(([x, y]) => x * cos + y * sin);
  const [start, end] = [Math.min(...alongs), Math.max(...alongs)];
  const { descenders: foot, rowHeight } = line.rowAttributes;
  const top = Math.max(foot - rowHeight, Math.min(...corners.map(([x, y]) => y * cos - x * sin)));
  return [
    {
      words,
      quad: [pointAt(start, top), pointAt(end, top), pointAt(end, foot), pointAt(start, foot)],
    },
  ];
}

import type { ReadWord } from '@/domain/ocr';
import { turnPoint } from '@/domain/pageText';
import { type RecognisedLine, uprightQuad } from '@/domain/ports/recogniser';
import { placeWords } from '@/engine/ocr/placeWords';

export const LETTER_PT = 5;
export const LINE_PT = 10;
const PITCH_PT = 13;

/** Lines one under another, as a recogniser gives them. An empty one is left out. */
export const printed = (left: number, top: number, ...texts: string[]): RecognisedLine[] =>
  texts.flatMap((text, row) => {
    const y = top + row * PITCH_PT;
    const quadOf = (start: number, end: number) =>
      uprightQuad(left + start * LETTER_PT, y, left + end * LETTER_PT, y + LINE_PT);
    const words = Array.from(text.matchAll(/[^ ]+/g), ({ 0: word, index }) => ({
      text: word,
      quad: quadOf(index, index + word.length),
    }));
    return text ? [{ words, quad: quadOf(text.search(/[^ ]/), text.length) }] : [];
  });

/** On a page of one point to the pixel, turned about its corner. */
export const placed = (lines: RecognisedLine[], angleDeg = 0): ReadWord[][] =>
  lines.map((line) => placeWords(line, ([xPt, yPt]) => turnPoint({ xPt, yPt }, angleDeg)));

/** Its columns break their paragraphs at the same height, and one sentence runs from one to the other. */
export const TWO_COLUMNS = [
  ...printed(330, 10, 'Harbour News'),
  ...printed(120, 50, 'The old quay reopens after the storm'),
  ...printed(
    40,
    80,
    'The quay was closed for most of',
    'the winter while divers exam-',
    'ined its piles.',
    '',
    'Work began in March, when the',
    'tides allowed a crane to stand on',
  ),
  ...printed(
    225,
    80,
    'the slipway for six hours a day',
    'without getting its wheels wet in',
    'the harbour.',
    '',
    'Boats may tie up again from next',
    'Monday.',
  ),
  ...printed(40, 200, 'Page 7'),
];

export const TWO_COLUMNS_TEXT = [
  'Harbour News',
  'The old quay reopens after the storm',
  'The quay was closed for most of the winter while divers examined its piles.',
  'Work began in March, when the tides allowed a crane to stand on the slipway for six hours a day without getting its wheels wet in the harbour.',
  'Boats may tie up again from next Monday.',
  'Page 7',
].join('\n\n');

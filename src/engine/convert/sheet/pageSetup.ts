import type { Box } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';
import { clamp } from '@/utils/numbers';

import { pointsAttribute } from '../../office/drawingMl/units';
import {
  attribute,
  child,
  descend,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../office/xml/tree';
import { POINTS_PER_INCH } from '../../paperSizes';

export interface PageSetup extends PageSize {
  /** Inside the margins. */
  body: Box;
  /** From the top of the paper, and from its foot. */
  headerPt: number;
  footerPt: number;
  /** The largest allowed. It falls until the sheet takes no more pages than these. */
  percent: number;
  mostAcross: number;
  mostDown: number;
  isAcrossFirst: boolean;
  isCentredAcross: boolean;
  isCentredDown: boolean;
  hasGridlines: boolean;
  hasHeadings: boolean;
  firstPageNumber: number | undefined;
}

// Excel's own bounds.
export const LEAST_PERCENT = 10;
const MOST_PERCENT = 400;
const [LETTER, A4] = [1, 9];
// However wide the margins, this much of the paper is printed on.
const LEAST_BODY_SHARE = 0.1;

const inches = (...sides: number[]) => sides.map((side) => side * POINTS_PER_INCH);
const millimetres = (...sides: number[]) => inches(...sides.map((side) => side / 25.4));

/** By Windows' paper numbers. Rare envelopes and cards are printed on A4. */
const PAPERS: [numbers: number[], sidesPt: number[]][] = [
  [[A4, 10, 55], millimetres(210, 297)],
  [[LETTER, 2, 18], inches(8.5, 11)],
  [[3, 4, 17], inches(11, 17)],
  [[5], inches(8.5, 14)],
  [[6], inches(5.5, 8.5)],
  [[7], inches(7.25, 10.5)],
  [[8, 67], millimetres(297, 420)],
  [[11, 61], millimetres(148, 210)],
  [[12], millimetres(257, 364)],
  [[13, 62], millimetres(182, 257)],
  [[14, 41], inches(8.5, 13)],
  [[15], millimetres(215, 275)],
  [[16], inches(10, 14)],
  [[20], inches(4.125, 9.5)],
  [[24], inches(17, 22)],
  [[25], inches(22, 34)],
  [[26], inches(34, 44)],
  [[27], millimetres(110, 220)],
  [[28], millimetres(162, 229)],
  [[33, 42], millimetres(250, 353)],
  [[34], millimetres(176, 250)],
  [[66], millimetres(420, 594)],
  [[70], millimetres(105, 148)],
];

/** A sheet that was never set up for printing gets A4. One that was, and names no paper, means Letter. */
function paperOf(setup: XmlElement | undefined, isChart: boolean): PageSize {
  const number = numberAttribute(setup, 'paperSize') ?? (setup ? LETTER : A4);
  const own = ['paperWidth', 'paperHeight'].map((name) => pointsAttribute(setup, name) ?? 0);
  const [, listed] = PAPERS.find(([numbers]) => numbers.includes(number)) ?? PAPERS[0];
  const sides = own.every((side) => side >= POINTS_PER_INCH) ? own : listed;
  const [shortPt, longPt] = [Math.min(...sides), Math.max(...sides)];
  const way = attribute(setup, 'orientation');
  const isLandscape = isChart ? way !== 'portrait' : way === 'landscape';
  return isLandscape
    ? { widthPt: longPt, heightPt: shortPt }
    : { widthPt: shortPt, heightPt: longPt };
}

export function readPageSetup(sheet: XmlElement, isChart: boolean, fitsWidth: boolean): PageSetup {
  const [setup, margins, options] = ['pageSetup', 'pageMargins', 'printOptions'].map((tag) =>
    child(sheet, tag),
  );
  const paper = paperOf(setup, isChart);
  const marginOf = (side: string, usualInches: number, sidePt: number) =>
    clamp(
      (numberAttribute(margins, side) ?? usualInches) * POINTS_PER_INCH,
      0,
      sidePt * (1 - LEAST_BODY_SHARE),
    );
  const inside = (sidePt: number, takenPt: number) =>
    Math.max(sidePt * LEAST_BODY_SHARE, sidePt - takenPt);
  const [leftPt, rightPt] = ['left', 'right'].map((side) => marginOf(side, 0.75, paper.widthPt));
  const [topPt, bottomPt] = ['top', 'bottom'].map((side) => marginOf(side, 1, paper.heightPt));
  const isFitted = flagAttribute(descend(sheet, 'sheetPr', 'pageSetUpPr'), 'fitToPage');
  // Zero stands for any number of pages.
  const mostPages = (name: string) => (isFitted && (numberAttribute(setup, name) ?? 1)) || Infinity;
  const isOn = (name: string) => Boolean(flagAttribute(options, name));

  return {
    ...paper,
    body: {
      leftPt,
      topPt,
      widthPt: inside(paper.widthPt, leftPt + rightPt),
      heightPt: inside(paper.heightPt, topPt + bottomPt),
    },
    headerPt: marginOf('header', 0.5, paper.heightPt),
    footerPt: marginOf('footer', 0.5, paper.heightPt),
    percent: isFitted
      ? 100
      : clamp(Math.round(numberAttribute(setup, 'scale') || 100), LEAST_PERCENT, MOST_PERCENT),
    mostAcross: fitsWidth ? 1 : mostPages('fitToWidth'),
    mostDown: mostPages('fitToHeight'),
    isAcrossFirst: attribute(setup, 'pageOrder') === 'overThenDown',
    isCentredAcross: isOn('horizontalCentered'),
    isCentredDown: isOn('verticalCentered'),
    hasGridlines: isOn('gridLines'),
    hasHeadings: isOn('headings'),
    firstPageNumber: flagAttribute(setup, 'useFirstPageNumber')
      ? (numberAttribute(setup, 'firstPageNumber') ?? 1)
      : undefined,
  };
}

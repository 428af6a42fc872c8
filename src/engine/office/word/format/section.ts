import { clamp } from '@/utils/numbers';

import {
  attribute,
  child,
  children,
  flagAttribute,
  foreignAttribute,
  numberAttribute,
  type XmlElement,
} from '../../xml/tree';
import { type Borders, readBorders, type Sides, type ThemeLookup } from './paint';
import { isOn, lengthPt, numberOf, setStated, valueOf } from './values';

export interface Column {
  /** From the left margin. */
  leftPt: number;
  widthPt: number;
}

export interface NoteNumbering {
  format?: string;
  start?: number;
  /** `eachSect` or `eachPage`. */
  restart?: string;
}

/** Relationship ids, by `default`, `first` and `even`. One that is absent is the last section's. */
export type MarginParts = Record<string, string | undefined>;

export interface Section {
  /** `nextPage`, `continuous`, `nextColumn`, `oddPage` or `evenPage`. */
  start: string;
  widthPt: number;
  heightPt: number;
  /** With the gutter. */
  marginsPt: Sides<number>;
  /** The body then stays put however tall the header or footer is. */
  isTopFixed: boolean;
  isBottomFixed: boolean;
  headerDistancePt: number;
  footerDistancePt: number;
  headers: MarginParts;
  footers: MarginParts;
  hasTitlePage: boolean;
  /** In reading order. */
  columns: Column[];
  hasColumnRules: boolean;
  verticalAlign: string;
  firstPageNumber?: number;
  pageNumberFormat: string;
  borders: Borders;
  areBordersFromEdge: boolean;
  /** `allPages`, `firstPage` or `notFirstPage`. */
  borderedPages: string;
  /** Lines snap to this. 0 without a grid. */
  gridPitchPt: number;
  /** `restart` is `newPage`, `newSection` or `continuous`. */
  lineNumbers?: { step: number; start: number; distancePt: number; restart: string };
  footnote: NoteNumbering;
  endnote: NoteNumbering;
}

// Word's own limits.
const MOST_COLUMNS = 45;
const LEAST_TEXT_PT = 36;
const LETTER_PT = { width: 612, height: 792 };

export const readNoteNumbering = (properties: XmlElement | undefined): NoteNumbering =>
  setStated<NoteNumbering>(
    {},
    {
      format: valueOf(properties, 'numFmt'),
      start: numberOf(properties, 'numStart'),
      restart: valueOf(properties, 'numRestart'),
    },
  );

function readColumns(columns: XmlElement | undefined, textWidthPt: number): Column[] {
  const count = Math.round(clamp(numberAttribute(columns, 'num') ?? 1, 1, MOST_COLUMNS));
  const listed = children(columns, 'col');
  const isUneven = count > 1 && listed.length === count && !flagAttribute(columns, 'equalWidth');
  const evenGapPt = clamp(lengthPt(columns, 'space') ?? 36, 0, textWidthPt / count);
  const evenWidthPt = (textWidthPt - evenGapPt * (count - 1)) / count;
  let leftPt = 0;
  return Array.from({ length: count }, (_, index) => {
    const widthPt = Math.abs((isUneven && lengthPt(listed[index], 'w')) || evenWidthPt);
    const column = { leftPt, widthPt };
    leftPt += widthPt + (isUneven ? (lengthPt(listed[index], 'space') ?? 0) : evenGapPt);
    return column;
  });
}

/** Two margins, shrunk where they would leave no room for text. */
function fitMargins(onePt: number, otherPt: number, pagePt: number) {
  const scale = Math.min(1, Math.max(0, pagePt - LEAST_TEXT_PT) / (onePt + otherPt || 1));
  return [onePt * scale, otherPt * scale];
}

export function readSection(
  properties: XmlElement | undefined,
  theme: ThemeLookup,
  hasGutterAtTop = false,
): Section {
  const [size, margins, columns, numbers, borders, grid, lines] = [
    'pgSz',
    'pgMar',
    'cols',
    'pgNumType',
    'pgBorders',
    'docGrid',
    'lnNumType',
  ].map((tag) => child(properties, tag));
  const widthPt = Math.max(LEAST_TEXT_PT, lengthPt(size, 'w') || LETTER_PT.width);
  const heightPt = Math.max(LEAST_TEXT_PT, lengthPt(size, 'h') || LETTER_PT.height);
  const signedPt = (side: string) => lengthPt(margins, side) ?? 72;
  const gutterSide = hasGutterAtTop
    ? 'top'
    : isOn(child(properties, 'rtlGutter'))
      ? 'right'
      : 'left';
  const gutterPt = Math.abs(lengthPt(margins, 'gutter') ?? 0);
  const marginPt = (side: string) =>
    Math.abs(signedPt(side)) + (side === gutterSide ? gutterPt : 0);
  const [left, right] = fitMargins(marginPt('left'), marginPt('right'), widthPt);
  const [top, bottom] = fitMargins(marginPt('top'), marginPt('bottom'), heightPt);
  const allColumns = readColumns(columns, widthPt - left - right);
  const partsOf = (tag: string): MarginParts =>
    Object.fromEntries(
      children(properties, tag).map((one) => [
        attribute(one, 'type') ?? 'default',
        foreignAttribute(one, 'id'),
      ]),
    );
  const hasGrid = (attribute(grid, 'type') ?? 'default') !== 'default';
  return {
    start: valueOf(properties, 'type') ?? 'nextPage',
    widthPt,
    heightPt,
    marginsPt: { top, left, bottom, right },
    isTopFixed: signedPt('top') < 0,
    isBottomFixed: signedPt('bottom') < 0,
    headerDistancePt: lengthPt(margins, 'header') ?? 36,
    footerDistancePt: lengthPt(margins, 'footer') ?? 36,
    headers: partsOf('headerReference'),
    footers: partsOf('footerReference'),
    hasTitlePage: isOn(child(properties, 'titlePg')),
    columns: isOn(child(properties, 'bidi')) ? allColumns.reverse() : allColumns,
    hasColumnRules: flagAttribute(columns, 'sep') ?? false,
    verticalAlign: valueOf(properties, 'vAlign') ?? 'top',
    firstPageNumber: numberAttribute(numbers, 'start'),
    pageNumberFormat: attribute(numbers, 'fmt') ?? 'decimal',
    borders: readBorders(borders, theme),
    areBordersFromEdge: attribute(borders, 'offsetFrom') === 'page',
    borderedPages: attribute(borders, 'display') ?? 'allPages',
    gridPitchPt: hasGrid ? Math.max(0, lengthPt(grid, 'linePitch') ?? 0) : 0,
    lineNumbers: lines && {
      step: numberAttribute(lines, 'countBy') ?? 0,
      start: numberAttribute(lines, 'start') ?? 0,
      distancePt: lengthPt(lines, 'distance') || 18,
      restart: attribute(lines, 'restart') ?? 'newPage',
    },
    footnote: readNoteNumbering(child(properties, 'footnotePr')),
    endnote: readNoteNumbering(child(properties, 'endnotePr')),
  };
}

import { rangeName } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';

import { rewrite, withAttributes } from '../../xml/build';
import { attribute, child, children, foreignName, textOf, type XmlElement } from '../../xml/tree';
import type { Book } from '../book/book';
import { rangesOfRule } from '../book/layout';
import { copiedPieces, joinPieces, type Piece, splitFormula } from '../formula/pieces';
import { spanOf } from '../formula/references';
import {
  linesOf,
  movedPiece,
  movedRange,
  movedText,
  pointsAt,
  type Shift,
  withLines,
} from './shift';
import { withChangedAttributes, withChangedText } from './xmlChanges';

type Formulas = (readonly Piece[])[];

/** Cells whose formulas are still copies of each other. Those are written for its first range. */
interface Variant {
  ranges: CellRange[];
  formulas: Formulas;
}

const FORMULA_TAGS = ['formula', 'formula1', 'formula2', 'f'];

const holdersIn = (element: XmlElement): XmlElement[] =>
  children(element).flatMap((one) =>
    FORMULA_TAGS.includes(one.tag) && children(one).length === 0 ? one : holdersIn(one),
  );

const copiedAll = (formulas: Formulas, from: CellRange, to: CellRange) =>
  formulas.map((pieces) => copiedPieces(pieces, to.top - from.top, to.left - from.left));

/** The lines at which a rule's cells, or the cells that they look at, start to move differently. */
function cutsOf(book: Book, shift: Shift, sheet: number, formulas: Formulas, origin: CellRange) {
  const reaches = sheet === shift.sheet ? [0] : [];
  for (const { reference } of formulas.flat()) {
    if (!reference || !pointsAt(book, shift, reference, sheet)) continue;
    const { isTopFixed, isBottomFixed, isLeftFixed, isRightFixed } = reference;
    const areFixed = shift.isRows ? [isTopFixed, isBottomFixed] : [isLeftFixed, isRightFixed];
    const lines = linesOf(shift, reference).filter((_, at) => !areFixed[at]);
    reaches.push(...lines.map((line) => line - linesOf(shift, origin)[0]));
  }
  const size = shift.lastLine + 1;
  const cuts = reaches.flatMap((reach) =>
    [shift.at, shift.end].map((line) => (line - reach + size) % size),
  );
  return [...new Set(cuts)].sort((one, other) => one - other);
}

function bandsOf(shift: Shift, range: CellRange, cuts: number[]): CellRange[] {
  const [first, last] = linesOf(shift, range);
  const starts = [first, ...cuts.filter((cut) => cut > first && cut <= last)];
  return starts.map((start, at) =>
    withLines(shift, range, start, (starts[at + 1] ?? last + 1) - 1),
  );
}

/** New lines take the rules of the line before them. */
function grown(shift: Shift, range: CellRange): CellRange {
  const [first, last] = linesOf(shift, range);
  if (shift.distance < 0 || last !== shift.at - 1) return range;
  return withLines(shift, range, first, Math.min(last + shift.distance, shift.lastLine));
}

function addBand(shift: Shift, ranges: CellRange[], band: CellRange) {
  const previous = ranges[ranges.length - 1];
  const [[first, last], [start, end]] = [linesOf(shift, previous), linesOf(shift, band)];
  const isInLine = rangeName(withLines(shift, previous, start, end)) === rangeName(band);
  if (isInLine && start === last + 1)
    ranges[ranges.length - 1] = withLines(shift, band, first, end);
  else ranges.push(band);
}

function variantsOf(book: Book, shift: Shift, sheet: number, { ranges, formulas }: Variant) {
  const origin = spanOf(ranges);
  const cuts = cutsOf(book, shift, sheet, formulas, origin);
  const variants = new Map<string, Variant>();
  let isChanged = false;
  for (const band of ranges.flatMap((range) => bandsOf(shift, range, cuts))) {
    const kept = sheet === shift.sheet ? movedRange(shift, band) : band;
    const place = kept && sheet === shift.sheet ? grown(shift, kept) : kept;
    const old = copiedAll(formulas, origin, band);
    const moved = old.map((pieces) => pieces.map((piece) => movedPiece(book, shift, piece, sheet)));
    isChanged ||= place !== band || joinPieces(moved.flat()) !== joinPieces(old.flat());
    if (!place) continue;
    const key = copiedAll(moved, place, origin).map(joinPieces).join('\n');
    const known = variants.get(key);
    if (known) addBand(shift, known.ranges, place);
    else variants.set(key, { ranges: [place], formulas: moved });
  }
  return isChanged ? [...variants.values()] : undefined;
}

/** A copy may not repeat the ids by which Excel tells rules apart. */
function withoutIds(rule: XmlElement): XmlElement {
  const bare = rewrite(rule, (one) =>
    one.tag === 'cfRule' ? withAttributes(one, { id: undefined }) : one,
  );
  return withAttributes(bare, { [foreignName(rule, 'uid') ?? 'uid']: undefined });
}

/**
 * Moves a conditional format or a validation. It is split where its cells no longer look at the same
 * neighbours, as when a row is added between a cell and the one that it is compared with.
 */
export function moveRule(book: Book, shift: Shift, sheet: number, old: XmlElement): XmlElement[] {
  const rule = rewrite(old, (one) => {
    const limit = one.tag === 'cfvo' ? attribute(one, 'val') : undefined;
    return limit ? withChangedAttributes(one, { val: movedText(book, shift, limit, sheet) }) : one;
  });
  const list = child(rule, 'sqref');
  const ranges = rangesOfRule(rule);
  const holders = holdersIn(rule);
  const formulas = holders.map((holder) => splitFormula(textOf(holder)));
  const variants = ranges.length > 0 && variantsOf(book, shift, sheet, { ranges, formulas });
  if (!variants) return [rule];

  return variants.map((variant, index) => {
    const texts = copiedAll(variant.formulas, variant.ranges[0], spanOf(variant.ranges));
    const sqref = variant.ranges.map(rangeName).join(' ');
    const moved = rewrite(list ? rule : withChangedAttributes(rule, { sqref }), (one) => {
      if (one === list) return withChangedText(one, () => sqref);
      const at = holders.indexOf(one);
      return at < 0 ? one : withChangedText(one, () => joinPieces(texts[at]));
    });
    return index === 0 ? moved : withoutIds(moved);
  });
}

import { parseRange, rangeName } from '@/domain/cellNames';
import type { CellRange } from '@/domain/sheet';

export interface Stretch {
  start: number;
  end: number;
}

/** What stands in the formula bar. */
export interface Entry {
  text: string;
  caret: Stretch;
  /** The reference that a tap has just put in, and that the next tap replaces. */
  pointed: Stretch | null;
}

export const FUNCTION_KEYS = ['SUM', 'AVERAGE', 'MIN', 'MAX'] as const;

const QUOTED = /"[^"]*"?/g;
const ENDS_IN_OPERATOR = /[=+\-*/^&(,;:<>]\s*$/;
const REFERENCE =
  /(?:('(?:[^']|'')+'|[^\s=+\-*/^&(),;:<>!']+)!)?\$?\b([A-Z]{1,3}\$?\d+(?::\$?[A-Z]{1,3}\$?\d+)?)(?![\w(!])/gi;

const caretAt = (at: number) => ({ start: at, end: at });
const isFormula = (text: string) => text.startsWith('=');

export const entryOf = (text: string, isSelected = false): Entry => ({
  text,
  caret: { start: isSelected ? 0 : text.length, end: text.length },
  pointed: null,
});

function put({ text }: Entry, { start, end }: Stretch, before: string, after = ''): Entry {
  const written = text.slice(0, start) + before + after + text.slice(end);
  return { text: written, caret: caretAt(start + before.length), pointed: null };
}

/** "=" goes before a figure: at its end, it would only make text of it. */
export function withSign(entry: Entry, sign: string): Entry {
  const { text, caret } = entry;
  const beginsFormula = sign === '=' && caret.start === caret.end && /^[-\d.]+$/.test(text);
  return beginsFormula ? entryOf(`=${text}`) : put(entry, caret, sign);
}

/** Leaves the caret between the brackets. Outside a formula, it starts one. */
export function withFunction(entry: Entry, name: string): Entry {
  const formula = isFormula(entry.text) && entry.caret.start > 0 ? entry : entryOf('=');
  return put(formula, formula.caret, `${name}(`, ')');
}

// Android reports the caret in several places while it sets a text, so only where it rests counts.
const stillPointed = ({ pointed, caret }: Entry) => (pointed?.end === caret.start ? pointed : null);

export function takesReference(entry: Entry): boolean {
  const { text, caret } = entry;
  const before = text.slice(0, caret.start).replace(QUOTED, '"');
  const isFree = !/^[\w$'"]/.test(text.slice(caret.end));
  return (
    isFormula(text) && (stillPointed(entry) !== null || (ENDS_IN_OPERATOR.test(before) && isFree))
  );
}

/** A name that could be read as a cell, or as more than one word, needs quotes. */
function prefixOf(sheetName: string): string {
  const isPlain = /^[a-z_]{4}\w*$/i.test(sheetName);
  return isPlain ? `${sheetName}!` : `'${sheetName.replace(/'/g, "''")}'!`;
}

export function withReference(entry: Entry, range: CellRange, otherSheet?: string): Entry {
  const reference = (otherSheet === undefined ? '' : prefixOf(otherSheet)) + rangeName(range);
  const place = stillPointed(entry) ?? entry.caret;
  return {
    ...put(entry, place, reference),
    pointed: { start: place.start, end: place.start + reference.length },
  };
}

/** The ranges of one sheet that a formula names, however unfinished it is. */
export function rangesIn(text: string, sheetName: string, isOwnSheet: boolean): CellRange[] {
  const found = isFormula(text) ? Array.from(text.replace(QUOTED, '').matchAll(REFERENCE)) : [];
  return found.flatMap(([, prefix, name]) => {
    const named = prefix?.replace(/^'|'$/g, '').replace(/''/g, "'").toLowerCase();
    const isHere = named === undefined ? isOwnSheet : named === sheetName.toLowerCase();
    return (isHere && parseRange(name)) || [];
  });
}

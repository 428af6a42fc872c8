import { rangeOfCell } from '@/domain/cellNames';
import type { CellPlace } from '@/domain/sheet';

import type { Book } from '../book/book';
import type { Content } from '../edit/contentAt';
import { refuse } from '../edit/refusals';
import { findFunction } from '../formula/functions/catalogue';
import { splitFormula } from '../formula/pieces';
import { treeOf } from '../formula/syntaxTree';
import { fileSpelling } from './fileSpelling';
import type { FormatFacts } from './formatFacts';
import { faultOfFormula } from './formulaFaults';
import { formatOfResult, worksOnRanges } from './formulaShape';
import { refuseComma } from './typedNumber';
import { plainSigns } from './typedValue';

const LONGEST_FORMULA = 8192;
// Text, a sheet's name, a table's column or an array: no sign inside one is the formula's own.
const ENCLOSED =
  /("(?:[^"]|"")*"|["“”„][^"“”]*["“”]|"[^]*|'(?:[^']|'')*'(?=!)|[‘’][^‘’]*[‘’](?=!)|\[(?:'.|[^[\]'])*\]|\{[^{}“”]*\})/;

/** Mends what a phone's keyboard and other countries' habits do to a formula. */
function tidy(typed: string): string {
  const stretches = typed.split(ENCLOSED).map((stretch, at) => {
    if (at % 2 === 0) return plainSigns(stretch).replace(/×/g, '*').replace(/÷/g, '/');
    if (/^[‘’]/.test(stretch)) return `'${stretch.slice(1, -1)}'`;
    return /^[“”„]|^".*[“”]$/.test(stretch) ? `"${stretch.slice(1, -1)}"` : stretch;
  });
  const bare = stretches.filter((_, at) => at % 2 === 0).join('"');
  // Where arguments are parted by semicolons, or there are none, a comma is the decimal mark.
  const hasDecimalCommas = bare.includes(';') || !/[\w.] *\(/.test(bare);
  const unclear = !bare.includes(';') && /(?:^|[^\w$.])([1-9]\d{0,2},\d{3})(?!\d)/.exec(bare);
  if (hasDecimalCommas && unclear) refuseComma(unclear[1]);
  const mended = stretches.map((stretch, at) =>
    at % 2 === 1
      ? stretch
      : (hasDecimalCommas ? stretch.replace(/(^|[^\w$])(\d+),(?=\d)/g, '$1$2.') : stretch)
          .replace(/;/g, ',')
          .replace(/\b([a-z][\w.]*) +\(/gi, (whole, name: string) =>
            findFunction(name.toUpperCase()) ? `${name}(` : whole,
          ),
  );
  const unclosed = bare.split('(').length - bare.split(')').length;
  return mended.join('').trim() + ')'.repeat(Math.max(unclosed, 0));
}

/** Throws `cannotEdit` with the cause, where Excel would not take the formula either. */
export function readFormula(
  book: Book,
  place: CellPlace,
  text: string,
  cell: FormatFacts,
  old: Content,
): Content {
  if (text.length > LONGEST_FORMULA) refuse(`A formula holds up to ${LONGEST_FORMULA} characters.`);
  const isBraced = text.trim().startsWith('{');
  const pieces = splitFormula(tidy(isBraced ? text.trim().slice(2, -1) : text.trim().slice(1)));
  refuse(
    pieces[0]?.value === '=' ? 'A formula starts with one = only.' : faultOfFormula(book, pieces),
  );

  const home = { sheet: place.sheet, ...rangeOfCell(place) };
  const content: Content = { formula: fileSpelling(book, pieces, home) };
  const tree = treeOf({ text: content.formula! });
  // An older formula that picks from ranges the values in line with its cell goes on doing so.
  const picksInLine =
    old.formula && !old.array && worksOnRanges(book, treeOf({ text: old.formula }), home);
  if (isBraced) content.array = 'fixed';
  else if (!picksInLine && worksOnRanges(book, tree, home)) content.array = old.array ?? 'spill';
  const format = cell.kind === 'general' && !content.array && formatOfResult(book, tree, home);
  return format ? { ...content, format } : content;
}

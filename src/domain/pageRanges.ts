/** Pages count from 1, and both ends are included. */
export interface PageRange {
  first: number;
  last: number;
}

export type ReadRanges = { ranges: PageRange[]; problem: null } | { ranges: null; problem: string };

const DASHES = /\s*(?:[-\u2010-\u2015\u2212~\u301c]+|\.{2,}|to)\s*/gi;
const SEPARATORS = /(?:[\s,;&\u060c\u3001]|and)+/i;
const INVISIBLE = /[\u200b-\u200f\ufeff]/g;
const RANGE = /^(\d+)(?:-(\d+))?$/;

function readOne(text: string, pageCount: number): PageRange | string {
  if (/^\d+-$/.test(text)) return `Add the last page after “${text}”.`;
  const match = RANGE.exec(text);
  if (!match) return `“${text}” is not a page or a range. Write them like 1-3, 5.`;
  const [first, last] = [Number(match[1]), Number(match[2] ?? match[1])];
  if (Math.min(first, last) < 1) return 'Pages count from 1.';
  if (Math.max(first, last) > pageCount) {
    return `“${text}” goes past the end. The last page is ${pageCount}.`;
  }
  return first > last ? `“${text}” runs backwards. Write ${last}-${first}.` : { first, last };
}

/** Ranges as people type them, such as "1-3,5" or "1 – 3; 5,". */
export function readRanges(typed: string, pageCount: number): ReadRanges {
  const tidied = typed.normalize('NFKC').replace(INVISIBLE, '').replace(DASHES, '-');
  const ranges: PageRange[] = [];
  for (const text of tidied.split(SEPARATORS).filter(Boolean)) {
    const range = readOne(text, pageCount);
    if (typeof range === 'string') return { ranges: null, problem: range };
    ranges.push(range);
  }
  if (ranges.length === 0) return { ranges: null, problem: 'Enter pages, such as 1-3, 5.' };
  return { ranges, problem: null };
}

export const everyPage = (pageCount: number): PageRange[] =>
  Array.from({ length: pageCount }, (_, index) => ({ first: index + 1, last: index + 1 }));

export const pageIndexesOf = ({ first, last }: PageRange) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first - 1 + offset);

export const writeRanges = (ranges: PageRange[]) =>
  ranges.map(({ first, last }) => (first === last ? `${first}` : `${first}-${last}`)).join(', ');

export const holdsPage = ({ first, last }: PageRange, page: number) =>
  first <= page && page <= last;

/** Takes a page out of every range that holds it, or else adds it, to a neighbouring range if any. */
export function togglePage(ranges: PageRange[], page: number): PageRange[] {
  if (ranges.some((range) => holdsPage(range, page))) {
    return ranges
      .flatMap((range) =>
        holdsPage(range, page)
          ? [
              { ...range, last: page - 1 },
              { ...range, first: page + 1 },
            ]
          : range,
      )
      .filter(({ first, last }) => first <= last);
  }
  const before = ranges.find(({ last }) => last === page - 1);
  const after = ranges.find(({ first }) => first === page + 1);
  const joined = { first: before?.first ?? page, last: after?.last ?? page };
  const others = ranges.filter((range) => range !== before && range !== after);
  const place = others.findIndex(({ first }) => first > page);
  others.splice(place < 0 ? others.length : place, 0, joined);
  return others;
}

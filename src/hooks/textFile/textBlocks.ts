import { findInText } from '@/engine/pageText/find';

// On Android a selection cannot leave its text view, so a text of a few pages stays in one.
const WHOLE = { characters: 16_000, lines: 400 };
// A few screens of text, which Android lays out without holding up a scroll.
const BLOCK = { characters: 4000, lines: 100 };

const LOW_SURROGATE = /[\udc00-\udfff]/;

/** As much of the text as fits both limits. */
function stretchAt(text: string, start: number, { characters, lines }: typeof BLOCK): string {
  const stretch = text.slice(start, start + characters);
  let end = 0;
  for (let count = 0; count < lines; count++) {
    end = stretch.indexOf('\n', end) + 1;
    if (end === 0) return stretch;
  }
  return stretch.slice(0, end);
}

function blockAt(text: string, start: number, limits: typeof BLOCK): string {
  const stretch = stretchAt(text, start, limits);
  const next = text.charAt(start + stretch.length);
  if (next === '') return stretch;
  const length =
    stretch.lastIndexOf('\n') + 1 ||
    stretch.lastIndexOf(' ') + 1 ||
    stretch.length - (LOW_SURROGATE.test(next) ? 1 : 0);
  return stretch.slice(0, length);
}

/** Cuts a text into the rows of a list: after a line where it can, else after a word. */
export function textBlocks(text: string, limits = BLOCK): string[] {
  if (stretchAt(text, 0, WHOLE) === text) return [text];
  const blocks: string[] = [];
  for (let start = 0; start < text.length; start += blocks[blocks.length - 1].length) {
    blocks.push(blockAt(text, start, limits));
  }
  return blocks;
}

/** The block in which a query's first match starts, cut around that match. */
export function findInBlocks(blocks: string[], query: string) {
  const range = findInText(blocks.join(''), query).at(0);
  if (!range) return null;
  let [index, start] = [0, range.start];
  while (start >= blocks[index].length) start -= blocks[index++].length;
  const [block, end] = [blocks[index], start + range.end - range.start];
  return {
    index,
    before: block.slice(0, start),
    match: block.slice(start, end),
    after: block.slice(end),
  };
}

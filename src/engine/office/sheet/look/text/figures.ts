import type { Typesetter } from '../../../../typeset/typesetter';
import { GENERAL } from '../../book/styles';
import type { CellLook } from '../styles/cellLook';
import type { WorkbookLook } from '../workbookLook';
import { type Block, scaled, setLine } from './block';
import { type Content, PADDING_PT } from './content';

// Our fonts are not Excel's to the pixel, and nobody can widen a column of a PDF. So a number is
// shrunk, for as long as it stays readable, before it gives way to Excel's ###.
const SMALLEST_SCALE = 0.5;

function repeatedIn(widthPt: number, content: Content, typesetter: Typesetter): Block {
  const count = Math.floor(widthPt / (typesetter.widthOf(content.text, content.style) || Infinity));
  return setLine(
    { ...content, spans: undefined, text: content.text.repeat(Math.max(0, count)) },
    typesetter,
  );
}

/** Stretches a line that has room to spare, by the format's `*` or by the alignment "Fill". */
export function setFilled(content: Content, widthPt: number, typesetter: Typesetter): Block {
  const { text, fill } = content;
  if (!fill) return repeatedIn(widthPt, content, typesetter);
  const [head, tail] = [text.slice(0, fill.at), text.slice(fill.at)].map((part) =>
    setLine({ ...content, text: part }, typesetter),
  );
  const gapPt = fill.character === ' ' ? 0 : widthPt - head.widthPt - tail.widthPt;
  const middle = repeatedIn(gapPt, { ...content, text: fill.character }, typesetter);
  return {
    widthPt,
    heightPt: head.heightPt,
    draw: (leftPt, topPt) => [
      ...head.draw(leftPt, topPt),
      ...middle.draw(leftPt + head.widthPt, topPt),
      ...tail.draw(leftPt + widthPt - tail.widthPt, topPt),
    ],
  };
}

/** General shows as many decimals as there is room for, but never so few that only 0 is left. */
function withFewerDecimals(value: number, content: Content, extraPt: number, book: WorkbookLook) {
  const [, whole = '', decimals = ''] = /(\d+)\.(\d+)/.exec(content.text) ?? [];
  const digits = (whole + decimals).replace(/^0+/, '').length;
  const tooMany = Math.ceil(extraPt / book.typesetter.widthOf('0', content.style));
  const kept = Math.max(2, digits - Math.min(decimals.length, tooMany));
  if (kept >= digits) return content;
  return { ...content, text: book.workbook.show(Number(value.toPrecision(kept)), GENERAL).text };
}

/** A number that is too long is never cut, as a part of it would read as another number. */
export function setSqueezed(
  value: number,
  content: Content,
  look: CellLook,
  widthPt: number,
  book: WorkbookLook,
): Block {
  const { typesetter } = book;
  const extraPt = typesetter.widthOf(content.text, content.style) - widthPt;
  const shown =
    look.format === GENERAL ? withFewerDecimals(value, content, extraPt, book) : content;
  const block = setLine(shown, typesetter);
  const scale = (widthPt + PADDING_PT) / block.widthPt;
  if (scale >= 1) return block;
  if (scale >= SMALLEST_SCALE) return scaled(block, scale);
  typesetter.notes.add('Numbers that are far too wide for their columns show as ###, as in Excel.');
  return repeatedIn(widthPt, { ...content, text: '#' }, typesetter);
}

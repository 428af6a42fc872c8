import type { Box, Drawn } from '@/domain/drawing';

import { rectPath } from '../../../../drawing/paths';
import { typefaceOf } from '../../../../fonts/families';
import type { Cell } from '../../model';
import type { SheetLook } from '../sheetLook';
import type { CellLook } from '../styles/cellLook';
import { type Block, scaled, setBlock, setLine } from '../text/block';
import { type Content, contentOf, indentOf, PADDING_PT } from '../text/content';
import { setFilled, setSqueezed } from '../text/figures';
import { PIXEL_PT } from '../text/fitRow';
import { centredAcross, maySpill, spillOf } from '../text/spill';
import type { WorkbookLook } from '../workbookLook';
import type { Dressed } from './dress';
import { type Frame, grown } from './frame';
import { iconSizeIn } from './icons';

const NOT_RECALCULATED = 'Not recalculated';
const STALE_NOTE = `Some results read “${NOT_RECALCULATED}”, as Deckle cannot work out their formulas. Excel will when it opens the workbook.`;
const SHARE_BEFORE = { left: 0, justify: 0, distribute: 0.5, center: 0.5, right: 1 };
// Of a line's height. So much of it is blank above and below the letters.
const BLANK_SHARE = 0.15;
// In a font that stands in for another, text that comes this near to fitting did fit for its author.
const NEARLY_FITS = 0.85;

function setInRoom(
  cell: Cell,
  content: Content,
  look: CellLook,
  room: Box,
  book: WorkbookLook,
): Block {
  const { value } = cell;
  const isNumber = typeof value === 'number';
  const unwrapped = isNumber && look.isWrapped ? { ...look, isWrapped: false } : look;
  const block = setBlock(content, unwrapped, room, book.typesetter);
  if (look.degrees !== 0 || look.isStacked) return block;
  if (block.widthPt > room.widthPt) {
    return isNumber && !look.isShrunk
      ? setSqueezed(value, content, look, room.widthPt, book)
      : block;
  }
  const isFilled = (content.fill && !content.spans) || look.horizontal === 'fill';
  const hasSpare = block.widthPt < room.widthPt - PADDING_PT;
  return isFilled && hasSpare ? setFilled(content, room.widthPt, book.typesetter) : block;
}

function topOf(block: Block, { vertical, font }: CellLook, box: Box): number {
  const sparePt = box.heightPt - block.heightPt;
  const hasLinesCut = sparePt < 0 && block.heightPt > 2 * font.sizePt;
  if (hasLinesCut || vertical === 'top' || vertical === 'justify') return box.topPt;
  return box.topPt + (vertical === 'bottom' ? sparePt : sparePt / 2);
}

/** Drops the end that a neighbour hides, which would else be found and copied from under that cell. */
function cutTo(
  widthPt: number,
  block: Block,
  content: Content,
  { typesetter }: WorkbookLook,
): Block {
  const { text } = content;
  const share = widthPt / block.widthPt;
  for (
    let length = Math.floor(text.length * share) + 1;
    length < text.length;
    length += 1 + (length >> 4)
  ) {
    if (/[\udc00-\udfff]/.test(text[length])) continue;
    const shorter = setLine({ ...content, text: text.slice(0, length) }, typesetter);
    if (shorter.widthPt >= widthPt - content.style.sizePt) return shorter;
  }
  return block;
}

/** On paper, where no tap can explain a mark, an old result gives way to words. */
function asShown(cell: Cell, look: CellLook, isPrinted: boolean): [Cell, CellLook] {
  if (!isPrinted) return [cell, { ...look, font: { ...look.font, strike: 'single' } }];
  const plain = { ...look, format: 'General', isWrapped: false, isShrunk: true };
  return [{ ...cell, value: NOT_RECALCULATED, runs: undefined }, plain];
}

/** `spill` is the box that the text takes up, where that is more than its cell. */
export function drawCellText(
  view: SheetLook,
  dressed: Dressed,
  frame: Frame,
  isPrinted: boolean,
): { items: Drawn[]; spill?: Box } | undefined {
  const { book } = view;
  let { cell, look, range } = dressed;
  if (!cell || dressed.marks?.hidesValue) return undefined;
  if (cell.isStale) {
    book.typesetter.notes.add(STALE_NOTE);
    [cell, look] = asShown(cell, look, isPrinted);
  }
  if (cell.value === null || (cell.value === 0 && !view.showsZeros)) return undefined;
  const content = contentOf(cell, look, book);
  if (look.horizontal === 'centerContinuous' && !dressed.isMerged)
    range = centredAcross(view, range);
  const box = frame.boxOf(range);
  if (content.text === '' || box.widthPt === 0 || box.heightPt === 0) return undefined;

  const { align } = content;
  const indentPt = align === 'center' ? 0 : indentOf(look, book);
  const iconPt = dressed.marks?.icon ? iconSizeIn(box, look) : 0;
  const room = {
    leftPt: box.leftPt + PADDING_PT + iconPt + (align === 'left' ? indentPt : 0),
    topPt: box.topPt,
    widthPt: Math.max(0, box.widthPt - 2 * PADDING_PT - iconPt - indentPt),
    heightPt: box.heightPt,
  };
  let block = setInRoom(cell, content, look, room, book);
  const extraPt = block.widthPt - room.widthPt;
  let leftPt = room.leftPt - extraPt * SHARE_BEFORE[align];
  const spills = extraPt > PADDING_PT && !dressed.isMerged && maySpill(cell, look);
  const spill = spills ? frame.boxOf(spillOf(view, range, align, extraPt - PADDING_PT)) : undefined;

  // Slanted text leans over its neighbours.
  const bounds = spill ?? (look.degrees % 90 === 0 ? box : grown(box, block.widthPt, 0));
  const scale = room.widthPt / block.widthPt;
  const isHemmedIn = extraPt > PADDING_PT && bounds.widthPt <= box.widthPt;
  if (isHemmedIn && scale >= NEARLY_FITS && !typefaceOf(content.style).isTwin) {
    [block, leftPt] = [scaled(block, scale), room.leftPt];
  }
  const shownPt = bounds.leftPt + bounds.widthPt - leftPt;
  const isCut =
    block.widthPt > shownPt + 0.01 ||
    leftPt < bounds.leftPt - 0.01 ||
    block.heightPt - BLANK_SHARE * look.font.sizePt > box.heightPt;
  if (isCut && spills && align === 'left' && !content.spans && !content.isRightToLeft) {
    block = cutTo(Math.max(0, shownPt - PIXEL_PT), block, content, book);
  }
  const items = block.draw(leftPt, topOf(block, look, box));
  return { items: isCut ? [{ kind: 'group', clip: rectPath(bounds), items }] : items, spill };
}

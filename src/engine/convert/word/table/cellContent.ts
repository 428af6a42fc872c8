import { hasFootnote, type SetCell } from '../content';
import { wrapsText } from '../flow/obstacles';
import { bottomWithSpace, openRegion } from '../flow/region';
import type { Cursor, Flow, Flowed, FootnoteMeasure } from '../flow/types';

export interface CellRoom {
  from: Cursor;
  widthPt: number;
  heightPt: number;
  mustAdvance: boolean;
  footnotesPt?: FootnoteMeasure;
}

export interface CellContent extends Flowed {
  heightPt: number;
}

// Without these, each level of a nested table would double the work.
const attempts = new WeakMap<SetCell, { room: CellRoom; content: CellContent }[]>();

/** As much of a cell's text as fits, from its own top left. */
export function fillCell(cell: SetCell, flow: Flow, room: CellRoom): CellContent {
  const { from, widthPt, heightPt, mustAdvance, footnotesPt } = room;
  const earlier =
    attempts.get(cell)?.filter((one) => one.room.from === from && one.room.widthPt === widthPt) ??
    [];
  const known = earlier.find(({ room: tried, content }) => {
    if (tried.heightPt === heightPt && tried.mustAdvance === mustAdvance) return true;
    return !content.rest && content.heightPt <= heightPt && !content.references.some(hasFootnote);
  });
  if (known) return known.content;

  const flowed = flow(cell.blocks, from, {
    ...openRegion(widthPt),
    bottomPt: heightPt,
    mustAdvance,
    footnotesPt,
  });
  const content = {
    ...flowed,
    heightPt: flowed.floats
      .filter((placed) => wrapsText(placed) && placed.float.staysInCell)
      .reduce((most, { box }) => Math.max(most, box.topPt + box.heightPt), bottomWithSpace(flowed)),
  };
  attempts.set(cell, [...earlier, { room, content }]);
  return content;
}

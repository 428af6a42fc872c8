import { boundsOf, middleOf, widthOf } from '@/utils/pageBoxes';

import type { Indents, TabStop } from '../blocks';
import type { Piece } from '../items';
import { isNear, medianOf, spreadOf } from '../measures';
import type { Setting } from './grouping';
import { fieldsOf, type Row } from './rows';

const AMOUNT = /^[-–+(]?[$€£¥]?[\d.,'’]*[%)€]?$/;
// So that rounding never pushes a line's last word off it.
const SPARE_PT = 1;
// In ems, for each point of slack.
const LEAST_STRETCH = 0.015;

const isAmount = (pieces: Piece[]) => pieces.every(({ text }) => AMOUNT.test(text));

/** `neighbours` are the rows above and below, which show whether it is in line with them by design. */
function alignOfRow(row: Row, neighbours: Row[], { room, slackPt }: Setting): Indents['align'] {
  if (row.hasMarker || row.pieces.some(({ joint }) => joint === '\t')) return 'left';
  const [beforePt, afterPt] = [row.leftPt - room.leftPt, room.rightPt - row.rightPt];
  const others = neighbours.filter((other) => !isNear(widthOf(other), widthOf(row), 2 * slackPt));
  if (beforePt <= slackPt || others.some(({ leftPt }) => isNear(leftPt, row.leftPt, slackPt / 2)))
    return 'left';
  if (isNear(beforePt, afterPt, Math.min(beforePt / 2, slackPt + widthOf(room) * 0.015)))
    return 'center';
  if (others.some((other) => isNear(middleOf(other), middleOf(row), slackPt))) return 'center';
  const isAtEnd =
    afterPt < (isAmount(row.pieces) ? beforePt : Math.min(row.sizePt / 2, beforePt / 4));
  return isAtEnd ? 'right' : 'left';
}

const spaceOf = ({ pieces, sizePt }: Row) =>
  medianOf(
    pieces.flatMap((piece, at) =>
      at > 0 && piece.joint ? (piece.leftPt - pieces[at - 1].rightPt) / sizePt : [],
    ),
  );

function isJustified(rows: Row[], { room, slackPt }: Setting) {
  const full = rows.slice(0, -1);
  const edgePt = medianOf(full.map(({ rightPt }) => rightPt));
  // Punctuation may hang past the edge.
  const isFlush = ({ rightPt, pieces }: Row) =>
    isNear(
      rightPt,
      edgePt,
      /\W$/.test(pieces[pieces.length - 1].text) ? 2 * slackPt : slackPt * 0.7,
    );
  if (
    full.filter(isFlush).length < full.length * 0.75 ||
    rows[full.length].rightPt > edgePt + 2 * slackPt
  )
    return false;
  if (full.length > 3 || (isNear(edgePt, room.rightPt, slackPt) && full.length > 1)) return true;
  // A few ragged lines often end near each other by chance, but then their spaces are all alike.
  return spreadOf(rows.flatMap((row) => spaceOf(row) ?? [])) > LEAST_STRETCH * slackPt;
}

function alignOfLines(rows: Row[], setting: Setting): Indents['align'] {
  const { room, slackPt } = setting;
  const isEven = (valuesPt: number[]) => spreadOf(valuesPt) <= slackPt * 1.5;
  const rightsPt = rows.map(({ rightPt }) => rightPt);
  const leftsPt = rows.map(({ leftPt }) => leftPt);
  const isPlain = !rows[0].hasMarker && rows[0].pieces.every(({ joint }) => joint !== '\t');
  const middlesPt = rows.map(middleOf);
  const isCentred =
    spreadOf(middlesPt) < slackPt / 2 ||
    isEven(rows.length > 2 ? middlesPt : [...middlesPt, middleOf(room)]);
  if (isPlain && !isEven(leftsPt) && isCentred) return 'center';
  if (isPlain && !isEven(leftsPt.slice(1))) return isEven(rightsPt) ? 'right' : 'center';
  return isJustified(rows, setting) ? 'both' : 'left';
}

/** The indents that hold the lines where they are. A lone line gets all the room that it can. */
export function indentsOf(rows: Row[], neighbours: Row[], setting: Setting): Indents {
  const { room } = setting;
  const isWrapped = rows.length > 1;
  const align = isWrapped ? alignOfLines(rows, setting) : alignOfRow(rows[0], neighbours, setting);
  const box = boundsOf(rows);
  const beforePt = Math.max(0, box.leftPt - room.leftPt);
  const afterPt = Math.max(0, room.rightPt - box.rightPt);
  const tightly = (freePt: number) => (isWrapped ? Math.max(0, freePt - SPARE_PT) : 0);

  if (align === 'center') {
    const sharedPt = Math.min(beforePt, afterPt) - tightly(Math.min(beforePt, afterPt));
    return { align, startPt: beforePt - sharedPt, endPt: afterPt - sharedPt, firstLinePt: 0 };
  }
  if (align === 'right')
    return { align, startPt: tightly(beforePt), endPt: afterPt, firstLinePt: 0 };
  const snapped = (lengthPt: number) => (Math.abs(lengthPt) < setting.slackPt / 2 ? 0 : lengthPt);
  const restPt = medianOf(rows.slice(isWrapped ? 1 : 0).map(({ leftPt }) => leftPt));
  const startPt = Math.max(0, snapped(restPt - room.leftPt));
  return {
    align,
    startPt,
    endPt: align === 'both' ? (afterPt < 2 * setting.slackPt ? 0 : afterPt) : tightly(afterPt),
    firstLinePt: Math.max(-startPt, snapped(rows[0].leftPt - restPt)),
  };
}

/** One for each tab of a row. Amounts, and whatever ends at the margin, are aligned by their ends. */
export function tabStopsOf(
  pieces: Piece[],
  isWrapped: boolean,
  { room, slackPt }: Setting,
): TabStop[] {
  return fieldsOf(pieces)
    .slice(1)
    .map((field) => {
      const box = boundsOf(field);
      const stop = (align: TabStop['align'], placePt: number) => ({
        align,
        atPt: Math.min(placePt, room.rightPt) - room.leftPt,
        hasLeader: field[0].hasLeader,
      });
      if (isWrapped) return stop('left', box.leftPt);
      if (isAmount(field) || box.rightPt > room.rightPt - 2 * slackPt)
        return stop('right', box.rightPt);
      const isCentred = isNear(middleOf(box), middleOf(room), slackPt);
      return isCentred ? stop('center', middleOf(box)) : stop('left', box.leftPt);
    });
}

import { widthOf } from '@/utils/pageBoxes';

import type { Indents, Marker, Paragraph } from '../blocks';
import type { Piece } from '../items';
import { within } from '../measures';
import type { Ruler } from '../read/ruler';
import type { Vocabulary } from '../read/vocabulary';
import { fitField, fitLines, measureLines } from './fit';
import type { Setting } from './grouping';
import { indentsOf, tabStopsOf } from './indents';
import { fieldsOf, type Row } from './rows';
import { joinLines, runsOf } from './runs';

export interface Typography {
  ruler: Ruler;
  vocabulary: Vocabulary;
}

// Where Word and LibreOffice put the baseline in a line of exact height.
const ABOVE_BASELINE = 0.8;
// In ems.
const WIDEST_SPACE = 0.4;
const SINGLE_SPACING = 1.2;
const TIGHTEST_SPACING = 0.7;
// An indent is dropped where this little spacing does its job, so that edits use the whole column.
const CHEAP_STRETCH_SHARE = 0.012;

function lineHeightOf(rows: Row[], neighbours: Row[]) {
  const [first, last] = [rows[0], rows[rows.length - 1]];
  if (rows.length > 1) return (last.baselinePt - first.baselinePt) / (rows.length - 1);
  const emPt = Math.max(...first.pieces.map(({ look }) => look.sizePt));
  const pitchesPt = neighbours.map(({ baselinePt }) => Math.abs(baselinePt - first.baselinePt));
  return within(Math.min(...pitchesPt), emPt * TIGHTEST_SPACING, emPt * SINGLE_SPACING);
}

function markerOf([first, second]: Piece[], ruler: Ruler): Marker {
  const endPt = first.leftPt + ruler.widthOfPiece(first);
  const joint = second.leftPt - endPt > second.look.sizePt * WIDEST_SPACE ? '\t' : ' ';
  // A marker that reached its tab stop would send the text on to the next.
  second.leftPt = Math.max(second.leftPt, endPt + ruler.widthOfText(' ', second));
  return { text: first.text, look: first.look, joint };
}

/** Fits the text to its lines, and gives the indents that it then needs. */
function fit(lines: Piece[][], indents: Indents, { room }: Setting, ruler: Ruler): Indents {
  const { align, startPt, endPt } = indents;
  const fields = fieldsOf(lines[0]);
  const isInset = align === 'center' || align === 'right';
  const roomFrom = ([{ leftPt }]: Piece[]) =>
    isInset ? widthOf(room) - startPt : room.rightPt - Math.max(leftPt, room.leftPt);
  const wrapping = lines.length > 1 ? [fields[fields.length - 1], ...lines.slice(1)] : [];
  fields.forEach((field, index) => {
    const next = fields[index + 1];
    const roomPt = next ? next[0].leftPt - field[0].leftPt - 2 : roomFrom(field) - endPt;
    // Text at a tab that ends at the margin can grow into the gap before it.
    const leewayPt =
      !next && index > 0 && field[field.length - 1].rightPt > room.rightPt - 2 ? 2 : 0;
    if (field !== wrapping[0]) fitField(field, roomPt + leewayPt, ruler);
  });
  if (wrapping.length === 0) return indents;

  const measured = measureLines(wrapping, ruler);
  const fullRoomsPt = wrapping.map((line, index) =>
    index === 0 ? roomFrom(line) : widthOf(room) - startPt,
  );
  const needsIndent = measured.some(
    ({ overfullPt }, index) => overfullPt < fullRoomsPt[index] * (1 - CHEAP_STRETCH_SHARE),
  );
  // Half way to where a word would move up, neither kind of slip is likely.
  const safePt =
    Math.min(...measured.map(({ overfullPt }, index) => overfullPt - fullRoomsPt[index] + endPt)) /
    2;
  const mostPt = { left: endPt, center: 2 * Math.min(startPt, endPt), right: startPt, both: 0 }[
    align
  ];
  const gainPt = align === 'left' && !needsIndent ? endPt : within(safePt, 0, mostPt);
  fitLines(
    measured,
    fullRoomsPt.map((roomPt) => roomPt - endPt + gainPt),
  );
  const atStartPt = gainPt * { left: 0, center: 0.5, right: 1, both: 0 }[align];
  return { ...indents, startPt: startPt - atStartPt, endPt: endPt - gainPt + atStartPt };
}

export function paragraphOf(
  rows: Row[],
  neighbours: Row[],
  setting: Setting & Typography & { isRightToLeft: boolean },
): Paragraph {
  const { ruler, vocabulary, room, isRightToLeft } = setting;
  const [first, ...rest] = rows;
  rest.forEach((row, index) => joinLines(rows[index], row, vocabulary));
  const indents = indentsOf(rows, neighbours, setting);
  const marker = first.hasMarker ? markerOf(first.pieces, ruler) : undefined;
  const lines = [first.pieces.slice(marker ? 1 : 0), ...rest.map(({ pieces }) => pieces)];
  const tabStops = tabStopsOf(lines[0], rest.length > 0, setting);

  if (marker) {
    const atPt = lines[0][0].leftPt - room.leftPt;
    if (rest.length === 0 || Math.abs(atPt - indents.startPt) <= setting.slackPt) {
      indents.firstLinePt += indents.startPt - atPt;
      indents.startPt = atPt;
    } else tabStops.unshift({ atPt, align: 'left' });
  }
  const fitted = fit(lines, indents, setting, ruler);
  const linePt = lineHeightOf(rows, neighbours);
  const topPt = first.baselinePt - linePt * ABOVE_BASELINE;
  return {
    kind: 'paragraph',
    ...fitted,
    runs: runsOf(lines.flat()),
    marker,
    tabStops,
    isRightToLeft,
    lineCount: rows.length,
    linePt,
    topPt,
    bottomPt: topPt + linePt * rows.length,
    beforePt: 0,
  };
}

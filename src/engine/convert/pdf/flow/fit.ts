// Keeps each line of a paragraph ending at the word where it did, with no line break written: first
// by the paragraph's width, and then by a hair of spacing between letters.
import { sumOf } from '@/utils/numbers';
import { boundsOf, widthOf } from '@/utils/pageBoxes';

import { SOFT_HYPHEN, TWIPS_PER_PT } from '../blocks';
import type { Look, Piece } from '../items';
import { within } from '../measures';
import type { Ruler } from '../read/ruler';
import { HANGUL, UNSPACED } from '../read/scripts';

// Readers round widths in their own ways.
const DOUBT_SHARE = 0.003;
const LEAST_DOUBT_PT = 0.4;
// In ems for each letter.
const MOST_SQUEEZE = 0.05;
const MOST_STRETCH = 0.04;
// A lone line may differ from its own width by this much.
const FREE_SHARE = 0.03;
const NARROWEST_SHARE = 0.4;
const UP_TO_BREAK = /^.+?[-–—/](?=\D)/;

export interface MeasuredLine {
  pieces: Piece[];
  widthPt: number;
  length: number;
  /** With the first word of the next line, which must not fit. */
  overfullPt: number;
}

function measure(pieces: Piece[], ruler: Ruler) {
  let [widthPt, length] = [0, 0];
  pieces.forEach((piece, index) => {
    const isSpaced = index > 0 && piece.joint !== '';
    widthPt +=
      ruler.widthOfPiece(piece) +
      (isSpaced ? ruler.widthOfText(' ', { look: pieces[index - 1].look }) : 0);
    length += piece.text.length + (isSpaced ? 1 : 0);
  });
  return { widthPt, length };
}

/** What the least that could move up from a line would add to the line above. */
function leastToMoveUp(pieces: Piece[], above: Piece, ruler: Ruler) {
  if (pieces[0].joint === '\n') return Infinity;
  let widthPt = pieces[0].joint ? ruler.widthOfText(' ', above) : 0;
  if (above.text.endsWith(SOFT_HYPHEN)) widthPt -= ruler.widthOfText('-', above);
  for (const piece of pieces) {
    if (piece !== pieces[0] && piece.joint) break;
    const [initial = ''] = piece.text;
    const part =
      UNSPACED.test(initial) || HANGUL.test(initial) ? initial : UP_TO_BREAK.exec(piece.text)?.[0];
    if (part) return widthPt + ruler.widthOfText(part, piece);
    widthPt += ruler.widthOfPiece(piece);
  }
  return widthPt;
}

export const measureLines = (lines: Piece[][], ruler: Ruler): MeasuredLine[] =>
  lines.map((pieces, index) => {
    const { widthPt, length } = measure(pieces, ruler);
    const next = lines[index + 1];
    const addedPt = next ? leastToMoveUp(next, pieces[pieces.length - 1], ruler) : Infinity;
    return { pieces, widthPt, length, overfullPt: widthPt + addedPt };
  });

const doubtOf = (roomPt: number) => Math.max(LEAST_DOUBT_PT, roomPt * DOUBT_SHARE);
const twipsOfEms = (ems: number, [{ look }]: Piece[]) =>
  Math.round(ems * look.sizePt * TWIPS_PER_PT);

/** Where spacing alone would run the letters together, this also narrows them. */
function mostSpacingFor(
  { pieces, widthPt, length }: Omit<MeasuredLine, 'overfullPt'>,
  roomPt: number,
) {
  const freePt = roomPt - doubtOf(roomPt) - widthPt;
  // LibreOffice does not space a run's last letter.
  const twips = Math.floor(
    (freePt / (freePt < 0 ? Math.max(1, length - 2) : length)) * TWIPS_PER_PT,
  );
  if (!(twips < -twipsOfEms(MOST_SQUEEZE, pieces))) return twips;
  const share = Math.max(NARROWEST_SHARE, (roomPt - doubtOf(roomPt)) / widthPt);
  const narrowed = new Map<Look, Look>();
  for (const { look } of pieces) {
    const [scalePercent, spacingTwips] = [look.scalePercent, look.spacingTwips].map((one) =>
      Math.floor(one * share),
    );
    narrowed.set(look, { ...look, scalePercent, spacingTwips });
  }
  for (const piece of pieces) piece.look = narrowed.get(piece.look)!;
  return 0;
}

/** As many lines as can share one spacing do, and that is none wherever none will serve. */
export function fitLines(lines: MeasuredLine[], roomsPt: number[]) {
  let [first, least, most] = [0, -Infinity, Infinity];
  function settleUpTo(end: number) {
    const twips = within(0, least, most);
    for (const { pieces } of lines.slice(first, end))
      for (const one of pieces) one.fitTwips = twips;
    [first, least, most] = [end, -Infinity, Infinity];
  }
  lines.forEach((line, index) => {
    const roomPt = roomsPt[index];
    const ownMost = mostSpacingFor(line, roomPt);
    const needed = Math.ceil(
      ((roomPt + doubtOf(roomPt) - line.overfullPt) / (line.length + 2)) * TWIPS_PER_PT,
    );
    const ownLeast = Math.min(needed, ownMost, twipsOfEms(MOST_STRETCH, line.pieces));
    if (ownLeast > most || ownMost < least) settleUpTo(index);
    [least, most] = [Math.max(least, ownLeast), Math.min(most, ownMost)];
  });
  settleUpTo(lines.length);
}

/** Brings text that does not wrap near to its own width, and inside the room that it has. */
export function fitField(pieces: Piece[], roomPt: number, ruler: Ruler) {
  if (sumOf(pieces, ({ text }) => text.length) === 0) return;
  const { widthPt, length } = measure(pieces, ruler);
  const lackingPt = widthOf(boundsOf(pieces)) - widthPt;
  const isOff = Math.abs(lackingPt) > Math.max(pieces[0].look.sizePt / 2, widthPt * FREE_SHARE);
  const wanted = isOff ? Math.round((lackingPt / length) * TWIPS_PER_PT) : 0;
  const allowed = within(
    wanted,
    -twipsOfEms(MOST_STRETCH, pieces),
    twipsOfEms(MOST_STRETCH, pieces),
  );
  const twips = Math.min(allowed, mostSpacingFor({ pieces, widthPt, length }, roomPt));
  for (const piece of pieces) piece.fitTwips = twips;
}

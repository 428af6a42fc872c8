import type { PageBox } from '@/domain/pageContent';
import { sumOf } from '@/utils/numbers';
import { boundsOf, sharedWidth, widthOf } from '@/utils/pageBoxes';

import type { Piece, Segment } from '../items';
import { byLeft, cutBefore } from '../measures';
import { LETTER, RIGHT_TO_LEFT, UNSPACED } from '../read/scripts';
import { leadOf } from '../read/segments';
import { isMarker, isSureBullet } from './markers';

/** One line across a column or cell. Right to left, its places are mirrored, so left is its start. */
export interface Row extends PageBox {
  /** In reading order. */
  pieces: Piece[];
  baselinePt: number;
  sizePt: number;
  /** Its first piece could be a list's bullet or number. */
  hasMarker: boolean;
}

// All in ems.
const MOST_RISE = 0.55;
const MOST_DROP = 0.45;
const NARROWEST_SPACE = 0.17;
const NARROWEST_TAB = 0.75;
const NARROWEST_TAB_IN_PROSE = 1.4;
const LEAST_RISE = 0.15;
const LEAST_DROP = 0.08;
const LARGEST_SCRIPT = 0.9;
const SMALLEST_SCRIPT = 0.48;
const DOTS = /^[.…·]+$/;
const LEADER_DOTS = 4;

function groupByBaseline(segments: Segment[]): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of [...segments].sort((a, b) => widthOf(b) - widthOf(a))) {
    let [best, leastPt]: [Segment[] | undefined, number] = [undefined, Infinity];
    for (const group of groups) {
      const dropPt = segment.baselinePt - group[0].baselinePt;
      const smallerPt = Math.min(segment.sizePt, group[0].sizePt);
      const emPt = Math.min(Math.max(segment.sizePt, group[0].sizePt), smallerPt / SMALLEST_SCRIPT);
      if (dropPt > emPt * MOST_DROP || -dropPt > emPt * MOST_RISE) continue;
      const isOver = (other: Segment) =>
        sharedWidth(other, segment) > 3 * smallerPt &&
        Math.abs(other.baselinePt - segment.baselinePt) > 1;
      if (Math.abs(dropPt) >= leastPt || group.some(isOver)) continue;
      [best, leastPt] = [group, Math.abs(dropPt)];
    }
    if (best) best.push(segment);
    else groups.push([segment]);
  }
  return groups;
}

/** Pieces in the order in which they stand, each with the joint before it. */
function join(segments: Segment[], isRightToLeft: boolean): Piece[] {
  const starts = new Set(
    segments.map(({ pieces }) => pieces.reduce((a, b) => (b.leftPt < a.leftPt ? b : a))),
  );
  const pieces = segments.flatMap((segment) => segment.pieces).sort(byLeft);
  let reachedPt = -Infinity;
  pieces.forEach((piece, index) => {
    const before = pieces[index - 1];
    const gapPt = piece.leftPt - reachedPt;
    reachedPt = Math.max(reachedPt, piece.rightPt);
    if (!before) return void (piece.joint = '');
    const gap = gapPt / Math.max(piece.look.sizePt, before.look.sizePt);
    const isInProse = index > 1 && (/[.,;?!]$/.test(before.text) || before.look.isMath);
    const isAgainstFlow = RIGHT_TO_LEFT.test(before.text) !== isRightToLeft;
    const isSpelt = before.endsWord && (!isAgainstFlow || gap > NARROWEST_SPACE / 2);
    const isUnspaced =
      gap < 0.45 && (UNSPACED.test(piece.text[0]) || UNSPACED.test(before.text.slice(-1)));
    if (starts.has(piece) && gap > (isInProse ? NARROWEST_TAB_IN_PROSE : NARROWEST_TAB))
      piece.joint = '\t';
    else piece.joint = (isSpelt || gap > NARROWEST_SPACE) && !isUnspaced ? ' ' : '';
  });
  return pieces;
}

/** A row of dots that leads to something becomes that thing's tab. */
function withLeaders(pieces: Piece[]): Piece[] {
  const isDots = ({ text }: Piece) => DOTS.test(text);
  if (!pieces.some(isDots)) return pieces;
  const parts = cutBefore(pieces, (piece, before) => isDots(piece) !== isDots(before));
  return parts.flatMap((part, index) => {
    const next = parts[index + 1]?.[0];
    const isLeader = isDots(part[0]) && sumOf(part, ({ text }) => text.length) >= LEADER_DOTS;
    if (!isLeader || index === 0) return part;
    const last = part[part.length - 1];
    const led = next ?? { ...last, text: '', leftPt: last.rightPt };
    Object.assign(led, { joint: '\t', hasLeader: true });
    return next ? [] : [led];
  });
}

/** Words that run against their row's direction are read from the other end. */
function inReadingOrder(pieces: Piece[], isRightToLeft: boolean): Piece[] {
  const isAgainst = ({ text }: Piece) =>
    RIGHT_TO_LEFT.test(text) ? !isRightToLeft : isRightToLeft && /[A-Za-z\d]/.test(text);
  if (!pieces.some(isAgainst)) return pieces;
  const startsAnew = (piece: Piece, before: Piece) =>
    piece.joint === '\t' || !isAgainst(piece) || !isAgainst(before);
  return cutBefore(pieces, startsAnew).flatMap((phrase) => {
    const joints = phrase.map(({ joint }) => joint);
    phrase.reverse().forEach((piece, at) => (piece.joint = joints[at && phrase.length - at]));
    return phrase;
  });
}

function markScripts(pieces: Piece[], lead: Piece) {
  const { sizePt } = lead.look;
  pieces.forEach((piece, index) => {
    const rise = (lead.baselinePt - piece.baselinePt) / sizePt;
    if (piece.look.sizePt > sizePt * LARGEST_SCRIPT || piece.look.sizePt < sizePt * SMALLEST_SCRIPT)
      return;
    const isAttached =
      index === 0 || piece.joint === '' || piece.text.length <= 3 || pieces[index - 1].script;
    if (!isAttached || piece.joint === '\t' || (rise < LEAST_RISE && rise > -LEAST_DROP)) return;
    piece.script = rise > 0 ? 'super' : 'sub';
    // Word makes a script smaller by itself.
    piece.look = { ...piece.look, sizePt };
  });
}

function rowOf(segments: Segment[], isRightToLeft: boolean): Row {
  const pieces = inReadingOrder(withLeaders(join(segments, isRightToLeft)), isRightToLeft);
  const lead = leadOf(pieces);
  markScripts(pieces, lead);
  const [first, second] = pieces;
  const isBeforeWords = second?.joint && pieces.slice(1, 4).some(({ text }) => LETTER.test(text));
  const hasMarker =
    Boolean(second) &&
    !second.hasLeader &&
    !first.script &&
    (isSureBullet(first.text) || (Boolean(isBeforeWords) && isMarker(first.text)));
  return {
    ...boundsOf(pieces),
    pieces,
    baselinePt: lead.baselinePt,
    sizePt: lead.look.sizePt,
    hasMarker,
  };
}

/** From the top down. Where most of the text runs right to left, it is mirrored in `room`. */
export function findRows(segments: Segment[], room: PageBox) {
  const pieces = segments.flatMap((segment) => segment.pieces);
  const leftwardCount = pieces.filter(({ text }) => RIGHT_TO_LEFT.test(text)).length;
  const isRightToLeft =
    leftwardCount > 0 && leftwardCount * 2 > pieces.filter(({ text }) => LETTER.test(text)).length;
  if (isRightToLeft) {
    const mirrorPt = room.leftPt + room.rightPt;
    for (const one of pieces)
      [one.leftPt, one.rightPt] = [mirrorPt - one.rightPt, mirrorPt - one.leftPt];
  }
  const rows = groupByBaseline(segments).map((group) => rowOf(group, isRightToLeft));
  return { rows: rows.sort((a, b) => a.baselinePt - b.baselinePt), isRightToLeft };
}

/** The stretches of a row between its tabs. */
export const fieldsOf = (pieces: Piece[]) => cutBefore(pieces, ({ joint }) => joint === '\t');

// Decides which rows are the lines of one paragraph.
import type { PageBox } from '@/domain/pageContent';
import { middleOf, widthOf } from '@/utils/pageBoxes';

import { cutBefore, isNear, spreadOf } from '../measures';
import { LETTER, startsSmall, UNSPACED } from '../read/scripts';
import { isSureBullet } from './markers';
import type { Row } from './rows';

export interface Setting {
  room: PageBox;
  /** How far edges that are meant to be in line may differ. */
  slackPt: number;
}

// All in ems. Word's double spacing of Calibri is 2.44.
const WIDEST_PITCH = 2.6;
const USUAL_PITCH = 1.65;
const TIGHTEST_PITCH = 0.8;
const SAME_PITCH = 0.14;
const DEEPEST_INDENT = 6.5;
const WIDEST_RUN_IN = 4;
const SHORTEST_PROSE = 14;
// A space, and what a typesetter leaves unused to even out its lines.
const SPARE = 1;
const ADDRESS = /@|^www\.|:\/\//;
const SENTENCE_END = /[.!?:。！？]["”’)]?$/;

const lastOf = <One>(all: One[]) => all[all.length - 1];
const tabsOf = ({ pieces, hasMarker }: Row) =>
  pieces.slice(hasMarker ? 2 : 1).filter(({ joint }) => joint === '\t');
const isAllBold = ({ pieces }: Row) => pieces.every(({ look }) => look.isBold);
const isCode = ({ pieces }: Row) => pieces.every(({ look }) => look.family === 'Courier New');

const carriesOn = (before: Row, row: Row) =>
  (startsSmall(row.pieces[0].text) && !ADDRESS.test(row.pieces[0].text)) ||
  /\S-$/.test(lastOf(before.pieces).text);

/** Rows that are parted here are in different paragraphs whatever their words are. */
function areApart(row: Row, before: Row) {
  const pitch = (row.baselinePt - before.baselinePt) / row.sizePt;
  const isSameSize = isNear(row.sizePt, before.sizePt, row.sizePt * 0.06);
  return !isSameSize || pitch > WIDEST_PITCH || pitch < TIGHTEST_PITCH;
}

function firstWordWidthOf({ pieces, sizePt }: Row) {
  if (UNSPACED.test(pieces[0].text[0])) return sizePt;
  const end = pieces.findIndex(({ joint }, index) => index > 0 && joint !== '');
  return Math.abs(pieces[(end < 0 ? pieces.length : end) - 1].rightPt - pieces[0].leftPt);
}

function groupBlock(block: Row[], { room, slackPt }: Setting): Row[][] {
  const sharesRight = (a: Row, b: Row) => isNear(a.rightPt, b.rightPt, slackPt);
  const sharesLeft = (a: Row, b: Row) => isNear(a.leftPt, b.leftPt, slackPt);
  const sharesMiddle = (a: Row, b: Row) => isNear(middleOf(a), middleOf(b), slackPt + 1);
  const farthestPt = Math.max(...block.map(({ rightPt }) => rightPt));
  const widestPt = Math.max(...block.map(widthOf));
  const pitchesPt = block.map((row, at) => row.baselinePt - block[at - 1]?.baselinePt);

  function keepsPitch(lines: Row[], at: number) {
    const { sizePt } = block[at];
    const tolerancePt = Math.max(slackPt * 0.8, sizePt * SAME_PITCH);
    if (lines.length > 1) return isNear(pitchesPt[at], pitchesPt[at - 1], tolerancePt);
    const isWider = (other: number) => pitchesPt[at] > pitchesPt[other] + tolerancePt;
    if (isWider(at + 1) || (isWider(at - 1) && !carriesOn(lines[0], block[at]))) return false;
    const isEnded = SENTENCE_END.test(lastOf(lines[0].pieces).text);
    return pitchesPt[at] < sizePt * USUAL_PITCH || !isEnded;
  }

  function keepsEdge(lines: Row[], row: Row, next?: Row) {
    const [first, before] = [lines[0], lastOf(lines)];
    if (lines.length > 1) {
      if (sharesLeft(before, row) && sharesLeft(lines[1], row)) return true;
      const isRagged = spreadOf(lines.map(({ leftPt }) => leftPt)) > slackPt;
      const isFlushRight =
        !sharesLeft(lines[lines.length - 2], before) && !(next && sharesLeft(before, next));
      return (
        (lines.every((line) => sharesMiddle(line, row)) && (isRagged || carriesOn(before, row))) ||
        (lines.every((line) => sharesRight(line, row)) && isFlushRight)
      );
    }
    const hangsAt = ({ leftPt }: PageBox) => isNear(leftPt, row.leftPt, slackPt);
    const tabs = tabsOf(first);
    if (tabs.length > 0) {
      const gapPt = tabs[0].leftPt - first.pieces[first.pieces.indexOf(tabs[0]) - 1].rightPt;
      const isLabelled = tabs.length === 1 && gapPt < row.sizePt * WIDEST_RUN_IN;
      const isRunIn = isLabelled && sharesLeft(first, row) && carriesOn(first, row);
      return (hangsAt(lastOf(tabs)) || isRunIn) && !lastOf(tabs).hasLeader;
    }
    if (sharesLeft(first, row) || (first.hasMarker && hangsAt(first.pieces[1]))) return true;
    if (sharesMiddle(first, row)) return true;
    const isNewIndent = row.leftPt > first.leftPt && next && sharesLeft(first, next);
    if (isNewIndent && !carriesOn(first, row) && carriesOn(row, next)) return false;
    return isNear(first.leftPt, row.leftPt, row.sizePt * DEEPEST_INDENT);
  }

  /** Whether the line above ended because the next word did not fit on it. */
  function wasFull(lines: Row[], row: Row, next?: Row) {
    const before = lastOf(lines);
    const isCarriedOn = carriesOn(before, row);
    const earlier = lines.slice(0, -1);
    const isJustified = earlier.length > 1 && earlier.every((line) => sharesRight(line, lines[0]));
    if (isJustified && !isCarriedOn) return before.rightPt > lines[0].rightPt - row.sizePt;

    const wantedPt = firstWordWidthOf(row) + row.sizePt * SPARE;
    const isLong = widthOf(before) > row.sizePt * SHORTEST_PROSE;
    const isInset =
      !sharesLeft(before, row) && (sharesMiddle(before, row) || sharesRight(before, row));
    const freeInRoomPt = isInset ? widthOf(room) - widthOf(before) : room.rightPt - before.rightPt;
    const hasWords = LETTER.test(lastOf(before.pieces).text) && before.pieces.length > 1;
    const isEnded = SENTENCE_END.test(lastOf(before.pieces).text);
    if (freeInRoomPt < wantedPt) return isLong || isCarriedOn || (hasWords && !isEnded);
    if (isCode(before)) return false;

    // A quotation or an abstract is narrower than its column.
    const ownPt = Math.max(row.rightPt, ...lines.map(({ rightPt }) => rightPt));
    const freeInBlockPt = isInset ? widestPt - widthOf(before) : farthestPt - before.rightPt;
    if (isCarriedOn) {
      return isLong
        ? ownPt - before.rightPt < wantedPt * 1.5
        : freeInBlockPt < wantedPt && before.pieces.length > 2;
    }
    const isFlush = sharesRight(before, row) || earlier.some((line) => sharesRight(line, before));
    const isWrapped = lines.length > 1 || widestPt > widthOf(room) * 0.7;
    const isAmidProse = next !== undefined && carriesOn(row, next) && before.pieces.length > 3;
    return (
      (isLong || isAmidProse) &&
      (isFlush || (freeInBlockPt < wantedPt && !isEnded && (isWrapped || isAmidProse)))
    );
  }

  function continues(lines: Row[], at: number) {
    const [row, before] = [block[at], lastOf(lines)];
    const [first, second] = row.pieces;
    if (row.hasMarker) {
      const isSibling = lines[0].hasMarker && isNear(lines[0].leftPt, row.leftPt, row.sizePt * 0.7);
      const isAfterStop = /[.:;]$/.test(lastOf(before.pieces).text);
      if (isSureBullet(first.text) || second.joint === '\t' || isSibling || isAfterStop)
        return false;
    }
    const isStretched =
      sharesRight(before, row) && carriesOn(before, row) && tabsOf(lines[0]).length === 0;
    if (tabsOf(row).some(({ hasLeader, followsInk }) => hasLeader || followsInk || !isStretched))
      return false;
    const changesWeight = lastOf(before.pieces).look.isBold !== first.look.isBold;
    if (changesWeight && (isAllBold(before) || isAllBold(row)) && !carriesOn(before, row))
      return false;
    return (
      keepsPitch(lines, at) &&
      keepsEdge(lines, row, block[at + 1]) &&
      wasFull(lines, row, block[at + 1])
    );
  }

  const paragraphs: Row[][] = [];
  block.forEach((row, at) => {
    if (at > 0 && continues(lastOf(paragraphs), at)) lastOf(paragraphs).push(row);
    else paragraphs.push([row]);
  });
  return paragraphs;
}

export const groupRows = (rows: Row[], setting: Setting): Row[][] =>
  cutBefore(rows, areApart).flatMap((block) =>
    block.length > 1 ? groupBlock(block, setting) : [block],
  );

import { firstWordWidth, hyphenWidthAt, isSpaceAt, lastBreak } from './breaks';
import type { MeasuredText } from './runs';
import { firstPassing } from './search';
import { defaultStopAfter, givenStopAfter, widthBeforeStop } from './tabs';
import type { Line, ParagraphOptions, Room } from './types';

// A box that was measured and then scaled comes back a rounding error too narrow.
const SLACK_PT = 0.01;

/** The offsets of a text's tabs and line ends, and then its length. */
export function stopsOf({ text, runs }: MeasuredText): number[] {
  const stops: number[] = [];
  for (const { kind, start } of runs) {
    if (kind === 'tab' || (kind === 'unseen' && text[start] === '\n')) stops.push(start);
  }
  stops.push(text.length);
  return stops;
}

/** The last offset from `start` to `end` at which the pen has not passed `lastPenPt`. */
function furthestFit(pens: Float64Array, start: number, end: number, lastPenPt: number) {
  if (pens[end] <= lastPenPt) return end;
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (pens[middle] <= lastPenPt) low = middle;
    else high = middle - 1;
  }
  return low;
}

function afterSpaces(text: string, offset: number) {
  let end = offset;
  while (isSpaceAt(text, end)) end++;
  return end;
}

export function beforeSpaces(text: string, start: number, offset: number) {
  let end = offset;
  while (end > start && (isSpaceAt(text, end - 1) || text[end - 1] === '\n')) end--;
  return end;
}

/** One letter with its accents: the least that a line holds. */
function afterLetter(pens: Float64Array, start: number, limit: number) {
  let end = start + 1;
  while (end < limit && pens[end + 1] === pens[end]) end++;
  return end;
}

type Extent = Pick<Line, 'end' | 'widthPt' | 'tabs' | 'isForced'>;

/** Finds where the line that begins at `start` ends, and how wide its tabs are. */
export function takeLine(
  measured: MeasuredText,
  stops: number[],
  options: ParagraphOptions,
  start: number,
  room: Room,
): Extent {
  const { text, pens } = measured;
  const offsetPt = options.isRightToLeft ? (room.rightPt ?? 0) : room.leftPt;
  const roomPt = room.widthPt > 0 ? room.widthPt : 0;
  const tabs: Line['tabs'][number][] = [];
  let limitPt = roomPt;
  // A character's distance from the line's start is its pen less this.
  let originPt = pens[start];

  function endAt(end: number, isForced = false): Extent {
    const widthPt = pens[beforeSpaces(text, start, end)] - originPt + hyphenWidthAt(measured, end);
    return { end, widthPt, tabs, isForced };
  }

  let at = start;
  for (let index = firstPassing(stops, (stop) => stop >= start); ; index++) {
    const stop = stops[index];
    const lastPenPt = originPt + limitPt + SLACK_PT;
    const fit = afterSpaces(text, furthestFit(pens, at, stop, lastPenPt));
    if (fit < stop) {
      const end = lastBreak(measured, at, fit, lastPenPt);
      if (end > at) return endAt(end);
      // After a tab a word moves down, unless it would not fit there either.
      if (at > start && (fit === at || firstWordWidth(measured, at, stop) <= roomPt)) {
        return endAt(at);
      }
      const cut = afterSpaces(text, fit > at ? fit : afterLetter(pens, at, stop));
      return endAt(text[cut] === '\n' ? cut + 1 : cut, true);
    }
    if (text[stop] !== '\t') return endAt(Math.min(stop + 1, text.length));

    at = stop + 1;
    const penPt = pens[stop] - originPt;
    const given = givenStopAfter(options, offsetPt + penPt);
    const tabStop = given ?? defaultStopAfter(options, offsetPt + penPt);
    let targetPt = tabStop.atPt - offsetPt;
    if (tabStop.align === 'left') {
      if (stop > start && penPt >= limitPt - SLACK_PT) return endAt(stop);
      targetPt = Math.min(targetPt, limitPt);
    } else {
      const next = stops[index + 1];
      const end = text[next] === '\t' ? next : beforeSpaces(text, at, next);
      // A table of contents sets its page numbers past the paragraph's right indent.
      limitPt = Math.max(limitPt, Math.min(targetPt, roomPt + (room.overhangPt ?? Infinity)));
      targetPt = Math.min(
        targetPt - widthBeforeStop(measured, tabStop, at, end),
        limitPt - (pens[end] - pens[at]),
      );
    }
    const widthPt = Math.max(0, targetPt - penPt);
    tabs.push({ widthPt, leader: tabStop.leader });
    originPt -= widthPt;
  }
}

import type { Drawn, DrawnText, Lettering } from '@/domain/drawing';

import { BLACK } from '../drawing/colors';
import { translation } from '../drawing/matrix';
import { UNDRAWN } from '../fonts/coverage';
import { inVisualOrder } from './bidi';
import { decorate, isDecorated, type Layers, type Stretch } from './decorations';
import type { Look } from './looks';
import { measurePlain } from './measure';
import { type MeasuredText, withPlainHyphens } from './runs';
import { type Segment, segmentsOf, stretchSegments, xAt } from './segments';
import type { Align, Line, PlacedLine, Placing } from './types';

// Joiners stay, as shaping reads them.
const UNSHOWN = new RegExp(`(?!\\u200c|\\u200d)${UNDRAWN.source}`, 'g');

/** The share of a line's spare room that lies to its left. */
export function leftShareOf(align: Align | undefined, isRightToLeft: boolean): number {
  if (align === 'center') return 0.5;
  return align === 'right' || (isRightToLeft && align !== 'left') ? 1 : 0;
}

export const drawnText = (
  text: string,
  { style, shiftPt }: Look,
  lettering: Lettering,
  xPt: number,
  baselinePt: number,
  widthPt: number,
): DrawnText => ({
  kind: 'text',
  text,
  lettering,
  color: style.color ?? BLACK,
  xPt,
  yPt: baselinePt - shiftPt,
  widthPt,
  wordSpacingPt: 0,
  isRightToLeft: false,
  outline: style.outline,
});

function leaderOf({ leader, leftPt, widthPt }: Segment, look: Look, baselinePt: number): Drawn[] {
  if (!leader) return [];
  const { face, lettering: own } = look.penOf(look.faces[0]);
  const lettering = { ...own, isKerned: false, letterSpacingPt: 0 };
  const stepPt = measurePlain(face, lettering, leader, null, 0);
  const count = stepPt > 0 ? Math.floor(widthPt / stepPt) : 0;
  if (count < 1) return [];
  const xPt = leftPt + widthPt - count * stepPt;
  return [drawnText(leader.repeat(count), look, lettering, xPt, baselinePt, count * stepPt)];
}

function stretchOf(measured: MeasuredText, segment: Segment, start: number, end: number): Stretch {
  const [from, to] = [xAt(measured, segment, start), xAt(measured, segment, end)];
  return from < to ? [from, to] : [to, from];
}

const wordsOf = (measured: MeasuredText, segment: Segment) =>
  Array.from(measured.text.slice(segment.start, segment.end).matchAll(/\S+/g), (word) => {
    const start = segment.start + word.index;
    return stretchOf(measured, segment, start, start + word[0].length);
  });

function draw(measured: MeasuredText, segments: Segment[], baselinePt: number): Drawn[] {
  const items: Drawn[] = [];
  let layers: Layers | undefined;
  for (const segment of segments) {
    const { run, leftPt, widthPt } = segment;
    if (run.kind === 'object') {
      const { items: own, heightPt, descentPt = 0 } = run.object;
      const matrix = translation(leftPt, baselinePt + descentPt - heightPt);
      if (own) items.push({ kind: 'group', matrix, items: own });
      continue;
    }
    if (run.kind === 'text') {
      let text = measured.text.slice(segment.start, segment.end);
      if (!measured.isCommon) text = withPlainHyphens(text).replace(UNSHOWN, '');
      if (segment.isHyphenated) text += '-';
      let { lettering } = run.pen;
      if (segment.letterSpacingPt) {
        const letterSpacingPt = lettering.letterSpacingPt + segment.letterSpacingPt;
        lettering = { ...lettering, letterSpacingPt };
      }
      const drawn = drawnText(text, run.look, lettering, leftPt, baselinePt, widthPt);
      drawn.wordSpacingPt = segment.wordSpacingPt;
      drawn.isRightToLeft = run.level % 2 === 1;
      if (text) items.push(drawn);
    } else items.push(...leaderOf(segment, run.look, baselinePt));
    if (widthPt > 0 && isDecorated(run.look.style)) {
      layers ??= { behind: [], before: [] };
      const words = () => wordsOf(measured, segment);
      decorate(layers, run.look, [leftPt, leftPt + widthPt], words, baselinePt);
    }
  }
  return layers ? [...layers.behind, ...items, ...layers.before] : items;
}

export function placeLine<Tag>(
  measured: MeasuredText<Tag>,
  line: Line<Tag>,
  tagged: MeasuredText<Tag>['tagged'],
  { xPt, baselinePt, align }: Placing,
  isRightToLeft: boolean,
): PlacedLine<Tag> {
  const segments = segmentsOf(measured, line);
  const isBounded = line.room.widthPt < Infinity;
  let sparePt = isBounded ? line.room.widthPt - line.widthPt : -line.widthPt;
  if (sparePt > 0 && (align === 'distribute' || (align === 'justify' && !line.isLast))) {
    sparePt -= stretchSegments(measured, segments, sparePt, align === 'distribute');
  }
  // What is too wide for its room sticks out at its end.
  const share = leftShareOf(isBounded && sparePt < 0 ? undefined : align, isRightToLeft);
  const leftPt = xPt + line.room.leftPt + sparePt * share;
  const ordered = inVisualOrder(segments);
  let rightPt = leftPt;
  for (const segment of ordered) {
    segment.leftPt = rightPt;
    rightPt += segment.widthPt;
  }

  const places = tagged.map(({ tag, start, end }) => {
    const holders = segments.filter(
      (one) => one.end > start && one.start < Math.max(end, start + 1),
    );
    const edges = holders.flatMap((one) => stretchOf(measured, one, start, end));
    if (edges.length === 0) edges.push(isRightToLeft ? leftPt : rightPt);
    const run = end > start ? holders[0]?.run : undefined;
    const { heightPt, descentPt = 0 } =
      run?.kind === 'object'
        ? run.object
        : { heightPt: line.ascentPt + line.descentPt, descentPt: line.descentPt };
    const [from, to] = [Math.min(...edges), Math.max(...edges)];
    const topPt = baselinePt + descentPt - heightPt;
    return { tag, box: { leftPt: from, topPt, widthPt: to - from, heightPt } };
  });
  return { items: draw(measured, ordered, baselinePt), places };
}

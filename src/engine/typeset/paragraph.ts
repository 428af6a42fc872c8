import { widestWordWidth } from './breaks';
import { heightOf } from './lineHeight';
import type { Look } from './looks';
import { placeLine } from './placeLine';
import type { MeasuredText } from './runs';
import { firstPassing } from './search';
import { stopsOf, takeLine } from './takeLine';
import type { Line, Paragraph, ParagraphOptions, Room } from './types';

export const ENDLESS: Room = { leftPt: 0, widthPt: Infinity };

export function createParagraph<Tag>(
  measured: MeasuredText<Tag>,
  options: ParagraphOptions,
  emptyLook: Look,
): Paragraph<Tag> {
  const { text, runs, tagged } = measured;
  const stops = stopsOf(measured);
  const tagIndexAt = (offset: number) => firstPassing(tagged, ({ start }) => start >= offset);
  const taggedIn = (start: number, end: number, isLast: boolean) =>
    tagged.slice(tagIndexAt(start), isLast ? undefined : tagIndexAt(end));

  function lineAt(offset: number, room: Room): Line<Tag> {
    const start = Math.min(offset, text.length);
    const { end, widthPt, tabs, isForced } = takeLine(measured, stops, options, start, room);
    const height = heightOf(runs, start, end, emptyLook);
    const endsInBreak = end > start && text[end - 1] === '\n';
    const isLast = end === text.length && !endsInBreak;
    return {
      start,
      end,
      room,
      widthPt,
      ascentPt: height.ascentPt,
      descentPt: height.descentPt,
      gapPt: height.gapPt,
      text: height.text,
      sizePt: height.sizePt,
      isLast,
      endsInBreak,
      isForced,
      tags: taggedIn(start, end, isLast).map(({ tag }) => tag),
      tabs,
    };
  }

  function lines(room: Room) {
    const all = [lineAt(0, room)];
    for (let last = all[0]; !last.isLast;) all.push((last = lineAt(last.end, room)));
    return all;
  }

  return {
    lineAt,
    lines,
    place(line, placing) {
      const own = taggedIn(line.start, line.end, line.isLast);
      return placeLine(measured, line, own, placing, !!options.isRightToLeft);
    },
    contentWidths: () => ({
      minPt: widestWordWidth(measured),
      maxPt: lines(ENDLESS).reduce((widest, line) => Math.max(widest, line.widthPt), 0),
    }),
  };
}

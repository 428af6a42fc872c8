import type { Box } from '@/domain/drawing';

import { BLACK } from '../../../drawing/colors';
import type { Border } from '../../../office/word/format/paint';
import type { Align, Line, PlacedLine } from '../../../typeset/types';
import type { Mark, SetParagraph } from '../content';
import { allRound, boxBetween, drawBorders, filled, roomFor } from './borders';
import { stretchOf, type TextLine } from './lines';
import { type Canvas, type Region, SLACK_PT } from './types';

const BAR_PT = 0.5;
// From the text's margin to the bar that marks a changed line.
const CHANGE_BAR_GAP_PT = 12;

function bordersOf({ format: { borders }, joinsPrevious, joinsNext }: SetParagraph) {
  return {
    top: joinsPrevious ? borders.between : borders.top,
    bottom: joinsNext ? undefined : borders.bottom,
  };
}

export function borderRoomOf(paragraph: SetParagraph) {
  const { top, bottom } = bordersOf(paragraph);
  return { topPt: roomFor(top), bottomPt: roomFor(bottom) };
}

function alignOf({ format, stretchesBrokenLines }: SetParagraph, line: Line): Align | undefined {
  const { align, isRightToLeft } = format;
  if (align === 'end') return isRightToLeft ? 'left' : 'right';
  const staysShort = align === 'justify' && line.endsInBreak && !stretchesBrokenLines;
  return align === 'start' || staysShort ? undefined : align;
}

function drawGround(
  paragraph: SetParagraph,
  lines: TextLine[],
  region: Region,
  xPt: number,
  yPt: number,
) {
  const { borders, shading, firstLinePt } = paragraph.format;
  const [first, last] = [lines[0], lines[lines.length - 1]];
  const own = bordersOf(paragraph);
  const top = first.parts[0].start === 0 ? own.top : undefined;
  const bottom = last.isLast ? own.bottom : undefined;
  if (!shading && !top && !bottom && !borders.left && !borders.right) return [];
  const [leftPt, rightPt] = stretchOf(paragraph, region, Math.min(0, firstLinePt));
  const box = boxBetween(
    xPt + leftPt - roomFor(borders.left),
    yPt + (paragraph.joinsPrevious ? region.topPt : first.topPt - roomFor(top)),
    xPt + rightPt + roomFor(borders.right),
    yPt + last.nextTopPt + roomFor(bottom),
  );
  return [
    ...(shading ? [filled(box, shading)] : []),
    ...drawBorders({ ...borders, top, bottom }, box),
  ];
}

function drawRunBorders({ places }: PlacedLine<Mark>) {
  const boxes: { border: Border; box: Box }[] = [];
  for (const { tag, box } of places) {
    if (tag.kind !== 'boxed') continue;
    const last = boxes[boxes.length - 1]?.box;
    if (last && Math.abs(last.leftPt + last.widthPt - box.leftPt) < SLACK_PT)
      last.widthPt += box.widthPt;
    else boxes.push({ border: tag.border, box: { ...box } });
  }
  return boxes.flatMap(({ border, box }) => drawBorders(allRound(border), box));
}

export function drawParagraph(
  paragraph: SetParagraph,
  lines: TextLine[],
  region: Region,
  canvas: Canvas,
  xPt: number,
  yPt: number,
) {
  const { items, sheet } = canvas;
  const { text, heading, format } = paragraph;
  const leftPt = xPt + region.leftPt;
  items.push(...drawGround(paragraph, lines, region, xPt, yPt));
  if (heading && lines[0].parts[0].start === 0) {
    items.push({ kind: 'anchor', name: '', xPt: leftPt, yPt: yPt + lines[0].topPt, heading });
  }

  for (const line of lines) {
    const [topPt, baselinePt] = [yPt + line.topPt, yPt + line.baselinePt];
    const drawBar = (atPt: number) =>
      items.push(filled(boxBetween(atPt, topPt, atPt + BAR_PT, yPt + line.nextTopPt), BLACK));
    let isChanged = false;
    for (const part of line.parts) {
      const placed = text.place(part, { xPt: leftPt, baselinePt, align: alignOf(paragraph, part) });
      for (const item of placed.items) items.push(item);
      items.push(...drawRunBorders(placed));
      for (const tag of part.tags) {
        if (tag.kind === 'anchor')
          items.push({ kind: 'anchor', name: tag.name, xPt: leftPt, yPt: topPt });
        isChanged ||= tag.kind === 'change';
      }
    }
    if (isChanged && sheet) drawBar(sheet.marginsPt.left - CHANGE_BAR_GAP_PT);
    for (const tab of format.tabs) if (tab.align === 'bar') drawBar(leftPt + tab.positionPt);
    if (region.sheet && !format.skipsLineNumbers) canvas.onLine?.(leftPt, baselinePt);
  }
}

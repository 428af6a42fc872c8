import { type Float, hasFootnote, type Reference, type SetParagraph } from '../content';
import { borderRoomOf, drawParagraph } from './drawParagraph';
import { type Anchor, drawFloat, fallsOff, placeFloat } from './floats';
import { lineAt, type TextLine } from './lines';
import { type Cursor, type Region, SLACK_PT, type Slice } from './types';

function referencesIn(lines: TextLine[]): Reference[] {
  const found: Reference[] = [];
  for (const { parts } of lines) {
    for (const { tags } of parts)
      for (const tag of tags) if (tag.kind === 'reference') found.push(tag);
  }
  return found;
}

function anchorOf(
  float: Float,
  paragraph: SetParagraph,
  region: Region,
  textTopPt: number,
): Partial<Anchor> {
  const { x, y } = float.floating;
  if (x.from !== 'character' && y.from !== 'line') return {};
  for (let line = lineAt(paragraph, 0, textTopPt, region); ;) {
    const place = line.parts
      .flatMap((part) => paragraph.text.place(part, { xPt: region.leftPt, baselinePt: 0 }).places)
      .find(({ tag }) => tag.kind === 'float' && tag.float === float);
    if (place || line.isLast) return { lineTopPt: line.topPt, characterLeftPt: place?.box.leftPt };
    line = lineAt(paragraph, line.end, line.nextTopPt, region);
  }
}

/** Those that fit, and the first that does not. */
function fitLines(paragraph: SetParagraph, start: number, topPt: number, region: Region) {
  const lines: TextLine[] = [];
  const { bottomPt: borderPt } = borderRoomOf(paragraph);
  let { references } = region;
  let footnotesPt = region.footnotesPt?.(references, true) ?? 0;
  for (let line = lineAt(paragraph, start, topPt, region); ;) {
    const own = referencesIn([line]);
    let neededPt = footnotesPt;
    if (own.some(hasFootnote) && region.footnotesPt) {
      references = references.concat(own);
      neededPt = region.footnotesPt(references, false);
      footnotesPt = region.footnotesPt(references, true);
    }
    if (line.bottomPt + (line.isLast ? borderPt : 0) + neededPt > region.bottomPt + SLACK_PT) {
      if (lines.length > 0 || !region.mustAdvance) return { lines, next: line };
      line = lineAt(paragraph, start, region.topPt, { ...region, obstacles: [] });
    }
    lines.push(line);
    if (line.isLast) return { lines };
    line = lineAt(paragraph, line.end, line.nextTopPt, region);
  }
}

/** How many of the lines that fit may stay, when `next` goes to another page. */
function countKept({ format }: SetParagraph, fitting: number, next: TextLine, isStart: boolean) {
  if (format.keepsLines && isStart) return 0;
  if (!format.avoidsWidows) return fitting;
  const count = next.isLast ? fitting - 1 : fitting;
  return count < (isStart ? 2 : 1) ? 0 : count;
}

/** `gapPt` parts it from the region's top. Of that, `afterPt` belongs to the paragraph above. */
export function flowParagraph(
  paragraph: SetParagraph,
  from: Cursor,
  outer: Region,
  gapPt: number,
  afterPt: number,
): Slice | null {
  const isStart = from.at === 0;
  const borders = borderRoomOf(paragraph);
  const textTopPt = outer.topPt + gapPt + (isStart ? borders.topPt : 0);
  const floats = (isStart ? paragraph.floats : []).map((float) => {
    const anchor = {
      paragraphTopPt: outer.topPt + afterPt,
      ...anchorOf(float, paragraph, outer, textTopPt),
    };
    return placeFloat(float, float, anchor, outer);
  });
  if (floats.some((float) => fallsOff(float, outer))) return null;

  const region =
    floats.length > 0 ? { ...outer, obstacles: outer.obstacles.concat(floats) } : outer;
  const { lines, next } = fitLines(paragraph, from.at, textTopPt, region);
  if (next) {
    const count = countKept(paragraph, lines.length, next, isStart);
    if (count > 0) lines.length = count;
    else if (!region.mustAdvance) return null;
  }
  const last = lines[lines.length - 1];
  return {
    bottomPt: last.nextTopPt + (last.isLast ? borders.bottomPt : 0),
    references: referencesIn(lines),
    floats,
    rest: last.isLast ? null : { block: from.block, at: last.end },
    draw(canvas, xPt, yPt) {
      drawParagraph(paragraph, lines, region, canvas, xPt, yPt);
      for (const float of floats) drawFloat(float, region, canvas, xPt, yPt);
    },
  };
}

import type { Break, SetBlock } from '../content';
import { flowTable } from '../table/flowTable';
import { floatFrame, floatTable } from './floatingBlocks';
import { flowParagraph } from './flowParagraph';
import type { Cursor, Flowed, Region, Slice } from './types';

export interface FlowOptions {
  /** What the paragraph above the region asks for. */
  afterPt?: number;
  /** This block goes to the next region even if it fits. */
  stopAt?: number;
}

type Content = Exclude<SetBlock, Break>;

interface Placed extends Slice {
  block: Content;
  from: Cursor;
}

const spaceAfter = (block: SetBlock) => (block.kind === 'paragraph' ? block.format.afterPt : 0);

function startsPage(block: Content, { at, cells }: Cursor): boolean {
  if (block.kind === 'table') return at === 0 && !cells && block.rows[0].startsPage;
  return block.kind === 'paragraph' && at === 0 && block.format.startsPage;
}

function keepsWithNext(block: Content): boolean {
  if (block.kind === 'table') return block.rows[block.rows.length - 1].keepsWithNext;
  return block.kind === 'paragraph' && block.format.keepsWithNext;
}

/** `region` begins where the last block ended, and `afterPt` is the space that one asks for. */
function flowBlock(
  block: Content,
  from: Cursor,
  region: Region,
  afterPt: number,
  isAtTop: boolean,
) {
  if (block.kind === 'paragraph') {
    const gapPt = isAtTop || from.at > 0 ? 0 : Math.max(afterPt, block.format.beforePt);
    return flowParagraph(block, from, region, gapPt, afterPt);
  }
  const below = { ...region, topPt: region.topPt + afterPt };
  if (block.kind === 'frame') return floatFrame(block, below, flow);
  return (block.format.floating ? floatTable : flowTable)(block, from, below, flow);
}

function gather(
  placed: Placed[],
  region: Region,
  rest: Cursor | null,
  endedBy?: Break['to'],
): Flowed {
  const last: Placed | undefined = placed[placed.length - 1];
  const anchors = new Map<object, number>();
  for (const { floats, from } of placed)
    for (const { owner } of floats) anchors.set(owner, from.block);
  return {
    bottomPt: last?.bottomPt ?? region.topPt,
    afterPt: last && !last.rest ? spaceAfter(last.block) : 0,
    isEmpty: !last,
    references: placed.flatMap(({ references }) => references),
    floats: placed.flatMap(({ floats }) => floats),
    anchors,
    rest,
    endedBy,
    draw: (canvas, xPt, yPt) => placed.forEach(({ draw }) => draw(canvas, xPt, yPt)),
  };
}

/** Ends before `next`, and takes along the blocks that are kept with it. */
function breakBefore(next: Cursor, placed: Placed[], region: Region): Flowed {
  let count = placed.length;
  while (count > 0 && keepsWithNext(placed[count - 1].block)) count--;
  if (count === 0 && region.mustAdvance) return gather(placed, region, next);
  return gather(placed.slice(0, count), region, placed[count]?.from ?? next);
}

/** Fills a region with as many blocks as fit. It changes nothing, so it can be tried again. */
export function flow(
  blocks: SetBlock[],
  start: Cursor,
  region: Region,
  options: FlowOptions = {},
): Flowed {
  const placed: Placed[] = [];
  let { afterPt = 0 } = options;
  let room = region;
  for (let index = start.block; index < blocks.length; index++) {
    const block = blocks[index];
    const from = index === start.block ? start : { block: index, at: 0 };
    if (block.kind === 'break') {
      const rest = index + 1 < blocks.length ? { block: index + 1, at: 0 } : null;
      return gather(placed, region, rest, block.to);
    }
    const isOnNewPage = startsPage(block, from);
    const isAtTop = region.mustAdvance && room.topPt === region.topPt;
    if (isOnNewPage && !isAtTop) return gather(placed, region, from, 'page');

    // Space before is dropped where the text ran over, and kept after a break that was asked for.
    const ranOver =
      from === start && index > 0 && blocks[index - 1].kind !== 'break' && !isOnNewPage;
    const isStopped = index === options.stopAt && !room.mustAdvance;
    const slice = !isStopped && flowBlock(block, from, room, afterPt, ranOver);
    if (!slice) return breakBefore(from, placed, region);
    placed.push({ ...slice, block, from });
    if (slice.rest) return gather(placed, region, slice.rest);

    const { floats, references } = slice;
    afterPt = spaceAfter(block);
    room = {
      ...room,
      topPt: slice.bottomPt,
      mustAdvance: false,
      obstacles: floats.length > 0 ? room.obstacles.concat(floats) : room.obstacles,
      references: references.length > 0 ? room.references.concat(references) : room.references,
    };
  }
  return gather(placed, region, null);
}

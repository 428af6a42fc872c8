// Puts the things in a column or cell in reading order, as blocks that follow each other.
import type { PageBox, Shape } from '@/domain/pageContent';
import { boundsOf, encloses, grown, sharedHeight } from '@/utils/pageBoxes';

import type { Block } from '../blocks';
import { type Figure, isSegment, type Item, type Segment } from '../items';
import { byTop, cutBefore } from '../measures';
import { tableOf } from '../tables/table';
import { gridOfZone } from '../tables/unruled';
import { adoptRules } from './borders';
import { groupRows } from './grouping';
import { paragraphOf, type Typography } from './paragraph';
import { findRows } from './rows';
import { findZone } from './zones';

export interface Flow extends Typography {
  slackPt: number;
  /** Rules and fills. Those that become borders and shading are taken out. */
  loose: Set<Shape>;
  /** Gains what has no place among the blocks. */
  afloat: (Figure | Segment)[];
  /** Its tables are to be turned, and padding does not turn with a cell's text. */
  isSideways: boolean;
}

const OVERLAP_PT = 3;

export function paragraphsOf(segments: Segment[], room: PageBox, flow: Flow): Block[] {
  const { rows, isRightToLeft } = findRows(segments, room);
  const { ruler, vocabulary, slackPt } = flow;
  const setting = { ruler, vocabulary, slackPt, room, isRightToLeft };
  let end = 0;
  return groupRows(rows, setting).map((lines) => {
    const neighbours = [rows[end - 1], rows[(end += lines.length)]].filter(Boolean);
    return paragraphOf(lines, neighbours, setting);
  });
}

/** For things that are not side by side. One that is beside another after all is set afloat. */
function oneBelowAnother(items: Item[], room: PageBox, flow: Flow): Block[] {
  const grids = items.filter(({ kind }) => kind === 'grid');
  const staying = items.filter((item) => {
    if (item.kind === 'grid') return true;
    const isBeside = (other: Item) => other !== item && sharedHeight(other, item) > OVERLAP_PT;
    const stays = isSegment(item)
      ? !grids.some(isBeside)
      : !items.some(isBeside) && encloses(grown(room, OVERLAP_PT, Infinity), item);
    if (!stays) flow.afloat.push(item);
    return stays;
  });
  const parts = cutBefore(
    staying.sort(byTop),
    (item, before) => !isSegment(item) || !isSegment(before),
  );
  const blocks = parts.flatMap((part): Block | Block[] => {
    const [item] = part;
    if (item.kind === 'text') return paragraphsOf(part.filter(isSegment), room, flow);
    if (item.kind === 'grid') return tableOf(item, room, flow, layOut);
    const { topPt, bottomPt } = item;
    const startPt = Math.max(0, item.leftPt - room.leftPt);
    return { kind: 'picture', figure: item, topPt, bottomPt, startPt, beforePt: 0 };
  });
  adoptRules(blocks, room, flow.loose);
  return blocks;
}

/** The blocks are still to be stacked. */
export function layOut(items: Item[], room: PageBox, flow: Flow): Block[] {
  if (items.length === 0) return [];
  const found = findZone(items);
  if (!found) return oneBelowAnother(items, room, flow);
  const { above, zone, below } = found;
  const between = {
    ...room,
    topPt: Math.max(room.topPt, boundsOf(above).bottomPt),
    bottomPt: Math.min(room.bottomPt, boundsOf(below).topPt),
  };
  const grid = gridOfZone(zone, between, flow.loose);
  const before = layOut(above, { ...room, bottomPt: grid.topPt }, flow);
  const topPt = Math.min(grid.topPt, before[before.length - 1]?.bottomPt ?? room.topPt);
  const table = tableOf(grid, { ...room, topPt }, flow, layOut);
  return [...before, table, ...layOut(below, { ...room, topPt: table.bottomPt }, flow)];
}

import { type Floating, floatingOfFrame } from '../../../office/word/format/frame';
import type { Float, SetFrame, SetTable } from '../content';
import { columnEdgesOf, contentWidthsOf } from '../table/columns';
import { flowTable } from '../table/flowTable';
import { drawnBy } from './canvas';
import { drawFloat, fallsOff, movesWithText, placeFloat } from './floats';
import { openRegion } from './region';
import { type Cursor, type Flow, type Region, SLACK_PT, type Slice, START } from './types';

function floated(
  owner: object,
  content: Slice,
  floating: Floating,
  size: Pick<Float, 'widthPt' | 'heightPt'>,
  region: Region,
): Slice {
  const float = { floating, staysInCell: true, ...size, items: () => drawnBy(content.draw) };
  const placed = placeFloat(owner, float, { paragraphTopPt: region.topPt }, region);
  return {
    bottomPt: region.topPt,
    references: content.references,
    floats: [placed],
    rest: null,
    draw: (canvas, xPt, yPt) => drawFloat(placed, region, canvas, xPt, yPt),
  };
}

export function floatFrame(owner: SetFrame, region: Region, flow: Flow): Slice | null {
  const { frame, blocks } = owner;
  const widthPt =
    frame.widthPt || Math.min(region.widthPt, contentWidthsOf(blocks).maxPt + SLACK_PT);
  const content = flow(blocks, START, openRegion(widthPt));
  const statedPt = frame.heightRule === 'auto' ? 0 : (frame.heightPt ?? 0);
  const heightPt =
    (frame.heightRule === 'exact' && statedPt) || Math.max(statedPt, content.bottomPt);
  const slice = floated(owner, content, floatingOfFrame(frame), { widthPt, heightPt }, region);
  return fallsOff(slice.floats[0], region) ? null : slice;
}

/** One that is too long for its page keeps its place across, and breaks like any other table. */
export function floatTable(
  table: SetTable,
  from: Cursor,
  region: Region,
  flow: Flow,
): Slice | null {
  const edgesPt = columnEdgesOf(table, region.widthPt);
  const paperPt = region.sheet?.heightPt ?? region.bottomPt;
  const content = flowTable(
    table,
    from,
    { ...openRegion(region.widthPt), bottomPt: paperPt },
    flow,
    0,
  )!;
  const size = { widthPt: edgesPt[edgesPt.length - 1], heightPt: content.bottomPt };
  const slice = floated(table, content, table.format.floating!, size, region);
  const [{ box, float }] = slice.floats;
  const hasBegun = from.at > 0 || from.cells !== undefined;
  const wantedTopPt =
    region.topPt + (movesWithText(float) && !hasBegun ? float.floating.y.offsetPt : 0);
  const fits = !movesWithText(float) || wantedTopPt + box.heightPt <= region.bottomPt + SLACK_PT;
  if (fits && !hasBegun && !content.rest) return slice;
  const topPt = wantedTopPt < region.bottomPt ? Math.max(region.topPt, wantedTopPt) : region.topPt;
  return flowTable(table, from, { ...region, topPt }, flow, box.leftPt);
}

import type { PageBox } from '@/domain/pageContent';
import type { Task } from '@/domain/task';
import { boundsOf, encloses, grown, heightOf, overlapOf, widthOf } from '@/utils/pageBoxes';

import { type Band, type Block, HAIRLINE_PT, type WordPage } from '../blocks';
import { type Flow, layOut } from '../flow/flow';
import type { Typography } from '../flow/paragraph';
import { stack } from '../flow/stack';
import type { Item } from '../items';
import { isNear, turnBox, within } from '../measures';
import type { Sheet } from '../read/sheet';
import { floatPictures, floatTexts } from './floats';
import { findFurniture, type Furniture, type Neighbour } from './furniture';
import { canTurn, turnBlocks } from './sideways';
import { survey } from './survey';

export interface Context extends Typography {
  neighbours: Neighbour[];
  pageBefore?: WordPage;
}

// How far edges that are meant to be in line may differ, in print and in a scan.
const PRINTED_SLACK_PT = 1.5;
const SCANNED_SLACK_PT = 4;
const FEW_ITEMS = 15;
const USUAL_MARGIN_PT = 72;
// Less than the page had, so that a few more lines fit before an edit starts a new page.
const FOOT_MARGIN_PT = 28;
const FOOT_SPARE_PT = 24;
const SPARE_PT = 0.5;
// A table may reach this far into the margin.
const MOST_OVERHANG_PT = 40;
// Room at the page's edge for the hairline paragraphs around a table.
const EDGE_PT = 4 * HAIRLINE_PT;

/** The side margins hold all the text, and stay those of the page before where they can. */
function roomFor(items: Item[], { box, angleDeg }: Sheet, before?: WordPage): PageBox {
  const usual = grown(box, -Math.min(USUAL_MARGIN_PT, widthOf(box) / 8));
  const all = items.length > 0 ? boundsOf(items) : usual;
  const untabled = boundsOf(items.filter(({ kind }) => kind !== 'grid'));
  const edgeOf = (side: 'leftPt' | 'rightPt') =>
    (angleDeg === 0 && isNear(untabled[side], all[side], MOST_OVERHANG_PT) ? untabled : all)[side];
  const inner = grown(box, -EDGE_PT);
  const content = overlapOf(
    { ...all, leftPt: edgeOf('leftPt'), rightPt: edgeOf('rightPt') },
    inner,
  );
  // A title page's few lines say nothing about its margins.
  const isInset = content.leftPt - box.leftPt > widthOf(box) / (items.length < FEW_ITEMS ? 6 : 3);
  const leftPt = isInset ? usual.leftPt : content.leftPt;
  const mirroredPt = box.rightPt - (leftPt - box.leftPt);
  const own = {
    ...box,
    leftPt,
    rightPt: within(mirroredPt, content.rightPt + SPARE_PT, inner.rightPt),
  };
  if (!before || angleDeg !== 0 || before.widthPt !== widthOf(box)) return own;
  const kept = { ...box, leftPt: before.body.leftPt, rightPt: before.body.rightPt };
  // Other margins would need another copy of the header and the footer.
  const slackPt = before.header || before.footer ? MOST_OVERHANG_PT : 1;
  const isAlike =
    isNear(kept.leftPt, own.leftPt, slackPt) && isNear(kept.rightPt, own.rightPt, slackPt + 12);
  return isAlike && encloses(kept, content, SPARE_PT / 2) ? kept : own;
}

function layOutBand({ segments }: Furniture, room: PageBox, flow: Flow) {
  const blocks = layOut(segments, room, flow);
  if (blocks.length === 0) return undefined;
  const topPt = Math.max(room.topPt, blocks[0].topPt);
  return { blocks, topPt, bottomPt: stack(blocks, topPt, room.bottomPt) };
}

/** Stacks the body between the header and the footer, and gives its box. */
function stackBody(blocks: Block[], free: PageBox, page: PageBox): PageBox {
  const [first] = blocks;
  // A page that starts with a table needs a paragraph before it, to hold its pictures.
  const startPt = first ? first.topPt - (first.kind === 'table' ? HAIRLINE_PT : 0) : Infinity;
  const highestPt = page.topPt + Math.min(2 * USUAL_MARGIN_PT, heightOf(page) / 4);
  const topPt = Math.max(free.topPt, Math.min(startPt, highestPt));
  const endPt = stack(blocks, topPt, free.bottomPt - 3 * HAIRLINE_PT);
  const bottomPt = Math.max(page.bottomPt - FOOT_MARGIN_PT, endPt + FOOT_SPARE_PT);
  return { ...free, topPt, bottomPt: Math.min(free.bottomPt, bottomPt) };
}

export async function analysePage(sheet: Sheet, context: Context, task: Task): Promise<WordPage> {
  const { ruler, vocabulary, pageBefore } = context;
  const found = survey(sheet);
  await task.checkpoint();
  const { loose, afloat } = found;
  const slackPt = sheet.remains ? SCANNED_SLACK_PT : PRINTED_SLACK_PT;
  // A scan that lies on its side does so by accident, and is set upright.
  const isSideways = sheet.angleDeg % 180 === 90 && !sheet.remains;
  const flow: Flow = { ruler, vocabulary, loose, afloat, slackPt, isSideways };

  const neighbours = sheet.angleDeg === 0 ? context.neighbours : [];
  const head = findFurniture('top', sheet, found, neighbours);
  const foot = findFurniture('bottom', sheet, found, neighbours);
  const number = foot.number ?? head.number;
  const printed = number && Number(number.text);
  if (number) number.isPageNumber = true;
  const running = new Set<Item>([...head.segments, ...foot.segments]);
  const between = {
    ...sheet.box,
    topPt: boundsOf(head.segments).bottomPt,
    bottomPt: boundsOf(foot.segments).topPt,
  };
  const items = found.items.filter((item) => {
    if (item.kind !== 'figure' || encloses(between, item)) return !running.has(item);
    afloat.push(item);
    return false;
  });

  const room = roomFor([...items, ...running], sheet, pageBefore);
  const content = boundsOf(items);
  const header = layOutBand(
    head,
    { ...room, bottomPt: Math.min(room.bottomPt, content.topPt - 3) },
    flow,
  );
  const footer = layOutBand(foot, { ...room, topPt: Math.max(room.topPt, content.bottomPt) }, flow);
  const free = {
    ...room,
    topPt: header?.bottomPt ?? room.topPt,
    bottomPt: footer?.topPt ?? room.bottomPt,
  };
  const blocks = layOut(
    items,
    { ...free, topPt: free.topPt + HAIRLINE_PT, bottomPt: free.bottomPt - EDGE_PT },
    flow,
  );
  const body = stackBody(blocks, free, sheet.box);
  await task.checkpoint();

  const turnDeg =
    isSideways &&
    blocks.length > 0 &&
    !afloat.some(({ kind }) => kind === 'text') &&
    canTurn(blocks)
      ? sheet.angleDeg
      : 0;
  const paper = turnBox(sheet.box, turnDeg);
  function onPaper<One extends PageBox>(one: One): One {
    const { leftPt, topPt, rightPt, bottomPt } = turnBox(one, turnDeg);
    const [x, y] = [paper.leftPt, paper.topPt];
    return {
      ...one,
      leftPt: leftPt - x,
      rightPt: rightPt - x,
      topPt: topPt - y,
      bottomPt: bottomPt - y,
    };
  }
  const bandOf = (own: Block[], distancePt: number): Band => ({ blocks: own, distancePt });
  return {
    widthPt: widthOf(paper),
    heightPt: heightOf(paper),
    body: turnDeg ? { ...onPaper(body), bottomPt: heightOf(paper) } : onPaper(body),
    blocks: turnDeg ? [turnBlocks(blocks, body, turnDeg)] : blocks,
    pictures: floatPictures(found, sheet).map(onPaper),
    textBoxes: floatTexts(flow).map(onPaper),
    header: header && bandOf(header.blocks, header.topPt - room.topPt),
    footer: footer && bandOf(footer.blocks, room.bottomPt - footer.bottomPt),
    number: printed,
    pictureTurnDeg: (turnDeg - sheet.angleDeg + 360) % 360,
  };
}

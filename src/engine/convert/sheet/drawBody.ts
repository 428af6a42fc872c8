import { parseRange } from '@/domain/cellNames';
import type { Box, Drawn } from '@/domain/drawing';
import type { CellRange } from '@/domain/sheet';
import { areaOf, type Axis, spanOf } from '@/domain/sheetLook';
import type { Task } from '@/domain/task';

import { BLACK } from '../../drawing/colors';
import { compose, scaling, translation } from '../../drawing/matrix';
import { rectPath } from '../../drawing/paths';
import { readRelationships } from '../../office/package/relationships';
import { drawCells } from '../../office/sheet/look/draw/drawCells';
import { createFrame, grown } from '../../office/sheet/look/draw/frame';
import { drawHeadings } from '../../office/sheet/look/draw/headings';
import { createRangeIndex } from '../../office/sheet/look/rangeIndex';
import type { SheetLook } from '../../office/sheet/look/sheetLook';
import { attribute, child, children, foreignAttribute } from '../../office/xml/tree';
import type { Band } from './bands';
import type { PageSetup } from './pageSetup';
import { type PagePlan, PRINTED_HEADINGS } from './paginate';

const GRIDLINE = { color: '#a0a0a0', widthPt: 0.25 };
const HEADING_INK = { text: BLACK, rule: BLACK };
// Keeps the outer half of the borders around a page's cells.
const OVERHANG_PT = 0.75;

/** The titles and then the page's own lines, each with its distance from the start of the print. */
function stretchesOf(axis: Axis, band: Band, startPt: number) {
  const runs = band.titles ? [band.titles, band] : [band];
  let endPt = startPt;
  const stretches = runs.map(({ first, last }) => {
    const atPt = endPt;
    endPt += spanOf(axis, first, last);
    return { first, last, atPt };
  });
  return { stretches, endPt };
}

async function readLinks({ sheet, book }: SheetLook, task: Task) {
  const related = await readRelationships(book.workbook.parts, sheet.part, task);
  const links = children(child(sheet.xml, 'hyperlinks')).flatMap((link) => {
    const range = parseRange(attribute(link, 'ref') ?? '');
    const address = related.get(foreignAttribute(link, 'id') ?? '')?.target;
    const place = attribute(link, 'location');
    return range && address ? [{ range, url: place ? `${address}#${place}` : address }] : [];
  });
  return createRangeIndex(links, ({ range }) => range);
}

/** Gives the function that draws a page's cells between its margins. */
export async function createBodyDrawer(view: SheetLook, setup: PageSetup, task: Task) {
  const linksIn = await readLinks(view, task);
  const medium = { isPrinted: true, gridline: setup.hasGridlines ? GRIDLINE : undefined };
  const { body, hasHeadings } = setup;

  async function drawRange(range: CellRange, area: Box): Promise<Drawn[]> {
    const frame = createFrame(view, area);
    const links = linksIn(range).map((link): Drawn => ({
      kind: 'link',
      box: frame.boxOf(view.withMerges(link.range)),
      target: { url: link.url },
    }));
    return (await drawCells(view, range, frame, medium, task)).concat(links);
  }

  return async (plan: PagePlan): Promise<Drawn> => {
    const down = stretchesOf(view.rows, plan.rows, hasHeadings ? PRINTED_HEADINGS.heightPt : 0);
    const across = stretchesOf(
      view.columns,
      plan.columns,
      hasHeadings ? PRINTED_HEADINGS.widthPt : 0,
    );
    const items: Drawn[] = [];
    function put(drawn: Drawn[], box: Box, xPt: number, yPt: number) {
      const matrix = translation(view.isRightToLeft ? across.endPt - xPt - box.widthPt : xPt, yPt);
      const clip = rectPath(grown({ ...box, leftPt: 0, topPt: 0 }, OVERHANG_PT));
      items.push({ kind: 'group', matrix, clip, items: drawn });
    }
    const putHeadings = (part: 'rows' | 'columns', box: Box, xPt: number, yPt: number) =>
      put(drawHeadings(view, part, box, HEADING_INK, view.book.typesetter), box, xPt, yPt);

    for (const rows of down.stretches) {
      for (const columns of across.stretches) {
        const range = {
          top: rows.first,
          bottom: rows.last,
          left: columns.first,
          right: columns.last,
        };
        const area = areaOf(view, range);
        if (hasHeadings && rows === down.stretches[0]) {
          putHeadings('columns', { ...area, heightPt: PRINTED_HEADINGS.heightPt }, columns.atPt, 0);
        }
        if (hasHeadings && columns === across.stretches[0]) {
          putHeadings('rows', { ...area, widthPt: PRINTED_HEADINGS.widthPt }, 0, rows.atPt);
        }
        put(await drawRange(range, area), area, columns.atPt, rows.atPt);
      }
    }

    // One row or column can be larger than the paper. It is shrunk, where Excel would cut it off.
    const scale = Math.min(plan.scale, body.widthPt / across.endPt, body.heightPt / down.endPt);
    const shareBefore = setup.isCentredAcross ? 0.5 : Number(view.isRightToLeft);
    const leftPt = body.leftPt + (body.widthPt - across.endPt * scale) * shareBefore;
    const topPt = body.topPt + (setup.isCentredDown ? (body.heightPt - down.endPt * scale) / 2 : 0);
    return { kind: 'group', matrix: compose(scaling(scale), translation(leftPt, topPt)), items };
  };
}

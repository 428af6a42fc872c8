import { expect, test } from 'vitest';

import { EMU_PER_POINT } from '@/engine/office/drawingMl/units';

import { CHART_PARTS } from '../../../../dev/samples/office/budget';
import { CHART_FRAME } from '../../../../dev/samples/office/budget/chart';
import { cellsOf, openSheets } from '../../../support/drawnSheets';

const [DRAWING, CHART] = CHART_PARTS;
const [GRAPH] = /<xdr:graphicFrame .*<\/xdr:graphicFrame>/.exec(CHART_FRAME)!;
const shape = (preset: string, text = '') =>
  `<sp><spPr><prstGeom prst="${preset}"/><solidFill><srgbClr val="FFEECC"/></solidFill></spPr><txBody><bodyPr/><p><r><t>${text}</t></r></p></txBody></sp>`;

/** The first page ends at row 15 and column F. The object fills it, and runs over by so much. */
async function print(object: string, acrossPt: number, downPt: number, view = '') {
  const end = `<col>6</col><colOff>${acrossPt * EMU_PER_POINT}</colOff><row>15</row><rowOff>${downPt * EMU_PER_POINT}</rowOff>`;
  const drawing = `<wsDr><twoCellAnchor><from><col>0</col><row>0</row></from><to>${end}</to>${object}</twoCellAnchor></wsDr>`;
  const content =
    `<sheetViews><sheetView ${view}/></sheetViews><sheetFormatPr defaultRowHeight="20"/>${cellsOf({ A1: 'Sales' })}` +
    '<rowBreaks><brk id="15" man="1"/></rowBreaks><colBreaks><brk id="6" man="1"/></colBreaks><drawing r:id="rId1"/>';
  const book = await openSheets({
    sheets: [{ name: 'Sales', content, related: [['drawing', 'drawings/drawing1']] }],
    parts: [{ ...DRAWING, content: drawing }, CHART],
  });
  return book.print();
}

test('the blank edge and frame of a chart or a text box get no page', async () => {
  const pages = await print(GRAPH, 4, 4);
  expect(pages.map(({ words }) => words.includes('Dec'))).toEqual([true]);
  expect(await print(shape('rect', 'Draft'), 4, 4)).toHaveLength(1);
});

test.each([
  ['a chart’s legend', GRAPH, 2],
  ['a bare rectangle', shape('rect'), 4],
  ['a shape around its text', shape('downArrow', 'Next'), 4],
])('%s goes on over the page’s edge', async (_, object, pageCount) => {
  expect(await print(object, 4, 19)).toHaveLength(pageCount);
});

test('on a right-to-left sheet it is an object’s left side that runs over', async () => {
  expect(await print(shape('rect', 'Draft'), 20, 0)).toHaveLength(1);
  expect(await print(shape('rect', 'Draft'), 20, 0, 'rightToLeft="1"')).toHaveLength(2);
});

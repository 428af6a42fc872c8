import { expect, test } from 'vitest';

import type { Drawn } from '@/domain/drawing';
import { boundsOf } from '@/engine/drawing/paths';
import { drawChart } from '@/engine/office/chart/drawChart';
import { valueScale } from '@/engine/office/chart/scales';
import { createDrawingContext, type DrawingHost } from '@/engine/office/drawingMl/context';
import { newPackage } from '@/engine/office/package/newPackage';
import { parseXml } from '@/engine/office/xml/syntax';
import { createTypesetter } from '@/engine/typeset/typesetter';
import { createTask } from '@/utils/task';

import { packagedFonts } from '../../../../dev/standins/node/fonts';

const BOX = { leftPt: 10, topPt: 20, widthPt: 400, heightPt: 250 };
const AXES = '<catAx><axId val="1"/></catAx><valAx><axId val="2"/></valAx>';
const RED = '#ff0000';

const listOf = (tag: string, values: (string | number | null)[]) =>
  `<${tag}><ptCount val="${values.length}"/>${values
    .map((value, index) => (value === null ? '' : `<pt idx="${index}"><v>${value}</v></pt>`))
    .join('')}</${tag}>`;

const seriesOf = (values: (number | null)[], more = '') =>
  `<ser><spPr><solidFill><srgbClr val="FF0000"/></solidFill></spPr>${more}
   <cat>${listOf('strLit', ['Rent', 'Food', 'Bus'])}</cat>
   <val><numRef><f>Costs!B1:B3</f>${listOf('numCache', values)}</numRef></val></ser>`;

const plotOf = (tag: string, content: string) =>
  `<${tag}>${content}<axId val="1"/><axId val="2"/></${tag}>${AXES}`;
const flatten = (items: readonly Drawn[]): Drawn[] =>
  items.flatMap((one) => (one.kind === 'group' ? flatten(one.items) : one));

async function draw(plotArea: string, host: DrawingHost = {}) {
  const task = createTask();
  const content = `<chartSpace><chart><plotArea>${plotArea}</plotArea></chart></chartSpace>`;
  const parts = await newPackage([{ name: 'chart.xml', contentType: 'a/b', content }], task);
  const typesetter = createTypesetter(packagedFonts);
  const context = await createDrawingContext(
    { parts, mainPart: 'chart.xml' },
    typesetter,
    task,
    host,
  );
  const items = flatten(await drawChart('chart.xml', BOX, context));
  const paths = items.filter((one) => one.kind === 'path');
  return {
    paths,
    marks: paths.filter(({ fill }) => fill === RED).map(({ path }) => boundsOf(path)),
    texts: items.flatMap((one) => (one.kind === 'text' ? one.text : [])),
    notes: typesetter.notes.list().join(),
  };
}

test.each([
  [
    [2, 5],
    [0, 1, 2, 3, 4, 5, 6],
  ],
  [
    [-12, 30],
    [-15, -10, -5, 0, 5, 10, 15, 20, 25, 30, 35],
  ],
  [
    [1002, 1009],
    [1001, 1002, 1003, 1004, 1005, 1006, 1007, 1008, 1009, 1010],
  ],
  [
    [0.1, 0.3],
    [0, 0.05, 0.1, 0.15, 0.2, 0.25, 0.3, 0.35],
  ],
])('the values %j get round steps', (values, steps) => {
  expect(valueScale(values, undefined, { stepsThatFit: 20, isPercent: false }).labelled).toEqual(
    steps,
  );
});

test('a step too small to draw gives way to a round one', () => {
  const axis = parseXml('<valAx><scaling><max val="10"/></scaling><majorUnit val="1e-9"/></valAx>');
  expect(valueScale([3], axis, { stepsThatFit: 2, isPercent: false }).labelled).toEqual([0, 5, 10]);
});

test('columns are as tall as their values, and a loss hangs from the axis', async () => {
  const { marks, texts } = await draw(plotOf('barChart', seriesOf([40, 10, -20])));
  expect(marks.map(({ heightPt }) => heightPt / marks[1].heightPt)).toEqual(
    [4, 1, 2].map((one) => expect.closeTo(one)),
  );
  expect(marks[2].topPt).toBeCloseTo(marks[0].topPt + marks[0].heightPt);
  expect(texts).toEqual(expect.arrayContaining(['Rent', 'Food', 'Bus', '-20', '40']));
});

test('stacked bars lie end to end, with the first category at the foot', async () => {
  const settings = '<barDir val="bar"/><grouping val="stacked"/>';
  const { marks } = await draw(plotOf('barChart', settings + seriesOf([1, 2]) + seriesOf([3, 1])));
  expect(marks[2].leftPt).toBeCloseTo(marks[0].leftPt + marks[0].widthPt);
  expect(marks[0].topPt).toBeGreaterThan(marks[1].topPt);
});

test('a pie’s labels give each share', async () => {
  const labels = '<dLbls><showCatName val="1"/><showPercent val="1"/></dLbls>';
  const { marks, texts } = await draw(`<pieChart>${seriesOf([6, 3, 1], labels)}</pieChart>`);
  expect(marks).toHaveLength(3);
  expect(texts).toEqual(['Rent', '60%', 'Food', '30%', 'Bus', '10%']);
});

test('a blank breaks a line', async () => {
  const { paths } = await draw(plotOf('lineChart', seriesOf([1, 2, null, 4, 5])));
  expect(paths.map(({ path }) => path.verbs)).toContain('MLML');
});

test('in a workbook, the cells count and not the chart’s old copy of them', async () => {
  const cellsOf = () =>
    [900, 300].map((value) => ({ value, shown: '', formatCode: '"€"0', isHidden: false }));
  const { marks, texts } = await draw(plotOf('barChart', seriesOf([1, 1])), { cellsOf });
  expect(marks[0].heightPt / marks[1].heightPt).toBeCloseTo(3);
  expect(texts).toContain('€900');
});

test.each(['bar', 'line', 'area', 'scatter', 'bubble', 'radar', 'pie', 'doughnut'])(
  'a %s chart with no values, one, or only zeros has no impossible point',
  async (kind) => {
    for (const series of ['', seriesOf([]), seriesOf([7]), seriesOf([0, 0, 0])]) {
      const { paths } = await draw(plotOf(`${kind}Chart`, series));
      expect(paths.flatMap(({ path }) => path.points).every(Number.isFinite)).toBe(true);
    }
  },
);

test('what is flattened or left out is noted, and an unknown type is refused', async () => {
  const { notes } = await draw(plotOf('bar3DChart', seriesOf([1], '<trendline/>')));
  expect(notes).toMatch(/trendlines.*3-D/);
  await expect(draw(plotOf('surfaceChart', ''))).rejects.toThrow('surfaceChart');
});

import { zipSync } from 'fflate';

import { newPackage, type NewPart } from '@/engine/office/package/newPackage';
import { createTask } from '@/utils/task';

import { CHART_FRAME, RELATIONSHIPS } from './budget/chart';
import { BUDGET_SHEET, CHART, SUMMARY_SHEET } from './budget/sheets';
import { MAIN, STYLES } from './budget/styles';

// A ZIP holds the time of writing, which would make every run's file differ.
const WRITTEN_AT = new Date(2026, 7, 24, 9);

const WORKBOOK =
  `<workbook ${MAIN} ${RELATIONSHIPS}><bookViews><workbookView/></bookViews><sheets>` +
  '<sheet name="Budget" sheetId="1" r:id="rId1"/><sheet name="Summary" sheetId="2" r:id="rId2"/>' +
  '</sheets></workbook>';

const part = (name: string, type: string, content: string, ...related: [string, string][]) => ({
  name: `xl/${name}.xml`,
  contentType: `application/vnd.openxmlformats-officedocument.${type}+xml`,
  content,
  related: related.map(([kind, target]): [string, string] => [kind, `xl/${target}.xml`]),
});

const PARTS: NewPart[] = [
  part(
    'workbook',
    'spreadsheetml.sheet.main',
    WORKBOOK,
    ['worksheet', 'worksheets/sheet1'],
    ['worksheet', 'worksheets/sheet2'],
    ['styles', 'styles'],
  ),
  part('worksheets/sheet1', 'spreadsheetml.worksheet', BUDGET_SHEET),
  part('worksheets/sheet2', 'spreadsheetml.worksheet', SUMMARY_SHEET, [
    'drawing',
    'drawings/drawing1',
  ]),
  part('styles', 'spreadsheetml.styles', STYLES),
  part('drawings/drawing1', 'drawing', CHART_FRAME, ['chart', 'charts/chart1']),
  part('charts/chart1', 'drawingml.chart', CHART),
];

export async function build(): Promise<Uint8Array> {
  const task = createTask();
  const parts = await newPackage(PARTS, task);
  const files: Record<string, Uint8Array> = {};
  for (const name of parts.names()) files[name] = await parts.readBytes(name, task);
  return zipSync(files, { mtime: WRITTEN_AT });
}

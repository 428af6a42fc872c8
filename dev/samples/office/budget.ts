import { CHART_FRAME } from './budget/chart';
import { BUDGET_SHEET, CHART, SUMMARY_SHEET } from './budget/sheets';
import { STYLES } from './budget/styles';
import { partOf, workbookFile } from './workbookFile';

export const CHART_PARTS = [
  partOf('drawings/drawing1', 'drawing', CHART_FRAME, [['chart', 'charts/chart1']]),
  partOf('charts/chart1', 'drawingml.chart', CHART),
];

export const build = () =>
  workbookFile({
    sheets: [
      { name: 'Budget', content: BUDGET_SHEET },
      { name: 'Summary', content: SUMMARY_SHEET, related: [['drawing', 'drawings/drawing1']] },
    ],
    styles: STYLES,
    parts: CHART_PARTS,
  });

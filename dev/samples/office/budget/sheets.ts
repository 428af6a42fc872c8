import { columnName } from '@/domain/cellNames';
import { escapeXml } from '@/engine/office/xml/escape';

import { chartOf } from './chart';
import { AMBER, type LookName, styleIndexOf, TEAL } from './styles';

export type Cell = [look: LookName, value: string | number, formula?: string];
type Figures = Record<string, number[]>;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const TRADE = [0.72, 0.76, 0.88, 1, 1.12, 1.28, 1.42, 1.46, 1.16, 0.98, 0.84, 1.08];
const withTrade = (usual: number) => TRADE.map((share) => Math.round((usual * share) / 10) * 10);
const flat = (amount: number) => MONTHS.map(() => amount);

const INCOME: Figures = {
  Drinks: withTrade(9800),
  Food: withTrade(7400),
  Catering: [400, 450, 700, 900, 1400, 1900, 1600, 1200, 1300, 800, 950, 2200],
};
const COSTS: Figures = {
  Wages: [6900, 6900, 6900, 7400, 7900, 8800, 9400, 9400, 7900, 7400, 6900, 7900],
  Ingredients: withTrade(4900),
  Rent: flat(2100),
  Energy: [820, 790, 700, 610, 540, 520, 560, 560, 540, 630, 740, 830],
  Insurance: flat(180),
  Repairs: [150, 1250, 150, 150, 400, 150, 150, 150, 150, 900, 150, 150],
  Advertising: [100, 100, 350, 350, 450, 300, 200, 200, 150, 150, 400, 300],
};
const LIMITS = { Wages: 95_000, Ingredients: 60_000, Energy: 8000, Repairs: 3500 };
const [INCOME_ROW, COSTS_ROW, PROFIT_ROW] = [8, 17, 19];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const byMonth = (figures: Figures) =>
  MONTHS.map((_, month) => sum(Object.values(figures).map((values) => values[month])));
const [income, costs] = [byMonth(INCOME), byMonth(COSTS)];
const profit = income.map((value, month) => value - costs[month]);

const heads = (first: string, rest: string[]): Cell[] => [
  ['head', first],
  ...rest.map((text): Cell => ['headRight', text]),
];

const itemRows = (figures: Figures, firstRow: number) =>
  Object.entries(figures).map(([name, values], at): Cell[] => [
    ['item', name],
    ...values.map((value): Cell => ['amount', value]),
    ['yearAmount', sum(values), `SUM(B${firstRow + at}:M${firstRow + at})`],
  ]);

/** `@` in the formula stands for each column's letter. */
const totalRow = (name: string, values: number[], formula: string): Cell[] => [
  ['total', name],
  ...[...values, sum(values)].map((value, at): Cell => [
    'total',
    value,
    formula.replaceAll('@', columnName(at + 1)),
  ]),
];

function cellXml([look, value, formula]: Cell, name: string) {
  const start = `<c r="${name}" s="${styleIndexOf(look)}"`;
  const isText = typeof value === 'string';
  if (isText && !formula) return `${start} t="inlineStr"><is><t>${value}</t></is></c>`;
  const written = formula ? `<f>${escapeXml(formula)}</f>` : '';
  return `${start}${isText ? ' t="str"' : ''}>${written}<v>${value}</v></c>`;
}

export function sheetData(rows: Cell[][]) {
  const written = rows.map((cells, row) => {
    const inner = cells.map((cell, column) => cellXml(cell, columnName(column) + (row + 1)));
    return `<row r="${row + 1}"${row === 0 ? ' ht="30" customHeight="1"' : ''}>${inner.join('')}</row>`;
  });
  return `<sheetData>${written.join('')}</sheetData>`;
}

const sizes = (widths: number[]) =>
  '<sheetFormatPr defaultRowHeight="19.5" customHeight="1"/><cols>' +
  widths
    .map((width, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`)
    .join('') +
  '</cols>';

const warnWhere = (cells: string, operator: string, value: string) =>
  `<conditionalFormatting sqref="${cells}"><cfRule type="cellIs" dxfId="0" priority="1" operator="${operator}">` +
  `<formula>${value}</formula></cfRule></conditionalFormatting>`;

const printed = (setup: string) =>
  '<pageMargins left="0.6" right="0.6" top="0.75" bottom="0.75" header="0.3" footer="0.3"/>' +
  `<pageSetup paperSize="9" ${setup}/>` +
  '<headerFooter><oddFooter>&amp;L&amp;A&amp;RPage &amp;P of &amp;N</oddFooter></headerFooter>';

export const BUDGET_SHEET =
  `<dimension ref="A1:N19"/><sheetViews><sheetView tabSelected="1" workbookViewId="0">` +
  '<pane xSplit="1" ySplit="3" topLeftCell="B4" activePane="bottomRight" state="frozen"/>' +
  `</sheetView></sheetViews>${sizes([14, ...flat(8.5), 10])}` +
  sheetData([
    [['title', 'Quayside Café: budget for 2027']],
    [['note', 'In euros, before tax']],
    heads('Month', [...MONTHS, 'Year']),
    [['group', 'Income']],
    ...itemRows(INCOME, 5),
    totalRow('Total income', income, 'SUM(@5:@7)'),
    [['group', 'Costs']],
    ...itemRows(COSTS, 10),
    totalRow('Total costs', costs, 'SUM(@10:@16)'),
    [],
    totalRow('Profit', profit, `@${INCOME_ROW}-@${COSTS_ROW}`),
  ]) +
  `${warnWhere('B19:N19', 'lessThan', '0')}${printed('orientation="landscape"')}`;

const yearRow = (name: string, values: number[], from: number, row: number): Cell[] => [
  ['item', name],
  ['yearAmount', sum(values), `SUM(Budget!B${from}:M${from})`],
  ['amount', sum(values) / 12, `AVERAGE(Budget!B${from}:M${from})`],
  ['share', sum(values) / sum(income), `B${row}/$B$4`],
];

const limitRows = Object.entries(LIMITS).map(([name, limit], at): Cell[] => [
  ['item', name],
  ['yearAmount', sum(COSTS[name]), `VLOOKUP(A${10 + at},Budget!$A$10:$N$16,14,FALSE)`],
  ['amount', limit],
  [
    'word',
    sum(COSTS[name]) > limit ? 'Over' : 'Within',
    `IF(B${10 + at}>C${10 + at},"Over","Within")`,
  ],
]);

export const SUMMARY_SHEET =
  `<dimension ref="A1:D13"/>` +
  `<sheetViews><sheetView workbookViewId="0"/></sheetViews>${sizes([22, 13, 13, 13])}` +
  sheetData([
    [['title', 'The year at a glance']],
    [['note', 'Every figure follows the Budget sheet']],
    heads('Totals', ['Year', 'A month', 'Of income']),
    yearRow('Income', income, INCOME_ROW, 4),
    yearRow('Costs', costs, COSTS_ROW, 5),
    yearRow('Profit', profit, PROFIT_ROW, 6),
    [
      ['item', 'Lost in quiet months'],
      ['yearAmount', sum(profit.filter((value) => value < 0)), 'SUMIF(Budget!B19:M19,"<0")'],
    ],
    [],
    heads('Costs to watch', ['Year', 'Limit', 'State']),
    ...limitRows,
  ]) +
  `${warnWhere('D10:D13', 'equal', '"Over"')}${printed('orientation="portrait"')}` +
  '<drawing r:id="rId1"/>';

export const CHART = chartOf('Income and costs by month', MONTHS, [
  { name: 'Total income', row: INCOME_ROW, values: income, color: TEAL },
  { name: 'Total costs', row: COSTS_ROW, values: costs, color: AMBER },
]);

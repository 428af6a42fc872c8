import { expect, test } from 'vitest';

import { cellsOf, downA, openSheets, stylesOf } from '../../../../support/drawnSheets';

const fillOf = (hex: string) => `<fill><patternFill><bgColor rgb="FF${hex}"/></patternFill></fill>`;
const STYLES = `${stylesOf()}<dxfs><dxf>${fillOf('FF0000')}</dxf><dxf><font><b/></font>${fillOf('0000FF')}</dxf></dxfs>`;

async function ruled(rules: string, values: (string | number | null)[], later = '') {
  const name = `A1:A${values.length}`;
  const content = `${cellsOf(downA(...values))}<conditionalFormatting sqref="${name}">${rules}</conditionalFormatting>${later}`;
  return (await openSheets(content, STYLES)).dress(name);
}

test.each([
  ['type="cellIs" operator="between"', ['9', '2'], '.xxx...'],
  ['type="cellIs" operator="greaterThan"', ['$A$2'], '...xxx.'],
  ['type="cellIs" operator="equal"', ['"LATE"'], '.....x.'],
  ['type="expression"', ['MOD(ROW(),2)=0'], '.x.x.x.'],
  ['type="expression"', ['A1=A2'], '.x....x'],
  ['type="top10" rank="2"', [], '...xx..'],
  ['type="top10" rank="40" percent="1" bottom="1"', [], 'xxx....'],
  ['type="aboveAverage"', [], '....x..'],
  ['type="duplicateValues"', [], '.xx....'],
  ['type="uniqueValues"', [], 'x..xxx.'],
  ['type="containsText" text="AT"', [], '.....x.'],
  ['type="containsBlanks"', [], '......x'],
])('the rule %s %j marks %s', async (kind, formulas, marked) => {
  const inner = formulas.map((formula) => `<formula>${formula}</formula>`).join('');
  const cells = await ruled(`<cfRule ${kind} dxfId="0" priority="1">${inner}</cfRule>`, [
    1,
    5,
    5,
    9,
    40,
    'Late',
    null,
  ]);
  expect(cells.map(({ look }) => (look.fill ? 'x' : '.')).join('')).toBe(marked);
});

test('the first rule wins where two disagree, and can stop those after it', async () => {
  const above = (limit: number, rest: string) =>
    `<cfRule type="cellIs" operator="greaterThan" ${rest}><formula>${limit}</formula></cfRule>`;
  const cells = await ruled(
    above(0, 'dxfId="1" priority="3"') +
      above(1, 'dxfId="0" priority="2"') +
      above(2, 'priority="1" stopIfTrue="1"'),
    [1, 2, 3],
  );
  expect(cells.map(({ look }) => [look.fill, look.font.isBold])).toEqual([
    ['#0000ff', true],
    ['#ff0000', true],
    [undefined, undefined],
  ]);
});

test('a colour scale passes through its middle colour at the median', async () => {
  const stops = '<cfvo type="min"/><cfvo type="percentile" val="50"/><cfvo type="max"/>';
  const colors = ['FF0000', 'FFFFFF', '0000FF'].map((hex) => `<color rgb="FF${hex}"/>`).join('');
  const cells = await ruled(
    `<cfRule type="colorScale" priority="1"><colorScale>${stops}${colors}</colorScale></cfRule>`,
    [0, 5, 10, 55, 100, 'x'],
  );
  expect(cells.map(({ look }) => look.fill)).toEqual([
    '#ff0000',
    '#ff8080',
    '#ffffff',
    '#8080ff',
    '#0000ff',
    undefined,
  ]);
});

test('icons follow their thresholds, and can stand alone', async () => {
  const stops = [0, 33, 67].map((percent) => `<cfvo type="percent" val="${percent}"/>`).join('');
  const cells = await ruled(
    `<cfRule type="iconSet" priority="1"><iconSet iconSet="3Arrows" reverse="1" showValue="0">${stops}</iconSet></cfRule>`,
    [0, 33, 66, 100],
  );
  expect(cells.map(({ marks }) => marks?.hidesValue && marks.icon?.index)).toEqual([2, 1, 1, 0]);
});

test('data bars grow both ways from zero', async () => {
  const bar = '<dataBar><cfvo type="min"/><cfvo type="max"/><color rgb="FF0000FF"/></dataBar>';
  const later = `<extLst><ext><x14:conditionalFormatting><x14:cfRule type="dataBar" id="one"><x14:dataBar minLength="0" maxLength="100">
    <x14:cfvo type="autoMin"/><x14:cfvo type="autoMax"/><x14:negativeFillColor rgb="FFFF0000"/><x14:axisColor rgb="FF000000"/>
    </x14:dataBar></x14:cfRule><xm:sqref>A1:A2</xm:sqref></x14:conditionalFormatting></ext></extLst>`;
  const cells = await ruled(
    `<cfRule type="dataBar" priority="1">${bar}<extLst><ext><x14:id>one</x14:id></ext></extLst></cfRule>`,
    [-1, 3],
    later,
  );
  expect(cells.map(({ marks }) => marks?.bar)).toMatchObject([
    { from: 0.25, to: 0, color: '#ff0000' },
    { from: 0.25, to: 1, color: '#0000ff' },
  ]);
});

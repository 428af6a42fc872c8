import { expect, test } from 'vitest';

import { colorIn, colorMapOf, STANDARD_COLOR_MAP } from '@/engine/office/drawingMl/color';
import { gradientOf } from '@/engine/office/drawingMl/gradient';
import { strokeOf } from '@/engine/office/drawingMl/outline';
import { patternRows } from '@/engine/office/drawingMl/patterns';
import { DEFAULT_THEME } from '@/engine/office/drawingMl/theme';
import { parseXml } from '@/engine/office/xml/syntax';

const palette = { theme: DEFAULT_THEME, colorMap: STANDARD_COLOR_MAP };
const holding = (color: string) => parseXml(`<solidFill>${color}</solidFill>`);

test.each([
  ['<srgbClr val="C0FFEE"/>', '#c0ffee'],
  ['<schemeClr val="tx2"/>', '#1f497d'],
  ['<schemeClr val="accent1"><lumMod val="75000"/></schemeClr>', '#376092'],
  ['<schemeClr val="accent1"><lumMod val="20000"/><lumOff val="80000"/></schemeClr>', '#dce6f2'],
  ['<schemeClr val="accent1"><lumMod val="20%"/><lumOff val="80%"/></schemeClr>', '#dce6f2'],
  ['<schemeClr val="accent1"><shade val="50000"/></schemeClr>', '#385d8a'],
  ['<schemeClr val="accent1"><tint val="40000"/></schemeClr>', '#d0d8e8'],
  ['<prstClr val="dkSlateGray"><alpha val="50000"/></prstClr>', '#2f4f4f80'],
  ['<sysClr val="window"/>', '#ffffff'],
  ['<scrgbClr r="100000" g="0" b="21600"/>', '#ff0080'],
  ['<hslClr hue="7200000" sat="100000" lum="50000"/>', '#00ff00'],
  ['<srgbClr val="nonsense"/>', undefined],
  ['<prstClr val="constructor"/>', undefined],
])('%s is %s', (color, expected) => {
  expect(colorIn(holding(color), palette)).toBe(expected);
});

test('a colour map gives a role another slot', () => {
  const colorMap = colorMapOf(parseXml('<clrMap tx1="lt1"/>'));
  expect(colorIn(holding('<schemeClr val="tx1"/>'), { ...palette, colorMap })).toBe('#ffffff');
});

test('a gradient runs from edge to edge, with its stops in order', () => {
  const stop = (pos: number, val: string) => `<gs pos="${pos}"><prstClr val="${val}"/></gs>`;
  const fill = parseXml(
    `<gradFill><gsLst>${stop(100000, 'blue')}${stop(0, 'red')}</gsLst><lin ang="0"/></gradFill>`,
  );
  expect(gradientOf(fill, { leftPt: 10, topPt: 0, widthPt: 100, heightPt: 40 }, palette)).toEqual({
    kind: 'linear',
    from: [10, 20],
    to: [110, 20],
    stops: [
      { offset: 0, color: '#ff0000' },
      { offset: 1, color: '#0000ff' },
    ],
  });
});

test('an outline inherits what it leaves unsaid, and can turn the line off', () => {
  const themed = parseXml('<ln w="25400"><solidFill><prstClr val="red"/></solidFill></ln>');
  const dashed = parseXml('<ln><prstDash val="dash"/></ln>');
  expect(strokeOf([dashed, themed], palette)).toMatchObject({
    color: '#ff0000',
    widthPt: 2,
    dashPt: [8, 6],
  });
  expect(strokeOf([parseXml('<ln><noFill/></ln>'), themed], palette)).toBeUndefined();
});

test('a percentage pattern sets that share of its dots', () => {
  expect(patternRows('pct25')).toEqual([0xaa, 0, 0xaa, 0, 0xaa, 0, 0xaa, 0]);
});

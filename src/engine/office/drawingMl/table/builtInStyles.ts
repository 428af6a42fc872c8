// PowerPoint's own table styles. A file that a program wrote often names one without defining it.
import { element, type NewAttributes } from '../../xml/build';
import type { XmlElement } from '../../xml/tree';
import { EMU_PER_POINT } from '../units';

const make = (tag: string, attributes: NewAttributes, ...inside: (XmlElement | undefined)[]) =>
  element(
    'a:',
    tag,
    attributes,
    inside.filter((one) => one !== undefined),
  );

const scheme = (val: string, change?: 'tint' | 'shade' | 'alpha', percent = 0) =>
  make('schemeClr', { val }, change && make(change, { val: percent * 1000 }));

const solid = (color: XmlElement) => make('solidFill', {}, color);

const rules = (sides: string, color: XmlElement, widthPt = 1) =>
  sides
    .split(' ')
    .map((side) => make(side, {}, make('ln', { w: widthPt * EMU_PER_POINT }, solid(color))));

interface Look {
  text?: XmlElement;
  fill?: XmlElement;
  borders?: XmlElement[];
}

/** `band` is every other row or column, and `edge` the first and the last column. */
type Design = Partial<Record<'whole' | 'band' | 'edge' | 'head' | 'foot', Look>> & {
  ground?: XmlElement;
};

const OUTSIDE = 'left right top bottom';
const GRID = `${OUTSIDE} insideH insideV`;
const [DARK, LIGHT, TEXT] = ['dk1', 'lt1', 'tx1'].map((name) => scheme(name));
const isAccent = (name: string) => name.startsWith('accent');
const reversed = (name: string): Look => ({ text: LIGHT, fill: scheme(name) });

/** The first eight digits of each id: the plain style, and then one for each accent. */
const FAMILIES: [ids: string, design: (color: string) => Design][] = [
  [
    '2D5ABB26 3C2FFA5D 284E427A 69C7853C 775DCB02 35758FB7 08FB837D',
    function themed1(color) {
      if (!isAccent(color)) return { whole: { text: TEXT } };
      return {
        ground: scheme(color, 'tint', 40),
        whole: { text: DARK, borders: rules(GRID, scheme(color), 0.75) },
        band: { fill: scheme(color, 'alpha', 40) },
        head: { ...reversed(color), borders: rules('bottom', LIGHT, 2) },
        foot: { borders: rules('top bottom', scheme(color), 2) },
      };
    },
  ],
  [
    '5940675A D113A9D2 18603FDC 306799F8 E269D01E 327F97BB 638B1855',
    function themed2(color) {
      if (!isAccent(color)) return { whole: { text: TEXT, borders: rules(GRID, TEXT) } };
      return {
        ground: scheme(color),
        whole: { text: LIGHT, borders: rules(OUTSIDE, scheme(color, 'tint', 50), 0.75) },
        band: { fill: scheme('lt1', 'alpha', 20) },
        head: { borders: rules('bottom', LIGHT, 3) },
        foot: { borders: rules('top', LIGHT, 2) },
      };
    },
  ],
  [
    '9D7B26C5 3B4B98B0 0E3FDE45 C083E6E3 D27102A9 5FD0F851 68D230F3',
    function light1(color) {
      return {
        whole: { text: TEXT, borders: rules('top bottom', scheme(color)) },
        band: { fill: scheme(color, 'alpha', 20) },
        head: { borders: rules('bottom', scheme(color)) },
        foot: { borders: rules('top', scheme(color)) },
      };
    },
  ],
  [
    '7E9639D4 69012ECD 72833802 F2DE63D5 17292A2E 5A111915 912C8C85',
    function light2(color) {
      return {
        whole: { text: TEXT, borders: rules(OUTSIDE, scheme(color), 0.75) },
        band: { borders: rules(OUTSIDE, scheme(color), 0.75) },
        head: { text: scheme('bg1'), fill: scheme(color) },
        foot: { borders: rules('top', scheme(color), 2) },
      };
    },
  ],
  [
    '616DA210 BC89EF96 5DA37D80 8799B23B ED083AE6 BDBED569 E8B1032C',
    function light3(color) {
      return {
        whole: { text: TEXT, borders: rules(GRID, scheme(color)) },
        band: { fill: scheme(color, 'alpha', 20) },
        head: { borders: rules('bottom', scheme(color), 2) },
        foot: { borders: rules('top', scheme(color), 2) },
      };
    },
  ],
  [
    '793D81CF B301B821 9DCAF9ED 1FECB4D8 1E171933 FABFCF23 10A1B5D5',
    function medium1(color) {
      return {
        whole: { text: DARK, fill: LIGHT, borders: rules(`${OUTSIDE} insideH`, scheme(color)) },
        band: { fill: scheme(color, 'tint', 20) },
        head: reversed(color),
        foot: { fill: LIGHT, borders: rules('top', scheme(color), 2) },
      };
    },
  ],
  [
    '073A0DAA 5C22544A 21E4AEA4 F5AB1C69 00A15C55 7DF18680 93296810',
    function medium2(color) {
      return {
        whole: { text: DARK, fill: scheme(color, 'tint', 20), borders: rules(GRID, LIGHT) },
        band: { fill: scheme(color, 'tint', 40) },
        edge: reversed(color),
        head: { ...reversed(color), borders: rules('bottom', LIGHT, 3) },
        foot: { ...reversed(color), borders: rules('top', LIGHT, 3) },
      };
    },
  ],
  [
    '8EC20E35 6E25E649 85BE263C EB344D84 EB9631B5 74C1A8A3 2A488322',
    function medium3(color) {
      return {
        whole: { text: DARK, fill: LIGHT, borders: rules('top bottom', DARK, 2) },
        band: { fill: scheme('dk1', 'tint', 20) },
        edge: reversed(color),
        head: { ...reversed(color), borders: rules('bottom', DARK, 2) },
        foot: { text: DARK, fill: LIGHT, borders: rules('top', DARK, 2) },
      };
    },
  ],
  [
    'D7AC3CCA 69CF1AB2 8A107856 0505E3EF C4B1156A 22838BEF 16D9F66E',
    function medium4(color) {
      return {
        whole: { text: DARK, fill: scheme(color, 'tint', 20), borders: rules(GRID, scheme(color)) },
        band: { fill: scheme(color, 'tint', 40) },
        head: { fill: scheme(color, 'tint', 20) },
        foot: { fill: scheme(color, 'tint', 20), borders: rules('top', scheme(color), 2) },
      };
    },
  ],
  [
    'E8034E78 125E5076 37CE84F3 D03447BB E929F9F4 8FD4443E AF606853',
    function dark1(color) {
      const deeper = isAccent(color) ? scheme(color, 'shade', 60) : scheme(color, 'tint', 90);
      return {
        whole: { text: LIGHT, fill: isAccent(color) ? scheme(color) : scheme(color, 'tint', 80) },
        band: { fill: deeper },
        edge: { fill: deeper },
        head: { fill: DARK, borders: rules('bottom', LIGHT, 2) },
        foot: { fill: scheme(color, 'shade', 40), borders: rules('top', LIGHT, 2) },
      };
    },
  ],
  [
    '5202B0CA 0660B408 - 91EBBBCC - 46F890A9',
    function dark2(color) {
      return {
        whole: { text: DARK, fill: scheme(color, 'tint', 20) },
        band: { fill: scheme(color, 'tint', 40) },
        head: reversed(isAccent(color) ? `accent${Number(color.slice(-1)) + 1}` : color),
        foot: { borders: rules('top', DARK, 2) },
      };
    },
  ],
];

function partOf(name: string, { text, fill, borders = [] }: Look = {}, isBold = false) {
  const cell = make(
    'tcStyle',
    {},
    make('tcBdr', {}, ...borders),
    fill && make('fill', {}, solid(fill)),
  );
  return make(name, {}, make('tcTxStyle', { b: isBold ? 'on' : undefined }, text), cell);
}

/** As a `tblStyle`. */
export function builtInStyle(id: string): XmlElement | undefined {
  for (const [ids, design] of FAMILIES) {
    const accent = ids.split(' ').indexOf(id.slice(1, 9).toUpperCase());
    if (accent < 0) continue;
    const { ground, whole, band, edge, head, foot } = design(accent ? `accent${accent}` : 'tx1');
    const outer = Object.entries({ firstCol: edge, lastCol: edge, firstRow: head, lastRow: foot });
    return make(
      'tblStyle',
      {},
      ground && make('tblBg', {}, make('fill', {}, solid(ground))),
      partOf('wholeTbl', whole),
      partOf('band1H', band),
      partOf('band1V', band),
      ...outer.map(([name, look]) => head && partOf(name, look, true)),
    );
  }
  return undefined;
}

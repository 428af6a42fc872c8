export const TEAL = '0F5E63';
export const AMBER = 'E39B2D';

const color = (tag: string, hex: string) => `<${tag} rgb="FF${hex}"/>`;
const font = (size: number, hex: string, marks = '') =>
  `<font>${marks}<sz val="${size}"/>${color('color', hex)}<name val="Calibri"/><family val="2"/></font>`;
const fill = (hex: string) =>
  `<fill><patternFill patternType="solid">${color('fgColor', hex)}</patternFill></fill>`;
const rule = (side: string, hex: string) =>
  `<${side} style="thin">${color('color', hex)}</${side}>`;
const list = (tag: string, items: string[]) =>
  `<${tag} count="${items.length}">${items.join('')}</${tag}>`;

const FONTS = {
  plain: font(11, '1F2933'),
  bold: font(11, '1F2933', '<b/>'),
  title: font(16, TEAL, '<b/>'),
  note: font(10, '5F6B76', '<i/>'),
  head: font(11, 'FFFFFF', '<b/>'),
  group: font(11, TEAL, '<b/>'),
};
const FILLS = {
  none: '<fill><patternFill patternType="none"/></fill>',
  reserved: '<fill><patternFill patternType="gray125"/></fill>',
  dark: fill(TEAL),
  pale: fill('E3F1F1'),
};
const BORDERS = {
  none: '<border/>',
  under: `<border>${rule('bottom', 'DDE3E8')}</border>`,
  over: `<border>${rule('top', TEAL)}</border>`,
};
// Excel's own ids.
const FORMATS = { general: 0, whole: 3, percent: 9 };

interface Look {
  font?: keyof typeof FONTS;
  fill?: keyof typeof FILLS;
  border?: keyof typeof BORDERS;
  format?: keyof typeof FORMATS;
  align?: string;
}

const LOOKS = {
  plain: {},
  title: { font: 'title' },
  note: { font: 'note' },
  head: { font: 'head', fill: 'dark' },
  headRight: { font: 'head', fill: 'dark', align: 'horizontal="right"' },
  group: { font: 'group' },
  item: { border: 'under', align: 'horizontal="left" indent="1"' },
  word: { border: 'under', align: 'horizontal="right"' },
  amount: { border: 'under', format: 'whole' },
  share: { border: 'under', format: 'percent' },
  yearAmount: { font: 'bold', border: 'under', format: 'whole' },
  total: { font: 'bold', fill: 'pale', border: 'over', format: 'whole' },
} satisfies Record<string, Look>;

export type LookName = keyof typeof LOOKS;

const indexIn = (all: object, name = Object.keys(all)[0]) => Object.keys(all).indexOf(name);
export const styleIndexOf = (name: LookName) => indexIn(LOOKS, name);

const cellFormat = ({ font, fill, border, format = 'general', align = '' }: Look) =>
  `<xf numFmtId="${FORMATS[format]}" fontId="${indexIn(FONTS, font)}" fillId="${indexIn(FILLS, fill)}" ` +
  `borderId="${indexIn(BORDERS, border)}" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" ` +
  `applyBorder="1" applyAlignment="1"><alignment vertical="center" ${align}/></xf>`;

export const STYLES =
  list('fonts', Object.values(FONTS)) +
  list('fills', Object.values(FILLS)) +
  list('borders', Object.values(BORDERS)) +
  list('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']) +
  list('cellXfs', Object.values<Look>(LOOKS).map(cellFormat)) +
  list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']) +
  list('dxfs', [
    `<dxf><font>${color('color', 'B42318')}</font>` +
      `<fill><patternFill>${color('bgColor', 'FDE7E4')}</patternFill></fill></dxf>`,
  ]);

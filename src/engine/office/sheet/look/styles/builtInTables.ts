import type { Color } from '@/domain/drawing';

import type { Accent, Edges, Side } from './cellLook';
import { edgeOf } from './edges';
import type { Palette } from './palette';

/** By the names that the format gives the parts of a table. */
export type TableStyle = Record<string, Accent | undefined>;

const OUTLINE: Side[] = ['left', 'right', 'top', 'bottom'];
const INSIDE: Side[] = ['vertical', 'horizontal'];
// Each design comes in the text's colour and in the six accents.
const HUES = 7;
const [PAPER, INK, BEFORE_ACCENTS] = [0, 1, 3];
const BOLD: Accent = { font: { isBold: true } };

const lines = (style: string, color: Color, ...sides: Side[]): Edges =>
  Object.fromEntries(sides.map((side) => [side, edgeOf(style, color)]));

function designsOf(hue: number, palette: Palette): Record<string, TableStyle[]> {
  const [paper, ink] = [PAPER, INK].map((index) => palette.themed(index, 0));
  const shade = (tint: number, greyTint = tint) =>
    hue === 0 ? palette.themed(INK, greyTint) : palette.themed(BEFORE_ACCENTS + hue, tint);
  const [deep, main, soft, light, pale] = [
    shade(-0.25, 0.25),
    shade(0),
    shade(0.4, 0),
    shade(0.6, 0.65),
    shade(0.8, 0.85),
  ];
  const solid = (fill: Color, edges?: Edges) => ({
    font: { isBold: true, color: paper },
    fill,
    edges,
  });
  const ruled = (style: string, side: Side) => ({ ...BOLD, edges: lines(style, main, side) });
  const stripes = (fill: Color) => ({ firstRowStripe: { fill }, firstColumnStripe: { fill } });
  const ends = (accent: Accent) => ({ firstColumn: accent, lastColumn: accent });
  const usual = { ...ends(BOLD), headerRow: solid(main), totalRow: ruled('double', 'top') };

  return {
    Light: [
      {
        ...usual,
        ...stripes(pale),
        wholeTable: { font: { color: shade(-0.25) }, edges: lines('thin', main, 'top', 'bottom') },
        headerRow: ruled('thin', 'bottom'),
        totalRow: ruled('thin', 'top'),
      },
      {
        ...usual,
        wholeTable: { edges: lines('thin', main, ...OUTLINE) },
        firstRowStripe: { edges: lines('thin', main, 'top', 'bottom') },
        firstColumnStripe: { edges: lines('thin', main, 'left', 'right') },
      },
      {
        ...usual,
        ...stripes(pale),
        wholeTable: { edges: lines('thin', main, ...OUTLINE, ...INSIDE) },
        headerRow: ruled('medium', 'bottom'),
      },
    ],
    Medium: [
      {
        ...usual,
        ...stripes(pale),
        wholeTable: { edges: lines('thin', soft, ...OUTLINE, 'horizontal') },
      },
      {
        ...ends(solid(main)),
        ...stripes(light),
        wholeTable: { fill: pale, edges: lines('thin', paper, ...INSIDE) },
        headerRow: solid(main, lines('thick', paper, 'bottom')),
        totalRow: solid(main, lines('thick', paper, 'top')),
      },
      {
        ...ends(solid(main)),
        ...stripes(palette.themed(PAPER, -0.15)),
        wholeTable: { edges: lines('medium', ink, 'top', 'bottom') },
        headerRow: solid(main, lines('medium', ink, 'bottom')),
        totalRow: { edges: lines('double', ink, 'top') },
      },
      {
        ...usual,
        ...stripes(light),
        wholeTable: { fill: pale, edges: lines('thin', soft, ...OUTLINE, ...INSIDE) },
        headerRow: BOLD,
        totalRow: ruled('medium', 'top'),
      },
    ],
    Dark: [
      {
        ...ends(solid(deep)),
        ...stripes(deep),
        wholeTable: { font: { color: paper }, fill: shade(0, 0.45) },
        headerRow: solid(ink, lines('medium', paper, 'bottom')),
        totalRow: solid(shade(-0.5, 0.15), lines('medium', paper, 'top')),
      },
      {
        ...usual,
        ...stripes(light),
        wholeTable: { fill: pale },
        headerRow: solid(hue === 0 ? ink : palette.themed(BEFORE_ACCENTS + hue + 1, 0)),
      },
    ],
    PivotLight: [{ headerRow: { ...BOLD, fill: pale }, totalRow: { ...BOLD, fill: pale } }],
  };
}

/** A file names these, and does not hold them. A pivot table's are followed in its head and total only. */
export function builtInTableStyle(name: string, palette: Palette): TableStyle | undefined {
  const [, use, weight, number] =
    /^(Table|Pivot)Style(Light|Medium|Dark)([1-9]\d?)$/.exec(name) ?? [];
  if (!use) return undefined;
  const [design, place] = [Math.floor((Number(number) - 1) / HUES), (Number(number) - 1) % HUES];
  // The last dark design takes the accents in pairs.
  const isPaired = use === 'Table' && weight === 'Dark' && design === 1 && place > 0;
  const designs = designsOf(isPaired ? 2 * place - 1 : place, palette);
  if (use === 'Table') return designs[weight][design];
  const { headerRow, totalRow } = designs[weight === 'Light' ? 'PivotLight' : weight][0];
  return { headerRow, totalRow };
}

import type { Stroke } from '@/domain/drawing';

import { attribute, child, children, numberAttribute } from '../xml/tree';
import type { Palette } from './color';
import { findFill, flatColorOf } from './fill';
import { inherited, type Lineage } from './inherit';
import { type MaybeElement, pointsAttribute, shareAttribute } from './units';

const USUAL_WIDTH_PT = 0.75;

/** Dashes and gaps, in widths of the line. */
const DASHES = new Map(
  Object.entries({
    dot: [1, 3],
    dash: [4, 3],
    lgDash: [8, 3],
    dashDot: [4, 3, 1, 3],
    lgDashDot: [8, 3, 1, 3],
    lgDashDotDot: [8, 3, 1, 3, 1, 3],
    sysDot: [1, 1],
    sysDash: [3, 1],
    sysDashDot: [3, 1, 1, 1],
    sysDashDotDot: [3, 1, 1, 1, 1, 1],
  }),
);
const CAPS = new Map(Object.entries<Stroke['cap']>({ rnd: 'round', sq: 'square', flat: 'butt' }));
const JOINS = ['round', 'bevel', 'miter'] as const;

function dashesOf(line: MaybeElement): number[] | undefined {
  const preset = child(line, 'prstDash');
  if (preset) return DASHES.get(attribute(preset, 'val') ?? '') ?? [];
  const custom = child(line, 'custDash');
  const lengthsOf = (stop: MaybeElement) =>
    ['d', 'sp'].map((name) => shareAttribute(stop, name) || 1);
  return custom && children(custom, 'ds').flatMap(lengthsOf);
}

const joinOf = (line: MaybeElement) => JOINS.find((join) => child(line, join));

/** The theme's `ln` that an `lnRef` names. */
export function referencedOutline(reference: MaybeElement, { theme }: Palette): MaybeElement {
  const index = numberAttribute(reference, 'idx') ?? 0;
  return theme.outlines[Math.min(index, theme.outlines.length) - 1];
}

/**
 * The stroke of `ln` elements, the nearest first. `usual` gives what they all leave unsaid.
 * Undefined when no line is drawn.
 */
export function strokeOf(
  lines: Lineage,
  palette: Palette,
  usual: Partial<Stroke> = {},
): Stroke | undefined {
  const fill = inherited(lines, findFill);
  const color = fill ? flatColorOf(fill, palette) : usual.color;
  if (!color) return undefined;
  const widthPt = inherited(lines, pointsAttribute, 'w') ?? usual.widthPt ?? USUAL_WIDTH_PT;
  const cap = CAPS.get(inherited(lines, attribute, 'cap') ?? '') ?? usual.cap ?? 'butt';
  const join = inherited(lines, joinOf) ?? usual.join ?? 'round';
  const stroke: Stroke = { color, widthPt: Math.max(0, widthPt), cap, join };

  const dashes = inherited(lines, dashesOf);
  if (dashes?.length) {
    // Office counts a round cap as part of its dash.
    const capLength = cap === 'round' ? 0.99 : 0;
    const unitPt = Math.max(widthPt, USUAL_WIDTH_PT);
    stroke.dashPt = dashes.map(
      (length, index) => Math.max(0, length + (index % 2 ? capLength : -capLength)) * unitPt,
    );
  }
  return stroke;
}

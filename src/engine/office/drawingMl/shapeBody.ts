import type { Drawn } from '@/domain/drawing';

import { BLACK, WHITE, withAlpha } from '../../drawing/colors';
import { attribute, child, flagAttribute, numberAttribute } from '../xml/tree';
import { resolvedChildren } from './alternateContent';
import { strokeWithEnds } from './arrowheads';
import { colorIn } from './color';
import type { DrawingContext } from './context';
import { type FillSource, findFill, referencedFill } from './fill';
import { matrixOf, ownBox, propertiesOf } from './frame';
import type { Geometry } from './geometry/geometry';
import { inherited } from './inherit';
import { referencedOutline, strokeOf } from './outline';
import { type Painter, painterOf } from './paint';
import type { Placed } from './placed';
import { drawShadow } from './shadow';
import type { MaybeElement } from './units';
import { joinPaths, transformPath } from '../../drawing/paths';

/** Laid over the shape's own fill. */
const SHADINGS = new Map([
  ['darken', withAlpha(BLACK, 0.4)],
  ['darkenLess', withAlpha(BLACK, 0.2)],
  ['lighten', withAlpha(WHITE, 0.4)],
  ['lightenLess', withAlpha(WHITE, 0.2)],
]);
const UNDRAWN_EFFECTS = new Set(['glow', 'reflection', 'softEdge']);
// Themes multiply a colour into a pale texture. With no blend modes, a little of that shows through.
const BLENDED_ALPHA = 0.9;

/** A shape's style hides what the placeholders behind it say. This is how many come before it. */
export const countAboveStyle = ({ lineage }: Placed) =>
  lineage.findIndex((owner) => child(owner, 'style')) + 1 || lineage.length;

const looksOf = (placed: Placed) =>
  placed.lineage.slice(0, countAboveStyle(placed)).map(propertiesOf);

export const styleReference = ({ lineage }: Placed, name: string) =>
  child(inherited(lineage, child, 'style'), name);

export const styledPalette = (reference: MaybeElement, context: DrawingContext) => ({
  theme: context.theme,
  colorMap: context.colorMap,
  styleColor: colorIn(reference, context),
});

export function fillSourceOf(placed: Placed, context: DrawingContext): FillSource | undefined {
  const element = inherited(looksOf(placed), findFill);
  if (element?.tag === 'grpFill') return placed.groupFill;
  return element
    ? { element, context }
    : referencedFill(styleReference(placed, 'fillRef'), context);
}

function shadowsOf(placed: Placed, items: Drawn[], context: DrawingContext): Drawn[] {
  const reference = styleReference(placed, 'effectRef');
  const themed = context.theme.effects[(numberAttribute(reference, 'idx') ?? 0) - 1];
  const effects = inherited([...looksOf(placed), themed], child, 'effectLst');
  if (effects?.children.some(({ tag }) => UNDRAWN_EFFECTS.has(tag))) {
    context.typesetter.notes.leftOut('glows, reflections and soft edges');
  }
  const shadow = child(effects, 'outerShdw');
  return shadow ? drawShadow(shadow, items, placed.frame, styledPalette(reference, context)) : [];
}

async function overlayPainter(
  placed: Placed,
  context: DrawingContext,
): Promise<Painter | undefined> {
  const overlay = child(inherited(looksOf(placed), child, 'effectLst'), 'fillOverlay');
  const element = findFill(overlay);
  const paint = element && (await painterOf({ element, context }, ownBox(placed.frame)));
  if (!paint || attribute(overlay, 'blend') === 'over') return paint;
  return (path) => ({ kind: 'group', alpha: BLENDED_ALPHA, items: [paint(path)] });
}

/** All of a shape, a connector or a picture but its text. */
export async function drawShapeBody(placed: Placed, { parts }: Geometry, context: DrawingContext) {
  const { lineage, frame } = placed;
  const [object] = lineage;
  const matrix = matrixOf(frame);
  const background = flagAttribute(object, 'useBgFill') && context.host.background;
  const picture = resolvedChildren(object).find(({ tag }) => tag === 'blipFill');
  const painters = [
    background ? undefined : await painterOf(fillSourceOf(placed, context), ownBox(frame)),
    picture && (await painterOf({ element: picture, context }, ownBox(frame))),
    await overlayPainter(placed, context),
  ].filter((painter) => painter !== undefined);

  const reference = styleReference(placed, 'lnRef');
  const lines = looksOf(placed).map((look) => child(look, 'ln'));
  lines.push(referencedOutline(reference, context));
  const stroke = strokeOf(lines, styledPalette(reference, context));
  const ends = ['headEnd', 'tailEnd'].map((name) => stroke && inherited(lines, child, name));

  const items: Drawn[] = [];
  for (const { path, shading = '', isUnstroked } of parts) {
    if (shading !== 'none' && painters.length > 0) {
      items.push(...painters.map((paint) => paint(path)));
      if (SHADINGS.has(shading)) items.push({ kind: 'path', path, fill: SHADINGS.get(shading) });
    }
    if (stroke && !isUnstroked) items.push(...strokeWithEnds(path, stroke, ends));
  }

  const drawn: Drawn[] = [];
  if (background) {
    const clip = transformPath(joinPaths(parts.map(({ path }) => path)), matrix);
    drawn.push({ kind: 'group', clip, items: background });
  }
  if (items.length > 0)
    drawn.push(...shadowsOf(placed, items, context), { kind: 'group', matrix, items });
  return drawn;
}

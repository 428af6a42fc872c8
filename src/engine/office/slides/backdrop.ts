import type { Drawn } from '@/domain/drawing';
import type { PageSize } from '@/domain/geometry';

import { WHITE } from '../../drawing/colors';
import { rectPath } from '../../drawing/paths';
import { schemeColor } from '../drawingMl/color';
import type { DrawingContext } from '../drawingMl/context';
import { drawShapeTree } from '../drawingMl/drawObject';
import { findFill, referencedFill } from '../drawingMl/fill';
import { perElement } from '../drawingMl/inherit';
import { placeholderOf } from '../drawingMl/nonVisual';
import { painterOf } from '../drawingMl/paint';
import { child, descend, descendants, flagAttribute, type XmlElement } from '../xml/tree';
import { type Layer, objectsOf } from './layers';

const inLayer = (context: DrawingContext, { partName, relationships }: Layer): DrawingContext => ({
  ...context,
  partName,
  relationships,
  host: { ...context.host, onText: undefined },
});

/** That of the first layer to have one. */
export async function drawBackground(
  layers: Layer[],
  size: PageSize,
  context: DrawingContext,
): Promise<Drawn[]> {
  const box = { leftPt: 0, topPt: 0, ...size };
  const path = rectPath(box);
  for (const layer of layers) {
    const background = descend(layer.root, 'cSld', 'bg');
    if (!background) continue;
    const element = findFill(child(background, 'bgPr'));
    const source = element
      ? { element, context: inLayer(context, layer) }
      : referencedFill(child(background, 'bgRef'), context);
    const paint = await painterOf(source, box);
    return [paint?.(path) ?? { kind: 'path', path, fill: WHITE }];
  }
  return [{ kind: 'path', path, fill: schemeColor('bg1', context) ?? WHITE }];
}

const decorationOf = perElement((root: XmlElement) => {
  const objects = objectsOf(root).filter((object) => !placeholderOf(object));
  const differsBySlide = objects.some(
    (object) =>
      flagAttribute(object, 'useBgFill') ||
      ['fld', 'hlinkClick'].some((tag) => descendants(object, tag).length > 0),
  );
  return { objects, differsBySlide };
});

type Look = Pick<DrawingContext, 'theme' | 'colorMap' | 'typesetter'>;
const lastDrawn = new WeakMap<XmlElement, Look & { items: Drawn[] }>();

async function drawDecoration(layer: Layer, context: DrawingContext): Promise<Drawn[]> {
  const { theme, colorMap, typesetter } = context;
  const last = lastDrawn.get(layer.root);
  if (last?.theme === theme && last.colorMap === colorMap && last.typesetter === typesetter)
    return last.items;
  const { objects, differsBySlide } = decorationOf(layer.root);
  const items = await drawShapeTree(objects, inLayer(context, layer));
  if (!differsBySlide) lastDrawn.set(layer.root, { theme, colorMap, typesetter, items });
  return items;
}

/** What the master and the layout put on a slide. A layer can hide all that lies under it. */
export async function drawDecorations(layers: Layer[], context: DrawingContext): Promise<Drawn[]> {
  const [upper, ...lower] = layers;
  if (lower.length === 0 || flagAttribute(upper.root, 'showMasterSp') === false) return [];
  return [...(await drawDecorations(lower, context)), ...(await drawDecoration(lower[0], context))];
}

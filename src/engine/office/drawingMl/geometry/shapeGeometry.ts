import type { PageSize } from '@/domain/geometry';

import { attribute, child, children } from '../../xml/tree';
import { EMU_PER_POINT, type MaybeElement, WHOLE } from '../units';
import { freeformGeometry } from './freeform';
import type { Geometry } from './geometry';
import { evaluateGuides } from './guides';
import { ACTION_BUTTONS } from './presets/actionButtons';
import { ARROWS } from './presets/arrows';
import { BANNERS } from './presets/banners';
import { BRACKETS } from './presets/brackets';
import { CALLOUTS } from './presets/callouts';
import { CONNECTORS } from './presets/connectors';
import { CURVED_ARROWS } from './presets/curvedArrows';
import { FIGURES } from './presets/figures';
import { FLOWCHART } from './presets/flowchart';
import { MATHS } from './presets/maths';
import { POLYGONS } from './presets/polygons';
import { RECTANGLES } from './presets/rectangles';
import { ROUNDS } from './presets/rounds';
import { STARS } from './presets/stars';

export const PRESETS = new Map(
  Object.entries({
    ...ACTION_BUTTONS,
    ...ARROWS,
    ...BANNERS,
    ...BRACKETS,
    ...CALLOUTS,
    ...CONNECTORS,
    ...CURVED_ARROWS,
    ...FIGURES,
    ...FLOWCHART,
    ...MATHS,
    ...POLYGONS,
    ...RECTANGLES,
    ...ROUNDS,
    ...STARS,
  }),
);

/** Adjust values are shares of 100,000, in the order of their numbers. An unknown name is a rectangle. */
export function presetGeometry(
  name: string,
  { widthPt: w, heightPt: h }: PageSize,
  adjusts: readonly (number | undefined)[] = [],
): Geometry {
  return (PRESETS.get(name) ?? RECTANGLES.rect)({ w, h, ss: Math.min(w, h) }, ...adjusts);
}

const ADJUST_NAME = /^adj([1-8]?)$/;

function adjustsOf(list: MaybeElement, { widthPt, heightPt }: PageSize) {
  const adjusts: (number | undefined)[] = [];
  if (!list?.children.length) return adjusts;
  const valueOf = evaluateGuides([list], widthPt * EMU_PER_POINT, heightPt * EMU_PER_POINT);
  for (const guide of children(list, 'gd')) {
    const found = ADJUST_NAME.exec(attribute(guide, 'name') ?? '');
    if (found) adjusts[Number(found[1] || 1) - 1] = valueOf(found[0]) / WHOLE;
  }
  return adjusts;
}

export const findGeometry = (properties: MaybeElement) =>
  child(properties, 'prstGeom') ?? child(properties, 'custGeom');

/** Of a `prstGeom` or a `custGeom`. */
export function shapeGeometry(geometry: MaybeElement, size: PageSize): Geometry {
  if (geometry?.tag === 'custGeom') return freeformGeometry(geometry, size);
  const adjusts = adjustsOf(child(geometry, 'avLst'), size);
  return presetGeometry(attribute(geometry, 'prst') ?? 'rect', size, adjusts);
}

import type { DrawnText, Path } from '@/domain/drawing';

import { createPath, joinPaths, transformPath } from '../drawing/paths';
import type { OpenFace } from '../fonts/faces';
import { createRecall } from '../fonts/recall';
import { clustersOf } from './clusters';

/** How far a slanted glyph leans for its height: about the 12° of most italics. */
export const SLANT = 0.21;
/** The width of the line, in ems, that is drawn around a glyph to make it bold. */
export const THICKENING_EM = 0.03;

export interface PlacedGlyph {
  id: number;
  xPt: number;
  yPt: number;
  /** In the order of typing. An accent or dot that is placed apart has none. */
  characters: string;
}

/** From left to right. */
export function glyphsOf(face: OpenFace, drawn: DrawnText): PlacedGlyph[] {
  const { sizePt, widthScale, letterSpacingPt, isKerned } = drawn.lettering;
  const ptPerEm = sizePt * widthScale;
  const clusters = clustersOf(face, drawn.text, drawn.isRightToLeft, isKerned);
  if (drawn.isRightToLeft) clusters.reverse();
  const glyphs: PlacedGlyph[] = [];
  let penPt = drawn.xPt;
  const add = (id: number, x: number, y: number, characters: string) =>
    glyphs.push({ id, xPt: penPt + x * ptPerEm, yPt: drawn.yPt - y * sizePt, characters });

  for (const { id, x, y, characters, advance, riders } of clusters) {
    add(id, x, y, characters);
    riders?.forEach((rider) => add(rider.id, rider.x, rider.y, ''));
    if (advance > 0) penPt += advance * ptPerEm + letterSpacingPt;
    if (characters === ' ') penPt += drawn.wordSpacingPt;
  }
  return glyphs;
}

const recallShape = createRecall<Path>();

function trace({ font }: OpenFace, id: number): Path {
  const path = createPath();
  for (const { command, args } of font.getGlyph(id).path.commands) {
    if (command === 'moveTo') path.moveTo(args[0], args[1]);
    else if (command === 'lineTo') path.lineTo(args[0], args[1]);
    else if (command === 'quadraticCurveTo') path.quadTo(args[0], args[1], args[2], args[3]);
    else if (command === 'closePath') path.close();
  }
  return path.build();
}

/** In font units, with y running up. */
export const shapeOf = (face: OpenFace, id: number) =>
  recallShape(`${face.name}|${id}`, () => trace(face, id));

/** The shapes of a text's glyphs, where they stand. */
export function outlineOf(face: OpenFace, drawn: DrawnText): Path {
  const { lettering } = drawn;
  const scale = lettering.sizePt / face.font.unitsPerEm;
  const lean = lettering.isSlanted ? SLANT * scale : 0;
  return joinPaths(
    glyphsOf(face, drawn).map(({ id, xPt, yPt }) =>
      transformPath(shapeOf(face, id), [scale * lettering.widthScale, 0, lean, -scale, xPt, yPt]),
    ),
  );
}

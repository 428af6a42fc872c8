import type { Drawn } from '@/domain/drawing';

import { findRelated } from '../package/relationships';
import { child, children, descendants, type XmlElement } from '../xml/tree';
import { type DrawingContext, inPart, relationshipOf } from './context';
import { drawDiagramTiles } from './diagramTiles';
import { type Frame, groupPlacer, ownBox } from './frame';
import type { DrawMembers } from './placed';

const DRAWING_ID = /<(?:\w+:)?dataModelExt\s[^>]*?relId=["']([^"']*)/;

async function findDrawing(dataPart: string, { parts, relationships, task }: DrawingContext) {
  // The data can be long, and only this one attribute of it is needed.
  const [, id = ''] = DRAWING_ID.exec(await parts.readText(dataPart, task)) ?? [];
  const related = relationships.get(id);
  return related?.kind === 'diagramDrawing' && parts.has(related.target)
    ? related.target
    : findRelated(parts, dataPart, 'diagramDrawing', task);
}

/** Of a `relIds`, from the shapes that Office stores beside the diagram's data. */
export async function drawSmartArt(
  ids: XmlElement,
  frame: Frame,
  around: DrawingContext,
  drawMembers: DrawMembers,
): Promise<Drawn[] | undefined> {
  const context = { ...around, host: {} };
  const { parts, task } = context;
  const dataPart = relationshipOf(ids, 'dm', context)?.target;
  if (!dataPart) return undefined;
  const name = await findDrawing(dataPart, context);
  const tree = name ? child(await parts.readXml(name, task), 'spTree') : undefined;
  if (!name || descendants(tree, 'sp').length === 0) {
    return drawDiagramTiles(await parts.readXml(dataPart, task), frame, context, drawMembers);
  }
  const place = groupPlacer(frame, ownBox(frame));
  return drawMembers(children(tree), { place }, await inPart(context, name));
}

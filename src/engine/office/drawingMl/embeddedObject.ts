import type { Drawn } from '@/domain/drawing';

import { findRelated } from '../package/relationships';
import { attribute, child, descendants, foreignAttribute, type XmlElement } from '../xml/tree';
import { pictureOf } from './blip';
import { type DrawingContext, inPart } from './context';
import type { Frame } from './frame';
import type { DrawMembers } from './placed';

/** Office 2007 keeps the preview in a VML part beside the slide. */
async function legacyPreview(shapeId: string | undefined, context: DrawingContext) {
  const { parts, partName, task } = context;
  const name = await findRelated(parts, partName, 'vmlDrawing', task);
  if (!name || !shapeId) return undefined;
  const shape = descendants(await parts.readXml(name, task), 'shape').find((one) =>
    [attribute(one, 'id'), foreignAttribute(one, 'spid')].includes(shapeId),
  );
  return pictureOf(child(shape, 'imagedata'), await inPart(context, name), 'relid');
}

/** The stored preview of an `oleObj`. The embedded file itself is never opened. */
export async function drawEmbeddedObject(
  object: XmlElement,
  frame: Frame,
  context: DrawingContext,
  drawMembers: DrawMembers,
): Promise<Drawn[] | undefined> {
  const preview = child(object, 'pic');
  if (preview) return drawMembers([preview], { place: () => frame }, context);
  const picture = await legacyPreview(attribute(object, 'spid'), context);
  return picture && [{ kind: 'picture', picture, box: frame }];
}

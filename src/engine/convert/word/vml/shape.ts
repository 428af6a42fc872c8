import { styleOf, type VmlStyle } from '../../../office/word/vml/style';
import {
  attribute,
  child,
  children,
  foreignAttribute,
  type XmlElement,
} from '../../../office/xml/tree';
import type { Story } from '../set/story';

/** A VML shape, which takes whatever it leaves unsaid from its type. */
export interface VmlShape {
  source: XmlElement;
  type?: XmlElement;
  style: VmlStyle;
  get(name: string): string | undefined;
  part(tag: string): XmlElement | undefined;
  /** An attribute of a child such as `fill` or `stroke`. */
  ofPart(tag: string, name: string): string | undefined;
}

/** Word writes an empty `imagedata` into shapes that have no picture. */
export const hasPicture = (imageData: XmlElement | undefined) =>
  ['id', 'relid', 'href'].some((name) => foreignAttribute(imageData, name));

export function learnShapeTypes(holder: XmlElement, { shapeTypes }: Story) {
  for (const type of children(holder, 'shapetype'))
    shapeTypes.set(`#${attribute(type, 'id')}`, type);
}

export function readShape(source: XmlElement, { shapeTypes }: Story): VmlShape {
  const type = shapeTypes.get(attribute(source, 'type') ?? '');
  return {
    source,
    type,
    style: styleOf(source),
    get: (name) =>
      attribute(source, name) ?? foreignAttribute(source, name) ?? attribute(type, name),
    part: (tag) => child(source, tag) ?? child(type, tag),
    ofPart: (tag, name) => attribute(child(source, tag), name) ?? attribute(child(type, tag), name),
  };
}

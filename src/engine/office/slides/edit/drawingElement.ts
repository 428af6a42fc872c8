import { element } from '../../xml/build';
import type { XmlElement } from '../../xml/tree';

const USUAL = 'http://schemas.openxmlformats.org/drawingml/2006/main';
const STRICT = 'http://purl.oclc.org/ooxml/drawingml/main';
const STRICT_SLIDE = 'http://purl.oclc.org/ooxml/presentationml/main';

/** Some programs declare DrawingML on each of its elements, and not on the slide. */
export function drawingElement({ attributes }: XmlElement, tag: string): XmlElement {
  const namespace = Object.values(attributes).includes(STRICT_SLIDE) ? STRICT : USUAL;
  const declared = Object.keys(attributes).find((name) => attributes[name] === namespace);
  return declared?.startsWith('xmlns:')
    ? element(`${declared.slice('xmlns:'.length)}:`, tag)
    : element('a:', tag, { 'xmlns:a': namespace });
}

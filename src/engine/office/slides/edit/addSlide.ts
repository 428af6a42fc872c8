import { AppError } from '@/domain/errors';
import type { Task } from '@/domain/task';

import { contentTypeOf, freePartName, withNewPart } from '../../package/contentTypes';
import type { Parts } from '../../package/parts';
import { findRelated, readRelationships, withRelationship } from '../../package/relationships';
import { element, withAttributes, withChildren } from '../../xml/build';
import { attribute, child, children, descend, type XmlElement } from '../../xml/tree';
import type { Deck } from '../deck';
import { drawingElement } from './drawingElement';
import { withSlideListed } from './slideList';

const TYPED_IN = new Set([undefined, 'title', 'ctrTitle', 'subTitle', 'body', 'obj']);

/** As in PowerPoint: the same layout again, but title and content after a title slide. */
async function layoutAfter(parts: Parts, slidePart: string, task: Task): Promise<string> {
  const typeOf = async (layout: string) => attribute(await parts.readXml(layout, task), 'type');
  const own = await findRelated(parts, slidePart, 'slideLayout', task);
  if (own === undefined)
    throw new AppError('cannotEdit', 'This slide has no layout to follow. Duplicate it instead.');
  const master = await findRelated(parts, own, 'slideMaster', task);
  if (master === undefined || (await typeOf(own)) !== 'title') return own;
  for (const { kind, target } of (await readRelationships(parts, master, task)).values()) {
    if (kind === 'slideLayout' && parts.has(target) && (await typeOf(target)) === 'obj')
      return target;
  }
  return own;
}

/** The layout's placeholders for text, each empty and inheriting all. */
function slideFrom(layout: XmlElement): XmlElement {
  const make = (tag: string, inner: XmlElement[] = [], attributes = {}) =>
    element(layout.prefix, tag, attributes, inner);
  const naming = (id: number, name = '') => make('cNvPr', [], { id, name });
  const shapes = children(descend(layout, 'cSld', 'spTree'), 'sp').flatMap((shape, index) => {
    const placeholder = descend(shape, 'nvSpPr', 'nvPr', 'ph');
    if (!placeholder || !TYPED_IN.has(attribute(placeholder, 'type'))) return [];
    const name = attribute(child(child(shape, 'nvSpPr'), 'cNvPr'), 'name');
    return make('sp', [
      make('nvSpPr', [
        naming(index + 2, name),
        make('cNvSpPr'),
        make('nvPr', [withAttributes(placeholder, { hasCustomPrompt: undefined })]),
      ]),
      make('spPr'),
      make('txBody', [drawingElement(layout, 'bodyPr'), drawingElement(layout, 'p')]),
    ]);
  });
  const group = [make('nvGrpSpPr', [naming(1), make('cNvGrpSpPr'), make('nvPr')]), make('grpSpPr')];
  const namespaces = Object.entries(layout.attributes).filter(([name]) => name.startsWith('xmlns'));
  const root = { ...layout, tag: 'sld', attributes: Object.fromEntries(namespaces) };
  return withChildren(root, [make('cSld', [make('spTree', [...group, ...shapes])])]);
}

export async function withSlideAdded(deck: Deck, after: number, task: Task): Promise<Parts> {
  const { partName } = deck.slides[after];
  const layout = await layoutAfter(deck.parts, partName, task);
  const slide = {
    name: freePartName(deck.parts, partName),
    content: slideFrom(await deck.parts.readXml(layout, task)),
    contentType: await contentTypeOf(deck.parts, partName, task),
  };
  const grown = await withNewPart(deck.parts, slide, task);
  const { parts } = await withRelationship(
    grown,
    slide.name,
    { kind: 'slideLayout', target: layout },
    task,
  );
  return withSlideListed({ ...deck, parts }, slide.name, after, task);
}

import type { PageSize } from '@/domain/geometry';

import { resolvedChildren } from '../drawingMl/alternateContent';
import type { Inheritance } from '../drawingMl/context';
import { transformOf } from '../drawingMl/frame';
import { perElement } from '../drawingMl/inherit';
import { placeholderOf } from '../drawingMl/nonVisual';
import { element } from '../xml/build';
import {
  attribute,
  child,
  children,
  descend,
  flagAttribute,
  textOf,
  type XmlElement,
} from '../xml/tree';
import { slideSizeOf } from './deck';
import type { Design } from './layers';

interface Role {
  shape: XmlElement;
  type?: string;
  index?: string;
}

const FOOTERS = ['dt', 'ftr', 'sldNum', 'hdr'];
/** Top and height, as shares of the slide, as in PowerPoint's blank design. */
const USUAL_BANDS: Record<string, number[] | undefined> = {
  title: [0.04, 0.17],
  body: [0.23, 0.66],
};
const FOOTER_BAND = [0.92, 0.06];
const SIDE_MARGIN = 0.05;
const PROMPTS = new Map([
  ['title', 'Tap to add a title'],
  ['ctrTitle', 'Tap to add a title'],
  ['subTitle', 'Tap to add a subtitle'],
  ['body', 'Tap to add text'],
  ['obj', 'Tap to add text'],
]);

function roleOf(shape: XmlElement): Role | undefined {
  const placeholder = placeholderOf(shape);
  return (
    placeholder && {
      shape,
      type: attribute(placeholder, 'type'),
      index: attribute(placeholder, 'idx'),
    }
  );
}

/** A master has one placeholder for each of these. */
function familyOf(type = 'obj'): string {
  if (type === 'title' || type === 'ctrTitle') return 'title';
  return FOOTERS.includes(type) ? type : 'body';
}

export function placeholderTypeOf(shape: XmlElement): string | undefined {
  const role = roleOf(shape);
  return role && (role.type ?? 'obj');
}

export const isTitle = (shape: XmlElement) => familyOf(placeholderTypeOf(shape)) === 'title';

const rolesIn = perElement((root: XmlElement) =>
  resolvedChildren(descend(root, 'cSld', 'spTree')).flatMap((shape) => roleOf(shape) ?? []),
);

function parentOf({ type, index }: Role, root: XmlElement): Role | undefined {
  const all = rolesIn(root);
  const kin = all.filter((role) => familyOf(role.type) === familyOf(type));
  if (root.tag === 'sldMaster') return kin[0];
  const isNumbered = (role: Role) => (role.index ?? '0') === (index ?? '0');
  return (type ? kin : all).find(isNumbered) ?? kin.find((role) => role.type === type) ?? kin[0];
}

/** Gives a placeholder a place when neither its layout nor its master does. */
function standInFor({ type }: Role, { widthPt, heightPt }: PageSize): XmlElement {
  const [top, height] = USUAL_BANDS[familyOf(type)] ?? FOOTER_BAND;
  const offset = element('', 'off', { x: `${widthPt * SIDE_MARGIN}pt`, y: `${heightPt * top}pt` });
  const extent = element('', 'ext', {
    cx: `${widthPt * (1 - 2 * SIDE_MARGIN)}pt`,
    cy: `${heightPt * height}pt`,
  });
  return element('', 'sp', {}, [element('', 'xfrm', {}, [offset, extent])]);
}

export function inheritanceOf(
  object: XmlElement,
  design: Design,
  presentation: XmlElement,
): Inheritance {
  const styles = child(design.master?.root, 'txStyles');
  const usual = child(presentation, 'defaultTextStyle');
  const other = child(styles, 'otherStyle');
  let role = roleOf(object);
  const shapes: XmlElement[] = [];
  for (const { root } of design.layers) {
    const parent: Role | undefined = role && parentOf(role, root);
    if (parent) shapes.push((role = parent).shape);
  }
  // A table takes its place from a placeholder, but not its bullets.
  if (object.tag === 'graphicFrame') return { shapes, listStyles: [other, usual] };
  if (!role) return { shapes, listStyles: [usual ?? other] };
  if (![object, ...shapes].some(transformOf))
    shapes.push(standInFor(role, slideSizeOf(presentation)));
  return { shapes, listStyles: [child(styles, `${familyOf(role.type)}Style`) ?? other, usual] };
}

/** The words of a text body, on one line. */
export const plainTextOf = (paragraphs: XmlElement[]) =>
  paragraphs
    .map((one) =>
      one.children.map((run) => (run.tag === 'br' ? ' ' : textOf(child(run, 't')))).join(''),
    )
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();

/** What an empty placeholder asks for. Undefined for one that takes no typing, such as a picture's. */
export function promptOf(shape: XmlElement, { shapes: [parent] }: Inheritance): string | undefined {
  const usual = PROMPTS.get(placeholderTypeOf(shape) ?? '');
  if (!usual || !parent || !flagAttribute(placeholderOf(parent), 'hasCustomPrompt')) return usual;
  return plainTextOf(children(child(parent, 'txBody'), 'p').slice(0, 1)) || usual;
}

export const bodyOfPrompt = (prompt: string) =>
  ['r', 'p', 'txBody'].reduce(
    (inner, tag) => element('a:', tag, {}, [inner]),
    element('a:', 't', {}, [prompt]),
  );

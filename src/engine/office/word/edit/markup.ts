import { element, type NewAttributes, withChildren } from '../../xml/build';
import { child, isElement, type XmlElement } from '../../xml/tree';

export const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';

/** By tag. Null removes one. */
export type Changes = Record<string, XmlElement | null>;

// Word offers to repair a file whose properties are in any other order.
const ORDERS: Record<string, string[] | undefined> = {
  pPr: `pStyle keepNext keepLines pageBreakBefore framePr widowControl numPr suppressLineNumbers pBdr
    shd tabs suppressAutoHyphens kinsoku wordWrap overflowPunct topLinePunct autoSpaceDE autoSpaceDN
    bidi adjustRightInd snapToGrid spacing ind contextualSpacing mirrorIndents suppressOverlap jc
    textDirection textAlignment textboxTightWrap outlineLvl divId cnfStyle * rPr sectPr
    pPrChange`.split(/\s+/),
  rPr: `ins del moveFrom moveTo rStyle rFonts b bCs i iCs caps smallCaps strike dstrike outline shadow
    emboss imprint noProof snapToGrid vanish webHidden color spacing w kern position sz szCs highlight
    u effect bdr shd fitText vertAlign rtl cs em lang eastAsianLayout specVanish oMath *
    rPrChange`.split(/\s+/),
};

/** New markup always has the usual prefix. See `declaringPrefix`. */
export const w = (tag: string, attributes: NewAttributes = {}, children: XmlElement[] = []) =>
  element(
    'w:',
    tag,
    Object.fromEntries(Object.entries(attributes).map(([name, value]) => [`w:${name}`, value])),
    children,
  );

/** For the rare part that knows Word's namespace by another prefix. */
export function declaringPrefix(xml: string): string {
  const root = /<[^!?][^\s/>]*([^>]*)>/.exec(xml);
  if (!root || /\sxmlns:w\s*=/.test(root[1])) return xml;
  const namespace = /http:[^"']*\/wordprocessingml\/(2006\/)?main/.exec(root[1])?.[0];
  return xml.replace(/<[^!?][^\s/>]*/, `$& xmlns:w="${namespace ?? WORD_NAMESPACE}"`);
}

export const without = (...tags: string[]): Changes =>
  Object.fromEntries(tags.map((tag) => [tag, null]));

/** Takes these from another list of properties, or removes them where it has none. */
export const copying = (source: XmlElement | undefined, ...tags: string[]): Changes =>
  Object.fromEntries(tags.map((tag) => [tag, child(source, tag) ?? null]));

export function withChanges(list: XmlElement, changes: Changes): XmlElement {
  const order = ORDERS[list.tag] ?? [];
  const rankOf = ({ prefix, tag }: XmlElement) => {
    const isKnown = (prefix === list.prefix || prefix === 'w:') && order.includes(tag);
    return order.indexOf(isKnown ? tag : '*');
  };
  const all = list.children.filter(({ tag }) => !Object.keys(changes).includes(tag));
  for (const added of Object.values(changes)) {
    if (!added) continue;
    const next = all.findIndex((one) => isElement(one) && rankOf(one) > rankOf(added));
    all.splice(next < 0 ? all.length : next, 0, added);
  }
  return withChildren(list, all);
}

export const unlessEmpty = (list: XmlElement | undefined) =>
  list?.children.some(isElement) ? list : null;

const tagOfProperties = (owner: XmlElement) => (owner.tag === 'p' ? 'pPr' : 'rPr');

/** Of a paragraph or a run. Those of a `w:pPr` are its paragraph mark's. */
export const propertiesOf = (owner: XmlElement) =>
  child(owner, tagOfProperties(owner)) ?? w(tagOfProperties(owner));

/** For a `w:pPr`, or a paragraph or run that holds nothing but its properties. */
export const withProperties = (owner: XmlElement, changes: Changes) =>
  withChanges(owner, {
    [tagOfProperties(owner)]: unlessEmpty(withChanges(propertiesOf(owner), changes)),
  });

export const markOf = (paragraph: XmlElement) => propertiesOf(propertiesOf(paragraph));

export const withMark = (paragraph: XmlElement, changes: Changes) =>
  withProperties(paragraph, { rPr: unlessEmpty(withChanges(markOf(paragraph), changes)) });

import { XMLBuilder, XMLParser } from 'fast-xml-parser';

import { AppError, hasCode } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

import { leaf, NO_ATTRIBUTES } from './build';
import { CDATA, COMMENT, isElement, TEXT, type XmlElement } from './tree';

// With any of these at its default, "007" becomes 7, spaces are trimmed or escapes are doubled.
const AS_WRITTEN = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  trimValues: false,
  parseTagValue: false,
  parseAttributeValue: false,
  suppressBooleanAttributes: false,
  processEntities: false,
  suppressEmptyNode: true,
  textNodeName: TEXT,
  cdataPropName: CDATA,
  commentPropName: COMMENT,
  maxNestedTags: LIMITS.xmlDepth,
  jPath: false,
};
const ATTRIBUTES = ':@';
// More than all of Office's vocabulary.
const MOST_NAMES = 5000;
// XML forbids this name, so no file has it.
const GAP_NAME = '.gap';
export const GAP = `<${GAP_NAME}/>`;

/** The library's form of an element: its name holds its children. */
type Ordered = Record<string, unknown>;

const parser = new XMLParser(AS_WRITTEN);
const builder = new XMLBuilder(AS_WRITTEN);

export const damagedError = (cause?: unknown) =>
  new AppError('cannotOpen', 'It is damaged.', cause);

/** For `catch`: a damaged part costs its own content, and not the file. */
export function skipDamaged(error: unknown): undefined {
  if (!hasCode(error, 'cannotOpen')) throw error;
}

const tooDeepError = () =>
  new AppError('cannotOpen', `Its content is nested more than ${LIMITS.xmlDepth} levels deep.`);

const names = new Map<string, [prefix: string, tag: string]>();

function toElement(node: Ordered, fillings: XmlElement[]): XmlElement {
  let name = '';
  for (name in node) if (name !== ATTRIBUTES) break;
  if (name === TEXT) return leaf(TEXT, node[TEXT] as string);
  if (name === GAP_NAME && fillings.length > 0) return fillings.pop()!;
  const inner = node[name] as Ordered[];
  if (name[0] === '#') return leaf(name, (inner[0]?.[TEXT] as string) ?? '');

  let parts = names.get(name);
  if (!parts) {
    if (names.size === MOST_NAMES) names.clear();
    const tagStart = name.indexOf(':') + 1;
    names.set(name, (parts = [name.slice(0, tagStart), name.slice(tagStart)]));
  }
  return {
    prefix: parts[0],
    tag: parts[1],
    attributes: (node[ATTRIBUTES] as XmlElement['attributes']) ?? NO_ATTRIBUTES,
    children: inner.map((one) => toElement(one, fillings)),
    written: '',
  };
}

/** Puts elements that are parsed already where each `GAP` stands, in their order. */
export function parseWithGaps(xml: string, parsed: readonly XmlElement[]): XmlElement {
  let nodes: Ordered[];
  try {
    nodes = parser.parse(xml) as Ordered[];
  } catch (error) {
    throw /nested/i.test(String(error)) ? tooDeepError() : damagedError(error);
  }
  const fillings = parsed.slice().reverse();
  const root = nodes.map((node) => toElement(node, fillings)).find(isElement);
  // The parser closes by itself whatever was left open.
  const isWhole = root && (!root.children.length || xml.lastIndexOf(`</${nameOf(root)}`) > 0);
  if (!isWhole) throw damagedError();
  return root;
}

/** A whole part, or one element cut from it. Rejects with `cannotOpen`. */
export const parseXml = (xml: string) => parseWithGaps(xml, []);

const nameOf = ({ prefix, tag }: XmlElement) => prefix + tag;

function toOrdered(element: XmlElement): Ordered {
  const { tag, written, attributes, children } = element;
  if (tag === TEXT) return { [TEXT]: written };
  if (tag[0] === '#') return { [tag]: [{ [TEXT]: written }] };
  return { [nameOf(element)]: children.map(toOrdered), [ATTRIBUTES]: attributes };
}

export const writeXml = (element: XmlElement): string => builder.build([toOrdered(element)]);

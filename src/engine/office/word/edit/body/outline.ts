import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { Task } from '@/domain/task';

import { cutXml } from '../../../xml/cut';
import { damagedError, parseXml } from '../../../xml/syntax';
import type { XmlElement } from '../../../xml/tree';

/** One version of a leaf. What is read from it is kept by its identity. */
export interface Content {
  readonly xml: string;
  element?: XmlElement;
}

/** A paragraph, a list of properties, or anything else that is not cut further. */
export interface Leaf {
  readonly key: number;
  readonly tag: string;
  readonly parent: Branch;
  /** White space and comments before it. */
  readonly lead: string;
  content: Content;
  items?: undefined;
}

export interface Branch {
  readonly key: number;
  readonly tag: string;
  readonly parent: Branch | null;
  readonly head: string;
  readonly tail: string;
  items: readonly Item[];
}

export type Item = Leaf | Branch;

/** These only wrap blocks, rows or cells. */
export const WRAPPERS = ['sdt', 'sdtContent', 'customXml', 'ins', 'moveTo'];
const BRANCHES = new Set(['tbl', 'tr', 'tc', ...WRAPPERS]);
const OPENING = /^((?:[^<]|<!--[^]*?-->|<\?[^]*?\?>)*)<(?:[^\s/>:]+:)?([^\s/>]+)/;

let lastKey = 0;

export const newKey = () => ++lastKey;

export const newLeaf = (parent: Branch, tag: string, xml: string, lead = ''): Leaf => ({
  key: newKey(),
  tag,
  parent,
  lead,
  content: { xml },
});

export const elementOf = (content: Content) => (content.element ??= parseXml(content.xml));

/** Cuts the body down to its paragraphs, in tables too, and parses none of it. */
export async function cutBody(xml: string, task: Task): Promise<Branch> {
  async function cutBranch(source: string, tag: string, parent: Branch | null, depth: number) {
    const cut = await cutXml(source, tag, task);
    if (!cut) throw damagedError();
    if (depth > LIMITS.xmlDepth) {
      throw new AppError(
        'cannotOpen',
        `Its tables are nested more than ${LIMITS.xmlDepth} levels deep.`,
      );
    }
    const items: Item[] = [];
    const branch: Branch = { key: newKey(), tag, parent, head: cut.head, tail: cut.tail, items };
    for (const piece of cut.pieces) {
      const [, lead = '', inner = ''] = OPENING.exec(piece) ?? [];
      if (BRANCHES.has(inner) && !piece.endsWith('/>')) {
        items.push(await cutBranch(piece, inner, branch, depth + 1));
      } else items.push(newLeaf(branch, inner, lead ? piece.slice(lead.length) : piece, lead));
    }
    if (tag === 'tr') await task.checkpoint();
    return branch;
  }

  const body = await cutBranch(xml, 'body', null, 0);
  // There must be somewhere to type.
  if (paragraphsIn(body).length === 0) body.items = [newLeaf(body, 'p', '<w:p/>'), ...body.items];
  return body;
}

export function paragraphsIn(item: Item, found: Leaf[] = []): Leaf[] {
  if (item.items) for (const inner of item.items) paragraphsIn(inner, found);
  else if (item.tag === 'p') found.push(item);
  return found;
}

/** A branch's items, with wrappers opened. */
export function unwrapped(branch: Branch, found: Item[] = []): Item[] {
  for (const item of branch.items) {
    if (item.items && WRAPPERS.includes(item.tag)) unwrapped(item, found);
    else found.push(item);
  }
  return found;
}

export function enclosing(item: Item, tag: string): Branch | null {
  let { parent } = item;
  while (parent && parent.tag !== tag) ({ parent } = parent);
  return parent;
}

export const leafIn = (branch: Branch | null, tag: string) =>
  branch?.items.find((item): item is Leaf => item.tag === tag && !item.items);

/** The `w:sdtPr` of the innermost content control around a whole paragraph. */
export const controlAround = (paragraph: Leaf) => leafIn(enclosing(paragraph, 'sdt'), 'sdtPr');

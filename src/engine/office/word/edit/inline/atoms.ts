import { element, withChildren } from '../../../xml/build';
import { attribute, descendants, textOf, type XmlElement } from '../../../xml/tree';
import { type Field, markFields } from './fields';

/** The smallest piece of a paragraph: a stretch of text, a tab, a picture, a bookmark's end. */
export interface Atom {
  readonly node: XmlElement;
  /** What it adds to the text that offsets count in. */
  text: string;
  /** The shell of its `w:r`. Neighbours with the same object are written as one run. */
  readonly run: XmlElement | null;
  /** The shells of the links, controls and revisions around it, from the outside in. */
  readonly path: readonly XmlElement[];
  fields: readonly Field[];
}

/** A shell is an element with its properties and without its content. */
export interface FlatParagraph {
  shell: XmlElement;
  atoms: readonly Atom[];
}

/** Stands for one thing that is no letter, such as a footnote's number. */
export const OPAQUE = '\ufffc';
export const REVISIONS = ['ins', 'del', 'moveFrom', 'moveTo'];

const WRAPPERS = new Set(
  ['hyperlink', 'fldSimple', 'sdt', 'sdtContent', 'smartTag', 'customXml', 'dir', 'bdo'].concat(
    REVISIONS,
  ),
);
const PROPERTIES = /^(pPr|rPr|sdtPr|sdtEndPr|smartTagPr|customXmlPr|fldData)$/;
const DRAWINGS = ['drawing', 'pict', 'object'];
// Stored edits count by this table, so it never changes.
const CHARACTERS = new Map(
  Object.entries({
    tab: '\t',
    ptab: '\t',
    br: '\n',
    cr: '\n',
    noBreakHyphen: '\u2011',
    softHyphen: '\u00ad',
    sym: OPAQUE,
    ruby: OPAQUE,
    oMath: OPAQUE,
    footnoteReference: OPAQUE,
    endnoteReference: OPAQUE,
    AlternateContent: OPAQUE,
  }),
);

export const isDeleted = ({ path }: Pick<Atom, 'path'>) =>
  path.some(({ tag }) => tag === 'del' || tag === 'moveFrom');

/** It is shown apart from the text, and takes no place in it. */
function standsApart(node: XmlElement): boolean {
  if (node.tag === 'br') return /^(page|column)$/.test(attribute(node, 'type') ?? '');
  if (node.tag !== 'AlternateContent')
    return DRAWINGS.includes(node.tag) || node.tag === 'oMathPara';
  return DRAWINGS.some((tag) => descendants(node, tag).length > 0);
}

export const isObject = (atom: Atom) => standsApart(atom.node) && !isDeleted(atom);

export const isLetters = ({ text }: Atom) => text !== '' && text !== OPAQUE;

export const textOfAtoms = (atoms: readonly Atom[]) => atoms.map(({ text }) => text).join('');

export const textNode = (text: string, prefix = 'w:') =>
  element(prefix, 't', { 'xml:space': 'preserve' }, text ? [text] : []);

function charactersOf(node: XmlElement): string {
  if (node.tag === 't') return textOf(node);
  return CHARACTERS.has(node.tag) && !standsApart(node) ? CHARACTERS.get(node.tag)! : '';
}

function open(owner: XmlElement) {
  const { children } = owner;
  let count = 0;
  for (const [at, { tag }] of children.entries()) {
    if (PROPERTIES.test(tag)) count = at + 1;
    else if (tag[0] !== '#') break;
  }
  return { shell: withChildren(owner, children.slice(0, count)), content: children.slice(count) };
}

export function flatten(paragraph: XmlElement): FlatParagraph {
  const atoms: Atom[] = [];
  function read(nodes: XmlElement[], path: XmlElement[], run: XmlElement | null) {
    for (const node of nodes) {
      const inner = !run && (node.tag === 'r' || WRAPPERS.has(node.tag)) ? open(node) : undefined;
      if (!inner?.content.length) {
        const text = isDeleted({ path }) ? '' : charactersOf(node);
        atoms.push({ node, text, run, path, fields: [] });
      } else if (node.tag === 'r') read(inner.content, path, inner.shell);
      else read(inner.content, [...path, inner.shell], null);
    }
  }
  const { shell, content } = open(paragraph);
  read(content, [], null);
  for (const end of markFields(atoms)) if (!isDeleted(end)) end.text = OPAQUE;
  return { shell, atoms };
}

/** Cuts text apart so that each offset lies between two atoms. */
export function cutAt(atoms: readonly Atom[], ...offsets: number[]): Atom[] {
  let end = 0;
  return atoms.flatMap((atom) => {
    const start = end;
    end += atom.text.length;
    const cuts = [...new Set(offsets)].filter((offset) => offset > start && offset < end);
    if (cuts.length === 0) return atom;
    return [start, ...cuts].map((from, index) => {
      const text = atom.text.slice(from - start, (cuts[index] ?? end) - start);
      return { ...atom, text, node: textNode(text, atom.node.prefix) };
    });
  });
}

/** Those that hold the text between two offsets, which have been cut. */
export function atomsBetween(atoms: readonly Atom[], start: number, end: number): Atom[] {
  let offset = 0;
  return atoms.filter(({ text }) => (offset += text.length) > start && offset <= end && text);
}

/** The indexes of the atoms with the text on either side of an offset: -1 and the count at the ends. */
export function gapAt(atoms: readonly Atom[], offset: number) {
  let [left, right] = [-1, 0];
  for (let reached = 0; right < atoms.length; right++) {
    if (!atoms[right].text) continue;
    if (reached >= offset) break;
    reached += atoms[right].text.length;
    left = right;
  }
  return { left, right };
}

import { XMLParser } from 'fast-xml-parser';
import { strFromU8 } from 'fflate';

import { packageFaults, partsIn } from './officePackages';

// This reads a document without the engine's own code, so that it can judge it.

// Those that an edit writes, among their usual neighbours, from the standard's schema.
const ORDERS: Record<string, string | undefined> = {
  pPr: 'pStyle keepNext pageBreakBefore numPr pBdr shd tabs bidi spacing ind jc outlineLvl rPr sectPr pPrChange',
  rPr: 'ins del rStyle rFonts b bCs i iCs caps color sz szCs highlight u shd vertAlign rtl lang rPrChange',
  p: 'pPr r',
  r: 'rPr t',
  sdt: 'sdtPr sdtContent',
};
const RANGES = ['bookmark', 'commentRange', 'perm', 'moveFromRange', 'moveToRange'];

interface Tag {
  name: string;
  attributes: Record<string, string | undefined>;
  inside: string[];
  around: string[];
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
  jPath: false,
});

type Node = Record<string, Node[]>;
const nameOf = (node: Node) => Object.keys(node)[0].replace('w:', '');

function tagsIn(nodes: Node[], around: string[] = [], found: Tag[] = []): Tag[] {
  for (const node of nodes) {
    const [name, [inner]] = [nameOf(node), Object.values(node)];
    if (name === '#text' || name === 'mc:Fallback') continue;
    const attributes = (node[':@'] ?? {}) as unknown as Tag['attributes'];
    found.push({ name, attributes, inside: inner.map(nameOf), around });
    tagsIn(inner, [...around, name], found);
  }
  return found;
}

function faultsOfTag({ name, inside, around }: Tag): (string | false)[] {
  const order = ORDERS[name]?.split(' ') ?? [];
  const ranks = inside.map((one) => order.indexOf(one)).filter((rank) => rank >= 0);
  const mayRepeat = name === 'p' || name === 'r';
  const near = around.slice(around.lastIndexOf('p'));
  const lastBlock = inside.filter((one) => /^(p|tbl|sdt|customXml)$/.test(one)).at(-1);
  return [
    ranks.some((rank, at) => rank < ranks[at - 1] + Number(!mayRepeat)) &&
      `${name} is out of order`,
    name === 'tc' && (lastBlock ?? 'tbl') === 'tbl' && 'a cell does not end in a paragraph',
    name === 'r' && !around.includes('p') && 'a run is outside any paragraph',
    name === 't' && near.includes('del') && 'deleted text is written as text',
    name === 'delText' && !near.includes('del') && 'text is written as deleted',
    (name === 'ins' || name === 'del') && near.at(-1) === name && `${name} is in another`,
  ];
}

/** What would make Word offer a repair, or lose a field, a note or a comment. */
export function wordFaults(zip: Uint8Array): string[] {
  const parts = partsIn(zip);
  const read = (name: string) => strFromU8(parts[`word/${name}.xml`] ?? new Uint8Array());
  const tags = tagsIn(parser.parse(read('document')));
  const valuesOf = (name: string, attribute = 'w:id') =>
    tags.flatMap(
      (tag) => (new RegExp(`^(${name})$`).test(tag.name) && tag.attributes[attribute]) || [],
    );
  const faults = tags.flatMap(faultsOfTag);

  let depth = 0;
  for (const type of valuesOf('fldChar', 'w:fldCharType')) {
    faults.push(type !== 'begin' && depth === 0 && 'a field has no beginning');
    depth = Math.max(0, depth + Number(type === 'begin') - Number(type === 'end'));
  }
  faults.push(depth > 0 && 'a field has no end');
  for (const range of RANGES) {
    const [starts, ends] = ['Start', 'End'].map((end) =>
      valuesOf(range + end)
        .sort()
        .join(),
    );
    faults.push(starts !== ends && `a ${range} dangles`);
  }
  const ids = {
    revision: valuesOf('ins|del|moveFrom|moveTo|[pr]PrChange'),
    bookmark: valuesOf('bookmarkStart'),
    paragraph: valuesOf('p', 'w14:paraId'),
    control: valuesOf('id', 'w:val'),
  };
  for (const [what, all] of Object.entries(ids)) {
    faults.push(new Set(all).size < all.length && `a ${what} id is used twice`);
  }
  for (const kind of ['footnote', 'endnote', 'comment']) {
    const pattern = new RegExp(`<w:${kind} (?![^>]*w:type="(?!normal))[^>]*w:id="([^"]+)`, 'g');
    const present = Array.from(read(`${kind}s`).matchAll(pattern), ([, id]) => id);
    const isMatched = present.sort().join() === valuesOf(`${kind}Reference`).sort().join();
    faults.push(!isMatched && `the ${kind}s and their references differ`);
  }
  for (const id of new Set(valuesOf('pStyle', 'w:val'))) {
    faults.push(!read('styles').includes(`styleId="${id}"`) && `the style ${id} is missing`);
  }
  for (const id of new Set(valuesOf('numId', 'w:val'))) {
    faults.push(
      id !== '0' && !read('numbering').includes(`numId="${id}"`) && `list ${id} is missing`,
    );
  }
  return [...new Set([...packageFaults(zip), ...faults.filter((fault) => fault !== false)])];
}

import { attribute, child, descend } from '../../../xml/tree';
import { refusal } from '../body/change';
import { elementOf, type Item, type Leaf, leafIn, unwrapped, WRAPPERS } from '../body/outline';
import { type Caret, type Draft, openParagraph, requireUnlocked, rewriteParagraph } from '../draft';
import { type Atom, isDeleted, isObject } from '../inline/atoms';
import { controlOf, mustStay } from '../inline/enclosures';
import { erase, isContent, looseMarkersIn } from '../inline/erase';
import { markOf, withMark } from '../markup';
import { isOwn } from '../revisions';
import { fillControlsAround } from './controls';

const RANGE_MARKER = /^(comment)(?:Range(?:Start|End)|Reference)$|^(\w+)(?:Start|End)$/;

const isBlock = (item: Item) => item.tag === 'p' || item.items !== undefined;

/** The paragraph, with any control that holds nothing else. Null where a paragraph has to stay. */
function unitOf(paragraph: Leaf): Item | null {
  let [unit, story]: [Item, Item['parent']] = [paragraph, paragraph.parent];
  for (; WRAPPERS.includes(story!.tag); story = story!.parent) {
    if (story !== unit.parent || story!.items.filter(isBlock).length > 1) continue;
    const control = leafIn(story, 'sdtPr');
    if (control && mustStay(elementOf(control.content))) return null;
    unit = story!;
  }
  const blocks = unwrapped(story!).filter(isBlock);
  const at = blocks.indexOf(paragraph);
  const [before, after] = [blocks[at - 1]?.tag, blocks[at + 1]?.tag];
  // A cell must end in a paragraph, and two tables with nothing between them become one.
  return before === 'p' || after === 'p' || (after && !before) ? unit : null;
}

/** What the rest of the document still needs: halves of ranges and fields, and bookmarks in use. */
function neededElsewhere({ body, file }: Draft, leaf: Leaf, atoms: readonly Atom[]): Atom[] {
  let rest: string | undefined;
  const isNeeded = ({ node, fields }: Atom) => {
    if (fields.some(({ isWhole }) => !isWhole)) return true;
    const [, comment, range = comment] = RANGE_MARKER.exec(node.tag) ?? [];
    if (!range) return false;
    rest ??= body.xmlOf(file.body).replace(leaf.content.xml, '');
    const id = (attribute(node, 'id') ?? '').replace(/\W/g, '\\$&');
    const name = range === 'bookmark' && attribute(startOf(id), 'name');
    const mate = new RegExp(`[<:]${range}\\w+\\s[^>]*\\bid=["']${id}["']`);
    return mate.test(rest) || Boolean(name && rest.includes(name));
  };
  const startOf = (id: string) =>
    atoms.find(({ node }) => node.tag === 'bookmarkStart' && attribute(node, 'id') === id)?.node;
  const bare = (atom: Atom) => ({ ...atom, path: atom.path.filter(({ tag }) => tag === 'del') });
  return atoms
    .flatMap((atom) => [atom, ...looseMarkersIn(atom)])
    .filter(isNeeded)
    .map(bare);
}

/** False where there is no paragraph beside it to take them. */
function handOver(draft: Draft, index: number, unit: Item, needed: Atom[]): boolean {
  if (needed.every(({ run }) => !run)) {
    draft.body.insert(
      unit.parent!,
      unit,
      needed.map(({ node }) => node),
    );
    return true;
  }
  const opensField = needed.some(({ node }) => attribute(node, 'fldCharType') === 'begin');
  const heir = (opensField ? [index + 1, index - 1] : [index - 1, index + 1]).find(
    (at) => draft.file.paragraphs[at]?.parent === unit.parent,
  );
  if (heir === undefined) return false;
  const { leaf, shell, atoms } = openParagraph(draft, heir);
  const all = heir > index ? needed.concat(atoms) : atoms.concat(needed);
  rewriteParagraph(draft, leaf, { shell, atoms: all });
  return true;
}

/** One that has to stay, such as the last in a cell or in a section, is emptied. */
export function deleteParagraph(draft: Draft, index: number): Caret {
  const { leaf, shell, atoms } = openParagraph(draft, index);
  const content = atoms.filter(isContent);
  requireUnlocked(draft, { leaf, atoms }, [...content, null]);
  if (atoms.some((atom) => mustStay(controlOf(atom)))) {
    throw refusal('It holds a part of a form that its author has locked in place.');
  }
  const unit = descend(shell, 'pPr', 'sectPr') ? null : unitOf(leaf);
  const caret = { paragraph: index, offset: 0 };
  const { revisions } = draft;
  let touched: Item = leaf;

  const marked = revisions.isTracking && erase(atoms, content, revisions, false);
  if (marked && (marked.some(isDeleted) || !isOwn(child(markOf(shell), 'ins')))) {
    const del = child(markOf(shell), 'del') ?? (unit && revisions.mark('del'));
    rewriteParagraph(draft, leaf, { shell: withMark(shell, { del }), atoms: marked });
  } else {
    const needed = neededElsewhere(draft, leaf, atoms);
    if (unit && handOver(draft, index, unit, needed)) draft.body.remove((touched = unit));
    else rewriteParagraph(draft, leaf, { shell, atoms: needed });
  }
  if (!draft.body.isEmpty()) fillControlsAround(draft, touched);
  return caret;
}

export function deleteObject(draft: Draft, index: number, objectIndex: number) {
  const { leaf, shell, atoms } = openParagraph(draft, index);
  const object = atoms.filter(isObject)[objectIndex] as Atom | undefined;
  if (!object) throw refusal('That is not in the document.');
  requireUnlocked(draft, { leaf, atoms }, [object]);
  rewriteParagraph(draft, leaf, { shell, atoms: erase(atoms, [object], draft.revisions) });
  fillControlsAround(draft, leaf);
}

import { writeXml } from '../../../xml/syntax';
import { child, descend, type XmlElement } from '../../../xml/tree';
import { refusal } from '../body/change';
import { elementOf } from '../body/outline';
import { type Caret, type Draft, openParagraph, requireUnlocked, rewriteParagraph } from '../draft';
import { type Atom, REVISIONS, textOfAtoms } from '../inline/atoms';
import { copying, markOf, propertiesOf, withMark, withProperties } from '../markup';
import { isOwn } from '../revisions';
import { fillControlsAround } from './controls';

// These may stand between paragraphs as well as in one.
const MARKER = /(Start|End|^proofErr)$/;

/** A run or a link that Enter cut in two becomes one again. */
function mended(last: Atom | undefined, rest: readonly Atom[]): readonly Atom[] {
  const shellsOf = (atom?: Atom) => (atom?.run ? [...atom.path, atom.run] : []);
  const same = new Map<XmlElement | null, XmlElement>();
  const left = shellsOf(last);
  for (const [depth, shell] of shellsOf(rest[0]).entries()) {
    const isSame = left[depth] && writeXml(left[depth]) === writeXml(shell);
    if (!isSame || (shell.tag !== 'r' && shell.tag !== 'hyperlink')) break;
    same.set(shell, left[depth]);
  }
  return rest.map((atom) => ({
    ...atom,
    run: same.get(atom.run) ?? atom.run,
    path: atom.path.map((shell) => same.get(shell) ?? shell),
  }));
}

/** Nothing joins across the edge of a cell, a table or a content control. */
export function joinParagraphs(draft: Draft, index: number): Caret | undefined {
  const second = openParagraph(draft, index);
  if (draft.file.paragraphs[index - 1]?.parent !== second.leaf.parent) return undefined;
  const first = openParagraph(draft, index - 1);
  requireUnlocked(draft, first);
  if (descend(first.shell, 'pPr', 'sectPr')) {
    throw refusal('A section break stands between these paragraphs.');
  }
  const { items } = second.leaf.parent;
  const between = items.slice(items.indexOf(first.leaf) + 1, items.indexOf(second.leaf));
  const markers = between.map((item): Atom => {
    if (item.items || !MARKER.test(item.tag)) {
      throw refusal('Other content stands between these paragraphs.');
    }
    return { node: elementOf(item.content), text: '', run: null, path: [], fields: [] };
  });

  const caret = { paragraph: index - 1, offset: textOfAtoms(first.atoms).length };
  const { revisions, body } = draft;
  const mark = markOf(first.shell);
  if (revisions.isTracking && !isOwn(child(mark, 'ins'))) {
    const shell = withMark(first.shell, { del: child(mark, 'del') ?? revisions.mark('del') });
    rewriteParagraph(draft, first.leaf, { ...first, shell });
    return caret;
  }

  // As in Word, text keeps its own style when only an empty line goes from above it.
  const { shell: kept } = caret.offset === 0 && textOfAtoms(second.atoms) ? second : first;
  const shell = withMark(
    withProperties(kept, copying(propertiesOf(second.shell), 'sectPr')),
    copying(markOf(second.shell), ...REVISIONS),
  );
  const head = first.atoms.concat(markers);
  for (const item of [first.leaf, ...between]) body.remove(item);
  const atoms = head.concat(mended(head.at(-1), second.atoms));
  rewriteParagraph(draft, second.leaf, { shell, atoms });
  fillControlsAround(draft, second.leaf);
  return caret;
}

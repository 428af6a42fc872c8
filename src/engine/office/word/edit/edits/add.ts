import type { WordEdit } from '@/domain/word';

import { descend } from '../../../xml/tree';
import { refusal } from '../body/change';
import { enclosing, type Item, leafIn, paragraphsIn } from '../body/outline';
import { type Caret, type Draft, openParagraph, requireUnlocked } from '../draft';
import { textOfAtoms } from '../inline/atoms';
import { slotAt } from '../inline/slots';
import { copying, propertiesOf, w, withMark, without, withProperties } from '../markup';
import { fillControlsAround, mustStayAlone } from './controls';
import { following, twinOf, withNewEnd } from './newParagraph';

type Adding = Extract<WordEdit, { kind: 'add' }>;

export function addParagraph(draft: Draft, { paragraph, side, outsideTable }: Adding): Caret {
  const model = openParagraph(draft, paragraph);
  const { leaf, shell, atoms } = model;
  requireUnlocked(draft, side === 'above' ? { leaf, atoms: [] } : model);
  const table = outsideTable && enclosing(leaf, 'tbl');
  const beside: Item = table || (mustStayAlone(leaf) ? enclosing(leaf, 'sdt')! : leaf);
  if (!table && enclosing(beside, 'tc') !== enclosing(leaf, 'tc')) {
    throw refusal('This cell of the form holds one paragraph.');
  }

  const { run } = slotAt(model, side === 'above' ? 0 : textOfAtoms(atoms).length);
  const like = withProperties(following(draft, twinOf(shell), run), without('pPrChange'));
  // A list's old numbering is a revision with an id of its own.
  draft.revisions.admit(shell);
  const added = draft.revisions.admit(withNewEnd(draft, table ? w('p') : like));
  const { items } = beside.parent!;
  const next = side === 'above' ? beside : items[items.indexOf(beside) + 1];
  draft.body.insert(beside.parent!, next, [added]);
  fillControlsAround(draft, beside);

  const inside = paragraphsIn(beside);
  const first = draft.file.paragraphs.indexOf(inside[0]);
  return { paragraph: side === 'above' ? first : first + inside.length, offset: 0 };
}

/** Body text, in the type of the last paragraph where that is body text too. */
export function appendParagraph(draft: Draft): Caret {
  const { body, paragraphs, restriction } = draft.file;
  const last = openParagraph(draft, paragraphs.length - 1);
  if (restriction === 'form' || restriction === 'readOnly') requireUnlocked(draft, last);
  let shell = withProperties(w('p'), copying(propertiesOf(last.shell), 'bidi'));
  if (last.leaf.parent === body && !descend(last.shell, 'pPr', 'pStyle')) {
    const { run } = slotAt(last, textOfAtoms(last.atoms).length);
    shell = withMark(shell, copying(propertiesOf(run), 'rFonts', 'sz', 'szCs', 'lang'));
  }
  draft.body.insert(body, leafIn(body, 'sectPr'), [withNewEnd(draft, shell)]);
  return { paragraph: paragraphs.length, offset: 0 };
}

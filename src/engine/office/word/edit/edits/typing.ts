import type { WordEdit } from '@/domain/word';

import { withoutForbidden } from '../../../xml/escape';
import { child, type XmlElement } from '../../../xml/tree';
import { controlAround, elementOf, type Leaf } from '../body/outline';
import {
  type Caret,
  type Draft,
  inheritanceOf,
  openParagraph,
  requireStretch,
  requireUnlocked,
  rewriteParagraph,
  toElement,
} from '../draft';
import {
  type Atom,
  atomsBetween,
  cutAt,
  type FlatParagraph,
  REVISIONS,
  textNode,
  textOfAtoms,
} from '../inline/atoms';
import { controlOf, enclosuresOf, showsPrompt } from '../inline/enclosures';
import { erase } from '../inline/erase';
import { lookOnly, partingAt, type Slot, slotAt, slotOver } from '../inline/slots';
import {
  copying,
  markOf,
  propertiesOf,
  w,
  withChanges,
  withMark,
  without,
  withProperties,
} from '../markup';
import { isOwn } from '../revisions';
import { fillControlsAround, mustStayAlone, withControlsFilled } from './controls';
import { emphasisChanges } from './emphasis';
import { splitParagraph } from './newParagraph';

type Typing = Extract<WordEdit, { kind: 'type' }>;

const LINE_END = /\r\n|[\r\n\u2028\u2029]/;

/** Typing is never credited to whoever inserted the text around it. */
export function pathOfTyping({ revisions }: Draft, path: Atom['path']): Atom['path'] {
  const last = path.at(-1);
  if (revisions.isTracking && last?.tag === 'ins' && isOwn(last)) return path;
  const outside = [...path];
  while (REVISIONS.includes(outside.at(-1)?.tag ?? '')) outside.pop();
  return revisions.isTracking ? [...outside, revisions.mark('ins')] : outside;
}

/** What is typed over a prompt has the control's own look, and not the prompt's grey. */
function withoutPromptLook(leaf: Leaf, slot: Slot): XmlElement {
  const outer = controlAround(leaf);
  const control = controlOf(slot) ?? (outer && elementOf(outer.content));
  if (!showsPrompt(control)) return slot.run;
  const own = child(control, 'rPr');
  if (own) return withChanges(w('r'), { rPr: lookOnly(own) });
  return withProperties(slot.run, without('rStyle', 'color', 'highlight'));
}

function createTypist(draft: Draft, leaf: Leaf, edit: Typing) {
  return {
    write({ shell, atoms }: FlatParagraph, slot: Slot, text: string): FlatParagraph {
      if (text === '') return { shell, atoms };
      const model = withoutPromptLook(leaf, slot);
      const { baseFormat } = inheritanceOf(draft, leaf, shell);
      const changes = emphasisChanges(draft, baseFormat, model, edit);
      const isChanged = Object.keys(changes).length > 0;
      const run = isChanged ? withProperties(model, { ...changes, rPrChange: null }) : model;
      const path = pathOfTyping(draft, slot.path);
      const typed = text.match(/[\t\n]|[^\t\n]+/g)!.map((piece): Atom => {
        const node = piece === '\t' ? w('tab') : piece === '\n' ? w('br') : textNode(piece);
        return { node, text: piece, run, path, fields: slot.fields };
      });
      const all = atoms.slice(0, slot.index).concat(typed, atoms.slice(slot.index));
      requireUnlocked(draft, { leaf, atoms: all }, typed);
      return { shell, atoms: withControlsFilled(all, typed) };
    },

    remove({ shell, atoms }: FlatParagraph, start: number, end: number): FlatParagraph {
      const old = atomsBetween(atoms, start, end);
      requireUnlocked(draft, { leaf, atoms }, old);
      return { shell, atoms: withControlsFilled(erase(atoms, old, draft.revisions), old) };
    },
  };
}

/** Puts a line in place of the edit's stretch. Also gives the run that further lines look like. */
function replaceStretch(
  { write, remove }: ReturnType<typeof createTypist>,
  before: FlatParagraph,
  { start, end, continues }: Typing,
  line: string,
) {
  const over = slotOver(before.atoms, atomsBetween(before.atoms, start, end));
  if (!over) {
    const shorter = remove(before, start, end);
    const slot = slotAt(shorter, start, continues);
    return { paragraph: write(shorter, slot, line), run: slot.run };
  }
  // Written first, so that a link or a field around the old text is never empty.
  const at = textOfAtoms(before.atoms.slice(0, over.index)).length;
  const { shell, atoms } = line
    ? remove(remove(write(before, over, line), at + line.length, end + line.length), start, at)
    : remove(before, start, end);
  if (enclosuresOf(over).length > 0) {
    return { paragraph: { shell, atoms }, run: slotAt({ shell, atoms }, start + line.length).run };
  }
  // An emptied paragraph remembers its look for what is typed next.
  const remembering = withMark(
    withProperties(shell, { rPr: lookOnly(propertiesOf(over.run)) }),
    copying(markOf(shell), ...REVISIONS),
  );
  const isEmptied = atoms.every(({ text, node }) => !text && node.tag !== 'delText');
  return { paragraph: { shell: isEmptied ? remembering : shell, atoms }, run: over.run };
}

export function typeText(draft: Draft, edit: Typing): Caret | undefined {
  const { leaf, shell, atoms } = openParagraph(draft, edit.paragraph);
  const { start, end } = edit;
  requireStretch(textOfAtoms(atoms), start, end);
  const [first, ...more] = withoutForbidden(edit.text.replace(/\ufffc/g, '')).split(LINE_END);
  if (start === end && first === '' && more.length === 0) return undefined;

  const typist = createTypist(draft, leaf, edit);
  const before = { shell, atoms: cutAt(atoms, start, end) };
  let { paragraph, run } = replaceStretch(typist, before, edit, first);
  let offset = start + first.length;
  const finished: XmlElement[] = [];
  for (const line of more) {
    const index = mustStayAlone(leaf) ? null : partingAt(paragraph.atoms, offset);
    if (index === null) {
      paragraph = typist.write(paragraph, slotAt(paragraph, offset), `\n${line}`);
      offset += 1 + line.length;
      continue;
    }
    requireUnlocked(draft, { leaf, atoms: paragraph.atoms.slice(0, index) });
    const [head, rest] = splitParagraph(draft, paragraph, index, run);
    finished.push(toElement(draft, head));
    const slot = slotAt(rest, 0);
    if (!rest.atoms.some(({ text }) => text)) ({ run } = slot);
    paragraph = typist.write(rest, { ...slot, run }, line);
    offset = line.length;
  }

  draft.body.insert(leaf.parent, leaf, finished);
  rewriteParagraph(draft, leaf, paragraph);
  fillControlsAround(draft, leaf);
  return { paragraph: edit.paragraph + finished.length, offset };
}

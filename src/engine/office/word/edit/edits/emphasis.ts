import type { Emphasis, Stretch } from '@/domain/word';

import type { XmlElement } from '../../../xml/tree';
import type { RunFormat } from '../../format/run';
import {
  type Draft,
  inheritanceOf,
  openParagraph,
  requireStretch,
  requireUnlocked,
  rewriteParagraph,
} from '../draft';
import { atomsBetween, cutAt, textOfAtoms } from '../inline/atoms';
import { type Changes, propertiesOf, unlessEmpty, w, withChanges, without } from '../markup';

export const emphasisOf = (format: RunFormat): Required<Emphasis> => ({
  bold: format.isRightToLeft ? format.isComplexBold : format.isBold,
  italic: format.isRightToLeft ? format.isComplexItalic : format.isItalic,
  underline: format.underline !== null,
});

/** States only what the styles do not give: plain text in a bold heading has to say "not bold". */
export function emphasisChanges(
  { context }: Draft,
  baseFormat: RunFormat,
  run: XmlElement,
  wanted: Emphasis,
): Changes {
  const own = propertiesOf(run);
  const shown = emphasisOf(context.formats.ofRun(own, baseFormat));
  const unstated = withChanges(own, without('b', 'bCs', 'i', 'iCs', 'u'));
  const inherited = context.formats.ofRun(unstated, baseFormat);
  const changes: Changes = {};
  function set(name: keyof Emphasis, tag: string, isInherited: boolean, on?: string, off = '0') {
    const isOn = wanted[name];
    if (isOn === undefined || isOn === shown[name]) return;
    changes[tag] = isOn === isInherited ? null : w(tag, { val: isOn ? on : off });
  }
  set('bold', 'b', inherited.isBold);
  set('bold', 'bCs', inherited.isComplexBold);
  set('italic', 'i', inherited.isItalic);
  set('italic', 'iCs', inherited.isComplexItalic);
  set('underline', 'u', inherited.underline !== null, 'single', 'none');
  return changes;
}

export function setEmphasis(draft: Draft, edit: Stretch & Emphasis) {
  const { start, end } = edit;
  const { leaf, shell, atoms: uncut } = openParagraph(draft, edit.paragraph);
  const text = textOfAtoms(uncut);
  requireStretch(text, start, end);
  const isWhole = end - start === text.length;
  const atoms = cutAt(uncut, start, end);
  const chosen = new Set(atomsBetween(atoms, start, end));
  requireUnlocked(draft, { leaf, atoms }, text ? [...chosen] : [null]);

  const { baseFormat } = inheritanceOf(draft, leaf, shell);
  const changed = new Map<XmlElement, XmlElement>();
  function emphasized(run: XmlElement) {
    const changes = changed.has(run) ? {} : emphasisChanges(draft, baseFormat, run, edit);
    if (Object.keys(changes).length > 0) changed.set(run, draft.revisions.reformat(run, changes));
    return changed.get(run) ?? run;
  }
  const paragraph = {
    // A list's number and the next line typed follow the paragraph mark.
    shell: isWhole
      ? withChanges(shell, { pPr: unlessEmpty(emphasized(propertiesOf(shell))) })
      : shell,
    atoms: atoms.map((atom) =>
      chosen.has(atom) && atom.run ? { ...atom, run: emphasized(atom.run) } : atom,
    ),
  };
  if (changed.size > 0) rewriteParagraph(draft, leaf, paragraph);
}

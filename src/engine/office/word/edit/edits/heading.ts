import { memoize } from '@/utils/memoize';

import { child, type XmlElement } from '../../../xml/tree';
import { LEVEL_COUNT } from '../../numbering';
import { refusal } from '../body/change';
import {
  type Draft,
  inheritanceOf,
  openParagraph,
  requireUnlocked,
  rewriteParagraph,
} from '../draft';
import { textOfAtoms } from '../inline/atoms';
import { propertiesOf, w, withMark, without } from '../markup';
import { findHeadingStyle } from '../parts/headingStyle';

const HIDES_A_STYLE = ['sz', 'szCs', 'color', 'b', 'bCs'];

export async function setHeading(draft: Draft, index: number, level: number) {
  if (!Number.isInteger(level) || level < 0 || level > LEVEL_COUNT) {
    throw refusal(`Headings have ${LEVEL_COUNT} levels.`);
  }
  const { leaf, shell, atoms } = openParagraph(draft, index);
  requireUnlocked(draft, { leaf, atoms });
  const styleId = level > 0 ? await findHeadingStyle(draft, level) : undefined;
  const wantedId = draft.context.styles.idOrDefault('paragraph', styleId);
  if (inheritanceOf(draft, leaf, shell).styleId === wantedId) return;

  // As in Word, a style replaces what covers most of the text, and keeps a stressed word.
  const states = (run: XmlElement | null, tag: string) => run && child(propertiesOf(run), tag);
  const lengthWith = (tag: string) =>
    textOfAtoms(atoms.filter(({ run }) => states(run, tag))).length;
  const { length } = textOfAtoms(atoms);
  const replaced = HIDES_A_STYLE.filter((tag) => length === 0 || lengthWith(tag) > length / 2);
  const { reformat } = draft.revisions;
  const restyled = memoize((run: XmlElement | null) =>
    run && replaced.some((tag) => states(run, tag)) ? reformat(run, without(...replaced)) : run,
  );
  const changes = {
    ...without('numPr', 'ind', 'spacing', 'outlineLvl'),
    pStyle: styleId ? w('pStyle', { val: styleId }) : null,
  };
  rewriteParagraph(draft, leaf, {
    shell: withMark(reformat(shell, changes), without(...replaced)),
    atoms: atoms.map((atom) => ({ ...atom, run: restyled(atom.run) })),
  });
}

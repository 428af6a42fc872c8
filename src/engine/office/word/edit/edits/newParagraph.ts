import { withAttributes } from '../../../xml/build';
import { children, type XmlElement } from '../../../xml/tree';
import { valueOf } from '../../format/values';
import type { Draft } from '../draft';
import { type FlatParagraph, REVISIONS } from '../inline/atoms';
import { lookOnly } from '../inline/slots';
import { copying, markOf, propertiesOf, w, withMark, without, withProperties } from '../markup';
import { headingLevelOf } from '../parts/headingStyle';

const IDENTITY = /:(paraId|textId)$/;

/** The same look, without the ids that no two paragraphs may share. */
export function twinOf(shell: XmlElement): XmlElement {
  const names = Object.keys(shell.attributes).filter((name) => IDENTITY.test(name));
  return withAttributes(shell, Object.fromEntries(names.map((name) => [name, undefined])));
}

/** Its end is new: it closes no section, and under Track Changes it is an insertion. */
export const withNewEnd = ({ revisions }: Draft, shell: XmlElement) =>
  withMark(withProperties(shell, without('sectPr')), {
    ...without(...REVISIONS),
    ins: revisions.isTracking ? revisions.mark('ins') : null,
  });

/** The empty paragraph after this one: body text after a heading, and otherwise more like `run`. */
export function following(draft: Draft, shell: XmlElement, run: XmlElement): XmlElement {
  const { styles } = draft.context;
  const styleId = styles.idOrDefault('paragraph', valueOf(propertiesOf(shell), 'pStyle'));
  const style = styles.get(styleId);
  const named = valueOf(style?.source, 'next') ?? (headingLevelOf(style) ? undefined : styleId);
  const nextId = styles.idOrDefault('paragraph', named);

  let next = withProperties(shell, { rPr: lookOnly(propertiesOf(run)), pageBreakBefore: null });
  if (nextId !== styleId) {
    const stated = children(propertiesOf(shell)).map(({ tag }) => tag);
    const isDefault = nextId === styles.idOrDefault('paragraph', undefined);
    next = draft.revisions.reformat(shell, {
      ...without(...stated.filter((tag) => !['bidi', 'sectPr', 'pPrChange'].includes(tag))),
      pStyle: isDefault ? null : w('pStyle', { val: nextId }),
    });
  }
  return withMark(next, copying(markOf(shell), ...REVISIONS));
}

/** The second half has the paragraph's old end, and with it any section break. */
export function splitParagraph(
  draft: Draft,
  { shell, atoms }: FlatParagraph,
  index: number,
  run: XmlElement,
): [FlatParagraph, FlatParagraph] {
  const halves = [atoms.slice(0, index), atoms.slice(index)];
  const [hasHead, hasRest] = halves.map((half) => half.some(({ text }) => text));
  const [first, second] = hasRest && !hasHead ? [twinOf(shell), shell] : [shell, twinOf(shell)];
  const rest = hasRest
    ? withProperties(second, without('pageBreakBefore'))
    : following(draft, second, run);
  return [
    { shell: withNewEnd(draft, first), atoms: halves[0] },
    { shell: rest, atoms: halves[1] },
  ];
}

import { nameOfField, type OpenField, wordsOfField } from '../../../office/word/fields';
import type { Field, Inline, Paragraph } from '../../../office/word/model';
import { formatCount } from '../../../office/word/numberFormats';
import { attribute, descendants, flagAttribute, type XmlElement } from '../../../office/xml/tree';
import { keyOfBookmark } from './bookmarks';
import type { Wording } from './story';

export type Text = Inline & { kind: 'text' };

/** One whose text the layout decides. Every other field shows the result that the file stores. */
export interface PageField extends Field {
  stored: Text[];
}

const COUNTS = new Map([
  ['PAGE', 'number'],
  ['NUMPAGES', 'count'],
  ['SECTIONPAGES' as string, 'countInSection'],
] as const);

const FORMATS = new Map(
  Object.entries({
    Arabic: 'decimal',
    ArabicDash: 'numberInDash',
    roman: 'lowerRoman',
    Roman: 'upperRoman',
    ROMAN: 'upperRoman',
    alphabetic: 'lowerLetter',
    ALPHABETIC: 'upperLetter',
    CardText: 'cardinalText',
    OrdText: 'ordinalText',
    Ordinal: 'ordinal',
  }),
);

/** Those that begin in another field's instruction, as the PAGE of `IF PAGE = 1`, and do not show. */
function operandsIn(paragraph: XmlElement): XmlElement[] {
  const areInstructions: boolean[] = [];
  return descendants(paragraph, 'fldChar').filter((mark) => {
    const type = attribute(mark, 'fldCharType');
    const isOperand = type === 'begin' && areInstructions.includes(true);
    if (type !== 'begin') areInstructions.pop();
    if (type !== 'end') areInstructions.push(type === 'begin');
    return isOperand;
  });
}

const isResult = (inline: Inline): inline is Text =>
  inline.field !== undefined &&
  inline.kind === 'text' &&
  !inline.format.isHidden &&
  inline.change?.kind !== 'deleted';

/** By each text of their stored results. */
export function pageFieldsIn({ source, inlines }: Paragraph): Map<Inline, PageField> | undefined {
  if (!inlines.some(isResult)) return undefined;
  // In a table of contents, the runs of a simple field name the table as their field.
  const simple = new Map<XmlElement, XmlElement>();
  for (const one of descendants(source, 'fldSimple'))
    for (const inner of descendants(one, 'r', [one])) simple.set(inner, one);

  const byOpening = new Map<XmlElement, PageField>();
  const found = new Map<Inline, PageField>();
  let operands: XmlElement[] | undefined;
  for (const inline of inlines.filter(isResult)) {
    const opening = simple.get(inline.run ?? inline.source) ?? (inline.field as OpenField).opening;
    const instruction = attribute(opening, 'instr') ?? inline.field!.instruction;
    const name = nameOfField({ instruction });
    if (name !== 'PAGEREF' && !COUNTS.has(name)) continue;
    operands ??= operandsIn(source);
    const isLocked = name === 'PAGEREF' && flagAttribute(opening, 'fldLock');
    if (isLocked || operands.includes(opening)) continue;
    const field = byOpening.get(opening) ?? { instruction, stored: [] };
    field.stored.push(inline);
    byOpening.set(opening, field);
    found.set(inline, field);
  }
  return found;
}

export function wordingOf(field: Field, stored: string): Wording {
  const counted = COUNTS.get(nameOfField(field));
  const [, ...words] = wordsOfField(field);
  const bookmark = counted ? undefined : keyOfBookmark(words.shift() ?? '');
  const asked = words.map((word) => FORMATS.get(word)).find(Boolean);
  const name = counted ?? 'number';
  return (own, landings) => {
    const page = bookmark === undefined ? own : landings?.get(bookmark);
    if (!page) return stored;
    const text = formatCount(
      page[name],
      asked ?? (name === 'number' ? page.numberFormat : 'decimal'),
    );
    // This switch gives "on page 5" or "above", in the author's language.
    return words.includes('\\p') ? stored.replace(/\d+/, text) : text;
  };
}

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

/**
 * Whether each field that begins in a paragraph also ends there, by its first mark. One in another
 * field's instruction, as the PAGE of `IF PAGE = 1`, does not show and is left out.
 */
function endingsIn(paragraph: XmlElement): Map<XmlElement, boolean> {
  const endings = new Map<XmlElement, boolean>();
  const open: { opening: XmlElement; isInstruction: boolean }[] = [];
  for (const mark of descendants(paragraph, 'fldChar')) {
    const type = attribute(mark, 'fldCharType');
    if (type === 'begin') {
      if (!open.some(({ isInstruction }) => isInstruction)) endings.set(mark, false);
      open.push({ opening: mark, isInstruction: true });
      continue;
    }
    const opening = open.pop()?.opening;
    if (!opening) continue;
    if (type === 'separate') open.push({ opening, isInstruction: false });
    else if (endings.has(opening)) endings.set(opening, true);
  }
  return endings;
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
  let endings: Map<XmlElement, boolean> | undefined;
  for (const inline of inlines.filter(isResult)) {
    const opening = simple.get(inline.run ?? inline.source) ?? (inline.field as OpenField).opening;
    const instruction = attribute(opening, 'instr') ?? inline.field!.instruction;
    const name = nameOfField({ instruction });
    if (name !== 'PAGEREF' && !COUNTS.has(name)) continue;
    const isEnded = opening.tag === 'fldSimple' || (endings ??= endingsIn(source)).get(opening);
    const isLocked = name === 'PAGEREF' && flagAttribute(opening, 'fldLock');
    if (isLocked || isEnded === undefined) continue;
    // A field that has lost its end would take all the text after it for its result.
    if (!isEnded && (byOpening.has(opening) || !/^\d+$/.test(inline.text))) continue;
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

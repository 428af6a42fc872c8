import type { ShownSpan } from '@/domain/word';

import { symbolsToUnicode } from '../../../../fonts/symbols';
import { child, type XmlElement } from '../../../xml/tree';
import type { RunFormat } from '../../format/run';
import type { Inline, Paragraph } from '../../model';
import { type Atom, OPAQUE } from '../inline/atoms';
import { controlOf, fieldNameOf, showsPrompt } from '../inline/enclosures';
import { textOfEquation } from './equationText';
import { lookOf } from './looks';

// A text field has one size, so raised and lowered figures are shown by their own characters.
const FIGURES = '0123456789+-()';
const SCRIPTS = { baseline: FIGURES, superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾', subscript: '₀₁₂₃₄₅₆₇₈₉₊₋₍₎' };
const EMPTY_FORM_FIELD = /^\u2002+$/;

const inScript = (text: string, script: RunFormat['script']) =>
  text.replace(/[\d+\-()]/g, (figure) => SCRIPTS[script][FIGURES.indexOf(figure)]);

/** With as many units as it had. */
function shownLetters({ node, text }: Atom, { script, isCaps, font }: RunFormat): string {
  if (node.tag !== 't') return text;
  const swapping = (change: (letter: string) => string) => (letter: string) =>
    change(letter).length === 1 ? change(letter) : letter;
  let shown = text
    .replace(/[\r\n]/g, ' ')
    .replace(/[\uf020-\uf0ff]/g, (sign) => symbolsToUnicode(font, sign).replace(/^..$/, '•'));
  if (isCaps)
    shown = shown.replace(
      /\S/g,
      swapping((letter) => letter.toUpperCase()),
    );
  return script === 'baseline' ? shown : inScript(shown, script);
}

export interface SpanSource {
  paragraph: Paragraph;
  atoms: readonly Atom[];
  /** The `w:sdtPr` around the whole paragraph. */
  control: XmlElement | undefined;
  ground: string | null;
  noteMarks: Map<Inline, string>;
}

function textOfInline(inline: Inline, { noteMarks }: SpanSource): string {
  if (inline.kind === 'text') return symbolsToUnicode(inline.format.font, inline.text);
  if (inline.kind === 'checkBox') return inline.isChecked ? '☒' : '☐';
  if (inline.kind === 'equation') return textOfEquation(inline.source);
  const mark = noteMarks.get(inline) ?? '';
  return /^\d*$/.test(mark) ? inScript(mark, 'superscript') : `[${mark}]`;
}

function kindOf(atom: Atom, inlines: Inline[], outer: XmlElement | undefined): ShownSpan['kind'] {
  const control = controlOf(atom) ?? outer;
  if (child(control, 'checkbox') || inlines[0]?.kind === 'checkBox') return 'box';
  if (atom.text === OPAQUE) return 'whole';
  const isFormField = atom.fields.some((field) => fieldNameOf(field) === 'FORMTEXT');
  return showsPrompt(control) || (isFormField && EMPTY_FORM_FIELD.test(atom.text))
    ? 'prompt'
    : 'text';
}

/** The reader's inlines, counted as edits count them. */
export function spansOf(source: SpanSource): ShownSpan[] {
  const { paragraph, atoms, ground } = source;
  const bySource = new Map(paragraph.inlines.map((inline) => [inline.source, inline]));
  const inlinesIn = (node: XmlElement): Inline[] =>
    bySource.has(node) ? [bySource.get(node)!] : node.children.flatMap(inlinesIn);
  const spans: ShownSpan[] = [];
  let lastName = '';

  for (const atom of atoms.filter(({ text }) => text)) {
    const inlines = inlinesIn(atom.node);
    const first = inlines.at(0);
    const format = first?.format ?? paragraph.baseFormat;
    const kind = kindOf(atom, inlines, source.control);
    const look = lookOf(format, ground, first?.change?.kind === 'inserted');
    look.italic ||= first?.kind === 'equation';
    const whole = inlines.map((inline) => atom.text === OPAQUE && textOfInline(inline, source));
    const shown = atom.text === OPAQUE ? whole.join('') : shownLetters(atom, format);
    const [text, length] = [format.isHidden ? '' : shown, atom.text.length];

    const name = JSON.stringify([kind, look, format.isHidden]);
    const last = name === lastName && (kind === 'text' || kind === 'prompt') && spans.pop();
    lastName = name;
    if (last) spans.push({ ...last, text: last.text + text, length: last.length + length });
    else spans.push({ kind, text, length, look });
  }
  return spans;
}

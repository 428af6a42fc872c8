import { isOn, valueOf } from '../../../office/word/format/values';
import { changeIn } from '../../../office/word/wrappers';
import { child, descendants, textOf, type XmlElement } from '../../../office/xml/tree';
import { ALIGN_MARK, gap, inRow, type MathBox } from './boxes';
import { EMS, glyphs, type MathStyle } from './style';

const SIGNS = '+−±∓';
const OPERATORS = `${SIGNS}=×÷⋅∙<>≤≥≪≫≠≈≅∼≡∝→←↔⇒⇐⇔∈∉⊂⊃⊆⊇∪∩∧∨`;
const TOKEN = new RegExp(`([A-Za-zα-ω]+)|([${OPERATORS}])|&|[^A-Za-zα-ω&${OPERATORS}]+`, 'g');
const AWAITS_OPERAND = new RegExp(`[${OPERATORS}([{,;][\\s&]*$`);
// Where each alphabet's A lies in Unicode, and the letters that lie elsewhere, each after its plain one.
const ALPHABETS = new Map<string | undefined, [start: number, strays: string]>([
  ['double-struck', [0x1d538, 'CℂHℍNℕPℙQℚRℝZℤ']],
  ['script', [0x1d49c, 'BℬEℰFℱHℋIℐLℒMℳRℛeℯgℊoℴ']],
  ['fraktur', [0x1d504, 'CℭHℌIℑRℜZℨ']],
]);

function inAlphabet(text: string, name: string | undefined): string {
  if (!ALPHABETS.has(name)) return text;
  const [start, strays] = ALPHABETS.get(name)!;
  return text.replace(/[A-Za-z]/g, (letter) => {
    if (strays.includes(letter)) return strays[strays.indexOf(letter) + 1];
    const place = parseInt(letter, 36) - 10 + (letter >= 'a' ? 26 : 0);
    return String.fromCodePoint(start + place);
  });
}

const typedIn = (run: XmlElement) =>
  descendants(run, 't')
    .map(textOf)
    .join('')
    .replace(/[\u2061-\u2064]/g, '');

const asMath = (typed: string) => typed.replace(/-/g, '−').replace(/'/g, '′');

export const endsInOperand = (term: XmlElement) =>
  term.tag !== 'r' || !AWAITS_OPERAND.test(asMath(typedIn(term)));

/** A run, cut after each operator, where a line may end. */
export function setRun(source: XmlElement, outer: MathStyle, followsOperand: boolean): MathBox[] {
  const all = descendants(source, 'rPr');
  const [properties, ofText] = [all[0], all[all.length - 1]];
  const { story, format } = outer;
  const color = (format && story.context.formats.ofRun(ofText, format).color) ?? outer.color;
  const style = { ...outer, color, change: changeIn(source) ?? outer.change };
  if (isOn(child(properties, 'nor'))) return [glyphs(typedIn(source), style)];

  const look = valueOf(properties, 'sty') ?? (style.isUpright ? 'p' : 'i');
  const text = inAlphabet(asMath(typedIn(source)), valueOf(properties, 'scr'));
  const space = gap(style.isScript ? 0 : EMS.thin * style.sizePt);
  const terms: MathBox[][] = [[]];
  for (const [token, letters, operator] of text.matchAll(TOKEN)) {
    if (token === '&' && style.isInArray) {
      terms.push([ALIGN_MARK], []);
      continue;
    }
    const box = glyphs(token, style, Boolean(letters) && look.endsWith('i'), look.startsWith('b'));
    const isBinary = operator && (followsOperand || !SIGNS.includes(operator));
    terms[terms.length - 1].push(...(isBinary ? [space, box, space] : [box]));
    if (isBinary) terms.push([]);
    if (token.trim()) followsOperand = !AWAITS_OPERAND.test(token);
  }
  return terms.filter(({ length }) => length > 0).map(inRow);
}

import { linePath, polylinePath } from '../../../drawing/paths';
import { isOn, valueOf } from '../../../office/word/format/values';
import type { TrackedChange } from '../../../office/word/model';
import { changeIn, changeOf, contentOf } from '../../../office/word/wrappers';
import { child, children, descendants, textOf, type XmlElement } from '../../../office/xml/tree';
import { noteTrackedChanges, type Story } from '../set/story';
import {
  arrange,
  centredOn,
  gap,
  heightOf,
  inRow,
  inStack,
  type MathBox,
  stretched,
  widestOf,
  withStroke,
} from './boxes';

export interface MathStyle {
  story: Story;
  sizePt: number;
  color: string;
  /** On a line of its own, with full-sized fractions and limits above and below. */
  isDisplayed: boolean;
  isScript?: boolean;
  isUpright?: boolean;
  change?: TrackedChange;
}

type Maybe = XmlElement | undefined;

// Proportions in ems, near TeX's.
const EMS = { ascent: 0.76, descent: 0.24, axis: 0.27, rule: 0.055, clear: 0.1, thin: 0.17 };
const SCRIPT_SIZE = 0.72;
const SMALLEST_PT = 5;
const TOKEN = /([A-Za-zα-ω]+)|([=+−±∓×÷<>≤≥≠≈≡→←⇒⇔∈∪∩])|[^A-Za-zα-ω=+−±∓×÷<>≤≥≠≈≡→←⇒⇔∈∪∩]+/g;
const ACCENTS = new Map(
  Object.entries({ '\u0302': '^', '\u0303': '~', '\u0307': '·', '\u0308': '··', '\u20d7': '→' }),
);

const smaller = (style: MathStyle): MathStyle => ({
  ...style,
  sizePt: Math.max(SMALLEST_PT, style.sizePt * SCRIPT_SIZE),
  isDisplayed: false,
  isScript: true,
});

function glyphs(
  text: string,
  { story, sizePt, color, change }: MathStyle,
  isItalic = false,
  isBold = false,
): MathBox {
  const { typesetter } = story.drawing;
  const plain = { family: 'Cambria Math', sizePt, color, isItalic, isBold };
  const style = change ? story.styles.changed(plain, change) : plain;
  if (change) noteTrackedChanges(story);
  const items = typesetter.label(text, style, { xPt: 0, baselinePt: 0 });
  return {
    widthPt: typesetter.widthOf(text, style),
    ascentPt: EMS.ascent * sizePt,
    descentPt: EMS.descent * sizePt,
    items,
  };
}

const rule = (widthPt: number, { color, sizePt }: MathStyle) =>
  withStroke(gap(widthPt), linePath(0, 0, widthPt, 0), color, EMS.rule * sizePt);

function run(source: XmlElement, outer: MathStyle): MathBox {
  const style = { ...outer, change: changeIn(source) ?? outer.change };
  const [properties] = descendants(source, 'rPr');
  const look = valueOf(properties, 'sty') ?? (style.isUpright ? 'p' : 'i');
  const text = descendants(source, 't')
    .map(textOf)
    .join('')
    .replace(/[&\u2061-\u2064]/g, '');
  if (isOn(child(properties, 'nor'))) return glyphs(text, style);
  const space = gap(style.isScript ? 0 : EMS.thin * style.sizePt);
  return inRow(
    Array.from(text.replace(/-/g, '−').matchAll(TOKEN)).flatMap(([token, letters, operator]) => {
      const box = glyphs(
        token,
        style,
        Boolean(letters) && look.endsWith('i'),
        look.startsWith('b'),
      );
      return operator ? [space, box, space] : box;
    }),
  );
}

function scripted(base: MathBox, below: Maybe, above: Maybe, style: MathStyle): MathBox {
  const [lower, upper] = [below, above].map((script) => layOutMath(script, smaller(style)));
  const risePt = Math.max(base.ascentPt, EMS.ascent * style.sizePt) - 0.35 * style.sizePt;
  const dropPt = Math.max(base.descentPt, EMS.descent * style.sizePt);
  return arrange([
    [base, 0, 0],
    [lower, base.widthPt, dropPt],
    [upper, base.widthPt, -risePt],
  ]);
}

function fraction(source: XmlElement, type: string | undefined, style: MathStyle): MathBox {
  const isLevel = type === 'lin' || type === 'skw';
  const inner = style.isDisplayed || isLevel ? { ...style, isDisplayed: false } : smaller(style);
  const [over, under] = ['num', 'den'].map((tag) => layOutMath(child(source, tag), inner));
  if (isLevel) return inRow([over, glyphs('/', style), under]);
  const bar = type === 'noBar' ? gap(0) : rule(widestOf([over, under]), style);
  const clearPt = EMS.clear * style.sizePt;
  return inRow([
    arrange([[inStack([over, bar, under], 1, clearPt), clearPt, -EMS.axis * style.sizePt]]),
    gap(clearPt),
  ]);
}

function radical(base: MathBox, degree: MathBox, { sizePt, color }: MathStyle): MathBox {
  const [signPt, topPt] = [0.6 * sizePt, -base.ascentPt - EMS.clear * sizePt];
  const kneePt = (topPt + base.descentPt) / 2;
  const path = polylinePath([
    [0, kneePt + 0.1 * sizePt],
    [signPt * 0.2, kneePt],
    [signPt * 0.5, base.descentPt],
    [signPt, topPt],
    [signPt + base.widthPt, topPt],
  ]);
  const root = withStroke(
    { ...arrange([[base, signPt, 0]]), ascentPt: -topPt },
    path,
    color,
    EMS.rule * sizePt,
  );
  return arrange([
    [degree, 0, kneePt - degree.descentPt],
    [root, Math.max(0, degree.widthPt - signPt / 2), 0],
  ]);
}

function bracketed(source: XmlElement, properties: Maybe, style: MathStyle): MathBox {
  const separator = glyphs(valueOf(properties, 'sepChr') ?? '|', style);
  const inside = inRow(
    children(source, 'e')
      .flatMap((one) => [separator, layOutMath(one, style)])
      .slice(1),
  );
  const scale = Math.max(1, heightOf(inside) / style.sizePt);
  const bracket = (sign: string) =>
    centredOn(stretched(glyphs(sign, style), 1, scale), (inside.ascentPt - inside.descentPt) / 2);
  return inRow([
    bracket(valueOf(properties, 'begChr') ?? '('),
    inside,
    bracket(valueOf(properties, 'endChr') ?? ')'),
  ]);
}

/** A sum, product or integral sign with its limits. */
function largeSign(source: XmlElement, properties: Maybe, style: MathStyle): MathBox {
  const character = valueOf(properties, 'chr') ?? '∫';
  const sign = centredOn(
    glyphs(character, { ...style, sizePt: style.sizePt * (style.isDisplayed ? 1.8 : 1.2) }),
    EMS.axis * style.sizePt,
  );
  const [below, above] = [child(source, 'sub'), child(source, 'sup')];
  const limits = valueOf(properties, 'limLoc') ?? (/[∫-∳]/.test(character) ? 'subSup' : 'undOvr');
  if (limits === 'subSup' || !style.isDisplayed) return scripted(sign, below, above, style);
  return inStack(
    [layOutMath(above, smaller(style)), sign, layOutMath(below, smaller(style))],
    1,
    0,
  );
}

function matrix(rows: XmlElement[][], style: MathStyle): MathBox {
  const cells = rows.map((row) => row.map((cell) => layOutMath(cell, style)));
  const widths: number[] = [];
  for (const row of cells)
    row.forEach(({ widthPt }, at) => (widths[at] = Math.max(widths[at] ?? 0, widthPt)));
  const padded = (box: MathBox, at: number) => {
    const side = gap((widths[at] - box.widthPt) / 2 + 2 * EMS.thin * style.sizePt);
    return [side, box, side];
  };
  const stack = inStack(
    cells.map((row) => inRow(row.flatMap(padded))),
    0,
    EMS.thin * style.sizePt,
  );
  return centredOn(stack, EMS.axis * style.sizePt);
}

/** Any element of Office's equation markup. One that we don't know shows its content in a row. */
export function layOutMath(source: Maybe, style: MathStyle): MathBox {
  if (!source || source.tag.endsWith('Pr')) return gap(0);
  const properties = child(source, `${source.tag}Pr`);
  const part = (tag: string, partStyle = style) => layOutMath(child(source, tag), partStyle);
  const [sub, sup] = [child(source, 'sub'), child(source, 'sup')];
  const thin = gap(EMS.thin * style.sizePt);
  const marked = (markOf: (base: MathBox) => MathBox, isAbove: boolean, gapPt: number) => {
    const base = part('e');
    return isAbove
      ? inStack([markOf(base), base], 1, gapPt)
      : inStack([base, markOf(base)], 0, gapPt);
  };
  switch (source.tag) {
    case 'r':
      return run(source, style);
    case 'f':
      return fraction(source, valueOf(properties, 'type'), style);
    case 'sSub':
    case 'sSup':
    case 'sSubSup':
      return scripted(part('e'), sub, sup, style);
    case 'sPre':
      return inRow([scripted(gap(0), sub, sup, style), part('e')]);
    case 'rad':
      return radical(part('e'), part('deg', smaller(smaller(style))), style);
    case 'd':
      return bracketed(source, properties, style);
    case 'nary':
      return inRow([largeSign(source, properties, style), thin, part('e')]);
    case 'func':
      return inRow([thin, part('fName', { ...style, isUpright: true }), thin, part('e')]);
    case 'limLow':
    case 'limUpp':
      return marked(() => part('lim', smaller(style)), source.tag === 'limUpp', 0);
    case 'bar':
    case 'groupChr':
      return marked(({ widthPt }) => rule(widthPt, style), valueOf(properties, 'pos') === 'top', 0);
    case 'acc': {
      const sign = ACCENTS.get(valueOf(properties, 'chr') ?? '\u0302');
      if (!sign) return marked(({ widthPt }) => rule(widthPt, style), true, 0);
      return marked(() => glyphs(sign, smaller(style)), true, -0.35 * style.sizePt);
    }
    case 'm':
      return matrix(
        children(source, 'mr').map((row) => children(row, 'e')),
        style,
      );
    case 'eqArr':
      return matrix(
        children(source, 'e').map((row) => [row]),
        style,
      );
    default: {
      const inner = { ...style, change: changeOf(source) ?? style.change };
      return inRow(contentOf(source).map((one) => layOutMath(one, inner)));
    }
  }
}

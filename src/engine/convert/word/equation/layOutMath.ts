import { polylinePath } from '../../../drawing/paths';
import { isOn, valueOf } from '../../../office/word/format/values';
import { changeOf, contentOf } from '../../../office/word/wrappers';
import { child, children, type XmlElement } from '../../../office/xml/tree';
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
import { equationArray, matrix } from './grids';
import { accented, framed, wideSign } from './marks';
import { endsInOperand, setRun } from './runs';
import { EMS, glyphs, type MathStyle, rule, smaller } from './style';

type Maybe = XmlElement | undefined;

const NO_TERM = /(Pr|Start|End|Err)$/;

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

/** A brace along its text, or an arrow with a label. */
function grouped(source: XmlElement, properties: Maybe, style: MathStyle): MathBox {
  const isAbove = valueOf(properties, 'pos') === 'top';
  const isLabel = isAbove !== (valueOf(properties, 'vertJc') === 'bot');
  const base = layOutMath(child(source, 'e'), isLabel ? smaller(style) : style);
  const sign = wideSign(valueOf(properties, 'chr') ?? '⏟', base, style);
  const boxes = isAbove ? [sign, base] : [base, sign];
  if (!isLabel) return inStack(boxes, boxes.indexOf(base), 0);
  const thin = gap(EMS.thin * style.sizePt);
  const onAxis = arrange([[inStack(boxes, boxes.indexOf(sign), 0), 0, -EMS.axis * style.sizePt]]);
  return inRow([thin, onAxis, thin]);
}

/** What an element holds, in the pieces between which a line may end. */
export function layOutTerms(
  source: XmlElement,
  outer: MathStyle,
  followsOperand = false,
): MathBox[] {
  const style = { ...outer, change: changeOf(source) ?? outer.change };
  const terms = contentOf(source).filter(({ tag }) => !NO_TERM.test(tag));
  return terms.flatMap((term, at) => {
    const follows = at === 0 ? followsOperand : endsInOperand(terms[at - 1]);
    if (term.tag === 'r') return setRun(term, style, follows);
    return changeOf(term) ? layOutTerms(term, style, follows) : layOutMath(term, style);
  });
}

/** Any element of Office's equation markup. One that we don't know shows its content in a row. */
export function layOutMath(source: Maybe, style: MathStyle): MathBox {
  if (!source) return gap(0);
  const properties = child(source, `${source.tag}Pr`);
  const part = (tag: string, partStyle = style) => layOutMath(child(source, tag), partStyle);
  const [sub, sup] = [child(source, 'sub'), child(source, 'sup')];
  const thin = gap(EMS.thin * style.sizePt);
  const marked = (markOf: (base: MathBox) => MathBox, isAbove: boolean) => {
    const base = part('e');
    return isAbove ? inStack([markOf(base), base], 1, 0) : inStack([base, markOf(base)], 0, 0);
  };
  switch (source.tag) {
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
      return marked(() => part('lim', smaller(style)), source.tag === 'limUpp');
    case 'bar':
      return marked(({ widthPt }) => rule(widthPt, style), valueOf(properties, 'pos') === 'top');
    case 'groupChr':
      return grouped(source, properties, style);
    case 'acc':
      return accented(part('e'), valueOf(properties, 'chr') ?? '\u0302', style);
    case 'borderBox':
      return framed(part('e'), properties, style);
    case 'phant': {
      const show = child(properties, 'show');
      return show && !isOn(show) ? { ...part('e'), items: [] } : part('e');
    }
    case 'm':
      return matrix(
        children(source, 'mr').map((row) =>
          children(row, 'e').map((cell) => layOutMath(cell, style)),
        ),
        style,
      );
    case 'eqArr':
      return equationArray(
        children(source, 'e').map((row) => layOutTerms(row, { ...style, isInArray: true })),
        style,
      );
    default:
      return inRow(layOutTerms(source, style));
  }
}

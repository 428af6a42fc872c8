// What is drawn over, under or around a part of an equation.
import type { Path } from '@/domain/drawing';

import { createPath, joinPaths, linePath, polylinePath } from '../../../drawing/paths';
import { isOn } from '../../../office/word/format/values';
import { child, type XmlElement } from '../../../office/xml/tree';
import { arrange, gap, inStack, type MathBox, withStroke } from './boxes';
import { EMS, glyphs, type MathStyle } from './style';

// The combining accents that a file names, as signs that stand by themselves.
const ACCENTS = new Map(
  Object.entries({
    '\u0300': '`',
    '\u0301': '´',
    '\u0302': 'ˆ',
    '\u0303': '˜',
    '\u0306': '˘',
    '\u0307': '˙',
    '\u0308': '¨',
    '\u030c': 'ˇ',
    '\u20db': '˙˙˙',
  }),
);
const POINTS_LEFT = /[←↔⇐⇔\u20d0\u20d6\u20e1]/;
const POINTS_RIGHT = /[→↔⇒⇔\u20d1\u20d7\u20e1]/;
const [OVER_BRACE, UNDER_BRACE] = ['⏞', '⏟'];
// In ems: half the height of a brace or an arrowhead, and how far an accent is raised to clear a capital.
const REACH = 0.14;
const ACCENT_RISE = 0.2;

function bracePath(widthPt: number, tipPt: number): Path {
  const path = createPath();
  const middlePt = widthPt / 2;
  for (const [endPt, inward] of [
    [0, 1],
    [widthPt, -1],
  ]) {
    const bendPt = inward * Math.min(2 * Math.abs(tipPt), widthPt / 4);
    path.moveTo(endPt, -tipPt);
    path.curveTo(endPt, 0, endPt + bendPt / 2, 0, endPt + bendPt, 0);
    path.lineTo(middlePt - bendPt, 0);
    path.curveTo(middlePt - bendPt / 2, 0, middlePt, 0, middlePt, tipPt);
  }
  return path.build();
}

function pathOfSign(sign: string, widthPt: number, reachPt: number): Path {
  if (sign === OVER_BRACE || sign === UNDER_BRACE)
    return bracePath(widthPt, sign === OVER_BRACE ? -reachPt : reachPt);
  const head = (tipPt: number, backPt: number) =>
    polylinePath([
      [backPt, -reachPt],
      [tipPt, 0],
      [backPt, reachPt],
    ]);
  return joinPaths([
    linePath(0, 0, widthPt, 0),
    ...(POINTS_LEFT.test(sign) ? [head(0, reachPt)] : []),
    ...(POINTS_RIGHT.test(sign) ? [head(widthPt, widthPt - reachPt)] : []),
  ]);
}

/** A brace or an arrow as wide as the base. Any other sign is a bar. */
export function wideSign(
  sign: string,
  { widthPt }: MathBox,
  { sizePt, color }: MathStyle,
): MathBox {
  const reachPt = REACH * sizePt;
  const room = { ...gap(widthPt), ascentPt: reachPt, descentPt: reachPt };
  return withStroke(room, pathOfSign(sign, widthPt, reachPt), color, EMS.rule * sizePt);
}

export function accented(base: MathBox, accent: string, style: MathStyle): MathBox {
  const sign = ACCENTS.get(accent);
  if (!sign) return inStack([wideSign(accent, base, style), base], 1, -EMS.rule * style.sizePt);
  const mark = glyphs(sign, style, true);
  return arrange([
    [base, 0, 0],
    [
      mark,
      (base.widthPt - mark.widthPt) / 2,
      -ACCENT_RISE * style.sizePt - Math.max(0, base.ascentPt - mark.ascentPt),
    ],
  ]);
}

/** A frame with any of its sides, and strokes that cancel what it holds. */
export function framed(
  base: MathBox,
  properties: XmlElement | undefined,
  { sizePt, color }: MathStyle,
): MathBox {
  const padPt = EMS.clear * sizePt;
  const [top, right, bottom] = [
    -base.ascentPt - padPt,
    base.widthPt + 2 * padPt,
    base.descentPt + padPt,
  ];
  const lines = {
    hideTop: linePath(0, top, right, top),
    hideBot: linePath(0, bottom, right, bottom),
    hideLeft: linePath(0, top, 0, bottom),
    hideRight: linePath(right, top, right, bottom),
    strikeH: linePath(0, (top + bottom) / 2, right, (top + bottom) / 2),
    strikeV: linePath(right / 2, top, right / 2, bottom),
    strikeBLTR: linePath(0, bottom, right, top),
    strikeTLBR: linePath(0, top, right, bottom),
  };
  const shown = Object.entries(lines).filter(
    ([name]) => isOn(child(properties, name)) === name.startsWith('strike'),
  );
  const box = { ...arrange([[base, padPt, 0]]), widthPt: right, ascentPt: -top, descentPt: bottom };
  return withStroke(box, joinPaths(shown.map(([, line]) => line)), color, EMS.rule * sizePt);
}

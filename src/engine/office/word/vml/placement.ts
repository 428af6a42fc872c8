import type { Box, Point } from '@/domain/drawing';

import { boundsOf, polylinePath } from '../../../drawing/paths';
import { attribute, child, foreignAttribute, type XmlElement } from '../../xml/tree';
import type { FloatAxis, Floating } from '../format/frame';
import type { WordObject } from '../objects';
import { isVmlShape, styleOf, vmlFlag, vmlLengthPt, vmlPair, type VmlStyle } from './style';

const NO_OVERHANG = { top: 0, left: 0, bottom: 0, right: 0 };
const SIDE_DISTANCE_PT = 9;
const USUAL_INSETS_PT = [7.2, 3.6, 7.2, 3.6];

const ORIGINS = new Map(
  Object.entries({
    page: 'page',
    margin: 'margin',
    char: 'character',
    line: 'line',
    'left-margin-area': 'leftMargin',
    'right-margin-area': 'rightMargin',
    'top-margin-area': 'topMargin',
    'bottom-margin-area': 'bottomMargin',
    'inner-margin-area': 'insideMargin',
    'outer-margin-area': 'outsideMargin',
  }),
);

/** Of a line or a polyline, which state no box. */
export function pointsOfShape(shape: XmlElement, readLength = vmlLengthPt): Point[] | undefined {
  const pairs = {
    line: ['from', 'to'].map((end) => attribute(shape, end)),
    polyline: attribute(shape, 'points')?.match(/[^ ,]+[ ,]+[^ ,]+/g) ?? undefined,
  }[shape.tag];
  return pairs?.map((pair) => vmlPair(pair, 0, readLength)).map(([x, y]) => [x, y]);
}

/** `readLength` knows the units: points at the top, a group's own inside it. */
export function boxOfShape(shape: XmlElement, readLength = vmlLengthPt): Box {
  const style = styleOf(shape);
  const length = (name: string) => readLength(style[name]) ?? 0;
  const [leftPt, topPt] = ['left', 'top'].map((side) => length(side) + length(`margin-${side}`));
  const points = pointsOfShape(shape, readLength);
  if (!points) {
    return {
      leftPt,
      topPt,
      widthPt: Math.abs(length('width')),
      heightPt: Math.abs(length('height')),
    };
  }
  const bounds = boundsOf(polylinePath(points));
  return { ...bounds, leftPt: leftPt + bounds.leftPt, topPt: topPt + bounds.topPt };
}

function readFloating(shape: XmlElement, style: VmlStyle, box: Box): Floating {
  const wrap = child(shape, 'wrap');
  const type = attribute(wrap, 'type') ?? 'none';
  const depth = parseFloat(style['z-index'] ?? '') || 0;
  const axis = (name: string, anchor: string, usualFrom: string, offsetPt: number): FloatAxis => {
    const align = style[`mso-position-${name}`];
    const origin = style[`mso-position-${name}-relative`] ?? attribute(wrap, anchor) ?? '';
    const from = ORIGINS.get(origin) ?? usualFrom;
    return { from, align: align === 'absolute' ? undefined : align, offsetPt };
  };
  const distance = (side: string, usualPt: number) =>
    vmlLengthPt(style[`mso-wrap-distance-${side}`]) ?? usualPt;
  return {
    x: axis('horizontal', 'anchorx', 'column', box.leftPt),
    y: axis('vertical', 'anchory', 'paragraph', box.topPt),
    wrap: type === 'none' || type === 'topAndBottom' ? type : 'around',
    wrapSide: attribute(wrap, 'side') ?? 'bothSides',
    distancePt: {
      top: distance('top', 0),
      left: distance('left', SIDE_DISTANCE_PT),
      bottom: distance('bottom', 0),
      right: distance('right', SIDE_DISTANCE_PT),
    },
    isBehindText: depth < 0,
    depth,
  };
}

/** Of a `v:textbox`: left, top, right and bottom. */
export function insetsOf(textBox: XmlElement | undefined): number[] {
  const insets = attribute(textBox, 'inset')?.split(',') ?? [];
  return USUAL_INSETS_PT.map((usualPt, at) => vmlLengthPt(insets[at]) ?? usualPt);
}

/** Undefined for what is no shape, or is hidden. */
export function readVmlObject(source: XmlElement): WordObject | undefined {
  const style = styleOf(source);
  if (!isVmlShape(source) || style.visibility === 'hidden') return undefined;
  const box = boxOfShape(source);
  const textBox = child(source, 'textbox');
  const [, topPt, , bottomPt] = insetsOf(textBox);
  const isRule = vmlFlag(foreignAttribute(source, 'hr'));
  const thousandths = Number(foreignAttribute(source, 'hrpct') ?? 1000);
  return {
    markup: 'vml',
    source,
    widthPt: box.widthPt,
    heightPt: box.heightPt,
    relativeWidth:
      isRule && thousandths > 0 ? { from: 'line', share: thousandths / 1000 } : undefined,
    textPaddingPt: vmlFlag(styleOf(textBox)['mso-fit-shape-to-text'])
      ? topPt + bottomPt
      : undefined,
    overhangPt: NO_OVERHANG,
    floating: style.position === 'absolute' ? readFloating(source, style, box) : null,
    staysInCell: vmlFlag(foreignAttribute(source, 'allowincell')) ?? true,
    description: attribute(source, 'alt') ?? '',
  };
}

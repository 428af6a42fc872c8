import type { Drawn } from '@/domain/drawing';

import { BLACK } from '../../drawing/colors';
import { transformPoint } from '../../drawing/matrix';
import { polylinePath } from '../../drawing/paths';
import { child, type XmlElement } from '../xml/tree';
import { schemeColor } from './color';
import type { DrawingContext } from './context';
import { findFill } from './fill';
import { boxAbout, cornersOf, type Frame, matrixOf, propertiesOf } from './frame';
import { findGeometry, shapeGeometry } from './geometry/shapeGeometry';
import { inherited } from './inherit';
import { placeholderOf } from './nonVisual';
import type { Placed } from './placed';
import { drawShapeBody } from './shapeBody';
import { hasText } from './text/paragraphs';
import { drawShapeText, textBodyOf } from './text/shapeText';

const PROMPT_ALPHA = 0.55;

function grown(frame: Frame, [abovePt, belowPt]: readonly number[]): Frame {
  const { widthPt, heightPt } = frame;
  const center = transformPoint(matrixOf(frame), widthPt / 2, (heightPt + belowPt - abovePt) / 2);
  return { ...frame, ...boxAbout(center, widthPt, heightPt + abovePt + belowPt) };
}

function asPrompt(text: readonly Drawn[], frame: Frame, context: DrawingContext): Drawn {
  const stroke = { color: schemeColor('tx1', context) ?? BLACK, widthPt: 1, dashPt: [4, 4] };
  const border: Drawn = { kind: 'path', path: polylinePath(cornersOf(frame), true), stroke };
  return { kind: 'group', alpha: PROMPT_ALPHA, items: [border, ...text] };
}

const hasOwnLook = (shape: XmlElement) =>
  findFill(propertiesOf(shape)) ?? findFill(child(propertiesOf(shape), 'ln'));

/** A shape, a text box, a connector or a picture. */
export async function drawShape(placed: Placed, context: DrawingContext): Promise<Drawn[]> {
  const { lineage, frame } = placed;
  const [owner] = lineage;
  const body = textBodyOf(owner);
  if (owner.tag === 'sp') context.host.onText?.({ owner, body, corners: cornersOf(frame) });
  const isUnused = owner.tag === 'sp' && placeholderOf(owner) && !hasText(body);

  const outline = inherited(lineage.map(propertiesOf), findGeometry);
  const geometry = shapeGeometry(outline, frame);
  const shown = isUnused ? context.host.promptFor?.(owner) : body;
  const text = shown && (await drawShapeText(shown, placed, geometry.text, context));
  if (isUnused) {
    const look = hasOwnLook(owner) ? await drawShapeBody(placed, geometry, context) : [];
    return text ? [...look, asPrompt(text.items, frame, context)] : look;
  }

  const fitted = text?.growth && grown(frame, text.growth);
  const look = fitted
    ? await drawShapeBody({ ...placed, frame: fitted }, shapeGeometry(outline, fitted), context)
    : await drawShapeBody(placed, geometry, context);
  return text ? [...look, ...text.items] : look;
}

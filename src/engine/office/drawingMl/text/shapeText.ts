import type { Drawn } from '@/domain/drawing';
import { clamp } from '@/utils/numbers';

import { transformPoint } from '../../../drawing/matrix';
import { polylinePath } from '../../../drawing/paths';
import {
  attribute,
  child,
  descend,
  flagAttribute,
  numberAttribute,
  type XmlElement,
} from '../../xml/tree';
import { colorIn } from '../color';
import type { DrawingContext } from '../context';
import { boxAbout, centerOf, cornersOf, frameOf, matrixOf, ownBox, transformOf } from '../frame';
import type { Edges } from '../geometry/geometry';
import { inherited, type Lineage } from '../inherit';
import type { Placed } from '../placed';
import { countAboveStyle, styleReference } from '../shapeBody';
import { degreesAttribute, type MaybeElement, pointsAttribute, shareAttribute } from '../units';
import { keptInside } from './overflow';
import { hasText, readParagraphs } from './paragraphs';
import {
  anchorShareOf,
  boxBeforeTurning,
  directionOf,
  insetBox,
  placeInArea,
  referencedFont,
  USUAL_INSETS_PT,
} from './textArea';
import { layOutText, type TextRoom } from './textBlock';
import { layOutWordArt } from './wordArt';

const INSETS = ['lIns', 'tIns', 'rIns', 'bIns'];
const MOST_COLUMNS = 16;

export interface ShapeText {
  items: readonly Drawn[];
  /** How far a shape that fits its text has to grow, upwards and downwards. */
  growth?: readonly [abovePt: number, belowPt: number];
}

/** A `txBody`, or in Word a `txbxContent`. */
export const textBodyOf = (shape: XmlElement) =>
  child(child(shape, 'txSp') ?? shape, 'txBody') ?? descend(shape, 'txbx', 'txbxContent');

const settingsOf = (shape: XmlElement) =>
  child(shape, 'bodyPr') ?? child(textBodyOf(shape), 'bodyPr');
const autofitOf = (settings: MaybeElement) =>
  settings?.children.find(({ tag }) => /autofit$/i.test(tag));

/** A diagram's shape gives its text a place of its own. Office 2007 only repeats the shape's there. */
function holderOf({ lineage: [shape], frame, place }: Placed, edges: Edges | null) {
  const transform = child(shape, 'txXfrm');
  if (!transform) return { holder: frame, edges, degrees: 0 };
  const [own, whole] = [transform, transformOf(shape)].map(frameOf);
  if (own.widthPt === whole.widthPt && own.heightPt === whole.heightPt) {
    return { holder: frame, edges, degrees: own.degrees };
  }
  return { holder: { ...place(own), degrees: frame.degrees + own.degrees }, degrees: 0 };
}

/** Text follows a flipped shape to its place, but is never mirrored. */
function areaOf(placed: Placed, textEdges: Edges | null, settings: Lineage) {
  const { frame } = placed;
  const { holder, edges, degrees } = holderOf(placed, textEdges);
  const [left, top, right, bottom] = edges ?? [0, 0, holder.widthPt, holder.heightPt];
  const margins = [left, top, holder.widthPt - right, holder.heightPt - bottom];
  const inner = insetBox(
    ownBox(holder),
    INSETS.map(
      (name, side) =>
        margins[side] + (inherited(settings, pointsAttribute, name) ?? USUAL_INSETS_PT[side]),
    ),
  );
  const center = transformPoint(matrixOf(holder), ...centerOf(inner));

  const { degrees: direction, upright } = directionOf(inherited(settings, attribute, 'vert'));
  const shapeDegrees = holder.degrees + (frame.isFlippedDown ? 180 : 0);
  const turn =
    degrees + direction - (inherited(settings, flagAttribute, 'upright') ? shapeDegrees : 0);
  return {
    area: boxBeforeTurning(boxAbout(center, inner.widthPt, inner.heightPt), turn),
    degrees: shapeDegrees + turn + (inherited(settings, degreesAttribute, 'rot') ?? 0),
    upright,
  };
}

function flowOf(settings: Lineage, autofit: MaybeElement): Omit<TextRoom, 'widthPt' | 'heightPt'> {
  const fontScale = clamp(shareAttribute(autofit, 'fontScale') || 1, 0.01, 1);
  const spacingCut = clamp(shareAttribute(autofit, 'lnSpcReduction') ?? 0, 0, 0.5);
  return {
    isWrapped: inherited(settings, attribute, 'wrap') !== 'none',
    columns: clamp(inherited(settings, numberAttribute, 'numCol') ?? 1, 1, MOST_COLUMNS),
    columnGapPt: inherited(settings, pointsAttribute, 'spcCol'),
    fit: autofit?.tag === 'normAutofit' ? { fontScale, spacingCut } : undefined,
    isCentered: inherited(settings, flagAttribute, 'anchorCtr'),
    hasOuterSpacing: inherited(settings, flagAttribute, 'spcFirstLastPara'),
  };
}

function layOutBody(body: XmlElement, placed: Placed, room: TextRoom, context: DrawingContext) {
  const font = styleReference(placed, 'fontRef');
  if (body.tag === 'txbxContent') {
    const { widthPt, isWrapped } = room;
    return context.host.layOutTextBox?.(body, {
      widthPt,
      isWrapped,
      color: colorIn(font, context),
    });
  }
  const lists = placed.lineage.map((shape) => child(textBodyOf(shape), 'lstStyle'));
  const nearLists = lists.splice(0, countAboveStyle(placed));
  const ancestry = {
    nearLists,
    styled: referencedFont(font),
    farLists: [...lists, ...placed.listStyles],
  };
  const paragraphs = readParagraphs(body, ancestry, context);
  const warp = attribute(descend(body, 'bodyPr', 'prstTxWarp'), 'prst') ?? 'textNoShape';
  return warp !== 'textNoShape' && room.widthPt > 0 && room.heightPt > 0
    ? layOutWordArt(paragraphs, warp, room, context)
    : layOutText(paragraphs, room, context);
}

export async function drawShapeText(
  body: XmlElement,
  placed: Placed,
  edges: Edges | null,
  context: DrawingContext,
): Promise<ShapeText | undefined> {
  const isWords = body.tag === 'txbxContent';
  if (!isWords && !hasText(body)) return undefined;
  const settings = placed.lineage.map(settingsOf);
  const { area, degrees, upright } = areaOf(placed, edges, settings);
  const autofit = inherited(settings, autofitOf);
  const room = {
    ...flowOf(settings, autofit),
    widthPt: area.widthPt,
    heightPt: area.heightPt,
    upright,
  };
  // A shape with no room at all, such as a line, would set one letter to a line.
  if (area.widthPt <= 0) room.isWrapped = false;
  if (area.heightPt <= 0) room.fit = undefined;
  const block = await layOutBody(body, placed, room, context);
  if (!block) return undefined;

  const sparePt = area.heightPt - block.heightPt;
  const isClipped =
    sparePt < 0 && (inherited(settings, attribute, 'vertOverflow') ?? 'overflow') !== 'overflow';
  const hangsDown = isClipped || (isWords && sparePt < 0);
  const topPt = hangsDown ? 0 : sparePt * anchorShareOf(inherited(settings, attribute, 'anchor'));
  const grows = autofit?.tag === 'spAutoFit';
  const isConfined = isWords && !grows && sparePt < 0;
  const shown = isConfined ? keptInside(block.items, area, context.typesetter.notes) : block.items;
  const items = [placeInArea(shown, area, block.isLevel ? 0 : degrees, topPt)];
  if (grows && sparePt < 0 && degrees === placed.frame.degrees) {
    return { items, growth: [-topPt, topPt - sparePt] };
  }
  if (!isClipped) return { items };
  return { items: [{ kind: 'group', clip: polylinePath(cornersOf(placed.frame), true), items }] };
}

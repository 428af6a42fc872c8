import type { Box, Drawn } from '@/domain/drawing';

import { labelledBox } from '../../drawing/labelledBox';
import { boundsOf, polylinePath, rectPath } from '../../drawing/paths';
import { child, children, flagAttribute, type XmlElement } from '../xml/tree';
import { chosenBranch, resolvedChildren } from './alternateContent';
import type { DrawingContext } from './context';
import { drawShape } from './drawShape';
import { fillIn } from './fill';
import { boxOf, cornersOf, frameOf, groupPlacer, ownBox, transformOf } from './frame';
import { drawGraphic, namesOfGraphic } from './graphicFrame';
import { inherited } from './inherit';
import { linkOf } from './link';
import { identityOf, slideRoleOf } from './nonVisual';
import { orElse } from './orElse';
import { strokeOf } from './outline';
import type { DrawMembers, Placed, Surroundings } from './placed';
import { fillSourceOf } from './shapeBody';

const SHAPES = new Set(['sp', 'wsp', 'cxnSp', 'pic']);
const GROUPS = new Set(['grpSp', 'wgp', 'wpc', 'lockedCanvas']);
const FRAMES = new Set(['graphicFrame', 'inline', 'anchor', 'graphic', 'graphicData']);
const MEDIA = /^(video|audio|wavAudio|quickTime)File$/;

function drawCanvas(canvas: XmlElement, box: Box, context: DrawingContext): Drawn[] {
  const fill = fillIn(child(canvas, 'bg'), box, context) ?? undefined;
  const stroke = strokeOf([child(child(canvas, 'whole'), 'ln')], context);
  return fill || stroke ? [{ kind: 'path', path: rectPath(box), fill, stroke }] : [];
}

async function drawGroup(placed: Placed, context: DrawingContext): Promise<Drawn[]> {
  const { lineage, frame } = placed;
  const [group] = lineage;
  const transform = transformOf(group);
  const inner = transform
    ? boxOf(
        child(transform, 'chOff') ?? child(transform, 'off'),
        child(transform, 'chExt') ?? child(transform, 'ext'),
      )
    : ownBox(frame);
  const isPlaced = transform || frame.widthPt || frame.heightPt;
  const place = isPlaced ? groupPlacer(frame, inner) : placed.place;
  const members = await drawMembers(
    group.children,
    { place, groupFill: fillSourceOf(placed, context) },
    context,
  );
  return group.tag === 'wpc' ? [...drawCanvas(group, frame, context), ...members] : members;
}

function contentOf(frame: XmlElement): XmlElement | undefined {
  const graphic = child(frame, 'graphic') ?? frame;
  return resolvedChildren(child(graphic, 'graphicData') ?? graphic)[0];
}

function drawPlaced(placed: Placed, context: DrawingContext): Promise<Drawn[] | undefined> {
  const { lineage, frame } = placed;
  if (SHAPES.has(lineage[0].tag)) return drawShape(placed, context);
  if (GROUPS.has(lineage[0].tag)) return drawGroup(placed, context);
  const content = contentOf(lineage[0]);
  const isObject = content && (SHAPES.has(content.tag) || GROUPS.has(content.tag));
  return isObject
    ? drawObject(content, frame, context)
    : drawGraphic(content, placed, context, drawMembers);
}

async function drawMember(object: XmlElement, surroundings: Surroundings, context: DrawingContext) {
  const { typesetter, host } = context;
  const identity = child(object, 'docPr') ?? identityOf(object);
  if (flagAttribute(identity, 'hidden')) return [];
  const { shapes = [], listStyles = [] } = host.inheritanceOf?.(object) ?? {};
  const lineage = [object, ...shapes];
  const frame = surroundings.place(frameOf(inherited(lineage, transformOf)));

  const placed = { ...surroundings, lineage, listStyles, frame };
  const items = await orElse(undefined, () => drawPlaced(placed, context));
  if (!items) {
    const [one, many] = namesOfGraphic(FRAMES.has(object.tag) ? contentOf(object) : object);
    typesetter.notes.leftOut(`${many} that cannot be drawn`);
    return [labelledBox(typesetter, frame, one)];
  }
  if (slideRoleOf(object)?.children.some(({ tag }) => MEDIA.test(tag))) {
    typesetter.notes.leftOut('videos and sounds');
  }
  const target = linkOf(child(identity, 'hlinkClick'), context);
  if (!target) return items;
  return items.concat({ kind: 'link', box: boundsOf(polylinePath(cornersOf(frame))), target });
}

const drawMembers: DrawMembers = async (members, surroundings, context) => {
  const drawn: Drawn[][] = [];
  for (const member of members) {
    const { tag } = member;
    if (tag === 'AlternateContent') {
      // Office reads the other branch, so an edit to this one's text would not show there.
      const host = { ...context.host, onText: undefined };
      drawn.push(
        await drawMembers(children(chosenBranch(member)), surroundings, { ...context, host }),
      );
    } else if (SHAPES.has(tag) || GROUPS.has(tag) || FRAMES.has(tag)) {
      await context.task.checkpoint();
      drawn.push(await drawMember(member, surroundings, context));
    } else if (tag === 'contentPart') {
      context.typesetter.notes.leftOut('ink');
    }
  }
  return drawn.flat();
};

/**
 * Draws a shape, connector, picture, group, canvas or graphic frame, or Word's `inline` or `anchor`
 * around one. `box` takes the place of its own, before it is flipped and turned. What cannot be drawn
 * becomes a labelled box and a note.
 */
export function drawObject(
  object: XmlElement,
  box: Box,
  context: DrawingContext,
): Promise<Drawn[]> {
  const { leftPt, topPt, widthPt, heightPt } = box;
  return drawMembers(
    [object],
    { place: (own) => ({ ...own, leftPt, topPt, widthPt, heightPt }) },
    context,
  );
}

/** Draws the objects of an `spTree`, each where it says that it lies. */
export const drawShapeTree = (objects: readonly XmlElement[], context: DrawingContext) =>
  drawMembers(objects, { place: (frame) => frame }, context);

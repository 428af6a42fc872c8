import type { Box, Matrix, Point } from '@/domain/drawing';

import { compose, rotation, scaling, transformPoint, translation } from '../../drawing/matrix';
import { child, flagAttribute, type XmlElement } from '../xml/tree';
import { degreesAttribute, type MaybeElement, pointsAttribute } from './units';

/** Where an object lies: its box is flipped, and then turned clockwise about its centre. */
export interface Frame extends Box {
  degrees: number;
  isFlippedAcross: boolean;
  isFlippedDown: boolean;
}

/** From a frame as the file gives it to where it lies on the page. */
export type Placer = (frame: Frame) => Frame;

export const propertiesOf = (object: MaybeElement) =>
  child(object, 'spPr') ?? child(object, 'grpSpPr');

/** An object's `xfrm`, unless that is empty. */
export function transformOf(object: MaybeElement): MaybeElement {
  const transform = child(propertiesOf(object) ?? object, 'xfrm');
  return transform?.children.length ? transform : undefined;
}

export const boxOf = (offset: MaybeElement, extent: MaybeElement): Box => ({
  leftPt: pointsAttribute(offset, 'x') ?? 0,
  topPt: pointsAttribute(offset, 'y') ?? 0,
  widthPt: pointsAttribute(extent, 'cx') ?? 0,
  heightPt: pointsAttribute(extent, 'cy') ?? 0,
});

/** Of an `xfrm`. Some programs write a line that runs up or to the left with a negative size. */
export function frameOf(transform: MaybeElement): Frame {
  const { leftPt, topPt, widthPt, heightPt } = boxOf(
    child(transform, 'off'),
    child(transform, 'ext'),
  );
  return {
    leftPt: leftPt + Math.min(0, widthPt),
    topPt: topPt + Math.min(0, heightPt),
    widthPt: Math.abs(widthPt),
    heightPt: Math.abs(heightPt),
    degrees: degreesAttribute(transform, 'rot') ?? 0,
    isFlippedAcross: !!flagAttribute(transform, 'flipH') !== widthPt < 0,
    isFlippedDown: !!flagAttribute(transform, 'flipV') !== heightPt < 0,
  };
}

export const centerOf = (box: Box): Point => [
  box.leftPt + box.widthPt / 2,
  box.topPt + box.heightPt / 2,
];

export const boxAbout = ([x, y]: Point, widthPt: number, heightPt: number): Box => ({
  leftPt: x - widthPt / 2,
  topPt: y - heightPt / 2,
  widthPt,
  heightPt,
});

export const ownBox = ({ widthPt, heightPt }: Box): Box => ({
  leftPt: 0,
  topPt: 0,
  widthPt,
  heightPt,
});

/** From the object's own top left to the page. */
export function matrixOf(frame: Frame): Matrix {
  const { degrees, isFlippedAcross, isFlippedDown } = frame;
  const move = translation(frame.leftPt, frame.topPt);
  if (!degrees && !isFlippedAcross && !isFlippedDown) return move;
  const center = centerOf(frame);
  const flip = scaling(isFlippedAcross ? -1 : 1, isFlippedDown ? -1 : 1, center);
  return compose(move, flip, rotation(degrees, center));
}

export function cornersOf(frame: Frame): Point[] {
  const matrix = matrixOf(frame);
  return [0, 1, 1, 0].map((x, index) =>
    transformPoint(matrix, x * frame.widthPt, index < 2 ? 0 : frame.heightPt),
  );
}

export const liesOnItsSide = (degrees: number) => Math.floor((degrees + 45) / 90) % 2 !== 0;

/** A sheet's anchor holds an object that lies on its side with its width and height swapped. */
export const unturnedBox = (object: XmlElement, box: Box): Box =>
  liesOnItsSide(frameOf(transformOf(object)).degrees)
    ? boxAbout(centerOf(box), box.heightPt, box.widthPt)
    : box;

/**
 * For the members of a group, whose coordinates run over `inner`. It gives frames and not a matrix,
 * since stretching a group stretches neither its text nor its lines.
 */
export function groupPlacer(group: Frame, inner: Box): Placer {
  const matrix = matrixOf(group);
  const scaleX = inner.widthPt ? Math.abs(group.widthPt / inner.widthPt) : 1;
  const scaleY = inner.heightPt ? Math.abs(group.heightPt / inner.heightPt) : 1;
  const isMirrored = group.isFlippedAcross !== group.isFlippedDown;
  return (frame) => {
    const [x, y] = centerOf(frame);
    const center = transformPoint(matrix, (x - inner.leftPt) * scaleX, (y - inner.topPt) * scaleY);
    const [across, down] = liesOnItsSide(frame.degrees) ? [scaleY, scaleX] : [scaleX, scaleY];
    return {
      ...boxAbout(center, frame.widthPt * across, frame.heightPt * down),
      degrees: group.degrees + (isMirrored ? -frame.degrees : frame.degrees),
      isFlippedAcross: frame.isFlippedAcross !== group.isFlippedAcross,
      isFlippedDown: frame.isFlippedDown !== group.isFlippedDown,
    };
  };
}

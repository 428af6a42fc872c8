import { attribute, type XmlElement } from '../../xml/tree';
import type { Sides } from './paint';
import { lengthPt, setStated } from './values';

/** Where something floats, along one axis. Names are DrawingML's. */
export interface FloatAxis {
  /** Such as `page`, `margin`, `column`, `paragraph` or `leftMargin`. */
  from: string;
  /** Such as `left`, `center` or `bottom`. Without one, the offset counts. */
  align?: string;
  offsetPt: number;
  /** In place of the offset, a share of what it is measured from. */
  offsetShare?: number;
}

export interface Floating {
  x: FloatAxis;
  y: FloatAxis;
  wrap: 'none' | 'around' | 'topAndBottom';
  /** Where text may run: `bothSides`, `left`, `right` or `largest`. */
  wrapSide: string;
  distancePt: Sides<number>;
  isBehindText: boolean;
  /** Higher is nearer the reader. */
  depth: number;
}

/** The older way to float text: paragraphs in a row with equal settings share one frame. */
export interface Frame {
  widthPt: number;
  heightPt: number;
  heightRule: string;
  xPt: number;
  yPt: number;
  xAlign: string;
  yAlign: string;
  xFrom: string;
  yFrom: string;
  xDistancePt: number;
  yDistancePt: number;
  wrap: string;
  dropCap: string;
}

export const readFrame = (frame: XmlElement) =>
  setStated<Frame>(
    {},
    {
      widthPt: lengthPt(frame, 'w'),
      heightPt: lengthPt(frame, 'h'),
      heightRule: attribute(frame, 'hRule'),
      xPt: lengthPt(frame, 'x'),
      yPt: lengthPt(frame, 'y'),
      xAlign: attribute(frame, 'xAlign'),
      yAlign: attribute(frame, 'yAlign'),
      xFrom: attribute(frame, 'hAnchor'),
      yFrom: attribute(frame, 'vAnchor'),
      xDistancePt: lengthPt(frame, 'hSpace'),
      yDistancePt: lengthPt(frame, 'vSpace'),
      wrap: attribute(frame, 'wrap'),
      dropCap: attribute(frame, 'dropCap'),
    },
  );

export function floatingOfFrame(frame: Partial<Frame>): Floating {
  const { xFrom = 'text', yFrom = frame.yPt ? 'margin' : 'text' } = frame;
  const { xDistancePt = 0, yDistancePt = 0 } = frame;
  const followsText = yFrom === 'text' || frame.yAlign === 'inline';
  return {
    x: { from: xFrom === 'text' ? 'column' : xFrom, align: frame.xAlign, offsetPt: frame.xPt ?? 0 },
    y: {
      from: followsText ? 'paragraph' : yFrom,
      align: followsText ? undefined : frame.yAlign,
      offsetPt: frame.yPt ?? 0,
    },
    wrap: frame.wrap === 'notBeside' || frame.wrap === 'none' ? 'topAndBottom' : 'around',
    wrapSide: 'bothSides',
    distancePt: { left: xDistancePt, right: xDistancePt, top: yDistancePt, bottom: yDistancePt },
    isBehindText: false,
    depth: 0,
  };
}

export function readTableFloating(position: XmlElement): Floating {
  const distance = (side: string) => lengthPt(position, `${side}FromText`) ?? 0;
  return {
    ...floatingOfFrame({
      xFrom: attribute(position, 'horzAnchor'),
      yFrom: attribute(position, 'vertAnchor') ?? 'margin',
      xAlign: attribute(position, 'tblpXSpec'),
      yAlign: attribute(position, 'tblpYSpec'),
      xPt: lengthPt(position, 'tblpX'),
      yPt: lengthPt(position, 'tblpY'),
    }),
    distancePt: {
      top: distance('top'),
      left: distance('left'),
      bottom: distance('bottom'),
      right: distance('right'),
    },
  };
}

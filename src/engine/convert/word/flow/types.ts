import type { Box, Drawn } from '@/domain/drawing';

import type { Sides } from '../../../office/word/format/paint';
import type { Break, Float, Reference, SetBlock, SetCell } from '../content';

/** Rounding in a file's lengths must not push a line to the next page. */
export const SLACK_PT = 0.05;

/** What floats are placed against. */
export interface Sheet {
  widthPt: number;
  heightPt: number;
  marginsPt: Sides<number>;
  isEven: boolean;
}

/** Where a flow begins or goes on. */
export interface Cursor {
  block: number;
  /** A paragraph's offset, or a table's row. */
  at: number;
  /** For the cells that began on an earlier page. Null where nothing of one is left. */
  cells?: Map<SetCell, Cursor | null>;
}

export const START: Cursor = { block: 0, at: 0 };

/** The height that the footnotes of these references take. Without `isWhole`, the last may be cut. */
export type FootnoteMeasure = (references: readonly Reference[], isWhole: boolean) => number;

export interface Region {
  leftPt: number;
  widthPt: number;
  topPt: number;
  bottomPt: number;
  /** Absent in a cell, a frame or a text box, which count from their own corner. */
  sheet?: Sheet;
  obstacles: readonly PlacedFloat[];
  /** No more room will come, so something is placed even if it overflows. This ends every layout. */
  mustAdvance: boolean;
  footnotesPt?: FootnoteMeasure;
  /** Those above, whose footnotes share the region's foot. */
  references: readonly Reference[];
}

export interface PlacedFloat {
  /** The same in every attempt at a page. */
  owner: object;
  float: Float;
  box: Box;
  /** Text above here was laid out before the float was known. */
  anchorTopPt: number;
}

export interface Layer {
  depth: number;
  item: Drawn;
}

export interface Canvas {
  sheet?: Sheet;
  behind: Layer[];
  items: Drawn[];
  front: Layer[];
  /** Told of each line of the body, for line numbers. */
  onLine?(leftPt: number, baselinePt: number): void;
}

/** Draws what was laid out, moved by so much. */
export type Draw = (canvas: Canvas, xPt: number, yPt: number) => void;

/** The part of one block that a region holds. */
export interface Slice {
  bottomPt: number;
  draw: Draw;
  references: readonly Reference[];
  floats: readonly PlacedFloat[];
  rest: Cursor | null;
}

export interface Flowed extends Slice {
  /** The space that its last paragraph asks for below. */
  afterPt: number;
  isEmpty: boolean;
  endedBy?: Break['to'];
  /** The block that each float is anchored in. */
  anchors: Map<object, number>;
}

/** Handed to tables and frames, for the blocks inside them. */
export type Flow = (blocks: SetBlock[], from: Cursor, region: Region) => Flowed;

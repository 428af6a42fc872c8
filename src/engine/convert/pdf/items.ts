// What is found on a page, before it is put in order. Places are on axes along which most of the
// page's text is upright.
import type { ObjectRange, PageBox, PageLink } from '@/domain/pageContent';

/** How Word is to set a text. Texts that look the same share one object. */
export interface Look {
  family: string;
  sizePt: number;
  isBold: boolean;
  isItalic: boolean;
  colour: string;
  /** These two bring a replaced font to the widths of the one that it replaces. */
  scalePercent: number;
  spacingTwips: number;
  isMath: boolean;
}

export interface Dress {
  look: Look;
  script?: 'super' | 'sub';
  isUnderlined?: boolean;
  isStruck?: boolean;
  shade?: string;
  link?: PageLink['target'];
  isPageNumber?: boolean;
  /** Added to the look's spacing, so that a line ends where it did. */
  fitTwips: number;
}

/** A word, or the part of one that has one look. */
export interface Piece extends PageBox, Dress {
  text: string;
  baselinePt: number;
  endsWord: boolean;
  objects: ObjectRange;
  /** What parts it from the piece before it in its row. */
  joint: '' | ' ' | '\t' | '\n';
  hasLeader?: boolean;
  /** On a scan: the gap before it holds ink that stays a picture. */
  followsInk?: boolean;
}

/** Pieces of one line with no wide gap between them. */
export interface Segment extends PageBox {
  kind: 'text';
  pieces: Piece[];
  baselinePt: number;
  sizePt: number;
}

/** A line that is not upright. Its segments are on its own axes. */
export interface TurnedText extends PageBox {
  angleDeg: number;
  segments: Segment[];
}

export interface Figure extends PageBox {
  kind: 'figure';
  objects: ObjectRange[];
  /** A higher one lies over a lower one. */
  layer: number;
  /** The words that it shows. */
  description?: string;
  /** A `data:` address, where it is drawn already. */
  image?: string;
}

export interface Border {
  colour: string;
  widthPt: number;
}

export interface CellFrame {
  row: number;
  column: number;
  rowSpan: number;
  columnSpan: number;
  fill?: string;
  borders: Partial<Record<'top' | 'right' | 'bottom' | 'left', Border>>;
}

export interface GridCell extends CellFrame {
  items: Item[];
  turned?: TurnedText[];
}

export interface Grid extends PageBox {
  kind: 'grid';
  columnEdgesPt: number[];
  rowEdgesPt: number[];
  /** The row edges that nothing on the page marks, and that may move to suit the text. */
  unmarkedEdges?: Set<number>;
  cells: GridCell[];
  /** Its cells are columns of running text. */
  isColumns?: boolean;
}

export type Item = Segment | Figure | Grid;

export const isSegment = (item: Item): item is Segment => item.kind === 'text';

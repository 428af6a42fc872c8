// A page as Word is to hold it. Indents and tab stops count from the edge of the column or cell.
import type { PageSize } from '@/domain/geometry';
import type { PageBox } from '@/domain/pageContent';

import type { Border, CellFrame, Dress, Figure, Look } from './items';

export const TWIPS_PER_PT = 20;
/** The height of a paragraph that Word needs and the page does not show. */
export const HAIRLINE_PT = 1;
export const SOFT_HYPHEN = '\u00ad';
/** Word opens no table with more. */
export const MOST_COLUMNS = 63;

/** Its text may hold tabs and soft hyphens. */
export interface Run extends Dress {
  text: string;
}

export interface TabStop {
  atPt: number;
  align: 'left' | 'center' | 'right';
  hasLeader?: boolean;
}

export interface Marker {
  text: string;
  look: Look;
  /** What follows it where it is written as text. */
  joint: ' ' | '\t';
}

interface Stacked {
  topPt: number;
  bottomPt: number;
  /** The gap above it, once it is stacked. */
  beforePt: number;
}

export interface Indents {
  /** Right to left, "left" is the starting side, as it is in the format. */
  align: 'left' | 'center' | 'right' | 'both';
  startPt: number;
  endPt: number;
  firstLinePt: number;
}

export interface Paragraph extends Stacked, Indents {
  kind: 'paragraph';
  runs: Run[];
  lineCount: number;
  linePt: number;
  tabStops: TabStop[];
  marker?: Marker;
  isRightToLeft: boolean;
  ruleBelow?: Border & { gapPt: number };
}

export interface InlinePicture extends Stacked {
  kind: 'picture';
  figure: Figure;
  startPt: number;
}

export interface Cell extends CellFrame {
  blocks: Block[];
  /** Clockwise: 90 or 270. */
  turnDeg?: number;
  /** Between a column of running text and the next. */
  gutterPt?: number;
}

export interface Table extends Stacked {
  kind: 'table';
  startPt: number;
  widthsPt: number[];
  heightsPt: number[];
  paddingPt: number;
  cells: Cell[];
  isColumns?: boolean;
}

export type Block = Paragraph | InlinePicture | Table;

/** Floating things are placed from the page's top left. */
export interface FloatingPicture extends PageBox {
  figure: Figure;
  isBehindText: boolean;
}

export interface TextBox extends PageBox {
  blocks: Block[];
}

/** A header or a footer. */
export interface Band {
  blocks: Block[];
  /** From the page's edge. */
  distancePt: number;
}

export interface WordPage extends PageSize {
  /** Inside the margins. */
  body: PageBox;
  blocks: Block[];
  pictures: FloatingPicture[];
  textBoxes: TextBox[];
  header?: Band;
  footer?: Band;
  /** As its header or footer prints it. */
  number?: number;
  /** By which its pictures must turn, where the page was set upright. */
  pictureTurnDeg: number;
}

export const isColumns = (block: Block): block is Table =>
  block.kind === 'table' && Boolean(block.isColumns);

export const allBlocksIn = (blocks: Block[]): Block[] =>
  blocks.flatMap((block) =>
    block.kind === 'table'
      ? [block, ...block.cells.flatMap((cell) => allBlocksIn(cell.blocks))]
      : block,
  );

function totalOf(block: Block): number {
  if (block.kind === 'picture') return block.bottomPt;
  if (block.kind === 'table') return block.bottomPt + block.paddingPt + Math.max(...block.widthsPt);
  return block.runs.reduce(
    (sum, { look, fitTwips }) =>
      sum + look.sizePt + look.scalePercent + look.spacingTwips + fitTwips,
    block.linePt + block.endPt + block.firstLinePt,
  );
}

/** A damaged page can give lengths that are no numbers, and `docx` refuses a whole file for one. */
export function isMeasurable({ blocks, textBoxes, header, footer, body }: WordPage): boolean {
  const all = [{ blocks }, ...textBoxes, header, footer].flatMap((one) => one?.blocks ?? []);
  return (
    Object.values(body).every(Number.isFinite) &&
    allBlocksIn(all).every((one) => Number.isFinite(one.beforePt + one.startPt + totalOf(one)))
  );
}

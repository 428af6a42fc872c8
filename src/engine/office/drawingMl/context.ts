import type { Color, Drawn, LinkTarget, Point } from '@/domain/drawing';
import type { Task } from '@/domain/task';

import type { Typesetter } from '../../typeset/typesetter';
import type { Parts } from '../package/parts';
import { readRelationships, type Relationship } from '../package/relationships';
import { foreignAttribute, type XmlElement } from '../xml/tree';
import { type Palette, STANDARD_COLOR_MAP } from './color';
import type { Lineage } from './inherit';
import { readTheme } from './theme';
import type { MaybeElement } from './units';

/** Text that has been laid out from its own top left. */
export interface TextBlock {
  items: readonly Drawn[];
  heightPt: number;
  /** It does not turn with its shape. */
  isLevel?: boolean;
}

export interface TextBoxRoom {
  /** Inside the insets. */
  widthPt: number;
  /** False where the box is as wide as its longest line. */
  isWrapped: boolean;
  /** What the shape's style gives text that has no colour of its own. */
  color?: Color;
}

/** A shape or table cell that holds text, or could. */
export interface TextPlace {
  /** The `sp` or `tc`. */
  owner: XmlElement;
  /** Its `txBody`. A shape that was never typed in may have none. */
  body?: XmlElement;
  /** Of the owner, clockwise from its top left. */
  corners: readonly Point[];
}

/** What a placeholder takes from its layout and master. */
export interface Inheritance {
  /** The nearest first. */
  shapes: readonly XmlElement[];
  /** List styles that follow those of the shapes. */
  listStyles: Lineage;
}

export interface ChartCell {
  value: number | string | null;
  shown: string;
  formatCode: string;
  isHidden: boolean;
}

/** What only the format around a drawing knows. */
export interface DrawingHost {
  /** Lays out a Word text box's `txbxContent`. */
  layOutTextBox?(content: XmlElement, room: TextBoxRoom): TextBlock | Promise<TextBlock>;
  inheritanceOf?(object: XmlElement): Inheritance;
  /** The part that holds an inherited `blip`, as in a master's bullet. */
  partOf?(blip: XmlElement): Pick<DrawingContext, 'relationships'> | undefined;
  /** A field's present text. Without one, the text that the file stores is shown. */
  fieldText?(type: string): string | undefined;
  /** Where a `hlinkClick` that names no outside address leads. */
  innerLink?(click: XmlElement, context: DrawingContext): LinkTarget | undefined;
  /** The `tblStyleLst`. */
  readTableStyles?(): Promise<MaybeElement>;
  /** What a shape shows where it is filled with the slide's background. */
  background?: readonly Drawn[];
  /** A text body to draw in place of an empty placeholder's. Without one, it is not drawn at all. */
  promptFor?(placeholder: XmlElement): MaybeElement;
  onText?(place: TextPlace): void;
  /** A workbook's cells as they stand, row by row. Undefined leaves a chart to its own copy. */
  cellsOf?(reference: string): ChartCell[] | undefined;
}

export interface DrawingContext extends Palette {
  typesetter: Typesetter;
  parts: Parts;
  /** The part that holds the drawing, and its relationships. */
  partName: string;
  relationships: ReadonlyMap<string, Relationship>;
  task: Task;
  host: DrawingHost;
}

/** For a document or a workbook, with its theme. Use `inPart` for a header, a drawing or a chart. */
export async function createDrawingContext(
  { parts, mainPart }: { parts: Parts; mainPart: string },
  typesetter: Typesetter,
  task: Task,
  host: DrawingHost = {},
): Promise<DrawingContext> {
  const palette = { theme: await readTheme(parts, mainPart, task), colorMap: STANDARD_COLOR_MAP };
  const relationships = await readRelationships(parts, mainPart, task);
  return { ...palette, typesetter, parts, partName: mainPart, relationships, task, host };
}

/** The same context, for elements of another part. */
export async function inPart(context: DrawingContext, partName: string): Promise<DrawingContext> {
  const relationships = await readRelationships(context.parts, partName, context.task);
  return { ...context, partName, relationships };
}

/** What an attribute such as `r:id` or `r:embed` points at. */
export const relationshipOf = (
  element: MaybeElement,
  name: string,
  { relationships }: Pick<DrawingContext, 'relationships'>,
) => relationships.get(foreignAttribute(element, name) ?? '');

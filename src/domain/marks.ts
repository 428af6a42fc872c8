import type { PageRegion } from './openPdf';
import type { PageSize, PixelSize } from './geometry';
import type { StoredPath } from './ports/files';
import type { Task } from './task';
import type { ToolInput } from './tools';

/** A place on a page as it is shown, after its crop and rotation, in points from its top left. */
export type PagePoint = readonly [xPt: number, yPt: number];

/** Where one finger went, from down to up. A single point is a dot. */
export type Stroke = PagePoint[];

interface Placed {
  id: string;
  pageIndex: number;
}

interface Colored {
  /** `#RRGGBB`. */
  color: string;
}

/** Multiplied with the page at full strength, so that print stays black under it. */
export interface HighlightMark extends Placed, Colored {
  kind: 'highlight';
  /** One for each line of text, or one for an area. */
  rects: PageRegion[];
}

/** Drawn along `smoothStroke`, with round ends and joins. */
export interface Ink extends Colored {
  strokes: Stroke[];
  widthPt: number;
}

export interface InkMark extends Placed, Ink {
  kind: 'ink';
}

export interface TextMark extends Placed, Colored {
  kind: 'text';
  /** The text starts at its top left, and wraps at its width. */
  box: PageRegion;
  text: string;
  fontSizePt: number;
}

export interface PictureMark extends Placed {
  kind: 'signature' | 'image';
  /** The picture fills it. */
  box: PageRegion;
  picturePath: StoredPath;
}

export type Mark = HighlightMark | InkMark | TextMark | PictureMark;
export type BoxedMark = TextMark | PictureMark;

type Unnamed<Kind> = Kind extends Mark ? Omit<Kind, 'id'> & { id?: string } : never;
/** It is given an id unless it brings one. A picture must be one that the document has already. */
export type NewMark = Unnamed<Mark>;

export interface Signature extends PixelSize {
  id: string;
  imagePath: StoredPath;
}

export interface TextRequest {
  text: string;
  fontSizePt: number;
  /** Lines wrap here. */
  widthPt: number;
}

/** Its width is that of the widest line. Asked for again at that width, it comes out the same. */
export interface TextLayout extends PageSize {
  /** Every glyph, as one SVG path to fill, in points from the top left. */
  outline: string;
  /** The characters that no bundled font has, each once. They are left out of the outline. */
  uncovered: string[];
}

/** What writing marks does to a file's digital signature. */
export type SignatureFate = 'unsigned' | 'kept' | 'lost';

export interface MarksEngine {
  /** Sets text exactly as `writeMarks` will. */
  layOutText(request: TextRequest): Promise<TextLayout>;
  /** Writes a transparent PNG, trimmed to the ink. The strokes may be in any unit. */
  drawSignature(ink: Ink, target: StoredPath): Promise<PixelSize>;
  /** Checks a picked picture, and writes it upright, without metadata and no larger than it need be. */
  takePictureIn(input: StoredPath, target: StoredPath): Promise<PixelSize>;
  writeMarks(input: ToolInput, marks: Mark[], target: StoredPath, task: Task): Promise<void>;
  signatureFate(path: StoredPath, task: Task): Promise<SignatureFate>;
}

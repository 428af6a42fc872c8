// The page model. Lengths are points, from the top left, with y running down.
import type { PageSize } from './geometry';
import type { Face } from './ports/fonts';

/** `#RRGGBB`, or `#RRGGBBAA` where it shows what lies under it. */
export type Color = string;

export interface Box extends PageSize {
  leftPt: number;
  topPt: number;
}

export type Point = readonly [xPt: number, yPt: number];

/** As in PDF and SVG: x' = a·x + c·y + e, y' = b·x + d·y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** `verbs` holds M, L, C and Z, which take 2, 2, 6 and 0 of the `points`. See engine/drawing/paths. */
export interface Path {
  verbs: string;
  points: readonly number[];
}

/** A picture file of any kind: JPEG, PNG, GIF, BMP, TIFF, WebP, EMF or WMF. */
export interface Picture {
  /** The same for the same picture within one document, such as its part's name. */
  key: string;
  /** Called only when the picture is shown or written. If it rejects, a labelled box is drawn. */
  read(): Promise<Uint8Array>;
  /** Four rows of five, as in SVG's feColorMatrix, that leave alpha alone: for grey, duotone or washout. */
  colorMatrix?: readonly number[];
  /** Pixels of this colour become transparent. */
  clearColor?: Color;
}

export interface GradientStop {
  /** 0–1, rising. */
  offset: number;
  color: Color;
}

/** In the coordinates of the path that it fills. A gradient's end colours go on for ever. */
export type Fill =
  | Color
  | { kind: 'linear'; from: Point; to: Point; stops: readonly GradientStop[] }
  | { kind: 'radial'; center: Point; radii: Point; stops: readonly GradientStop[] }
  /** Eight rows of eight bits, the high bit on the left, each 0.75 pt square. A set bit is `color`. */
  | { kind: 'pattern'; rows: readonly number[]; color: Color; background: Color }
  /** The picture is stretched over `box`, and repeated from there if `isTiled`. */
  | { kind: 'picture'; picture: Picture; box: Box; isTiled?: boolean; alpha?: number };

export interface Stroke {
  color: Color;
  /** 0 is the thinnest line that the screen or printer has. */
  widthPt: number;
  /** Dash and gap in turn. */
  dashPt?: readonly number[];
  cap?: 'butt' | 'round' | 'square';
  join?: 'miter' | 'round' | 'bevel';
}

export interface DrawnPath {
  kind: 'path';
  path: Path;
  fill?: Fill;
  stroke?: Stroke;
  /** Otherwise the fill follows the non-zero rule. */
  isEvenOdd?: boolean;
}

/** How one face draws a text: all that decides its glyphs' shapes and places. */
export interface Lettering {
  face: Face;
  sizePt: number;
  /** Stretches glyphs and their advances, and not the spacing. */
  widthScale: number;
  letterSpacingPt: number;
  isKerned: boolean;
  /** Set where the face has no such style of its own. */
  isThickened: boolean;
  isSlanted: boolean;
}

/** Glyphs of one face and direction on one baseline. Only the typesetter makes these. */
export interface DrawnText {
  kind: 'text';
  /** In the order of typing. */
  text: string;
  lettering: Lettering;
  color: Color;
  /** The left end of its baseline. */
  xPt: number;
  yPt: number;
  widthPt: number;
  /** Added to each space. */
  wordSpacingPt: number;
  isRightToLeft: boolean;
  outline?: Stroke;
}

export interface DrawnPicture {
  kind: 'picture';
  picture: Picture;
  box: Box;
  /** The shares (0–1) cut from each side before the rest fills the box. Negative ones leave a margin. */
  crop?: { left: number; top: number; right: number; bottom: number };
  alpha?: number;
}

export interface DrawnGroup {
  kind: 'group';
  items: readonly Drawn[];
  matrix?: Matrix;
  /** In the items' coordinates, so the matrix moves it too. */
  clip?: Path;
  /** Fades each item by itself. */
  alpha?: number;
}

/** An address, or the name of a `DrawnAnchor` on any page. A link to no anchor is dropped. */
export type LinkTarget = { url: string } | { anchor: string };

export interface DrawnLink {
  kind: 'link';
  box: Box;
  target: LinkTarget;
}

export interface DrawnAnchor {
  kind: 'anchor';
  name: string;
  xPt: number;
  yPt: number;
  /** Lists the place among the PDF's bookmarks. The top level is 0. */
  heading?: { title: string; level: number };
}

export type Drawn = DrawnPath | DrawnText | DrawnPicture | DrawnGroup | DrawnLink | DrawnAnchor;

export interface DrawnPage extends PageSize {
  /** From the back to the front. */
  items: readonly Drawn[];
}

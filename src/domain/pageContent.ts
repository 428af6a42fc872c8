// What a PDF page is made of. Places are in points from the top left of the page as it is shown.
// Each object of the page has a number, and a higher one is drawn over a lower one.
import type { PageSize } from './geometry';

export interface PageBox {
  leftPt: number;
  topPt: number;
  rightPt: number;
  bottomPt: number;
}

export interface TextStyle {
  /** As the file names it, without a subset's prefix. Empty where it has no name. */
  fontName: string;
  /** What the file says of the font, which is often wrong. */
  declaredKind: 'serif' | 'sans' | 'mono';
  sizePt: number;
  isBold: boolean;
  isItalic: boolean;
  /** Six hexadecimal digits. Null for text that is not painted, as over a searchable scan. */
  colour: string | null;
}

/** A word, or the part of one that has one style. Its text ends in a space where one follows. */
export type ContentWord = [
  text: string,
  leftPt: number,
  rightPt: number,
  baselinePt: number,
  styleIndex: number,
  firstObject: number,
  lastObject?: number,
];

/** Measured on the page's axes turned by its angle, as a `TextRun` is. */
export interface ContentLine {
  angleDeg: number;
  words: ContentWord[];
}

/** The first and the last of some objects that follow each other. */
export type ObjectRange = [first: number, last: number];

export interface Shape extends PageBox {
  /** A rule is a level or upright line, and a fill a rectangle of one opaque colour. */
  kind: 'rule' | 'fill' | 'picture' | 'art';
  /** One object can make many rules and fills. */
  objects: ObjectRange;
  /** Absent where it has more than one. */
  colour?: string;
  /** What lies under it may show. */
  isSeeThrough?: boolean;
}

export interface PageLink extends PageBox {
  /** An address, or the index of a page. */
  target: string | number;
}

export interface PageContent extends PageSize {
  styles: TextStyle[];
  lines: ContentLine[];
  /** From the lowest to the highest. */
  shapes: Shape[];
  links: PageLink[];
}

/** Some of a page's objects, to be drawn without the others. */
export interface PagePart {
  box: PageBox;
  objects: ObjectRange[];
}

export interface PagePicture<Image = string> {
  box: PageBox;
  /** A `data:` address of a JPEG or a PNG. */
  image: Image;
}

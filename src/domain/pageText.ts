/** In points from the top left of the page as it is shown. */
export interface TextPoint {
  xPt: number;
  yPt: number;
}

/** Clockwise from the text's own top left. */
export type TextQuad = [TextPoint, TextPoint, TextPoint, TextPoint];

/** Offsets in a page's text. `end` is past the last character. */
export interface TextRange {
  start: number;
  end: number;
}

/**
 * Characters that stand side by side and are read in one direction: a line, or a part of one.
 * It is measured on the page's axes turned by its angle, so upright text has the page's own.
 */
export interface TextRun {
  /** The offset of its first character. */
  start: number;
  /** Clockwise. */
  angleDeg: number;
  topPt: number;
  bottomPt: number;
  /** Where each UTF-16 unit begins along the line, and the last ends. They fall in right-to-left text. */
  edgesPt: number[];
}

export interface PageText {
  /** In reading order, with `\n` between lines. */
  text: string;
  /** In the order of the text. White space between runs belongs to none. */
  runs: TextRun[];
}

/** Turns a point clockwise about the page's top left: from a run's axes to the page's. */
export function turnPoint({ xPt, yPt }: TextPoint, angleDeg: number): TextPoint {
  if (angleDeg === 0) return { xPt, yPt };
  const angle = (angleDeg * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { xPt: xPt * cos - yPt * sin, yPt: xPt * sin + yPt * cos };
}

export const endOfRun = ({ start, edgesPt }: TextRun) => start + edgesPt.length - 1;

import type { StoredPath } from './files';

/** All that the recogniser reads, one at a time. Each of the others reads Latin as well. */
export const SCRIPTS = ['latin', 'chinese', 'devanagari', 'japanese', 'korean'] as const;
export type Script = (typeof SCRIPTS)[number];
export const DEFAULT_SCRIPT: Script = 'latin';

export const SCRIPT_NAMES: Record<Script, string> = {
  latin: 'Latin',
  chinese: 'Chinese',
  devanagari: 'Devanagari',
  japanese: 'Japanese',
  korean: 'Korean',
};

export type PixelPoint = readonly [x: number, y: number];

/** Clockwise from the text's own top left. */
export type PixelQuad = readonly [PixelPoint, PixelPoint, PixelPoint, PixelPoint];

export interface RecognisedLine {
  quad: PixelQuad;
  words: { text: string; quad: PixelQuad }[];
}

/** The recogniser refuses a picture with a shorter side. */
export const LEAST_PICTURE_SIDE_PX = 32;

export interface TextRecogniser {
  /** The lines of a JPEG or PNG that has no orientation tag, in any order. It cannot be stopped. */
  recognise(picture: StoredPath, script: Script): Promise<RecognisedLine[]>;
}

export const uprightQuad = (
  left: number,
  top: number,
  right: number,
  bottom: number,
): PixelQuad => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

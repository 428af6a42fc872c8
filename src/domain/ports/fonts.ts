/** The bundled faces, in the order in which they are tried. The two large ones come last. */
export const FALLBACK_FACES = [
  'Noto Sans',
  'Noto Sans Symbols 2',
  'Noto Sans Arabic',
  'Noto Sans Hebrew',
  'Noto Sans Devanagari',
  'Noto Sans SC',
  'Noto Sans KR',
] as const;

export type Face = (typeof FALLBACK_FACES)[number];

/** From the PDF host's folder, where the app and PDFium read the same copy. */
export const fileOfFace = (face: Face) => `fonts/${face.replace(/ /g, '')}_400Regular.ttf`;

export interface Fonts {
  /** A TrueType file, read afresh at each call. */
  load(face: Face): Promise<Uint8Array>;
}

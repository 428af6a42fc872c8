/** The faces for what a font lacks, in the order in which they are tried. The two large ones come last. */
export const FALLBACK_FACES = [
  'Noto Sans',
  'Noto Sans Symbols 2',
  'Noto Sans Arabic',
  'Noto Sans Hebrew',
  'Noto Sans Devanagari',
  'Noto Sans SC',
  'Noto Sans KR',
] as const;

/** They have the widths of Calibri, Cambria, Arial, Times New Roman and Courier New. */
export const OFFICE_FAMILIES = ['Carlito', 'Caladea', 'Arimo', 'Tinos', 'Cousine'] as const;
export type OfficeFamily = (typeof OFFICE_FAMILIES)[number];

/** With the fallback faces, they hold the signs of equations, Symbol and Wingdings. */
export const SIGN_FACES = ['Noto Sans Math', 'Noto Sans Symbols'] as const;

const STYLES = ['', ' Bold', ' Italic', ' Bold Italic'] as const;

export type Face =
  | (typeof FALLBACK_FACES)[number]
  | (typeof SIGN_FACES)[number]
  | `${OfficeFamily}${(typeof STYLES)[number]}`;

export const officeFace = (family: OfficeFamily, isBold = false, isItalic = false): Face =>
  `${family}${STYLES[Number(isBold) + 2 * Number(isItalic)]}`;

export const FACES: readonly Face[] = [
  ...FALLBACK_FACES,
  ...SIGN_FACES,
  ...OFFICE_FAMILIES.flatMap((family) => STYLES.map((style): Face => `${family}${style}`)),
];

export const styleOfFace = (face: Face) => ({
  family: face.replace(/ Bold| Italic/g, ''),
  isBold: face.includes(' Bold'),
  isItalic: face.includes(' Italic'),
});

/** Such as `Tinos_700Bold_Italic`. It names the file, and the font family on the screen. */
export function nameOfFace(face: Face) {
  const { family, isBold, isItalic } = styleOfFace(face);
  return `${family.replace(/ /g, '')}_${isBold ? '700Bold' : '400Regular'}${isItalic ? '_Italic' : ''}`;
}

/** From the PDF host's folder, where the app and PDFium read the same copy. */
export const fileOfFace = (face: Face) => `fonts/${nameOfFace(face)}.ttf`;

export interface Fonts {
  /** A TrueType file, read afresh at each call. It does not wait, so that layout need not. */
  read(face: Face): Uint8Array;
  /** Lets the screen's own text use the face, under `nameOfFace`. */
  install?(face: Face): Promise<void>;
}

import {
  type Face,
  FALLBACK_FACES,
  OFFICE_FAMILIES,
  officeFace,
  type OfficeFamily,
  SIGN_FACES,
} from '@/domain/ports/fonts';

import {
  arabicSizeOf,
  LIKENESSES,
  LINE_EMS,
  type LineEms,
  NOTO_LINE_EMS,
  TWINS,
} from './knownFamilies';
import { createRecall } from './recall';

export type FontKind = 'serif' | 'sans' | 'mono';

export interface FontWish {
  family: string;
  familyKind?: FontKind;
  isBold?: boolean;
  isItalic?: boolean;
}

/** What stands in for a font that a file names. */
export interface Typeface {
  /** Its own face, then those for the characters that it lacks. */
  faces: readonly Face[];
  isBold: boolean;
  isItalic: boolean;
  /** For its own face only. */
  widthScale: number;
  arabicSize: number;
  line: LineEms;
  /** Every character has the width that it has in the font that was asked for. */
  isTwin: boolean;
}

const FAMILY_OF_KIND = { serif: 'Tinos', sans: 'Arimo', mono: 'Cousine' } as const;
const KIND_IN_NAME: [RegExp, FontKind][] = [
  [/mono(?!type)|courier|console|typewriter|code(pro)?$|fixed|terminal/, 'mono'],
  [/sans|gothic|grotes|arial|helvet|univers|futura|frutiger|geneva/, 'sans'],
  [/serif|roman|times|antiqua|oldstyle|baskerv|bodoni|caslon|didot|goudy|minion|slab/, 'serif'],
];
// What names add to a family's: a foundry, a code page or a style.
const NAME_ENDING = /(ps|mt|bt|ce|cyr|baltic|greek|tur|regular|bold|italic|oblique)+$/;
const HEAVY = /bold|black(?!adder)|heavy|demi|^impact/;
const SLANTED = /italic|oblique|corsiva|chancery|script(mt)?$/;
const NARROW = /narrow|cond/;
// As Arial Narrow is to Arial.
const NARROW_SCALE = 0.82;
// Noto Sans Math has Arabic letters that do not join, and the large faces have full-width signs.
const LARGE_FACE_COUNT = 2;
const OTHER_FACES = [
  ...FALLBACK_FACES.slice(0, -LARGE_FACE_COUNT),
  ...SIGN_FACES,
  ...FALLBACK_FACES.slice(-LARGE_FACE_COUNT),
];

const recallFaces = createRecall<Face[]>();
const recallTypeface = createRecall<Typeface>();

function facesOf(family: OfficeFamily, isBold: boolean, isItalic: boolean) {
  const face = officeFace(family, isBold, isItalic);
  // Arimo and Tinos have Greek, Cyrillic and Hebrew in all four styles.
  const wider = officeFace(family === 'Caladea' ? 'Tinos' : 'Arimo', isBold, isItalic);
  return recallFaces(face, () => [face, wider, ...OTHER_FACES]);
}

function choose(wish: FontWish): Typeface {
  // A name may be a list of choices, or end in a remark such as "(Body)".
  const whole = wish.family.toLowerCase().replace(/[;,(].*|[\s'"_-]/g, '');
  const name = whole.replace(NAME_ENDING, '');
  const isBold = !!wish.isBold || HEAVY.test(whole);
  const isItalic = !!wish.isItalic || SLANTED.test(whole);
  const standIn = (family: OfficeFamily, widthScale: number, line = LINE_EMS[family]) => {
    const faces = facesOf(family, isBold, isItalic);
    return {
      faces,
      isBold,
      isItalic,
      widthScale,
      arabicSize: arabicSizeOf(name),
      line,
      isTwin: false,
    };
  };

  if (name === 'notosans') {
    return {
      ...standIn('Arimo', 1, NOTO_LINE_EMS),
      faces: FALLBACK_FACES,
      arabicSize: 1,
      isTwin: true,
    };
  }
  const twin = OFFICE_FAMILIES.find((family) => TWINS[family].test(name));
  if (twin) return { ...standIn(twin, 1), isTwin: true };
  const likeness = LIKENESSES.find(([pattern]) => pattern.test(name));
  if (likeness) return standIn(likeness[1], likeness[isBold ? 3 : 2], likeness[4]);
  const kind = KIND_IN_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? wish.familyKind;
  return standIn(FAMILY_OF_KIND[kind ?? 'sans'], NARROW.test(name) ? NARROW_SCALE : 1);
}

/** Any name gets a typeface. No font is read for it. */
export const typefaceOf = (wish: FontWish): Typeface =>
  recallTypeface(`${wish.family}|${wish.familyKind}|${!wish.isBold}|${!wish.isItalic}`, () =>
    choose(wish),
  );

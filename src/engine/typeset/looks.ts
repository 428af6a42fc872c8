import type { Lettering } from '@/domain/drawing';
import { type Face, type Fonts, styleOfFace } from '@/domain/ports/fonts';

import type { Notes } from '../drawing/notes';
import { type OpenFace, openFace } from '../fonts/faces';
import { typefaceOf } from '../fonts/families';
import { EAST_ASIAN_LINE_EMS, type LineEms } from '../fonts/knownFamilies';
import { createRecall } from '../fonts/recall';
import { isSymbolFamily } from '../fonts/symbols';
import type { LineMetrics, TextStyle } from './types';

// Shares of the font size, between Word's and LibreOffice's.
const SCRIPT_SIZE = 0.6;
const SCRIPT_SHIFT = { super: 0.34, sub: -0.12 };
const SMALL_CAPS_SIZE = 0.8;
// PowerPoint goes up to 4,000 pt. A damaged file may state any size, or none.
const [SMALLEST_PT, LARGEST_PT, USUAL_PT] = [0.1, 4000, 10];

/** One face as one style uses it. */
export interface Pen {
  face: OpenFace;
  lettering: Lettering;
  metrics: LineMetrics;
}

/** What is worked out from a style. Equal styles share one. */
export interface Look {
  style: TextStyle;
  sizePt: number;
  faces: readonly Face[];
  isSymbolic: boolean;
  /** Up is positive. */
  shiftPt: number;
  metrics: LineMetrics;
  /** Reads the face, and notes that the font was replaced, so call it only for text that shows. */
  penOf(face: Face, isSmallCapital?: boolean): Pen;
}

function createLook(fonts: Fonts, notes: Notes, style: TextStyle): Look {
  const { faces, isBold, isItalic, widthScale, arabicSize, line, isTwin } = typefaceOf(style);
  const sizePt = Math.min(LARGEST_PT, Math.max(SMALLEST_PT, style.sizePt || USUAL_PT));
  const shiftPt = style.baselineShiftPt ?? (style.script ? SCRIPT_SHIFT[style.script] * sizePt : 0);
  // Superscripts and subscripts stay within the line of their full-sized text.
  const risePt = style.script ? 0 : shiftPt;
  const metricsOf = ([ascent, descent, gap]: LineEms): LineMetrics => ({
    ascentPt: ascent * sizePt + Math.max(0, risePt),
    descentPt: descent * sizePt + Math.max(0, -risePt),
    gapPt: gap * sizePt,
  });
  const metrics = metricsOf(line);
  const isSymbolic = isSymbolFamily(style.family);
  const pens = new Map<string, Pen>();

  function createPen(name: Face, isSmallCapital: boolean): Pen {
    const own = styleOfFace(name);
    const isArabic = name === 'Noto Sans Arabic';
    const isEastAsian = name === 'Noto Sans SC' || name === 'Noto Sans KR';
    const share =
      (style.script ? SCRIPT_SIZE : 1) *
      (isSmallCapital ? SMALL_CAPS_SIZE : 1) *
      (isArabic ? arabicSize : 1);
    if (!isSymbolic && style.family && (name === faces[0] || (!isTwin && isEastAsian))) {
      notes.replacedFont(style.family, own.family, isTwin);
    }
    const lettering: Lettering = {
      face: name,
      sizePt: sizePt * share,
      widthScale: (style.widthScale || 1) * (name === faces[0] ? widthScale : 1),
      // Spacing would tear a joined script apart.
      letterSpacingPt: isArabic ? 0 : style.letterSpacingPt || 0,
      isKerned: !!style.isKerned,
      isThickened: isBold && !own.isBold,
      isSlanted: isItalic && !own.isItalic,
    };
    const face = openFace(fonts, name);
    return { face, lettering, metrics: isEastAsian ? metricsOf(EAST_ASIAN_LINE_EMS) : metrics };
  }

  function penOf(face: Face, isSmallCapital = false) {
    const key = isSmallCapital ? `small ${face}` : face;
    let pen = pens.get(key);
    if (!pen) pens.set(key, (pen = createPen(face, isSmallCapital)));
    return pen;
  }

  return { style, sizePt, faces, isSymbolic, shiftPt, metrics, penOf };
}

export type LookOf = (style: TextStyle) => Look;

export function createLooks(fonts: Fonts, notes: Notes): LookOf {
  const byIdentity = new WeakMap<TextStyle, Look>();
  const byContent = createRecall<Look>();
  return (style) => {
    let look = byIdentity.get(style);
    if (!look) {
      look = byContent(JSON.stringify(style), () => createLook(fonts, notes, style));
      byIdentity.set(style, look);
    }
    return look;
  };
}

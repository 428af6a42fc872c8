import { useMemo } from 'react';
import type { TextStyle } from 'react-native';

import { useDocumentFonts } from '@/components/drawing/useDocumentFonts';
import { OFFICE_FAMILIES, styleOfFace } from '@/domain/ports/fonts';
import type { ShownParagraph, ShownSpan, TextLook } from '@/domain/word';
import { typefaceOf } from '@/engine/fonts/families';
import { ON_DOCUMENT } from '@/theme/documentInks';
import { asWash } from '@/theme/inks';

import { fontSizeOf, lineHeightOf } from './measures';

// The phone's own fonts show these scripts, and their bold faces are wider.
const SYSTEM_SCRIPTS = /[\u0600-\u1cff]/;
const SMEAR = { textShadowOffset: { width: 0.6, height: 0 }, textShadowRadius: 0.1 };

function familyOf({ family }: TextLook) {
  const bundled = styleOfFace(typefaceOf({ family }).faces[0]).family;
  return OFFICE_FAMILIES.find((one) => one === bundled) ?? 'Arimo';
}

function inkOf({ color, ground, underline, isStruck, isInserted }: TextLook): TextStyle {
  const lines = [(underline || isInserted) && 'underline', isStruck && 'line-through'];
  return {
    color: isInserted ? ON_DOCUMENT.inserted : color,
    // The caret and the selection lie under it.
    backgroundColor: ground ? asWash(ground) : undefined,
    textDecorationLine: (lines.filter(Boolean).join(' ') ||
      'none') as TextStyle['textDecorationLine'],
  };
}

/**
 * A text field has one font, so a paragraph with several looks is drawn over a field whose own text
 * is unseen. Bold and italic words are then the regular face, thickened and slanted: that keeps
 * every letter where the field's caret expects it.
 */
export function useTypeStyles(spans: ShownSpan[], { markLook, isInTable }: ShownParagraph) {
  const fontOf = useDocumentFonts();
  return useMemo(() => {
    const sizeOf = ({ sizePt }: TextLook) => fontSizeOf(sizePt, isInTable);
    const faceOf = (look: TextLook, isBold = look.bold, isItalic = look.italic) => ({
      ...fontOf({ family: familyOf(look), isBold, isItalic }),
      fontSize: sizeOf(look),
    });
    const inked = spans.filter(({ text }) => text.trim());
    const words = inked.filter(({ kind }) => kind !== 'whole' && kind !== 'box');
    const typeOf = ({ look }: ShownSpan) => `${familyOf(look)} ${sizeOf(look)}`;
    const lengths = new Map<string, number>();
    for (const span of words)
      lengths.set(typeOf(span), (lengths.get(typeOf(span)) ?? 0) + span.text.length);
    const most = Math.max(...lengths.values());
    const main =
      words.find((span) => lengths.get(typeOf(span)) === most)?.look ?? spans[0]?.look ?? markLook;

    const isEven = inked.every(
      ({ look }) => look.bold === main.bold && look.italic === main.italic,
    );
    const base = {
      ...(isEven ? faceOf(main) : faceOf(main, false, false)),
      lineHeight: lineHeightOf(sizeOf(main)),
    };
    const isUndecorated = ({ look }: ShownSpan) =>
      !(look.underline || look.isStruck || look.isInserted || look.ground);

    function styleOf({ look, text }: ShownSpan): TextStyle {
      const ink = inkOf(look);
      if (isEven) return ink;
      const thick = SYSTEM_SCRIPTS.test(text)
        ? { ...SMEAR, textShadowColor: ink.color }
        : ({ fontWeight: 'bold' } as const);
      return { ...ink, ...(look.bold && thick), fontStyle: look.italic ? 'italic' : 'normal' };
    }

    return {
      base,
      color: main.color,
      /** The field can show it by itself. */
      isPlain:
        isEven &&
        spans.every(isUndecorated) &&
        inked.every(({ look }) => look.color === main.color),
      /** Its sizes or families differ, and are evened out only while it has the caret. */
      isMixed: lengths.size > 1,
      styleOf,
      trueStyleOf: ({ look }: ShownSpan): TextStyle => ({ ...inkOf(look), ...faceOf(look) }),
      tallestLine: lineHeightOf(Math.max(sizeOf(main), ...words.map(({ look }) => sizeOf(look)))),
    };
  }, [spans, markLook, isInTable, fontOf]);
}

import { useCallback, useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

import { type Face, type Fonts, nameOfFace, styleOfFace } from '@/domain/ports/fonts';
import { type FontWish, typefaceOf } from '@/engine/fonts/families';
import { usePorts } from '@/hooks/usePorts';

export type DocumentFont = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontStyle'>;

const asked = new Set<Face>();
const listeners = new Set<() => void>();
let installed: readonly Face[] = [];

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function install(fonts: Fonts, face: Face) {
  if (asked.has(face)) return;
  asked.add(face);
  fonts.install?.(face).then(
    () => {
      installed = [...installed, face];
      listeners.forEach((listener) => listener());
    },
    // The text stays readable in the system's font.
    () => undefined,
  );
}

function styleFor(fonts: Fonts, ready: readonly Face[], wish: FontWish): DocumentFont {
  const { faces, isBold, isItalic } = typefaceOf(wish);
  const own = styleOfFace(faces[0]);
  // Android drops a loaded family for the system's as soon as a weight or a slant is asked of it.
  if (own.isBold === isBold && own.isItalic === isItalic) {
    if (ready.includes(faces[0])) {
      return { fontFamily: nameOfFace(faces[0]), fontWeight: 'normal', fontStyle: 'normal' };
    }
    install(fonts, faces[0]);
  }
  return {
    fontFamily: 'sans-serif',
    fontWeight: isBold ? 'bold' : 'normal',
    fontStyle: isItalic ? 'italic' : 'normal',
  };
}

/**
 * Gives the style by which a `Text` or `TextInput` shows a document's font. A face loads at its
 * first use, and the function is then a new one.
 */
export function useDocumentFonts(): (wish: FontWish) => DocumentFont {
  const { fonts } = usePorts();
  const ready = useSyncExternalStore(subscribe, () => installed);
  return useCallback((wish) => styleFor(fonts, ready, wish), [fonts, ready]);
}

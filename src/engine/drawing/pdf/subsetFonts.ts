import type { PDFObject } from '@cantoo/pdf-lib';

import type { Face, Fonts } from '@/domain/ports/fonts';

import { openFace } from '../../fonts/faces';
import { createSubsetFont, type SubsetFont } from './subsetFont';

export interface NamedFont<Ref extends PDFObject = PDFObject> extends SubsetFont {
  name: string;
  ref: Ref;
}

/** The fonts of one file. Pages point to each at once, and it is embedded there at the end. */
export function createSubsetFonts<Ref extends PDFObject>(fonts: Fonts, reserve: () => Ref) {
  const all: NamedFont<Ref>[] = [];
  const current = new Map<Face, NamedFont<Ref>>();

  function fontOf(face: Face): NamedFont<Ref> {
    let font = current.get(face);
    if (!font || font.isFull()) {
      font = { ...createSubsetFont(openFace(fonts, face)), name: `F${all.length}`, ref: reserve() };
      all.push(font);
      current.set(face, font);
    }
    return font;
  }

  return { all, fontOf };
}

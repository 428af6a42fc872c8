import { create, type Font, registerFormat, registerShaper } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper';
import { HangulShaper } from 'fontkit/shapers/HangulShaper';
import { HebrewShaper } from 'fontkit/shapers/HebrewShaper';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';

import type { Face, Fonts } from '@/domain/ports/fonts';

// Only what the bundled faces need: the whole of fontkit brings Brotli with it.
registerFormat(TTFFont);
for (const shaper of [ArabicShaper, HangulShaper, HebrewShaper, IndicShaper])
  registerShaper(shaper);

const opened = new WeakMap<Fonts, Map<Face, Promise<Font>>>();

/** A face is read at its first use, and then kept. */
export function openFace(fonts: Fonts, face: Face): Promise<Font> {
  const faces = opened.get(fonts) ?? new Map<Face, Promise<Font>>();
  opened.set(fonts, faces);
  const font = faces.get(face) ?? fonts.load(face).then((bytes) => create(bytes) as Font);
  faces.set(face, font);
  font.catch(() => faces.delete(face));
  return font;
}

import { create, type Font, registerFormat, registerShaper } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper';
import { HangulShaper } from 'fontkit/shapers/HangulShaper';
import { HebrewShaper } from 'fontkit/shapers/HebrewShaper';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';

import type { Face, Fonts } from '@/domain/ports/fonts';

import { UNDRAWN } from './coverage';
import { readKerning } from './kerning';
import { readMetrics } from './tables';

// Only what the bundled faces need: the whole of fontkit brings Brotli with it.
registerFormat(TTFFont);
for (const shaper of [ArabicShaper, HangulShaper, HebrewShaper, IndicShaper])
  registerShaper(shaper);

const SPACE = 0x20;
// Latin, Greek, Cyrillic and their punctuation lie below this. No other signs are kerned.
const KERNED_CODES = 0x2200;

export interface OpenFace {
  name: Face;
  file: Uint8Array;
  font: Font;
  /** In ems, by character code, for loops that cannot afford a call. At 0, ask `advanceOf`. */
  knownAdvances: Float32Array;
  advanceOf(codePoint: number): number;
  glyphOf(codePoint: number): number;
  advanceOfGlyph(id: number): number;
  /** In ems, between two characters. */
  kerningOf(left: number, right: number): number;
}

function open(name: Face, file: Uint8Array): OpenFace {
  const font = create(file) as Font;
  const { unitsPerEm } = font;
  const knownAdvances = new Float32Array(KERNED_CODES);
  const glyphs = new Map<number, { id: number; advance: number }>();
  const pairs = new Map<number, number>();
  const metrics = readMetrics(file);
  const advanceOfGlyph = (id: number) => metrics.advanceOf(id) / unitsPerEm;
  let kern: ReturnType<typeof readKerning> | undefined;

  function look(codePoint: number) {
    let glyph = glyphs.get(codePoint);
    if (!glyph) {
      const { id } = font.glyphForCodePoint(codePoint);
      const isUndrawn = UNDRAWN.test(String.fromCodePoint(codePoint));
      glyph = { id, advance: isUndrawn ? 0 : Math.fround(advanceOfGlyph(id)) };
      glyphs.set(codePoint, glyph);
      if (codePoint < KERNED_CODES) knownAdvances[codePoint] = glyph.advance;
    }
    return glyph;
  }

  return {
    name,
    file,
    font,
    knownAdvances,
    advanceOfGlyph,
    advanceOf: (codePoint) => look(codePoint).advance,
    glyphOf: (codePoint) => look(codePoint).id,
    kerningOf(left, right) {
      if (!(left > SPACE && right > SPACE && left < KERNED_CODES && right < KERNED_CODES)) return 0;
      const key = left * KERNED_CODES + right;
      let ems = pairs.get(key);
      if (ems === undefined) {
        kern ??= readKerning(file);
        pairs.set(key, (ems = kern(look(left).id, look(right).id) / unitsPerEm));
      }
      return ems;
    },
  };
}

const opened = new WeakMap<Fonts, Map<Face, OpenFace>>();

/** A face is read at its first use, and then kept. */
export function openFace(fonts: Fonts, name: Face): OpenFace {
  let faces = opened.get(fonts);
  if (!faces) opened.set(fonts, (faces = new Map()));
  let face = faces.get(name);
  if (!face) faces.set(name, (face = open(name, fonts.read(name))));
  return face;
}

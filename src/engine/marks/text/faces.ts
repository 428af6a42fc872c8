import { create, type Font } from 'fontkit';

import type { Face, Fonts } from '@/domain/ports/fonts';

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

import type { FontHinting, SkFont } from '@shopify/react-native-skia';

import type { DrawnText } from '@/domain/drawing';
import type { EnginePorts } from '@/domain/ports';
import type { Face } from '@/domain/ports/fonts';
import type { Graphics } from '@/domain/ports/graphics';

import { type OpenFace, openFace } from '../../fonts/faces';
import { withData } from '../../graphics/pixels';
import { glyphsOf, SLANT } from '../../typeset/glyphs';

const NO_HINTING: FontHinting.None = 0;
// Native Skia reads this one flag as a number, whatever its type says, and throws on `true`.
const SUBPIXEL = 1 as unknown as boolean;

const made = new WeakMap<Graphics, Map<Face, SkFont>>();

function makeFont(graphics: Graphics, { name, file }: OpenFace): SkFont {
  const { skia } = graphics;
  const typeface = withData(graphics, file, (data) => skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error(`Skia could not read ${name}`);
  const font = skia.Font(typeface, 1);
  typeface.dispose();
  font.setSubpixel(SUBPIXEL);
  font.setHinting(NO_HINTING);
  return font;
}

/** The arguments of `drawGlyphs`. A face has one font, which holds these settings until the next call. */
export function skiaTextOf(
  { fonts, graphics }: Pick<EnginePorts, 'fonts' | 'graphics'>,
  text: DrawnText,
) {
  const { face: name, sizePt, widthScale, isSlanted } = text.lettering;
  const face = openFace(fonts, name);
  const known = made.get(graphics) ?? new Map<Face, SkFont>();
  const font = known.get(name) ?? makeFont(graphics, face);
  made.set(graphics, known.set(name, font));
  font.setSize(sizePt);
  font.setScaleX(widthScale);
  font.setSkewX(isSlanted ? -SLANT : 0);
  const glyphs = glyphsOf(face, text);
  return {
    font,
    ids: glyphs.map(({ id }) => id),
    places: glyphs.map(({ xPt, yPt }) => ({ x: xPt, y: yPt })),
  };
}

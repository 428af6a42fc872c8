import type { Color } from '@/domain/drawing';

import { rgbOf } from '../../../../drawing/colors';
import { colorFromShares, fromHsl, toHsl } from '../../../drawingMl/colorTransforms';
import type { Theme } from '../../../drawingMl/theme';
import { attribute, children, descend, numberAttribute, type XmlElement } from '../../../xml/tree';

// A workbook counts each light colour before its dark one, unlike the theme itself.
const THEME_SLOTS =
  'lt1 dk1 lt2 dk2 accent1 accent2 accent3 accent4 accent5 accent6 hlink folHlink'.split(' ');
const NAMES = ['black', 'white', 'red', 'green', 'blue', 'yellow', 'magenta', 'cyan'];
const NAMED = '000000 ffffff ff0000 00ff00 0000ff ffff00 ff00ff 00ffff';
/** The last two are the system's text and background. */
const INDEXED = `${NAMED} ${NAMED}
  800000 008000 000080 808000 800080 008080 c0c0c0 808080
  9999ff 993366 ffffcc ccffff 660066 ff8080 0066cc ccccff
  000080 ff00ff ffff00 00ffff 800080 800000 008080 0000ff
  00ccff ccffff ccffcc ffff99 99ccff ff99cc cc99ff ffcc99
  3366ff 33cccc 99cc00 ffcc00 ff9900 ff6600 666699 969696
  003366 339966 003300 333300 993300 993366 333399 333333
  000000 ffffff`.split(/\s+/);

/** Excel ignores the alpha, which many programs leave at zero. */
function fromHex(hex: string | undefined): Color | undefined {
  const digits = /[\da-f]{6}$/i.exec(hex ?? '')?.[0];
  return digits && `#${digits.toLowerCase()}`;
}

function tinted(color: Color, tint: number): Color {
  if (tint === 0) return color;
  const [hue, saturation, lightness] = toHsl(rgbOf(color));
  const room = tint < 0 ? lightness : 1 - lightness;
  return colorFromShares(fromHsl([hue, saturation, lightness + tint * room]));
}

export type Palette = ReturnType<typeof createPalette>;

export function createPalette(styles: XmlElement | undefined, theme: Theme) {
  const own = children(descend(styles, 'colors', 'indexedColors'));
  const indexed = (index: number) => fromHex(attribute(own[index], 'rgb') ?? INDEXED[index]);
  const themed = (index: number, tint: number) =>
    tinted(theme.colors[THEME_SLOTS[index]] ?? indexed(0)!, tint);

  return {
    themed,
    /** Undefined for the automatic colour. */
    read(color: XmlElement | undefined): Color | undefined {
      const tint = numberAttribute(color, 'tint') ?? 0;
      const slot = numberAttribute(color, 'theme');
      if (slot !== undefined) return themed(slot, tint);
      const plain =
        fromHex(attribute(color, 'rgb')) ?? indexed(numberAttribute(color, 'indexed') ?? -1);
      return plain && tinted(plain, tint);
    },
    /** `[Red]` or `[Color 3]`, which counts from 1 after the named ones. */
    ofFormat: (colour: string | number) =>
      indexed(typeof colour === 'number' ? NAMES.length + colour - 1 : NAMES.indexOf(colour)),
  };
}

import type { Box, Color, Drawn, Picture } from '@/domain/drawing';

import { BLACK, colorOf, WHITE } from '../colors';
import { compose, unitSquareOnto } from '../matrix';
import { rectPath, transformPath } from '../paths';
import { PATTERN_SIDE } from '../patterns';
import type { Device } from './device';
import { type Dib, fileOfDib, layoutOf } from './dib';
import type { Tool } from './tools';

// Raster operations, by the byte that holds their truth table.
const [BLACKNESS, INVERT_BY_BRUSH, INVERT_BY_SOURCE, AND_SOURCE] = [0x00, 0x5a, 0x66, 0x88];
const [BRUSH_THROUGH_SOURCE, OR_SOURCE, COPY_BRUSH, WHITENESS] = [0xb8, 0xee, 0xf0, 0xff];
export const COPY_SOURCE = 0xcc0020;
// A picture with holes is drawn in two passes. In each, one colour leaves the ground as it is.
const NEUTRAL_COLORS: Partial<Record<number, Color>> = {
  [AND_SOURCE]: WHITE,
  [BRUSH_THROUGH_SOURCE]: WHITE,
  [OR_SOURCE]: BLACK,
  [INVERT_BY_SOURCE]: BLACK,
};
const UNIT_SQUARE = { leftPt: 0, topPt: 0, widthPt: 1, heightPt: 1 };

const tableOf = (operation: number) => (operation >> 16) & 0xff;

/** A bitmap's place in its metafile tells it from the others. */
const pictureOf = ({ picture }: Device, dib: Dib, convert = (same: Dib) => same): Picture => ({
  ...picture,
  key: `${picture.key}#${dib.bits.byteOffset}`,
  read: async () => fileOfDib(convert(dib)),
});

/** A copy without a source, which paints a box with the brush, black or white. */
export function fillBox(device: Device, box: Box, operation: number) {
  const table = tableOf(operation);
  const brush = table === COPY_BRUSH || table === INVERT_BY_BRUSH ? device.state.brush : undefined;
  const fill = device.fillOf(table === BLACKNESS ? BLACK : table === WHITENESS ? WHITE : brush);
  const path = transformPath(rectPath(box), device.toPage());
  if (fill) device.add({ kind: 'path', path, fill }, table === INVERT_BY_BRUSH);
}

export interface Copy {
  dib: Dib;
  target: Box;
  /** In the bitmap's pixels. */
  source: Box;
  /** Some records count the source's rows in the order in which they are stored. */
  countsStoredRows?: boolean;
  operation: number;
  alpha?: number;
  clearColor?: Color;
  convert?(dib: Dib): Dib;
}

export function copyBitmap(device: Device, copy: Copy) {
  const { dib, source, alpha } = copy;
  const { widthPx, heightPx, isBottomUp } = layoutOf(dib);
  const [before, after] = [source.topPt, heightPx - source.topPt - source.heightPt];
  const isTurned = copy.countsStoredRows && isBottomUp;
  const crop = {
    left: source.leftPt / widthPx,
    right: 1 - (source.leftPt + source.widthPt) / widthPx,
    top: (isTurned ? after : before) / heightPx,
    bottom: (isTurned ? before : after) / heightPx,
  };
  const picture = pictureOf(device, dib, copy.convert);
  picture.clearColor =
    copy.clearColor ?? NEUTRAL_COLORS[tableOf(copy.operation)] ?? picture.clearColor;
  const isCropped = Object.values(crop).some(Boolean);
  const items: Drawn[] = [
    { kind: 'picture', picture, box: UNIT_SQUARE, crop: isCropped ? crop : undefined, alpha },
  ];
  device.add({
    kind: 'group',
    matrix: compose(unitSquareOnto(copy.target), device.toPage()),
    items,
  });
}

/** A two-colour pattern may take the colours of the text and its background instead of its own. */
export function patternBrushOf(device: Device, dib: Dib, hasOwnColors: boolean): Tool {
  const { headerBytes, widthPx, heightPx, depth, isBottomUp } = layoutOf(dib);
  if (depth !== 1 || widthPx !== PATTERN_SIDE || heightPx !== PATTERN_SIDE) {
    const box = { leftPt: 0, topPt: 0, widthPt: widthPx, heightPt: heightPx };
    return { brush: { kind: 'picture', picture: pictureOf(device, dib), box, isTiled: true } };
  }
  const [background, color] = [device.state.textColor, device.state.background].map(
    (own, index) => {
      const [blue, green, red] = dib.head.subarray(headerBytes + 4 * index);
      return hasOwnColors ? colorOf(red, green, blue) : own;
    },
  );
  // Each row is padded to four bytes.
  const rows = Array.from({ length: PATTERN_SIDE }, (_, row) => dib.bits[4 * row]);
  return {
    brush: { kind: 'pattern', rows: isBottomUp ? rows.reverse() : rows, color, background },
  };
}

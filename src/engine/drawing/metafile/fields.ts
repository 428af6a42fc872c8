import type { Box, Point } from '@/domain/drawing';

import { viewOf } from '../../image/bytes';
import { colorOf } from '../colors';

export type Fields = ReturnType<typeof fieldsOf>;

export const boxBetween = ([left, top]: Point, [right, bottom]: Point): Box => ({
  leftPt: left,
  topPt: top,
  widthPt: right - left,
  heightPt: bottom - top,
});

export const boxAt = ([leftPt, topPt]: Point, [widthPt, heightPt]: Point): Box => ({
  leftPt,
  topPt,
  widthPt,
  heightPt,
});

/** Reads one record's little-endian fields in turn. Reading past its end throws. */
export function fieldsOf(record: Uint8Array, start: number) {
  const view = viewOf(record);
  let at = start;
  const take = (size: number) => (at += size) - size;
  const byte = () => view.getUint8(take(1));
  const short = () => view.getInt16(take(2), true);
  const long = () => view.getInt32(take(4), true);

  return {
    record,
    byte,
    short,
    long,
    word: () => view.getUint16(take(2), true),
    float: () => view.getFloat32(take(4), true),
    skip: (size: number) => void take(size),
    /** All the rest, unless a size is given. */
    bytes: (size = record.length - at) => record.subarray(take(size), at),
    shortPoint: (): Point => [short(), short()],
    longPoint: (): Point => [long(), long()],
    color() {
      const color = colorOf(byte(), byte(), byte());
      take(1);
      return color;
    },
    list<Item>(count: number, read: () => Item): Item[] {
      const items: Item[] = [];
      while (items.length < count) items.push(read());
      return items;
    },
  };
}

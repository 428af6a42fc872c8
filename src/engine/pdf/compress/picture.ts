import { PDFArray, PDFName, type PDFObject, type PDFRawStream } from '@cantoo/pdf-lib';

import type { PixelSize } from '@/domain/geometry';
import { LIMITS } from '@/domain/limits';

import { findTag } from '../../image/bytes';
import { filtersOf } from '../file/streamFilters';
import { key, numberAt, numbersAt, valueAt } from '../objects';
import { isFilter } from './packStream';
import { isStream } from './resources';

/** A picture whose samples can be averaged and coded with loss, and still mean the same colours. */
export interface Picture extends PixelSize {
  stream: PDFRawStream;
  coding: 'jpeg' | 'jpeg2000' | 'lossless';
  /** For a picture with a palette, the space of the palette's colours. */
  colourSpace: PDFObject;
  components: number;
  /** The Indexed space's highest index and table. */
  palette?: PDFObject[];
}

const COMPONENTS_BY_FAMILY: Partial<Record<string, number>> = {
  DeviceGray: 1,
  CalGray: 1,
  Separation: 1,
  DeviceRGB: 3,
  CalRGB: 3,
  DeviceCMYK: 4,
};
const LOSSLESS = ['FlateDecode', 'LZWDecode', 'RunLengthDecode', 'ASCII85Decode', 'ASCIIHexDecode'];

// JPEG 2000 numbers its colour spaces.
const JPX_SPACES: Partial<Record<number, string>> = { 16: 'DeviceRGB', 17: 'DeviceGray' };
const JPX_CODE_START = '\xff\x4f\xff\x51';
const JPX_COMPONENTS_OFFSET = 41;
const JPX_HEAD_BYTES = 1 << 16;

const partsOf = (space: PDFObject | undefined) =>
  space instanceof PDFArray ? space.asArray().map((_, index) => space.lookup(index)) : [space];

function componentsOf(space: PDFObject | undefined) {
  const [family, detail] = partsOf(space);
  if (family === key('ICCBased') && isStream(detail)) return numberAt(detail.dict, 'N');
  if (family === key('DeviceN')) return partsOf(detail).length === 1 ? 1 : undefined;
  return family instanceof PDFName ? COMPONENTS_BY_FAMILY[family.decodeText()] : undefined;
}

/** Nothing for data with a palette, a channel order or a depth of its own. */
function readJpxHead(bytes: Uint8Array) {
  const codeStart = findTag(bytes.subarray(0, JPX_HEAD_BYTES), JPX_CODE_START);
  const boxes = bytes.subarray(0, Math.max(0, codeStart));
  const [components, depthLessOne] = bytes.subarray(codeStart + JPX_COMPONENTS_OFFSET);
  if (
    codeStart < 0 ||
    depthLessOne !== 7 ||
    ['pclr', 'cdef'].some((box) => findTag(boxes, box) >= 0)
  )
    return undefined;
  const colours = findTag(boxes, 'colr\x01');
  const space = colours < 0 ? undefined : JPX_SPACES[boxes[colours + 10]];
  return { components, colourSpace: space ? key(space) : undefined };
}

/** Transparency that depends on exact values, or that lies within the data. */
const hasInnerMask = ({ dict }: PDFRawStream) =>
  valueAt(dict, 'Mask') instanceof PDFArray || !!numberAt(dict, 'SMaskInData');

function codingOf(stream: PDFRawStream): Picture['coding'] | undefined {
  const filters = filtersOf(stream);
  const [last, ...others] = filters.filter((filter) => !isFilter(filter, ...LOSSLESS));
  if (!last) return 'lossless';
  if (others.length > 0 || valueAt(stream.dict, 'F')) return undefined;
  if (isFilter(last, 'JPXDecode') && filters.length === 1) return 'jpeg2000';
  return isFilter(last, 'DCTDecode') ? 'jpeg' : undefined;
}

/** Nothing for a picture that is to be left alone: one bit deep, or of a kind on which readers differ. */
export function describePicture(stream: PDFRawStream): Picture | undefined {
  const { dict } = stream;
  const [widthPx = 0, heightPx = 0, depth = 0] = ['Width', 'Height', 'BitsPerComponent'].map(
    (name) => numberAt(dict, name),
  );
  const coding = codingOf(stream);
  const isSized = widthPx >= 1 && heightPx >= 1 && widthPx * heightPx <= LIMITS.picturePixels;
  if (!coding || !isSized || hasInnerMask(stream)) return undefined;

  const jpx = coding === 'jpeg2000' ? readJpxHead(stream.contents) : undefined;
  const space = valueAt(dict, 'ColorSpace') ?? jpx?.colourSpace;
  const [family, base] = partsOf(space);
  const isIndexed = space instanceof PDFArray && family === key('Indexed');
  const palette = isIndexed ? space.asArray().slice(2) : undefined;
  const colourSpace = palette ? base : space;
  const components = componentsOf(colourSpace) ?? 0;
  if (!colourSpace || ![1, 3, 4].includes(components)) return undefined;

  const top = palette ? 2 ** depth - 1 : 1;
  const isRemapped = numbersAt(dict, 'Decode').some((value, index) => value !== (index % 2) * top);
  const isKnown =
    coding === 'jpeg2000'
      ? jpx?.components === components && components < 4 && depth !== 1 && !palette && !isRemapped
      : depth > 1 && (!palette || (coding === 'lossless' && !isRemapped));
  return isKnown
    ? { stream, coding, widthPx, heightPx, colourSpace, components, palette }
    : undefined;
}

import { unzlibSync } from 'fflate';

import { hasTag, joinBytes, viewOf } from './bytes';
import type { CodedPicture } from './codedPicture';
import { readTiffOrientation, UPRIGHT } from './exif';
import { damagedPicture } from './pictureFormat';
import { SIGNATURE } from './png';

const CHUNK_OVERHEAD_BYTES = 12;
const PALETTE = 3;
const LAYOUT_BY_COLOUR_TYPE: Partial<Record<number, { components: number; depths: number[] }>> = {
  0: { components: 1, depths: [1, 2, 4, 8, 16] },
  2: { components: 3, depths: [8, 16] },
  [PALETTE]: { components: 1, depths: [1, 2, 4, 8] },
  4: { components: 2, depths: [8, 16] },
  6: { components: 4, depths: [8, 16] },
};
const WITH_ALPHA = 4;
const PIXEL_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
// Several times a screen's or a camera's profile. Flate can unpack to a thousand times its size.
const LARGEST_PACKED_PROFILE_BYTES = 64_000;

export interface PngParts {
  /** Fit for a PDF only without `needsDecoding`. */
  picture: CodedPicture;
  /** The rows are interlaced, or transparency is mixed in with the colours. */
  needsDecoding: boolean;
  /** The opacity of the palette's first colours. */
  paletteOpacity?: Uint8Array;
  /** The file without all that would make a decoder turn it or convert its colours. */
  toBareFile(): Uint8Array;
}

function splitIntoChunks(png: Uint8Array): Uint8Array[] {
  const view = viewOf(png);
  const chunks: Uint8Array[] = [];
  for (let at = SIGNATURE.length; ;) {
    const chunk = png.subarray(at, (at += CHUNK_OVERHEAD_BYTES + view.getUint32(at)));
    chunks.push(chunk);
    if (hasTag(chunk, 4, 'IEND')) return chunks;
  }
}

function unpackProfile(body: Uint8Array | undefined) {
  if (!body || body.length > LARGEST_PACKED_PROFILE_BYTES) return undefined;
  try {
    // A name and the number of the packing method come first.
    return unzlibSync(body.subarray(body.indexOf(0) + 2));
  } catch {
    // Viewers, too, show such a picture without its profile.
    return undefined;
  }
}

/** Takes a whole PNG apart without decoding it. */
export function readPngParts(png: Uint8Array): PngParts {
  const chunks = splitIntoChunks(png);
  const ofType = (...types: string[]) =>
    chunks.filter((chunk) => types.some((type) => hasTag(chunk, 4, type)));
  const bodyOf = (chunk: Uint8Array) => chunk.subarray(8, -4);
  const find = (type: string): Uint8Array | undefined => ofType(type).map(bodyOf)[0];

  const header = bodyOf(chunks[0]);
  const [bitsPerComponent, colourType, , , interlacing] = header.subarray(8);
  const layout = LAYOUT_BY_COLOUR_TYPE[colourType];
  const data = joinBytes(ofType('IDAT').map(bodyOf));
  const palette = colourType === PALETTE ? (find('PLTE') ?? new Uint8Array(0)) : undefined;
  const isPaletteWhole = !palette || (palette.length > 0 && palette.length % 3 === 0);
  if (!layout?.depths.includes(bitsPerComponent) || data.length === 0 || !isPaletteWhole) {
    throw damagedPicture();
  }
  const [transparency, exif] = [find('tRNS'), find('eXIf')];

  return {
    picture: {
      coding: 'pngRows',
      data,
      widthPx: viewOf(header).getUint32(0),
      heightPx: viewOf(header).getUint32(4),
      components: layout.components,
      bitsPerComponent,
      orientation: (exif && readTiffOrientation(exif)) ?? UPRIGHT,
      palette,
      profile: unpackProfile(find('iCCP')),
    },
    needsDecoding: interlacing !== 0 || colourType >= WITH_ALPHA || (!!transparency && !palette),
    paletteOpacity: palette && transparency,
    toBareFile: () => joinBytes([png.subarray(0, SIGNATURE.length), ...ofType(...PIXEL_CHUNKS)]),
  };
}

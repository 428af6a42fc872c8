// Formats that a gallery hands over but the library does not keep.
import { type ByteReader, findTag, hasTag, viewOf } from './bytes';
import { cutShortPicture, damagedPicture, type PictureFormat } from './pictureFormat';

const HEIF_BRANDS = ['heic', 'heix', 'hevc', 'heim', 'heis', 'mif1', 'msf1', 'avif', 'avis'];
const HEIF_ALPHA_TAGS = ['auxiliary:alpha', 'hevc:2015:auxid:1'];
// Far more than the list of a 250-megapixel picture's tiles takes.
const HEIF_META_BYTES = 1 << 20;

/** Some cameras put the description after the picture's data, and a trailer after both. */
async function readHeifMeta(file: ByteReader): Promise<Uint8Array> {
  let meta: Uint8Array | undefined;
  let hasData = false;
  for (let offset = 0; offset < file.sizeBytes && !(meta && hasData);) {
    const head = await file.read(offset, 16);
    const view = viewOf(head);
    let length = view.getUint32(0) || file.sizeBytes - offset;
    if (length === 1) length = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    if (length < 8) throw damagedPicture();
    if (offset + length > file.sizeBytes) throw cutShortPicture();
    if (hasTag(head, 4, 'meta')) meta = await file.read(offset, Math.min(length, HEIF_META_BYTES));
    hasData ||= hasTag(head, 4, 'mdat');
    offset += length;
  }
  if (!meta) throw cutShortPicture();
  return meta;
}

/** HEIC and AVIF. */
const HEIF: PictureFormat = {
  matches: (head) => HEIF_BRANDS.some((brand) => hasTag(head, 4, `ftyp${brand}`)),
  async readHeader(file) {
    const meta = await readHeifMeta(file);
    const view = viewOf(meta);
    // Tiles and thumbnails declare their sizes too. The largest is the picture's.
    let size = { widthPx: 0, heightPx: 0 };
    for (let at = findTag(meta, 'ispe'); at >= 0; at = findTag(meta, 'ispe', at + 1)) {
      const [widthPx, heightPx] = [view.getUint32(at + 8), view.getUint32(at + 12)];
      if (widthPx * heightPx > size.widthPx * size.heightPx) size = { widthPx, heightPx };
    }
    return { ...size, isSurelyOpaque: HEIF_ALPHA_TAGS.every((tag) => findTag(meta, tag) < 0) };
  },
};

const WEBP: PictureFormat = {
  matches: (head) => hasTag(head, 0, 'RIFF') && hasTag(head, 8, 'WEBP'),
  async readHeader(file) {
    const head = await file.read(0, 32);
    const view = viewOf(head);
    if (view.getUint32(4, true) + 8 > file.sizeBytes) throw cutShortPicture();
    const bits = (offset: number, skipped: number, count: number) =>
      (view.getUint32(offset, true) >>> skipped) & (2 ** count - 1);

    if (hasTag(head, 12, 'VP8X')) {
      const isSurelyOpaque = bits(20, 4, 1) === 0;
      return { widthPx: bits(24, 0, 24) + 1, heightPx: bits(26, 8, 24) + 1, isSurelyOpaque };
    }
    if (hasTag(head, 12, 'VP8L')) {
      return {
        widthPx: bits(21, 0, 14) + 1,
        heightPx: bits(21, 14, 14) + 1,
        isSurelyOpaque: false,
      };
    }
    return { widthPx: bits(26, 0, 14), heightPx: bits(26, 16, 14), isSurelyOpaque: true };
  },
};

const GIF_FRAME = 0x2c;
const paletteBytes = (flags: number) => (flags & 0x80 ? 6 << (flags & 7) : 0);

/** A GIF declares no length, so its blocks are walked to the end of the first frame. */
async function checkGifEnd(file: ByteReader): Promise<void> {
  async function byteAt(offset: number) {
    const [byte] = await file.read(offset, 1);
    if (byte === undefined) throw cutShortPicture();
    return byte;
  }
  let offset = 13 + paletteBytes(await byteAt(10));
  for (let isFrame = false; !isFrame; offset++) {
    isFrame = (await byteAt(offset)) === GIF_FRAME;
    offset += isFrame ? 11 + paletteBytes(await byteAt(offset + 9)) : 2;
    for (let length; (length = await byteAt(offset)) > 0;) offset += 1 + length;
  }
}

const GIF: PictureFormat = {
  matches: (head) => hasTag(head, 0, 'GIF87a') || hasTag(head, 0, 'GIF89a'),
  async readHeader(file) {
    await checkGifEnd(file);
    const view = viewOf(await file.read(6, 4));
    const [widthPx, heightPx] = [view.getUint16(0, true), view.getUint16(2, true)];
    return { widthPx, heightPx, isSurelyOpaque: false };
  },
};

const BMP_HEADER_LENGTHS = [40, 52, 56, 64, 108, 124];

const BMP: PictureFormat = {
  // Plenty of text starts with "BM" too.
  matches: (head) =>
    hasTag(head, 0, 'BM') && BMP_HEADER_LENGTHS.includes(head[14]) && hasTag(head, 15, '\0\0\0'),
  async readHeader(file) {
    const view = viewOf(await file.read(0, 30));
    if (view.getUint32(2, true) > file.sizeBytes) throw cutShortPicture();
    return {
      widthPx: view.getInt32(18, true),
      // Negative when the rows run from the top.
      heightPx: Math.abs(view.getInt32(22, true)),
      isSurelyOpaque: view.getUint16(28, true) === 24,
    };
  },
};

export const GALLERY_FORMATS = [HEIF, WEBP, GIF, BMP];

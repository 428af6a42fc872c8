import { type ByteReader, hasTag, viewOf } from './bytes';
import { cutShortPicture, damagedPicture, type PictureFormat } from './pictureFormat';

/** As ITU-T T.81 names them. */
export const MARKER = {
  SOF0: 0xc0,
  SOF2: 0xc2,
  DHT: 0xc4,
  JPG: 0xc8,
  DAC: 0xcc,
  SOF15: 0xcf,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  DQT: 0xdb,
  DRI: 0xdd,
  APP0: 0xe0,
  APP14: 0xee,
  APP15: 0xef,
  COM: 0xfe,
};

const SEGMENT_HEAD_BYTES = 4;

export interface JpegSegment {
  marker: number;
  start: number;
  /** A scan's coded data runs on from here to the next segment. */
  end: number;
}

/** Passes over coded data, in which 0xFF is followed only by a zero or a restart marker. */
async function findMarker(file: ByteReader, from: number): Promise<number> {
  for (let offset = from; ;) {
    const bytes = await file.readAtLeast(offset, 2);
    const last = bytes.length - 1;
    if (last < 1) throw cutShortPicture();
    for (let at = bytes.indexOf(0xff); at >= 0 && at < last; at = bytes.indexOf(0xff, at + 1)) {
      const next = bytes[at + 1];
      if (next !== 0 && next !== 0xff && (next < MARKER.RST0 || next > MARKER.RST7)) {
        return offset + at;
      }
    }
    offset += last;
  }
}

/**
 * The segments up to the first with this marker. What follows EOI, such as a motion photo's film
 * or a gain map, is no part of the picture and is never read.
 */
export async function readJpegSegments(file: ByteReader, until: number): Promise<JpegSegment[]> {
  const segments: JpegSegment[] = [];
  for (let end = 2; ;) {
    const start = await findMarker(file, end);
    const head = await file.read(start, SEGMENT_HEAD_BYTES);
    const marker = head[1];
    if (marker < MARKER.SOF0 || marker === MARKER.SOI) throw damagedPicture();
    end = start + 2 + (marker === MARKER.EOI ? 0 : (head[2] << 8) | head[3]);
    segments.push({ marker, start, end });
    if (marker === until) return segments;
    if (marker === MARKER.EOI) throw damagedPicture();
  }
}

export const readSegmentBody = (file: ByteReader, { start, end }: JpegSegment) =>
  file.read(start + SEGMENT_HEAD_BYTES, Math.max(0, end - start - SEGMENT_HEAD_BYTES));

export const isFrame = ({ marker }: JpegSegment) =>
  marker <= MARKER.SOF15 && ![MARKER.DHT, MARKER.JPG, MARKER.DAC].includes(marker);

export const isMetadata = ({ marker }: JpegSegment) =>
  (marker >= MARKER.APP0 && marker <= MARKER.APP15) || marker === MARKER.COM;

/** Decoders fill a missing end with grey and report nothing, so it is looked for here. */
export async function checkJpegEnd(file: ByteReader): Promise<void> {
  const tail = await file.read(file.sizeBytes - 2, 2);
  if (!hasTag(tail, 0, '\xff\xd9')) await readJpegSegments(file, MARKER.EOI);
}

export const JPEG: PictureFormat = {
  matches: (head) => hasTag(head, 0, '\xff\xd8\xff'),
  async readHeader(file) {
    const frame = (await readJpegSegments(file, MARKER.SOS)).find(isFrame);
    if (!frame) throw damagedPicture();
    const body = viewOf(await readSegmentBody(file, frame));
    return { widthPx: body.getUint16(3), heightPx: body.getUint16(1), isSurelyOpaque: true };
  },
};

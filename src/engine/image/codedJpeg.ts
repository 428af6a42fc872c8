import { BARE_START, ICC_DATA_OFFSET, ICC_PREFIX } from './bareJpeg';
import { type ByteReader, hasTag, joinBytes, viewOf } from './bytes';
import type { CodedPicture } from './codedPicture';
import { isExif, readOrientation, UPRIGHT } from './exif';
import { isFrame, isMetadata, MARKER, readJpegSegments, readSegmentBody } from './jpeg';
import { isPlainlyCoded } from './jpegTables';

const CMYK_COMPONENTS = 4;
const ADOBE_BODY_BYTES = 12;
const ADOBE_HEAD = Uint8Array.of(0xff, MARKER.APP14, 0, 2 + ADOBE_BODY_BYTES);
const START = BARE_START.subarray(0, 2);

/** Takes a JPEG apart without decoding it. Null when it is coded in a way that a PDF reader may not know. */
export async function readCodedJpeg(file: ByteReader): Promise<CodedPicture | null> {
  const segments = await readJpegSegments(file, MARKER.EOI);
  const frameSegment = segments.find(isFrame);
  if (!frameSegment || !(await isPlainlyCoded(file, segments, { areColoursNamed: true })))
    return null;
  const frame = viewOf(await readSegmentBody(file, frameSegment));
  const components = frame.getUint8(5);

  const metadata: Uint8Array[] = [];
  const coded: Uint8Array[] = [];
  for (const [index, segment] of segments.entries()) {
    const end = segment.marker === MARKER.SOS ? segments[index + 1].start : segment.end;
    if (isMetadata(segment)) metadata.push(await readSegmentBody(file, segment));
    else coded.push(await file.read(segment.start, end - segment.start));
  }
  const tagged = (tag: string) => metadata.filter((body) => hasTag(body, 0, tag));
  const exif = metadata.find(isExif);
  const profileParts = tagged(ICC_PREFIX)
    .sort((one, other) => one[ICC_PREFIX.length] - other[ICC_PREFIX.length])
    .map((body) => body.subarray(ICC_DATA_OFFSET));
  // Decoders tell how the colours are coded from which of these two segments are there.
  const adobe = tagged('Adobe').find((body) => body.length >= ADOBE_BODY_BYTES);
  const isJfif = tagged('JFIF\0').length > 0;
  // One says YCbCr and the other RGB, and decoders differ in which they believe.
  if (isJfif && components === 3 && adobe?.[ADOBE_BODY_BYTES - 1] === 0) return null;
  const start = [isJfif ? BARE_START : START];
  if (adobe) start.push(ADOBE_HEAD, adobe.slice(0, ADOBE_BODY_BYTES));

  return {
    coding: 'jpeg',
    data: joinBytes([...start, ...coded]),
    widthPx: frame.getUint16(3),
    heightPx: frame.getUint16(1),
    components,
    bitsPerComponent: 8,
    orientation: (exif && readOrientation(exif)) ?? UPRIGHT,
    profile: profileParts.length > 0 ? joinBytes(profileParts) : undefined,
    isInverted: components === CMYK_COMPONENTS && adobe !== undefined,
  };
}

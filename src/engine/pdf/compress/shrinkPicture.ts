import type { PDFRawStream } from '@cantoo/pdf-lib';

import { fitWithin, type PageSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { readerOf } from '../../image/bytes';
import { readCodedJpeg } from '../../image/codedJpeg';
import type { PicturePorts } from '../../image/readCodedPicture';
import { POINTS_PER_INCH } from '../../paperSizes';
import { filtersOf, setFilters, undoFilter } from '../file/streamFilters';
import { fresh, key, numberAt, removeAt, setAt, valueAt } from '../objects';
import { packStream } from './packStream';
import { describePicture, type Picture } from './picture';
import { estimateQuality, type Goal, type NewJpeg, recodeJpeg } from './recodeJpeg';
import { redrawPicture, type RedrawPorts } from './redrawPicture';

export type CompressPorts = PicturePorts & RedrawPorts;

export interface Setting {
  jpegQuality: number;
  dpi: number;
}

/** Below this there is little to gain, and each picture costs a trip to a decoder. */
export const SMALLEST_PICTURE_BYTES = 4096;
// Reducing by less would only blur.
const LARGEST_SCALE = 0.97;
// Coding a JPEG again at nearly its own quality loses detail and saves next to nothing.
const SMALLEST_QUALITY_STEP = 5;
/** The share of its bytes above which a picture is not worth the loss. Exact pixels are worth most. */
const LARGEST_SHARE = { jpeg: 0.95, jpeg2000: 0.9, lossless: 0.75 };
// A JPEG of even a sparse page takes a fifth of a bit a pixel, so a picture that takes less is not decoded.
const LEAST_JPEG_BYTES_PER_PIXEL = 0.2 / 8;
// Each pixel of such a picture can be seen, and means something, as in a QR code or a heat map.
const COARSE = { dpi: 60, pixels: 500_000 };
// Plain data up to this size is deflated first, to see whether the picture needs any loss.
const LARGEST_TRIAL_BYTES = 1_000_000;
// The new pixels are held three times on their way to the encoder: some 300 MB.
const LARGEST_GOAL_PIXELS = 25_000_000;
// A codec may decode at full size before it reduces, where PDFium reduces as it goes.
const LARGEST_CODEC_PIXELS = 40_000_000;

function goalFor(picture: Picture, drawn: PageSize, { dpi, jpegQuality }: Setting) {
  const { widthPx, heightPx } = picture;
  const drawnDpi = POINTS_PER_INCH * Math.min(widthPx / drawn.widthPt, heightPx / drawn.heightPt);
  // An unknown size fails the test, and the picture keeps its pixels.
  const scale = dpi / drawnDpi < LARGEST_SCALE && drawnDpi < Infinity ? dpi / drawnDpi : 1;
  const size = fitWithin(picture, Math.ceil(Math.max(widthPx, heightPx) * scale - 0.01));
  return { goal: { ...size, quality: jpegQuality }, drawnDpi };
}

async function shrinkJpeg(ports: CompressPorts, picture: Picture, goal: Goal, task: Task) {
  const { stream, widthPx, heightPx, components } = picture;
  const filters = filtersOf(stream);
  const transform = numberAt(filters.pop()?.parameters, 'ColorTransform');
  let bytes = stream.contents;
  for (const filter of filters) bytes = await undoFilter(bytes, filter, task);
  const jpeg = await readCodedJpeg(readerOf(bytes));
  // Where the data and its description disagree, so do readers.
  if (jpeg?.widthPx !== widthPx || jpeg.heightPx !== heightPx || jpeg.components !== components)
    return null;
  if (components > 1 && transform === (components === 3 ? 0 : 1)) return null;

  const isReduced = goal.widthPx < widthPx || goal.heightPx < heightPx;
  if (!isReduced && estimateQuality(jpeg) < goal.quality + SMALLEST_QUALITY_STEP) return null;
  return components < 4 && widthPx * heightPx <= LARGEST_CODEC_PIXELS
    ? recodeJpeg(ports, jpeg, goal, task)
    : redrawPicture(ports, picture, goal, task);
}

/** The colour space, Decode array and masks stay, as the new samples mean what the old ones did. */
function replaceData({ stream, palette, colourSpace }: Picture, jpeg: NewJpeg) {
  const { dict } = stream;
  stream.updateContents(jpeg.data);
  setFilters(stream, [{ name: key('DCTDecode') }]);
  setAt(dict, 'Width', fresh.obj(jpeg.widthPx));
  setAt(dict, 'Height', fresh.obj(jpeg.heightPx));
  setAt(dict, 'BitsPerComponent', fresh.obj(8));
  removeAt(dict, 'DL');
  if (palette) removeAt(dict, 'Decode');
  if (palette || !valueAt(dict, 'ColorSpace')) setAt(dict, 'ColorSpace', colourSpace);
}

/** Codes a picture anew, for the size at which it is drawn, if that is safe and gains enough. */
export async function shrinkPicture(
  ports: CompressPorts,
  stream: PDFRawStream,
  drawn: PageSize,
  setting: Setting,
  task: Task,
): Promise<void> {
  if (filtersOf(stream).length > 1 || stream.contents.length <= LARGEST_TRIAL_BYTES)
    await packStream(stream, task);
  const picture = describePicture(stream);
  if (!picture) return;
  const { coding, widthPx, heightPx } = picture;
  const { goal, drawnDpi } = goalFor(picture, drawn, setting);
  const mayBeCoarse = !(drawnDpi >= COARSE.dpi) && widthPx * heightPx < COARSE.pixels;
  if (coding === 'lossless' && mayBeCoarse) return;

  const allowedBytes = stream.contents.length * LARGEST_SHARE[coding];
  const goalPixels = goal.widthPx * goal.heightPx;
  if (stream.contents.length < SMALLEST_PICTURE_BYTES || goalPixels > LARGEST_GOAL_PIXELS) return;
  if (goalPixels * LEAST_JPEG_BYTES_PER_PIXEL > allowedBytes) return;
  const jpeg = await (coding === 'jpeg' ? shrinkJpeg : redrawPicture)(ports, picture, goal, task);
  if (jpeg && jpeg.data.length <= allowedBytes) replaceData(picture, jpeg);
}

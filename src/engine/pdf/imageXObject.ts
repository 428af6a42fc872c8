import { JpegEmbedder, type PDFContext, type PDFRawStream } from '@cantoo/pdf-lib';

import type { PixelSize } from '@/domain/geometry';

/** A grey or RGB JPEG as a PDF picture, with its bytes untouched. */
export async function jpegXObject(context: PDFContext, bytes: Uint8Array): Promise<PDFRawStream> {
  const { width, height, colorSpace, bitsPerComponent } = await JpegEmbedder.for(bytes);
  return context.stream(bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: colorSpace,
    BitsPerComponent: bitsPerComponent,
    Filter: 'DCTDecode',
  });
}

/** Raw CCITT Group 4 data as a PDF picture, with its bytes untouched. */
export function ccittXObject(
  context: PDFContext,
  bytes: Uint8Array,
  size: PixelSize,
): PDFRawStream {
  return context.stream(bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: size.widthPx,
    Height: size.heightPx,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: size.widthPx },
  });
}

import { type PDFContext, PDFHexString, type PDFObject, type PDFRawStream } from '@cantoo/pdf-lib';

import type { PixelSize } from '@/domain/geometry';
import type { Task } from '@/domain/task';

import { areSameBytes } from '../image/bytes';
import type { CodedPicture } from '../image/codedPicture';
import { bareProfile } from '../image/iccProfile';
import { deflate } from './file/streamFilters';

/** For EXIF's orientations 1 to 8: what turns the unit square so that the picture stands upright. */
const TURNS = [
  '',
  '-1 0 0 1 1 0 cm ',
  '-1 0 0 -1 1 1 cm ',
  '1 0 0 -1 0 1 cm ',
  '0 -1 -1 0 1 1 cm ',
  '0 -1 1 0 0 1 cm ',
  '0 1 1 0 0 0 cm ',
  '0 1 -1 0 1 0 cm ',
];
const FIRST_SIDEWAYS_ORIENTATION = 5;

export const deviceSpaceOf = (components: number) =>
  components === 1 ? 'DeviceGray' : components === 3 ? 'DeviceRGB' : 'DeviceCMYK';

/** The size is the upright one. */
export interface WrittenPicture extends PixelSize {
  /** Operators that fill the unit square with the upright picture. */
  drawing: string;
  resources: { XObject: { Picture: PDFObject } };
}

/** Returns the function that writes a picture's streams. Pictures with one colour profile share it. */
export function createPictureWriter(
  context: PDFContext,
  addStream: (stream: PDFRawStream) => PDFObject,
  task: Task,
) {
  const profiles: { bytes: Uint8Array; ref: PDFObject }[] = [];

  async function writeColourSpace(components: number, profile: Uint8Array | undefined) {
    const bytes = profile && bareProfile(profile, components);
    if (!bytes) return deviceSpaceOf(components);
    let ref = profiles.find((known) => areSameBytes(known.bytes, bytes))?.ref;
    if (!ref) {
      ref = addStream(
        context.stream(await deflate(bytes, task), {
          Filter: 'FlateDecode',
          N: components,
          Alternate: deviceSpaceOf(components),
        }),
      );
      profiles.push({ bytes, ref });
    }
    return ['ICCBased', ref];
  }

  async function writeImage(picture: CodedPicture): Promise<PDFObject> {
    const { widthPx, components, bitsPerComponent, palette, opacity } = picture;
    const space = await writeColourSpace(palette ? 3 : components, picture.profile);
    const rows = {
      Predictor: 15,
      Colors: components,
      BitsPerComponent: bitsPerComponent,
      Columns: widthPx,
    };
    return addStream(
      context.stream(picture.data, {
        Type: 'XObject',
        Subtype: 'Image',
        Width: widthPx,
        Height: picture.heightPx,
        ColorSpace: palette
          ? ['Indexed', space, palette.length / 3 - 1, PDFHexString.fromBytes(palette)]
          : space,
        BitsPerComponent: bitsPerComponent,
        Decode: picture.isInverted ? [1, 0, 1, 0, 1, 0, 1, 0] : undefined,
        SMask: opacity && (await writeImage(opacity)),
        ...(picture.coding === 'jpeg'
          ? { Filter: 'DCTDecode' }
          : {
              Filter: 'FlateDecode',
              DecodeParms: picture.coding === 'pngRows' ? rows : undefined,
            }),
      }),
    );
  }

  return async (picture: CodedPicture): Promise<WrittenPicture> => {
    const { widthPx, heightPx, orientation } = picture;
    return {
      ...(orientation < FIRST_SIDEWAYS_ORIENTATION
        ? { widthPx, heightPx }
        : { widthPx: heightPx, heightPx: widthPx }),
      drawing: `${TURNS[orientation - 1]}/Picture Do`,
      resources: { XObject: { Picture: await writeImage(picture) } },
    };
  };
}

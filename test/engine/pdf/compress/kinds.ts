import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { encodePixels } from '@/engine/graphics/encode';
import { joinPlanes } from '@/engine/image/planes';

import { loadNodeGraphics } from '../../../../dev/standins/node/graphics';
import {
  flateObject,
  jpegObject,
  lzwOf,
  photoJpeg,
  photoRows,
  pictureObject,
  picturePdf,
} from '../../../support/picturePdfs';
import { bytesOf, withSegment } from '../../../support/pictures';
import { swappingProfile } from '../../../support/pngs';
import { type Objects, stream, syntaxIn } from '../../../support/writtenPdfs';

// 252 dpi, at which High reduces a soft mask too.
export const KIND_PX = 700;
const [RGB, GREY] = ['/ColorSpace /DeviceRGB', '/ColorSpace /DeviceGray'];
const INVERTED_INKS = '/ColorSpace /DeviceCMYK /Decode [1 0 1 0 1 0 0.4 0]';
const TURNING_EXIF = 'Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0';

const onYellow = (picture: string, objects?: Objects) =>
  picturePdf(picture, {
    objects,
    content: '1 1 0 rg 0 0 200 200 re f 0 g 200 0 0 200 0 0 cm /P Do',
  });
const flate = (components: number, entries: string, depth = 8) =>
  flateObject(components, entries, depth, KIND_PX);
const coded = (data: Uint8Array, entries: string) =>
  onYellow(pictureObject(data, entries, 8, KIND_PX));
const masked = (key: string, mask: string) =>
  onYellow(jpegObject(`/${key} 11 0 R`, KIND_PX), { 11: mask });

function indexed(base: string, components: number, depth: number) {
  const table = Array.from({ length: components << depth }, (_, at) => {
    const tone = Math.floor(at / components) << (8 - depth);
    return [tone, 255 - tone, 90, 20][at % components];
  });
  return onYellow(
    flate(
      1,
      `/ColorSpace [/Indexed ${base} ${2 ** depth - 1} <${Buffer.from(table).toString('hex')}>]`,
      depth,
    ),
  );
}

/** A JPEG of one component, or of four. */
export async function planarJpeg(components: number) {
  const graphics = await loadNodeGraphics();
  const samples = Buffer.concat(photoRows(components, 8, KIND_PX));
  const planes = Array.from({ length: components }, (_, channel) => {
    const grey = new Uint8Array(samples.filter((_value, at) => at % components === channel));
    return encodePixels(graphics, { widthPx: KIND_PX, heightPx: KIND_PX, grey }, 'jpeg', 95);
  });
  return joinPlanes(planes);
}

type Kinds = Record<string, () => Uint8Array | Promise<Uint8Array>>;

export const SHRINKING_KINDS: Kinds = {
  'a JPEG with a turn and a profile that PDF readers ignore': () => {
    const profiled = withSegment(
      photoJpeg(KIND_PX),
      0xe2,
      bytesOf('ICC_PROFILE\0\x01\x01', swappingProfile()),
    );
    return coded(withSegment(profiled, 0xe1, bytesOf(TURNING_EXIF)), `${RGB} /Filter /DCTDecode`);
  },
  'a deflated JPEG written as text': () =>
    coded(
      bytesOf(`${deflateSync(photoJpeg(KIND_PX)).toString('hex')}>`),
      `${RGB} /Filter [/ASCIIHexDecode /FlateDecode /DCTDecode]`,
    ),
  'an inverted grey JPEG': async () =>
    coded(await planarJpeg(1), `${GREY} /Filter /DCTDecode /Decode [1 0]`),
  "a CMYK JPEG from Adobe's programs": async () =>
    coded(
      withSegment(await planarJpeg(4), 0xee, bytesOf('Adobe\0d\0\0\0\0\0')),
      `${INVERTED_INKS} /Filter /DCTDecode`,
    ),
  'JPEG 2000 that names its own colours': () =>
    coded(readFileSync(new URL('blend.jp2', import.meta.url)), '/Filter /JPXDecode'),
  'plain samples': () => coded(Buffer.concat(photoRows(3, 8, KIND_PX)), RGB),
  'Flate with an inverted channel': () => onYellow(flate(3, `${RGB} /Decode [1 0 0 1 0 1]`)),
  'Flate with a predictor': () => {
    const rows = photoRows(3, 8, KIND_PX).map((row) =>
      bytesOf(
        [1],
        row.map((value, at) => value - (row[at - 3] ?? 0)),
      ),
    );
    return coded(
      deflateSync(bytesOf(...rows)),
      `${RGB} /Filter /FlateDecode /DecodeParms <</Predictor 15 /Colors 3 /Columns ${KIND_PX}>>`,
    );
  },
  LZW: () => coded(lzwOf(Buffer.concat(photoRows(1, 8, KIND_PX))), `${GREY} /Filter /LZWDecode`),
  'sixteen bits': () => onYellow(flate(1, GREY, 16)),
  'lossless CMYK': () => onYellow(flate(4, INVERTED_INKS)),
  'a palette of sixteen colours': () => indexed('/DeviceRGB', 3, 4),
  'a palette of inks': () => indexed('/DeviceCMYK', 4, 8),
  'an ICC profile': () =>
    onYellow(flate(3, '/ColorSpace [/ICCBased 11 0 R]'), {
      11: stream(syntaxIn(swappingProfile()), '/N 3'),
    }),
  'a spot colour': () =>
    onYellow(
      flate(
        1,
        '/ColorSpace [/Separation /Teal /DeviceRGB <</FunctionType 2 /Domain [0 1] /N 1 /C0 [1 1 1] /C1 [0 .5 .5]>>]',
      ),
    ),
  'a soft mask': () => masked('SMask', flate(1, `${GREY} /Decode [1 0]`)),
  'a one-bit mask': () => masked('Mask', flate(1, '/ImageMask true', 1)),
};

export const UNTOUCHED_KINDS: Kinds = {
  'one bit': () => onYellow(flate(1, GREY, 1)),
  'a stencil': () => onYellow(flate(1, '/ImageMask true', 1)),
  'a colour key': () => onYellow(flate(3, `${RGB} /Mask [0 100 0 255 0 255]`)),
  'a JPEG that is cut short': () =>
    coded(photoJpeg(KIND_PX).subarray(0, 50_000), `${RGB} /Filter /DCTDecode`),
  'a JPEG of another size than is stated': () =>
    coded(photoJpeg(KIND_PX + 50), `${RGB} /Filter /DCTDecode`),
  'a depth that no reader knows': () =>
    onYellow(flate(1, GREY).replace('Component 8', 'Component 7')),
  'pixels so large that each can be seen': () => onYellow(flateObject(3, RGB, 8, 100)),
};

import type { PixelSize } from '@/domain/geometry';

/** A picture's data in a coding that a PDF takes as it is. The size is as stored. */
export interface CodedPicture extends PixelSize {
  /** A JPEG file without metadata, a PNG's filtered and deflated rows, or deflated samples. */
  coding: 'jpeg' | 'pngRows' | 'deflated';
  data: Uint8Array;
  components: number;
  bitsPerComponent: number;
  /** As EXIF numbers them. */
  orientation: number;
  /** Three bytes for each colour that a sample may name. */
  palette?: Uint8Array;
  profile?: Uint8Array;
  /** Adobe's programs store CMYK with 0 as full ink. */
  isInverted?: boolean;
  /** Grey, with white where the picture is opaque. */
  opacity?: CodedPicture;
}

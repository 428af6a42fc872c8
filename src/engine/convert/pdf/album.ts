import { fromBase64 } from '@exodus/bytes/base64.js';

import { crc32 } from '@/utils/crc32';

import { areSameBytes } from '../../image/bytes';
import type { Picture } from '../docxContent';
import type { Figure } from './items';

// Enough to tell two pictures of one length apart, short of comparing them.
const KEY_LENGTH = 256;

/** Keeps a document's pictures. One that many pages show, such as a logo, is kept once. */
export function createAlbum() {
  const images = new Map<Figure, Picture>();
  const byKey = new Map<string, Picture>();

  function keep(figure: Figure, address: string) {
    const bytes = fromBase64(address.slice(address.indexOf(',') + 1));
    const key = `${bytes.length} ${crc32(bytes.subarray(-KEY_LENGTH))}`;
    let image = byKey.get(key);
    if (!image || !areSameBytes(image.bytes, bytes)) {
      const type = address.startsWith('data:image/png') ? 'png' : 'jpg';
      byKey.set(key, (image = { type, bytes }));
    }
    images.set(figure, image);
    delete figure.image;
  }

  return { images, keep };
}

import { fromBase64 } from '@exodus/bytes/base64.js';

import { crc32 } from '@/utils/crc32';

import { areSameBytes } from '../../image/bytes';
import { createMediaStore } from '../writeDocx';
import type { Figure } from './items';
import type { StoredImage } from './write/pictures';

// Enough to tell two pictures of one length apart, short of comparing them.
const KEY_LENGTH = 256;

/** Keeps a document's pictures. One that many pages show, such as a logo, is kept once. */
export function createAlbum() {
  const media = createMediaStore();
  const images = new Map<Figure, StoredImage>();
  const byKey = new Map<string, StoredImage>();

  function keep(figure: Figure, address: string) {
    const bytes = fromBase64(address.slice(address.indexOf(',') + 1));
    const key = `${bytes.length} ${crc32(bytes.subarray(-KEY_LENGTH))}`;
    let image = byKey.get(key);
    if (!image || !areSameBytes(media.redeem(image.data), bytes)) {
      const type = address.startsWith('data:image/png') ? 'png' : 'jpg';
      byKey.set(key, (image = { type, data: media.ticketFor(bytes) }));
    }
    images.set(figure, image);
    delete figure.image;
  }

  return { media, images, keep };
}

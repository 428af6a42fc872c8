import { SAMPLE_PHOTOS, samplePhotoUrl } from '../samples/catalog';
import { find, fromTemplate } from './templates';

export function offerPhotos(panel: HTMLElement) {
  for (const photo of SAMPLE_PHOTOS) {
    const tile = fromTemplate('photo');
    const link = find<HTMLAnchorElement>(tile, 'a');
    link.href = samplePhotoUrl(photo);
    link.download = `${photo}.jpg`;
    link.ariaLabel = `Download ${link.download}`;
    find<HTMLImageElement>(tile, 'img').src = link.href;
    find(tile, 'span').textContent = photo;
    find(panel, '.photos').append(tile);
  }
}

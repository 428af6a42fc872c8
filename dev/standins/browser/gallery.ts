import { gallery } from '@/device/gallery';
import type { Gallery } from '@/domain/ports/photos';

function labelAsPictures({ target }: Event) {
  if (!(target instanceof HTMLInputElement) || !target.files) return;
  const labelled = new DataTransfer();
  for (const file of target.files) {
    labelled.items.add(new File([file], file.name, { type: 'image/jpeg' }));
  }
  target.files = labelled.files;
}

/**
 * The phone's adapter. Android hands over each file whatever it holds, but in a browser the
 * picker drops the whole choice when one name does not look like a picture's.
 */
export const browserGallery: Gallery = {
  ...gallery,
  pick(options) {
    addEventListener('change', labelAsPictures, { capture: true, once: true });
    return gallery.pick(options);
  },
};

import { fitWithin } from '@/domain/geometry';
import type { Files } from '@/domain/ports/files';
import type { PhotoCodec } from '@/domain/ports/photos';

/**
 * The browser's own codecs, which work off the main thread as the phone's do. The phone's adapter
 * does not serve here: on the web, expo-image ignores the size that it is asked for.
 */
export function createBrowserPhotoCodec(files: Files): PhotoCodec {
  return {
    async recode(source, target, { maxSidePx, format, quality }) {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(await files.read(source))]));
      const size = fitWithin({ widthPx: bitmap.width, heightPx: bitmap.height }, maxSidePx);
      const canvas = new OffscreenCanvas(size.widthPx, size.heightPx);
      try {
        // This hint keeps the canvas off the GPU, from which it would only be read back.
        const context = canvas.getContext('2d', { willReadFrequently: true });
        if (!context) throw new Error('The browser gave no canvas');
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, size.widthPx, size.heightPx);
      } finally {
        bitmap.close();
      }
      const encoded = await canvas.convertToBlob({ type: `image/${format}`, quality });
      await files.write(target, new Uint8Array(await encoded.arrayBuffer()));
      return size;
    },
  };
}

import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitWithin } from '@/domain/geometry';
import type { Files } from '@/domain/ports/files';
import type { PhotoCodec } from '@/domain/ports/photos';

import { requireWholePicture } from './savedPicture';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/**
 * expo-image turns and reduces a picture while decoding it, which the manipulator alone would do
 * at full size. The manipulator then encodes it, with no metadata. Neither uses the JS thread.
 */
export function createPhotoCodec(files: Files): PhotoCodec {
  return {
    async recode(source, target, { maxSidePx, format, quality }) {
      const held: { release(): void }[] = [];
      function hold<Native extends { release(): void }>(native: Native): Native {
        held.push(native);
        return native;
      }

      try {
        const uri = files.uriOf(source);
        const bounds = { maxWidth: maxSidePx, maxHeight: maxSidePx };
        const loaded = hold(await Image.loadAsync({ uri }, bounds));
        // A GIF or other animation is no bitmap, so the manipulator reads its first frame itself.
        const context = hold(ImageManipulator.manipulate(loaded.isAnimated ? uri : loaded));
        let image = hold(await context.renderAsync());
        if (Math.max(image.width, image.height) > maxSidePx) {
          const size = fitWithin({ widthPx: image.width, heightPx: image.height }, maxSidePx);
          context.resize({ width: size.widthPx, height: size.heightPx });
          image = hold(await context.renderAsync());
        }
        const saved = await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
        await files.takeIn(saved.uri, target);
        await requireWholePicture(files, target, format);
        return { widthPx: saved.width, heightPx: saved.height };
      } finally {
        held.forEach((native) => native.release());
        // `loadAsync` has no cache policy, and always leaves a copy of the picture on the disk.
        await Image.clearDiskCache();
      }
    },
  };
}

import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { AppError } from '@/domain/errors';
import type { Gallery } from '@/domain/ports/photos';

import { filePicker } from './filePicker';

const UNREADABLE =
  'One of the photos could not be read, so none was added. If one is only in the cloud, download it first.';

const toFiles = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    name: fileName ?? `Photo ${index + 1}`,
  }));

let isAwaited = false;

/** The system's photo picker, which needs no permission. */
export const gallery: Gallery = {
  async pick({ multiple }) {
    // A pick whose activity Android destroyed never ends, and the module then cancels every other.
    if (isAwaited) return filePicker.pick({ multiple, mimeTypes: ['image/*'] });
    isAwaited = true;
    try {
      return toFiles(
        await launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: multiple,
          orderedSelection: true,
          // A plain copy. Any lower quality decodes each photo at full size.
          quality: 1,
        }),
      );
    } catch (error) {
      // Android's picker drops the whole choice when it cannot copy one photo.
      throw new AppError('cannotOpen', UNREADABLE, error);
    } finally {
      isAwaited = false;
    }
  },

  async takeInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toFiles(result) : [];
  },
};

import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { Gallery } from '@/domain/ports/photos';

const toFiles = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    name: fileName ?? `Photo ${index + 1}`,
  }));

/** The system's photo picker, which needs no permission. */
export const gallery: Gallery = {
  pick: ({ multiple }) =>
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      // A plain copy. Any lower quality decodes each photo at full size.
      quality: 1,
    }).then(toFiles),

  async takeInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toFiles(result) : [];
  },
};

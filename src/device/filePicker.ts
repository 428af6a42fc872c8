import { getDocumentAsync } from 'expo-document-picker';

import { AppError } from '@/domain/errors';
import type { FilePicker } from '@/domain/ports/system';

const NOT_HANDED_OVER =
  'Android did not hand the files over, so none was added. If one is only in the cloud, download it first.';

/** The system's file picker, which needs no permission. */
export const filePicker: FilePicker = {
  async pick({ multiple, mimeTypes }) {
    try {
      const { assets } = await getDocumentAsync({
        multiple,
        type: mimeTypes,
        // The picker would copy on the screen's thread, and drop the whole choice for one bad file.
        copyToCacheDirectory: false,
        base64: false,
      });
      return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
    } catch (error) {
      throw new AppError('cannotOpen', NOT_HANDED_OVER, error);
    }
  },
};

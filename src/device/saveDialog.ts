import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { File, FileMode } from 'expo-file-system';

import type { Files } from '@/domain/ports/files';
import type { SaveDialog } from '@/domain/ports/system';

import { createCheckedSaveDialog } from './checkedSaveDialog';

export const createSaveDialog = (files: Files): SaveDialog =>
  createCheckedSaveDialog(files, {
    async save(sourceUri, fileName, mimeType) {
      try {
        return (await saveDocuments({ sourceUris: [sourceUri], fileName, mimeType }))[0];
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },
    sizeOf: (uri) => new File(uri).size,
    empty: (uri) => new File(uri).open(FileMode.Truncate).close(),
    // Not through that handle: it drops its descriptor, which Java's next collection then closes.
    write: (uri, bytes, options) => new File(uri).write(bytes, options),
  });

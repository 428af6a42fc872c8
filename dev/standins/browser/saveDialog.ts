import type { Files } from '@/domain/ports/files';
import type { SaveDialog } from '@/domain/ports/system';

/** Saving is a download. It gets bytes of its own, as the app removes its file straight after. */
export const createDownloadSaveDialog = (files: Files): SaveDialog => ({
  async saveCopy(path, fileName, type) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(await files.read(path))], { type }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
});

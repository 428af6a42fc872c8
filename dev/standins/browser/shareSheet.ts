import type { Files } from '@/domain/ports/files';
import type { ShareSheet } from '@/domain/ports/system';

/** Sharing is a download, under the name that the receiver on a phone would see. */
export function createDownloadShareSheet(files: Files): ShareSheet {
  return {
    async share(path) {
      const link = document.createElement('a');
      link.href = files.uriOf(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}

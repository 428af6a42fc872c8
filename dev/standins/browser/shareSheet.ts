import type { Files } from '@/domain/ports/files';
import type { ShareSheet, TextShare } from '@/domain/ports/system';

function download(address: string, fileName: string) {
  const link = document.createElement('a');
  link.href = address;
  link.download = fileName;
  link.click();
}

/** Sharing is a download, under the name that the receiver on a phone would see. */
export const createDownloadShareSheet = (files: Files): ShareSheet => ({
  share: async (path) => download(files.uriOf(path), path.slice(path.lastIndexOf('/') + 1)),
});

export const downloadTextShare: TextShare = {
  share: async (text) => download(URL.createObjectURL(new Blob([text])), 'Shared text.txt'),
};

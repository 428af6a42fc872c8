import { shareAsync } from 'expo-sharing';

import type { Files } from '@/domain/ports/files';
import type { ShareSheet } from '@/domain/ports/system';

/** The receiver is granted reading of that one file. Backing out of the sheet resolves too. */
export const createShareSheet = (files: Files): ShareSheet => ({
  share: (path, mimeType) => shareAsync(files.uriOf(path), { mimeType }),
});

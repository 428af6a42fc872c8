import type { RecycledTotals } from '@/db/recycler';
import { countOf, formatSize } from '@/utils/wording';

/** Such as "5 files (3.2 MB) and 1 folder". */
export const describeTotals = ({ documentCount, folderCount, sizeBytes }: RecycledTotals) =>
  [
    documentCount > 0 && `${countOf(documentCount, 'file')} (${formatSize(sizeBytes)})`,
    folderCount > 0 && countOf(folderCount, 'folder'),
  ]
    .filter(Boolean)
    .join(' and ');

export const NO_WAY_BACK = 'This cannot be undone.';

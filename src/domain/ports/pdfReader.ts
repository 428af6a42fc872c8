import type { OpenPdf } from '../engine';
import type { StoredPath } from './files';

export interface PdfReader {
  /** Rejects a locked or damaged file with `cannotOpen`. */
  open(path: StoredPath): Promise<OpenPdf>;
}

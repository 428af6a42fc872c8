import type { Document } from '@/domain/document';
import type { OpenPdf } from '@/domain/engine';
import { AppError } from '@/domain/errors';
import type { StoredPath } from '@/domain/ports/files';
import { missingFileError } from '@/domain/ports/pdfReader';

import type { Core } from './core';

export type Viewed = { kind: 'pdf'; pdf: OpenPdf } | { kind: 'image'; path: StoredPath };

export function createViewing({ files, engine }: Pick<Core, 'files' | 'engine'>) {
  return {
    /** The caller closes a PDF when it has done with it. */
    async open({ type, path }: Pick<Document, 'type' | 'path'>): Promise<Viewed> {
      if ((await files.sizeOf(path)) === null) throw missingFileError();
      if (type === 'pdf') return { kind: 'pdf', pdf: await engine.openPdf(path) };
      if (type === 'jpeg' || type === 'png') return { kind: 'image', path };
      throw new AppError('cannotOpen', 'Deckle has no viewer for this kind of file.');
    },
  };
}

import type { Document } from '@/domain/document';
import type { OpenPdf } from '@/domain/openPdf';
import { AppError } from '@/domain/errors';
import { missingFileError } from '@/domain/ports/pdfReader';

import type { Core } from './core';

export type Viewed = { kind: 'pdf'; pdf: OpenPdf } | { kind: 'image' | 'text' };

export function createViewing({ files, engine }: Pick<Core, 'files' | 'engine'>) {
  return {
    /** The caller closes a PDF when it has done with it. */
    async open(document: Pick<Document, 'type' | 'path' | 'warning'>): Promise<Viewed> {
      const { type, path, warning } = document;
      if ((await files.sizeOf(path)) === null) throw missingFileError();
      if (warning) throw new AppError('cannotOpen', warning);
      if (type === 'pdf') return { kind: 'pdf', pdf: await engine.openPdf(path) };
      return { kind: type === 'txt' ? 'text' : 'image' };
    },
  };
}

import { AppError } from '@/domain/errors';

import { openDocument, type HostDocument } from './document';
import type { PagePixels } from './draw';
import type { ByteSource } from './file';
import type { HostCall, HostMessage, Method, ParamsOf, ResultOf } from './messages';
import type { Pdfium } from './pdfium';

interface Surroundings {
  pdfium: Pdfium;
  openSource(uri: string, sizeBytes: number): Promise<ByteSource>;
  toDataUri(pixels: PagePixels): Promise<string>;
}

type Handlers = { [M in Method]: (params: ParamsOf<M>) => ResultOf<M> | Promise<ResultOf<M>> };

/** Returns the function that answers each of the app's calls. */
export function createAnswerer({ pdfium, openSource, toDataUri }: Surroundings) {
  const documents = new Map<number, HostDocument>();

  const handlers: Handlers = {
    async open({ documentId, uri, sizeBytes }) {
      const document = openDocument(pdfium, await openSource(uri, sizeBytes));
      documents.set(documentId, document);
      return document.pages;
    },
    render({ documentId, request }) {
      const document = documents.get(documentId);
      if (!document) throw new Error(`Document ${documentId} is not open`);
      return toDataUri(document.draw(request));
    },
    close({ documentId }) {
      documents.get(documentId)?.close();
      documents.delete(documentId);
      return null;
    },
  };

  return async <M extends Method>({ id, method, params }: HostCall<M>): Promise<HostMessage> => {
    try {
      return { kind: 'result', id, result: await handlers[method](params) };
    } catch (error) {
      // Anything but our own refusals may be a trap in PDFium, whose memory is then unsound.
      return error instanceof AppError
        ? { kind: 'refusal', id, code: error.code, reason: error.reason }
        : { kind: 'crash', detail: String(error) };
    }
  };
}

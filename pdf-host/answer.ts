import { AppError } from '@/domain/errors';

import { finishImage, finishPictures } from './content/images';
import { openDocument, type HostDocument } from './document';
import type { PagePixels } from './draw';
import type { ByteSource } from './file';
import type { FaceShelf } from './fonts/shelf';
import type { HostCall, HostMessage, Method, ParamsOf, ResultOf } from './messages';
import type { Pdfium } from './pdfium';
import { toStretches } from './stretches';

interface Surroundings {
  pdfium: Pdfium;
  faces: FaceShelf;
  openSource(uri: string, sizeBytes: number): Promise<ByteSource>;
  toDataUri(pixels: PagePixels): Promise<string>;
}

type Handlers = { [M in Method]: (params: ParamsOf<M>) => ResultOf<M> | Promise<ResultOf<M>> };

/** Returns the function that answers each of the app's calls. */
export function createAnswerer({ pdfium, faces, openSource, toDataUri }: Surroundings) {
  const documents = new Map<number, HostDocument>();

  function documentOf(documentId: number) {
    const document = documents.get(documentId);
    if (!document) throw new Error(`Document ${documentId} is not open`);
    return document;
  }

  /** Work during which PDFium asked for a face that was not yet loaded is done again. */
  async function withFaces<Result>(documentId: number, work: (document: HostDocument) => Result) {
    const document = documentOf(documentId);
    let result = work(document);
    while (await faces.loadWanted()) {
      documents.forEach(({ close }) => close());
      result = work(document);
    }
    return result;
  }

  const handlers: Handlers = {
    async open({ documentId, uri, sizeBytes }) {
      const document = openDocument(pdfium, await openSource(uri, sizeBytes));
      documents.set(documentId, document);
      return { stretches: toStretches(document.pages), isSigned: document.isSigned };
    },
    measure: ({ documentId }) => toStretches(documentOf(documentId).measurePages()),
    render: async ({ documentId, request }) =>
      toDataUri(await withFaces(documentId, ({ draw }) => draw(request))),
    text: ({ documentId, pageIndex }) =>
      withFaces(documentId, ({ readText }) => readText(pageIndex)),
    plainTexts: ({ documentId, firstPageIndex }) =>
      withFaces(documentId, ({ readPlainTexts }) => readPlainTexts(firstPageIndex)),
    link: ({ documentId, query }) => documentOf(documentId).findLink(query),
    pictureBoxes: ({ documentId, pageIndex }) => documentOf(documentId).readPictureBoxes(pageIndex),
    content: ({ documentId, pageIndex }) =>
      withFaces(documentId, ({ readContent }) => readContent(pageIndex)),
    part({ documentId, pageIndex, part }) {
      const image = documentOf(documentId).drawPart(pageIndex, part);
      return image === null ? null : finishImage(image, toDataUri);
    },
    remains: ({ documentId, pageIndex, words }) =>
      finishPictures(documentOf(documentId).drawRemains(pageIndex, words), toDataUri),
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

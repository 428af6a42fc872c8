import type { Files } from '@/domain/ports/files';
import {
  closedPdfError,
  missingFileError,
  PAGES_MEASURED_ON_OPENING,
  type PdfReader,
} from '@/domain/ports/pdfReader';
import { createTurns } from '@/utils/turns';

import type { Method, ParamsOf } from '../../pdf-host/messages';
import { confirmPages, toPages } from '../../pdf-host/stretches';
import { startPdfHost, type OpenChannel, type PdfHost } from './pdfHost';

/** A reader whose work is done by a host, which it starts on first use and replaces when dead. */
export function createHostedPdfReader(
  files: Pick<Files, 'sizeOf' | 'uriOf'>,
  openChannel: OpenChannel,
): PdfReader {
  let host: PdfHost | undefined;
  let lastDocumentId = 0;

  // Calls wait here and not in the host, so a host that dies takes only one of them with it.
  const inTurn = createTurns().take;

  return {
    async open(path) {
      const documentId = ++lastDocumentId;
      let holder: PdfHost;
      let isClosed = false;

      async function openInLiveHost() {
        const sizeBytes = await files.sizeOf(path);
        if (sizeBytes === null) throw missingFileError();
        const uri = files.uriOf(path);
        if (!host?.isAlive()) host = startPdfHost(openChannel);
        const facts = await host.call('open', { documentId, uri, sizeBytes });
        holder = host;
        return facts;
      }

      const ask = <M extends Method>(method: M, params: ParamsOf<M>) =>
        inTurn(async () => {
          if (isClosed) throw closedPdfError();
          if (!holder.isAlive()) await openInLiveHost();
          return holder.call(method, params);
        });

      const { stretches, isSigned } = await inTurn(openInLiveHost);
      const pages = toPages(stretches);
      return {
        pages,
        isSigned,
        measurePages: async () =>
          pages.length > PAGES_MEASURED_ON_OPENING
            ? confirmPages(pages, toPages(await ask('measure', { documentId })))
            : pages,
        renderPage: (request) => ask('render', { documentId, request }),
        readText: (pageIndex) => ask('text', { documentId, pageIndex }),
        readPlainTexts: (firstPageIndex) => ask('plainTexts', { documentId, firstPageIndex }),
        findLink: (query) => ask('link', { documentId, query }),
        readPictureBoxes: (pageIndex) => ask('pictureBoxes', { documentId, pageIndex }),
        readContent: (pageIndex) => ask('content', { documentId, pageIndex }),
        drawPart: (pageIndex, part) => ask('part', { documentId, pageIndex, part }),
        drawRemains: (pageIndex, words) => ask('remains', { documentId, pageIndex, words }),
        async close() {
          if (isClosed) return;
          isClosed = true;
          // This fails only when the host is dead, and then it holds nothing.
          await inTurn(() => holder.call('close', { documentId })).catch(() => {});
        },
      };
    },
  };
}

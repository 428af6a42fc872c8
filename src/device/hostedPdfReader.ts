import type { Files } from '@/domain/ports/files';
import { closedPdfError, missingFileError, type PdfReader } from '@/domain/ports/pdfReader';

import { startPdfHost, type OpenChannel, type PdfHost } from './pdfHost';

/** A reader whose work is done by a host, which it starts on first use and replaces when dead. */
export function createHostedPdfReader(
  files: Pick<Files, 'sizeOf' | 'uriOf'>,
  openChannel: OpenChannel,
): PdfReader {
  let host: PdfHost | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();
  let lastDocumentId = 0;

  // Calls wait here and not in the host, so a host that dies takes only one of them with it.
  function inTurn<Result>(work: () => Promise<Result>) {
    const result = lastTurn.then(work);
    const forget = () => {};
    lastTurn = result.then(forget, forget);
    return result;
  }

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
        const pages = await host.call('open', { documentId, uri, sizeBytes });
        holder = host;
        return pages;
      }

      return {
        pages: await inTurn(openInLiveHost),
        renderPage: (request) =>
          inTurn(async () => {
            if (isClosed) throw closedPdfError();
            if (!holder.isAlive()) await openInLiveHost();
            return holder.call('render', { documentId, request });
          }),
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

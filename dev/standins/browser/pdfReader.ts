import { createHostedPdfReader } from '@/device/hostedPdfReader';
import type { Files } from '@/domain/ports/files';
import type { PdfReader } from '@/domain/ports/pdfReader';

import { startWorker } from '../../../pdf-host/startWorker';

/** The phone's client and the phone's worker, without the WebView between them. */
export function createWorkerPdfReader(files: Files): PdfReader {
  const baseUrl = `${location.origin}/generated/pdf-host/`;
  return createHostedPdfReader(files, ({ onMessage }) => startWorker(baseUrl, onMessage));
}

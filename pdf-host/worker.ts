// PDFium runs in a worker: only a worker may block on a read, and one that is stuck in a
// document can be ended.
import { fileOfFace } from '@/domain/ports/fonts';

import { createAnswerer } from './answer';
import { JPEG_QUALITY, type PagePixels } from './draw';
import { sourceOfBytes } from './file';
import { createFaceShelf } from './fonts/shelf';
import { openLocalFile } from './localFile';
import { encodeMessage, type FileWanted, type HostMessage } from './messages';
import { startPdfium } from './pdfium';

declare const FileReaderSync: new () => { readAsDataURL(blob: Blob): string };

const send = (message: HostMessage) => self.postMessage(encodeMessage(message));
const reportCrash = (error: unknown) => send({ kind: 'crash', detail: String(error) });

async function toDataUri({ widthPx, heightPx, rgba }: PagePixels) {
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  // The option keeps the canvas off the graphics chip, from which it would have to be read back.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas gave no context');
  context.putImageData(new ImageData(rgba, widthPx, heightPx), 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  // Frees the pixels now, not when the collector comes by.
  canvas.width = 0;
  return new FileReaderSync().readAsDataURL(jpeg);
}

async function loadThroughPage(uri: string) {
  const { port1, port2: replyPort } = new MessageChannel();
  self.postMessage({ uri, replyPort } satisfies FileWanted, { transfer: [replyPort] });
  const { data } = await new Promise<MessageEvent<ArrayBuffer | null>>((resolve) => {
    port1.onmessage = resolve;
  });
  port1.close();
  if (!data) throw new Error('The page could not read the file');
  return new Uint8Array(data);
}

/** Android promises file access only to the page, so the page steps in where a worker has none. */
async function openSource(uri: string, sizeBytes: number) {
  const source = openLocalFile(uri, sizeBytes);
  try {
    source.readInto(new Uint8Array(Math.min(1, sizeBytes)), 0);
    return source;
  } catch {
    return sourceOfBytes(await loadThroughPage(uri));
  }
}

async function start(wasmBinary: ArrayBuffer) {
  const faces = createFaceShelf((face) => loadThroughPage(fileOfFace(face)));
  const pdfium = await startPdfium(wasmBinary, faces.bytesOf);
  const answer = createAnswerer({ pdfium, faces, openSource, toDataUri });
  self.onmessage = ({ data }: MessageEvent<string>) => answer(JSON.parse(data)).then(send);
  send({ kind: 'ready' });
}

// The first message is PDFium itself, and all that follow are the app's calls.
self.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => start(data).catch(reportCrash);

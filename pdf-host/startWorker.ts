import { loadLocalFile } from './localFile';
import { encodeMessage, type FileWanted } from './messages';

async function handOver({ uri, replyPort }: FileWanted, baseUrl: string) {
  const bytes = await loadLocalFile(new URL(uri, baseUrl).href).catch(() => null);
  replyPort.postMessage(bytes, bytes ? [bytes] : []);
}

/** Starts the host from the files beside `baseUrl`. Send nothing before it says that it is ready. */
export function startWorker(baseUrl: string, onMessage: (message: string) => void) {
  const reportCrash = (detail: string) => onMessage(encodeMessage({ kind: 'crash', detail }));
  let worker: Worker | undefined;
  let isStopped = false;

  async function start() {
    const [script, wasmBinary] = await Promise.all([
      loadLocalFile(new URL('worker.js', baseUrl).href),
      loadLocalFile(new URL('pdfium.wasm', baseUrl).href),
    ]);
    if (isStopped) return;
    // A worker made from a blob is bound by the page's Content-Security-Policy; one made from a
    // file would have no policy.
    const scriptUrl = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    worker = new Worker(scriptUrl);
    worker.onmessage = ({ data }: MessageEvent<string | FileWanted>) =>
      typeof data === 'string' ? onMessage(data) : handOver(data, baseUrl);
    worker.onerror = ({ message }) => reportCrash(message);
    worker.postMessage(wasmBinary, [wasmBinary]);
  }

  start().catch((error) => reportCrash(String(error)));

  return {
    send: (message: string) => worker?.postMessage(message),
    stop() {
      isStopped = true;
      worker?.terminate();
    },
  };
}

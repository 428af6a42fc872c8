import { encodeMessage } from './messages';

// `fetch` refuses `file:` addresses.
function load(url: URL) {
  return new Promise<ArrayBuffer>((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('GET', url.href);
    xhr.responseType = 'arraybuffer';
    xhr.onload = () => resolve(xhr.response);
    xhr.onerror = () => reject(new Error(`Could not load ${url.href}`));
    xhr.send();
  });
}

/** Starts the host from the files beside `baseUrl`. Send nothing before it says that it is ready. */
export function startWorker(baseUrl: string, onMessage: (message: string) => void) {
  const reportCrash = (detail: string) => onMessage(encodeMessage({ kind: 'crash', detail }));
  let worker: Worker | undefined;
  let isStopped = false;

  async function start() {
    const [script, wasmBinary] = await Promise.all([
      load(new URL('worker.js', baseUrl)),
      load(new URL('pdfium.wasm', baseUrl)),
    ]);
    if (isStopped) return;
    // A worker made from a blob is bound by the page's Content-Security-Policy; one made from a
    // file would have no policy.
    const scriptUrl = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    worker = new Worker(scriptUrl);
    worker.onmessage = ({ data }: MessageEvent<string>) => onMessage(data);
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

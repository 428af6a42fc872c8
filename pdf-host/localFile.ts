// All that the host reads, it reads here. `fetch` would refuse `file:` addresses.
import { AppError } from '@/domain/errors';

import type { ByteSource } from './file';

// Up to here one request for the whole file is quicker than many for its parts.
const WHOLE_FILE_BYTES = 16_000_000;
// The parser reads half a kilobyte at a time, mostly near its last read.
const BLOCK_BYTES = 64 * 1024;
const KEPT_BLOCKS = 64;
// A large stream is copied in by pieces, so that it is never in memory twice.
const PIECE_BYTES = 4_000_000;

function requireLocal(uri: string) {
  const { protocol, host, origin } = new URL(uri);
  const isOwnOrigin = origin !== 'null' && origin === self.location.origin;
  const isLocal = protocol === 'file:' ? host === '' : isOwnOrigin;
  if (!isLocal) throw new AppError('cannotOpen', 'It is not stored on this phone.');
}

function prepareRequest(uri: string, isAsync: boolean) {
  const xhr = new XMLHttpRequest();
  xhr.open('GET', uri, isAsync);
  xhr.responseType = 'arraybuffer';
  return xhr;
}

export function loadLocalFile(uri: string) {
  requireLocal(uri);
  return new Promise<ArrayBuffer>((resolve, reject) => {
    const xhr = prepareRequest(uri, true);
    xhr.onload = () => resolve(xhr.response);
    xhr.onerror = () => reject(new Error(`Could not load ${uri}`));
    xhr.send();
  });
}

function request(uri: string, range?: { start: number; end: number }): ArrayBuffer {
  const xhr = prepareRequest(uri, false);
  if (range) xhr.setRequestHeader('Range', `bytes=${range.start}-${range.end - 1}`);
  xhr.send();
  return xhr.response;
}

/** Its reads block, as only a worker's may. */
export function openLocalFile(uri: string, sizeBytes: number): ByteSource {
  requireLocal(uri);
  const blocks = new Map<number, Uint8Array>();
  let whole: Uint8Array | undefined;

  function read(start: number, end: number) {
    if (whole) return whole.subarray(start, end);
    const range = sizeBytes > WHOLE_FILE_BYTES ? { start, end } : undefined;
    const bytes = new Uint8Array(request(uri, range));
    // A WebView is free to ignore the range, and answer with everything.
    if (bytes.length === sizeBytes) return (whole = bytes).subarray(start, end);
    if (range && bytes.length === end - start) return bytes;
    throw new Error(`Read ${bytes.length} bytes of a file of ${sizeBytes}`);
  }

  function blockAt(start: number) {
    const block = blocks.get(start) ?? read(start, Math.min(start + BLOCK_BYTES, sizeBytes));
    blocks.delete(start);
    if (blocks.size >= KEPT_BLOCKS) blocks.delete([...blocks.keys()][0]);
    blocks.set(start, block);
    return block;
  }

  /** At least one byte from `start`, and at most `length`. */
  function readSome(start: number, length: number) {
    if (whole || length >= BLOCK_BYTES) return read(start, start + Math.min(length, PIECE_BYTES));
    const skipped = start % BLOCK_BYTES;
    return blockAt(start - skipped).subarray(skipped, skipped + length);
  }

  return {
    sizeBytes,
    readInto(target, offset) {
      if (offset + target.length > sizeBytes) throw new RangeError('Read past the end of the file');
      for (let done = 0; done < target.length;) {
        const bytes = readSome(offset + done, target.length - done);
        target.set(bytes, done);
        done += bytes.length;
      }
    },
  };
}

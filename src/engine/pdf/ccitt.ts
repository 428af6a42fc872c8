import type { Task } from '@/domain/task';
import { forEachRow, type Bilevel } from '@/engine/graphics/bilevel';

import { BLACK_RUNS, toCode, WHITE_RUNS } from './ccittCodes';

const PASS = toCode('0001');
const HORIZONTAL = toCode('001');
/** For an edge that lies from three pixels left to three pixels right of the one above it. */
const VERTICAL = ['0000010', '000010', '010', '1', '011', '000011', '0000011'].map(toCode);
const END_OF_LINE = toCode('000000000001');
const LONGEST_MAKE_UP = 2560;

function createBitWriter() {
  let bytes = new Uint8Array(1 << 16);
  let length = 0;
  let pending = 0;
  let pendingCount = 0;

  function put(code: number) {
    const count = code & 15;
    pending = (pending << count) | (code >> 4);
    pendingCount += count;
    while (pendingCount >= 8) {
      pendingCount -= 8;
      bytes[length++] = pending >> pendingCount;
    }
  }

  return {
    put,
    reserve(byteCount: number) {
      if (length + byteCount <= bytes.length) return;
      const larger = new Uint8Array(2 * (length + byteCount));
      larger.set(bytes);
      bytes = larger;
    },
    finish() {
      put((8 - pendingCount) % 8);
      return bytes.slice(0, length);
    },
  };
}

type Put = (code: number) => void;

function putRun(put: Put, table: Int32Array, lengthPx: number) {
  let left = lengthPx;
  while (left >= 64) {
    const sixtyFours = Math.min(left, LONGEST_MAKE_UP) >> 6;
    put(table[63 + sixtyFours]);
    left -= sixtyFours << 6;
  }
  put(table[left]);
}

/** The names a0, a1, a2, b1 and b2 are the standard's: edges in this row and in the one above. */
function putRow(put: Put, row: Uint16Array, above: Uint16Array, widthPx: number) {
  let a0 = -1;
  let a = 0;
  let b = 0;
  while (a0 < widthPx) {
    const a1 = row[a] ?? widthPx;
    let b1 = above[b] ?? widthPx;
    while (b1 <= a0) b1 = above[(b += 2)] ?? widthPx;
    const b2 = b1 < a1 ? (above[b + 1] ?? widthPx) : widthPx;
    if (b2 < a1) {
      put(PASS);
      a0 = b2;
    } else if (a1 - b1 <= 3 && b1 - a1 <= 3) {
      put(VERTICAL[a1 - b1 + 3]);
      a0 = a1;
      a++;
      // The colour has changed, so b1 is next sought among the edges of the other kind.
      b += a1 < b1 && b > 0 ? -1 : 1;
    } else {
      const a2 = row[a + 1] ?? widthPx;
      put(HORIZONTAL);
      putRun(put, a & 1 ? BLACK_RUNS : WHITE_RUNS, a0 < 0 ? a1 : a1 - a0);
      putRun(put, a & 1 ? WHITE_RUNS : BLACK_RUNS, a2 - a1);
      a0 = a2;
      a += 2;
    }
  }
}

/** Group 4 (ITU-T T.6) data, as PDF's CCITTFaxDecode reads it with K -1 and its other defaults. */
export async function encodeGroup4({ widthPx, rows }: Bilevel, task: Task): Promise<Uint8Array> {
  const { put, reserve, finish } = createBitWriter();
  let above: Uint16Array = new Uint16Array(0);
  await forEachRow(rows, task, (row) => {
    // No pixel costs two bytes, and the rest holds the row's last code and the closing marks.
    reserve(2 * widthPx + 16);
    putRow(put, row, above, widthPx);
    above = row;
  });
  put(END_OF_LINE);
  put(END_OF_LINE);
  return finish();
}

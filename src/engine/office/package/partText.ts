// A long sheet or document is megabytes of XML, so it goes to bytes and back in steps.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\r\n';
const ANY_DECLARATION = /^\s*<\?xml\s[^>]*>\s*/;
const STEP_LENGTH = 1 << 16;

/** Adds the XML declaration. */
export async function encodePart(xml: string, task: Task): Promise<Uint8Array> {
  const chunks = [utf8fromStringLoose(DECLARATION)];
  for (let start = 0; start < xml.length;) {
    await task.checkpoint();
    const wouldCutPair = (xml.codePointAt(start + STEP_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + STEP_LENGTH + Number(wouldCutPair);
    chunks.push(utf8fromStringLoose(xml.slice(start, end)));
    start = end;
  }
  return joinBytes(chunks);
}

/** Drops the XML declaration. */
export async function decodePart(bytes: Uint8Array, task: Task): Promise<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
  const decodeFrom = (start: number, end = start + STEP_LENGTH) =>
    decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
  const stretches = [decodeFrom(0).replace(ANY_DECLARATION, '')];
  for (let start = STEP_LENGTH; start < bytes.length; start += STEP_LENGTH) {
    await task.checkpoint();
    stretches.push(decodeFrom(start));
  }
  return stretches.join('');
}

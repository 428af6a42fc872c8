import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import type { EnginePorts } from '@/domain/ports';
import type { StoredPath } from '@/domain/ports/files';
import { missingFileError } from '@/domain/ports/pdfReader';
import type { TextPart } from '@/domain/textFile';

import { findPartBreak } from './partBreak';

// About 60 printed pages. Hermes decodes it within a slice, and as UTF-16 it is well inside the
// megabyte that Android can pass to the clipboard.
export const PART_BYTES = 200_000;
// A part starts this much earlier at most, to start with a line. Few paragraphs are longer.
const LOOK_BACK_BYTES = 4000;
const LONGEST_UNIT_BYTES = 2;
const LONGEST_MARK_BYTES = 3;

const UNREADABLE = '\ufffd';
const WRONG_ENCODING =
  `Some characters show as ${UNREADABLE}: this file was saved in an older text encoding, ` +
  'such as ANSI, or is damaged. Save it as UTF-8, then import it again.';

export async function readTextPart(
  { files }: Pick<EnginePorts, 'files'>,
  path: StoredPath,
  partIndex: number,
): Promise<TextPart> {
  const sizeBytes = await files.sizeOf(path);
  if (sizeBytes === null) throw missingFileError();
  if (sizeBytes === 0) return { text: '', partCount: 1, warning: null };
  const partCount = Math.ceil(sizeBytes / PART_BYTES);
  const encoding = getBOMEncoding(await files.readRange(path, 0, LONGEST_MARK_BYTES)) ?? 'utf-8';

  const startOf = async (index: number) => {
    if (index === 0) return 0;
    if (index >= partCount) return sizeBytes;
    const earliest = index * PART_BYTES - LOOK_BACK_BYTES;
    const nearby = await files.readRange(path, earliest, LOOK_BACK_BYTES + LONGEST_UNIT_BYTES);
    return earliest + findPartBreak(nearby, encoding);
  };

  const start = await startOf(partIndex);
  const bytes = await files.readRange(path, start, (await startOf(partIndex + 1)) - start);
  const decoded = new TextDecoder(encoding, { ignoreBOM: start > 0 }).decode(bytes);
  const text = decoded.includes('\r') ? decoded.replace(/\r\n?/g, '\n') : decoded;
  return { text, partCount, warning: text.includes(UNREADABLE) ? WRONG_ENCODING : null };
}

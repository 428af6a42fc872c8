import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import type { FileFacts } from '@/domain/engine';
import { type FormatSigns, refuseBySigns, unsupported } from '@/domain/fileFormats';

import type { FileReader } from '../fileReader';
import { OPENING_BYTES } from './signatures';

const TEXT_OPENINGS: FormatSigns = {
  rtf: /^\{\\rtf/,
  postScript: /^%!PS/,
  html: /^(<(\?xml|!--)[^]*)?<(!doctype html|html|head|body)[\s>]/i,
  svg: /^(<(\?xml|!--|!DOCTYPE)[^]*)?<svg[\s>]/,
  openDocument: /^<\?xml[^]*<office:document/,
  xml: /^<\?xml\s/,
  contact: /^BEGIN:VCARD/i,
  calendar: /^BEGIN:VCALENDAR/i,
  mail: /^(Return-Path|Delivered-To|MIME-Version): /,
  bareUtf16: /^\0?([\t-\xff\ufffd]\0){4}/,
};

// All but tabs, line and page ends, a terminal's bell, backspace and escape, and DOS's end mark.
const CONTROLS = /[\0-\x06\x0e-\x19\x1c-\x1f]/g;
// Compressed data has four times as many. Text that was copied from a PDF has a few.
const MOST_CONTROLS_SHARE = 0.02;

const isBinary = (opening: string) =>
  (opening.match(CONTROLS) ?? []).length > opening.length * MOST_CONTROLS_SHARE;

/** Text has no signature, so it is what remains when a file is neither binary nor marked up. */
export async function inspectText(file: FileReader): Promise<FileFacts> {
  const opening = legacyHookDecode(await file.read(0, OPENING_BYTES));
  refuseBySigns(TEXT_OPENINGS, opening.trimStart());
  if (isBinary(opening)) throw unsupported('unknown');
  return { type: 'txt', pageCount: null, warning: null };
}

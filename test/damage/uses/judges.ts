import { inflateSync } from 'node:zlib';

import { strFromU8 } from 'fflate';

import { packageFaults, partsIn } from '../../support/officePackages';
import { bytesOf, syntaxIn } from '../../support/writtenPdfs';

const STREAM = /stream\r?\n([^]*?)endstream/g;
const NO_NUMBER = /[\s[]-?(NaN|Infinity|undefined|[\d.]+e[+-]\d+)[\s\]/>]/;
// Android holds a view's sides in 24 bits, at up to four pixels a point.
const LONGEST_PT = 2 ** 22;

function operatorsIn(packed: string): string {
  try {
    const text = syntaxIn(inflateSync(bytesOf(packed)));
    return text.includes('\0') ? '' : text;
  } catch {
    return '';
  }
}

export function requireNumbersInPdf(pdf: Uint8Array) {
  const syntax = syntaxIn(pdf).replace(STREAM, (_, packed: string) => operatorsIn(packed));
  const at = syntax.search(NO_NUMBER);
  if (at >= 0) throw new Error(`The PDF holds ${syntax.slice(at, at + 40)}`);
}

export function requireSoundDocx(docx: Uint8Array) {
  const xml = strFromU8(partsIn(docx)['word/document.xml']);
  const [fault] =
    /[\w:]+="-?(NaN|Infinity|undefined|[\d.]+e\+\d+)"/.exec(xml) ?? packageFaults(docx);
  if (fault) throw new Error(`The Word file has a fault: ${fault}`);
}

/** A browser skips a style that makes no sense, where Android throws. */
export function requireFitForViews(value: unknown, name = '') {
  if (typeof value === 'number') {
    const isFit = Math.abs(value) < LONGEST_PT && (name !== 'sizePt' || value > 0);
    if (!isFit) throw new Error(`A view is given ${value} for ${name}`);
  } else if (value && typeof value === 'object') {
    for (const [key, inner] of Object.entries(value)) {
      requireFitForViews(inner, Array.isArray(value) ? name : key);
    }
  }
}

import { format, formatColor } from 'numfmt';

import type { CellValue } from '@/domain/sheet';

import type { Shown } from '../model';
import { GENERAL } from './styles';

// Not a character, so no text holds it.
const FILL_MARK = '\uffff';
const OPTIONS = { dateSpanLarge: false, dateErrorNumber: false, fillChar: FILL_MARK };
const OPTIONS_1904 = { ...OPTIONS, epoch1904: true };
// General shows a longer whole number with an exponent.
const LONGEST_PLAIN = 1e10;

const plain = (text: string): Shown => ({ text, colour: undefined, fill: undefined });

export function show(value: CellValue, code: string, is1904: boolean): Shown {
  if (value === null) return plain('');
  if (typeof value === 'object') return plain(value.error);
  if (typeof value === 'boolean') return plain(value ? 'TRUE' : 'FALSE');
  if (code === GENERAL) {
    if (typeof value === 'string') return plain(value);
    if (Number.isInteger(value) && Math.abs(value) < LONGEST_PLAIN) return plain(String(value));
  }
  try {
    const [first, ...filled] = format(code, value, is1904 ? OPTIONS_1904 : OPTIONS).split(
      FILL_MARK,
    );
    return {
      text: first + filled.map((stretch) => stretch.slice(1)).join(''),
      colour: code.includes('[') ? formatColor(code, value, { indexColors: false }) : undefined,
      fill: filled[0] ? { at: first.length, character: filled[0][0] } : undefined,
    };
  } catch {
    // A format that cannot be read must not hide the figure.
    return plain(format(GENERAL, value));
  }
}

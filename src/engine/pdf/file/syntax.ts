import { PDFArray, PDFDict, PDFName, PDFNumber, PDFObject, PDFRef } from '@cantoo/pdf-lib';

// Any number of this length fits in 32 bits.
const SAFE_DIGITS = 9;

/** A value that is already in the output's terms, and is written as it stands. */
export class Written extends PDFObject {
  private readonly syntax: string;

  constructor(syntax: string) {
    super();
    this.syntax = syntax;
  }

  override toString() {
    return this.syntax;
  }
}

/** A reference to an object of the output. A `PDFRef` always means an object of a source. */
export class Slot extends Written {
  readonly number: number;

  constructor(number: number) {
    super(`${number} 0 R`);
    this.number = number;
  }
}

/** Gives nothing for an object that stays behind. */
export type FindSlot = (reference: PDFRef) => Slot | undefined;

function entriesSyntax(dict: PDFDict, findSlot?: FindSlot): string {
  const names = dict.keys();
  const values = dict.values();
  let syntax = '';
  for (let index = 0; index < names.length; index++) {
    const value = syntaxOf(values[index], findSlot);
    if (value !== 'null') syntax += names[index].asString() + ' ' + value;
  }
  return syntax;
}

/** One character to a byte. */
export function syntaxOf(value: PDFObject, findSlot?: FindSlot): string {
  if (value instanceof PDFName) return value.asString();
  if (value instanceof PDFRef) return findSlot?.(value)?.toString() ?? 'null';
  if (value instanceof PDFDict) return '<<' + entriesSyntax(value, findSlot) + '>>';
  if (!(value instanceof PDFArray)) return value.toString();
  const items = value.asArray().map((item) => {
    if (!(item instanceof PDFNumber)) return syntaxOf(item, findSlot);
    // The corner of a boundless box overflows a reader's integers unless it keeps its point.
    const digits = item.toString();
    return digits.length > SAFE_DIGITS && !digits.includes('.') ? digits + '.0' : digits;
  });
  return '[' + items.join(' ') + ']';
}

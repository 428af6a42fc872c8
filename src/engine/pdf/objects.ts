import {
  PDFArray,
  PDFContext,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFString,
} from '@cantoo/pdf-lib';

// pdf-lib's own look-ups throw on a value of the wrong type. These give nothing, as readers do.

const keys = new Map<string, PDFName>();

/** Like `PDFName.of`, without its search for escapes on every call. */
export function key(name: string): PDFName {
  let known = keys.get(name);
  if (!known) keys.set(name, (known = PDFName.of(name)));
  return known;
}

type Holder = PDFDict | undefined;

export const asDict = (value: PDFObject | undefined) =>
  value instanceof PDFDict ? value : undefined;

export const isString = (value: PDFObject | undefined): value is PDFString | PDFHexString =>
  value instanceof PDFString || value instanceof PDFHexString;

export function valueAt(dict: Holder, name: string): PDFObject | undefined {
  const entry = dict?.get(key(name));
  const value = entry && dict?.context.lookup(entry);
  return value === PDFNull ? undefined : value;
}

export const dictAt = (dict: Holder, name: string) => asDict(valueAt(dict, name));

export function numberAt(dict: Holder, name: string): number | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Without its slash. */
export function nameAt(dict: Holder, name: string): string | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

/** An array's items as they are written. A lone value counts as a list of one. */
export function itemsAt(dict: Holder, name: string): PDFObject[] {
  const value = valueAt(dict, name);
  if (value instanceof PDFArray) return value.asArray();
  return value ? [dict?.get(key(name)) ?? value] : [];
}

/** Like `itemsAt`, with references followed. */
export const valuesAt = (dict: Holder, name: string) =>
  itemsAt(dict, name).map((item) => dict?.context.lookup(item));

export const dictsAt = (dict: Holder, name: string) =>
  valuesAt(dict, name).filter((value) => value instanceof PDFDict);

export const numbersAt = (dict: Holder, name: string) =>
  valuesAt(dict, name).map((value) => (value instanceof PDFNumber ? value.asNumber() : 0));

/** Sets an entry, or removes it when there is no value. */
export function setAt(dict: PDFDict, name: string, value: PDFObject | undefined) {
  if (value) dict.set(key(name), value);
  else dict.delete(key(name));
}

export function removeAt(dict: Holder, ...names: string[]) {
  for (const name of names) dict?.delete(key(name));
}

// Far below the number of arguments that overflows Hermes's stack.
const CHARACTERS_PER_CALL = 4096;

/** One character to a byte. */
export function charactersOf(bytes: Uint8Array, start = 0, end = bytes.length): string {
  let text = '';
  for (let from = start; from < end; from += CHARACTERS_PER_CALL) {
    const part = bytes.subarray(from, Math.min(end, from + CHARACTERS_PER_CALL));
    text += Reflect.apply(String.fromCharCode, null, part);
  }
  return text;
}

/** A string of these bytes, given one character to a byte. `PDFString.of` escapes nothing. */
export const byteString = (characters: string) =>
  PDFString.of(characters.replace(/[\\()]/g, '\\$&').replace(/\r/g, '\\r'));

/** Makes objects that belong to no loaded document. */
export const fresh = PDFContext.create();

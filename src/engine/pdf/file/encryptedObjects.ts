import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFNull,
  type PDFObject,
  PDFRawStream,
  type PDFStream,
} from '@cantoo/pdf-lib';

import { fresh, isString } from '../objects';
import type { Encryption } from './encryption';
import { type FindSlot, type Slot, syntaxOf, Written } from './syntax';

type Change = (value: PDFObject) => PDFObject;

const mapEntries = (dict: PDFDict, change: Change) =>
  PDFDict.fromMapWithContext(
    new Map(Array.from(dict.entries(), ([name, value]) => [name, change(value)])),
    fresh,
  );

function mapDeep(value: PDFObject, change: Change): PDFObject {
  const changed = change(value);
  const within: Change = (item) => mapDeep(item, change);
  if (changed instanceof PDFDict) return mapEntries(changed, within);
  return changed instanceof PDFArray ? fresh.obj(changed.asArray().map(within)) : changed;
}

/** With all that it refers to written out, as a reader needs it before it can open an object stream. */
export const encryptionSyntax = ({ entries: { Encrypt } }: Encryption) =>
  syntaxOf(mapDeep(Encrypt, (value) => Encrypt.context.lookup(value) ?? PDFNull));

/** Follows the stream's references at once. The result does the slow part. */
export function beginEncrypting(
  encryption: Encryption,
  { number }: Slot,
  stream: PDFStream,
  findSlot?: FindSlot,
): () => Promise<PDFStream> {
  const id = { number, generation: 0 };
  const encryptString: Change = (value) =>
    isString(value) ? PDFHexString.fromBytes(encryption.encryptString(id, value.asBytes())) : value;
  stream.updateDict();
  const dict = mapEntries(
    stream.dict,
    (value) => new Written(syntaxOf(mapDeep(value, encryptString), findSlot)),
  );
  return async () => PDFRawStream.of(dict, await encryption.encryptContents(id, stream));
}

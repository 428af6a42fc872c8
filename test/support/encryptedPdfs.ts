import {
  type EncryptionAlgorithm,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHexString,
  type PDFObject,
  PDFString,
} from '@cantoo/pdf-lib';

export const CIPHERS: EncryptionAlgorithm[] = ['RC4-40', 'RC4-128', 'AES-128', 'AES-256'];

function encryptStrings(object: PDFObject, encrypt: (bytes: Uint8Array) => Uint8Array): PDFObject {
  if (object instanceof PDFString || object instanceof PDFHexString) {
    return PDFHexString.fromBytes(encrypt(object.asBytes()));
  }
  if (object instanceof PDFDict) {
    for (const [name, value] of object.entries()) object.set(name, encryptStrings(value, encrypt));
  } else if (object instanceof PDFArray) {
    object.asArray().forEach((item, index) => object.set(index, encryptStrings(item, encrypt)));
  }
  return object;
}

export async function encrypted(
  bytes: Uint8Array,
  algorithm: EncryptionAlgorithm,
  userPassword = '',
) {
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  const objects = pdf.context.enumerateIndirectObjects();
  pdf.encrypt({ algorithm, userPassword, ownerPassword: 'owner', allowWeakCryptography: true });
  // pdf-lib encrypts only the streams.
  for (const [{ objectNumber }, object] of objects) {
    encryptStrings(object, (plain) => pdf.context.security!.getEncryptFn(objectNumber, 0)(plain));
  }
  return pdf.save({ useObjectStreams: false });
}

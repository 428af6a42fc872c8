import {
  PDFBool,
  type PDFDict,
  type PDFObject,
  type PDFRawStream,
  type PDFStream,
  typedArrayFor,
} from '@cantoo/pdf-lib';
import { md5 } from '@noble/hashes/legacy.js';

import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';
import { dictAt, isString, key, nameAt, numberAt, valueAt, valuesAt } from '../objects';
import { aesDecrypter, aesEncrypter, type Cipher, rc4 } from './ciphers';
import { findFileKey, littleEndian } from './fileKey';
import type { ObjectId } from './indirectObjects';
import { filtersOf, setFilters } from './streamFilters';

export class LockedError extends Error {}

export interface Encryption {
  /** The trailer's entries that the key comes from. */
  entries: { Encrypt: PDFDict; ID?: PDFObject };
  decryptString(id: ObjectId, bytes: Uint8Array): Uint8Array;
  decryptStream(id: ObjectId, stream: PDFRawStream): Promise<void>;
  encryptString(id: ObjectId, bytes: Uint8Array): Uint8Array;
  encryptContents(id: ObjectId, stream: PDFStream): Promise<Uint8Array>;
}

type Way = 'decrypt' | 'encrypt';

// Some 20 ms of AES on Hermes.
const SLICE_BYTES = 32 * 1024;

/** The standard security handler, for files that open without a password. */
export async function openEncryption(trailer: PDFDict, task: Task): Promise<Encryption> {
  const encrypt = dictAt(trailer, 'Encrypt');
  if (!encrypt) throw new Error('The encryption dictionary is missing');
  if (nameAt(encrypt, 'Filter') !== 'Standard') throw new LockedError();
  const [fileId] = valuesAt(trailer, 'ID');
  const fileKey = await findFileKey(
    encrypt,
    isString(fileId) ? fileId.asBytes() : new Uint8Array(0),
    task,
  );
  if (!fileKey) throw new LockedError();
  const hasCryptFilters = (numberAt(encrypt, 'V') ?? 0) >= 4;
  const isMetadataPlain = hasCryptFilters && valueAt(encrypt, 'EncryptMetadata') === PDFBool.False;

  const isPlain = ({ dict }: PDFStream) => isMetadataPlain && nameAt(dict, 'Type') === 'Metadata';
  const [stringFilter, streamFilter] = [nameAt(encrypt, 'StrF'), nameAt(encrypt, 'StmF')];

  const cipherFor = (
    way: Way,
    { number, generation }: ObjectId,
    cryptFilter = 'Identity',
  ): Cipher => {
    const method = hasCryptFilters
      ? nameAt(dictAt(dictAt(encrypt, 'CF'), cryptFilter), 'CFM')
      : 'V2';
    if (method !== 'AESV3' && method !== 'AESV2' && method !== 'V2') return (part) => part;
    const hashWith = (salt: string) =>
      md5(
        joinBytes([
          fileKey,
          littleEndian(number, 3),
          littleEndian(generation, 2),
          typedArrayFor(salt),
        ]),
      );
    const objectKey =
      method === 'AESV3'
        ? fileKey
        : hashWith(method === 'AESV2' ? 'sAlT' : '').subarray(0, fileKey.length + 5);
    if (method === 'V2') return rc4(objectKey);
    // Without a password anybody has the key, so a random vector would hide nothing.
    return way === 'decrypt'
      ? aesDecrypter(objectKey)
      : aesEncrypter(objectKey, hashWith('vector'));
  };

  async function inSlices(cipher: Cipher, contents: Uint8Array) {
    const parts: Uint8Array[] = [];
    for (let offset = 0; offset === 0 || offset < contents.length; offset += SLICE_BYTES) {
      const end = offset + SLICE_BYTES;
      parts.push(cipher(contents.subarray(offset, end), end >= contents.length));
      await task.checkpoint();
    }
    return joinBytes(parts);
  }

  return {
    entries: { Encrypt: encrypt, ID: valueAt(trailer, 'ID') },
    decryptString: (id, bytes) => cipherFor('decrypt', id, stringFilter)(bytes, true),
    encryptString: (id, bytes) => cipherFor('encrypt', id, stringFilter)(bytes, true),
    async decryptStream(id, stream) {
      const [first, ...others] = filtersOf(stream);
      const hasOwnFilter = first?.name === key('Crypt');
      if (hasOwnFilter) setFilters(stream, others);
      else if (isPlain(stream)) return;
      const cryptFilter = hasOwnFilter ? nameAt(first.parameters, 'Name') : streamFilter;
      stream.updateContents(await inSlices(cipherFor('decrypt', id, cryptFilter), stream.contents));
    },
    async encryptContents(id, stream) {
      const contents = stream.getContents();
      return isPlain(stream)
        ? contents
        : inSlices(cipherFor('encrypt', id, streamFilter), contents);
    },
  };
}

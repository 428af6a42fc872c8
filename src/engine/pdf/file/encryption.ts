import { PDFBool, type PDFDict, type PDFRawStream, typedArrayFor } from '@cantoo/pdf-lib';
import { md5 } from '@noble/hashes/legacy.js';

import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';
import { dictAt, isString, key, nameAt, numberAt, valueAt, valuesAt } from '../objects';
import { aes, type Decipher, rc4 } from './ciphers';
import { findFileKey, littleEndian } from './fileKey';
import type { ObjectId } from './indirectObjects';
import { filtersOf, setFilters } from './streamFilters';

export class LockedError extends Error {}

export interface Decryption {
  decryptString(id: ObjectId, bytes: Uint8Array): Uint8Array;
  decryptStream(id: ObjectId, stream: PDFRawStream): Promise<void>;
}

// Some 20 ms of AES on Hermes.
const SLICE_BYTES = 32 * 1024;

/** The standard security handler, for files that open without a password. */
export async function startDecryption(trailer: PDFDict, task: Task): Promise<Decryption> {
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

  const decipherFor = ({ number, generation }: ObjectId, cryptFilter = 'Identity'): Decipher => {
    const method = hasCryptFilters
      ? nameAt(dictAt(dictAt(encrypt, 'CF'), cryptFilter), 'CFM')
      : 'V2';
    if (method === 'AESV3') return aes(fileKey);
    if (method !== 'AESV2' && method !== 'V2') return (part) => part;
    const salt = typedArrayFor(method === 'AESV2' ? 'sAlT' : '');
    const seed = joinBytes([fileKey, littleEndian(number, 3), littleEndian(generation, 2), salt]);
    return (method === 'AESV2' ? aes : rc4)(md5(seed).subarray(0, fileKey.length + 5));
  };

  return {
    decryptString: (id, bytes) => decipherFor(id, nameAt(encrypt, 'StrF'))(bytes, true),
    async decryptStream(id, stream) {
      const [first, ...others] = filtersOf(stream);
      const hasOwnFilter = first?.name === key('Crypt');
      if (hasOwnFilter) setFilters(stream, others);
      else if (isMetadataPlain && nameAt(stream.dict, 'Type') === 'Metadata') return;

      const decipher = decipherFor(
        id,
        hasOwnFilter ? nameAt(first.parameters, 'Name') : nameAt(encrypt, 'StmF'),
      );
      const { contents } = stream;
      const parts: Uint8Array[] = [];
      for (let offset = 0; offset < contents.length; offset += SLICE_BYTES) {
        const end = offset + SLICE_BYTES;
        parts.push(decipher(contents.subarray(offset, end), end >= contents.length));
        await task.checkpoint();
      }
      stream.updateContents(joinBytes(parts));
    },
  };
}

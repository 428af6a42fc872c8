import { PDFBool, type PDFDict } from '@cantoo/pdf-lib';
import { equalBytes, hexToBytes } from '@noble/ciphers/utils.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';

import type { Task } from '@/domain/task';

import { joinBytes } from '../../image/bytes';
import { isString, numberAt, valueAt } from '../objects';
import { AES_BLOCK_BYTES, rc4, unpaddedAes } from './ciphers';

// The steps and their numbers are those of ISO 32000-2, 7.6.4, for an empty user password.

const PADDING = hexToBytes('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a');

function bytesAt(dict: PDFDict, name: string): Uint8Array {
  const value = valueAt(dict, name);
  if (!isString(value)) throw new Error(`The encryption dictionary lacks ${name}`);
  return value.asBytes();
}

export const littleEndian = (value: number, sizeBytes: number) =>
  new Uint8Array(sizeBytes).map((_, index) => value >> (8 * index));

/** Algorithms 2 and 6. */
function md5Key(encrypt: PDFDict, revision: number, fileId: Uint8Array) {
  const version = numberAt(encrypt, 'V') ?? 0;
  const length = version === 4 ? 128 : version > 1 ? (numberAt(encrypt, 'Length') ?? 40) : 40;
  // Some writers give the length in bytes.
  const keyBytes = length < 40 ? length : length / 8;
  const seed = [
    PADDING,
    bytesAt(encrypt, 'O').subarray(0, 32),
    littleEndian(numberAt(encrypt, 'P') ?? 0, 4),
    fileId,
  ];
  if (revision >= 4 && valueAt(encrypt, 'EncryptMetadata') === PDFBool.False) {
    seed.push(littleEndian(-1, 4));
  }
  let key = md5(joinBytes(seed)).subarray(0, keyBytes);
  for (let round = 0; revision >= 3 && round < 50; round++) key = md5(key).subarray(0, keyBytes);

  let proof: Uint8Array = revision >= 3 ? md5(joinBytes([PADDING, fileId])) : PADDING;
  for (let round = 0; round < (revision >= 3 ? 20 : 1); round++) {
    proof = rc4(key.map((byte) => byte ^ round))(proof, true);
  }
  return equalBytes(proof.subarray(0, 16), bytesAt(encrypt, 'U').subarray(0, 16)) ? key : null;
}

/** Algorithm 2.B. */
async function hashSalt(salt: Uint8Array, revision: number, task: Task) {
  let hash: Uint8Array = sha256(salt);
  for (let round = 0, last = 0; revision >= 6 && (round < 64 || last > round - 32); round++) {
    const repeated = joinBytes(new Array(64).fill(hash));
    const mixed = unpaddedAes(hash.subarray(0, 16), hash.subarray(16, 32)).encrypt(repeated);
    const choice = mixed.subarray(0, 16).reduce((sum, byte) => sum + byte, 0) % 3;
    hash = [sha256, sha384, sha512][choice](mixed);
    last = mixed[mixed.length - 1];
    await task.checkpoint();
  }
  return hash.subarray(0, 32);
}

/** Algorithms 2.A and 11. */
async function shaKey(encrypt: PDFDict, revision: number, task: Task) {
  const user = bytesAt(encrypt, 'U');
  const proof = await hashSalt(user.subarray(32, 40), revision, task);
  if (!equalBytes(proof, user.subarray(0, 32))) return null;
  const wrappingKey = await hashSalt(user.subarray(40, 48), revision, task);
  const wrapped = bytesAt(encrypt, 'UE').subarray(0, 32);
  return unpaddedAes(wrappingKey, new Uint8Array(AES_BLOCK_BYTES)).decrypt(wrapped);
}

/** Null when the file needs a password. */
export async function findFileKey(
  encrypt: PDFDict,
  fileId: Uint8Array,
  task: Task,
): Promise<Uint8Array | null> {
  const revision = numberAt(encrypt, 'R') ?? 2;
  return revision >= 5 ? shaKey(encrypt, revision, task) : md5Key(encrypt, revision, fileId);
}

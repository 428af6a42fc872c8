import { cbc } from '@noble/ciphers/aes.js';

import { joinBytes } from '../../image/bytes';

/** Takes the data in order, in parts of whole AES blocks. */
export type Cipher = (part: Uint8Array, isLast: boolean) => Uint8Array;

export const AES_BLOCK_BYTES = 16;

export const unpaddedAes = (key: Uint8Array, vector: Uint8Array) =>
  cbc(key, vector, { disablePadding: true });

export function rc4(key: Uint8Array): Cipher {
  const state = new Uint8Array(256).map((_, index) => index);
  for (let i = 0, j = 0; i < 256; i++) {
    const held = state[i];
    j = (j + held + key[i % key.length]) & 255;
    state[i] = state[j];
    state[j] = held;
  }
  let [i, j] = [0, 0];
  return (part) => {
    const plain = new Uint8Array(part.length);
    for (let index = 0; index < part.length; index++) {
      i = (i + 1) & 255;
      const held = state[i];
      j = (j + held) & 255;
      state[i] = state[j];
      state[j] = held;
      plain[index] = part[index] ^ state[(state[i] + held) & 255];
    }
    return plain;
  };
}

/** The first block is the initialisation vector. Wrong padding is kept as data, as readers do. */
export function aesDecrypter(key: Uint8Array): Cipher {
  let lastBlock: Uint8Array | undefined;
  return (part, isLast) => {
    const vector = lastBlock ?? part.subarray(0, AES_BLOCK_BYTES);
    const blocks = part.subarray(
      lastBlock ? 0 : AES_BLOCK_BYTES,
      part.length - (part.length % AES_BLOCK_BYTES),
    );
    if (blocks.length === 0) return blocks;
    lastBlock = blocks.subarray(-AES_BLOCK_BYTES);
    const plain = unpaddedAes(key, vector).decrypt(blocks);
    const paddingBytes = plain[plain.length - 1];
    return isLast && paddingBytes <= AES_BLOCK_BYTES
      ? plain.subarray(0, plain.length - paddingBytes)
      : plain;
  };
}

export function aesEncrypter(key: Uint8Array, vector: Uint8Array): Cipher {
  let lastBlock: Uint8Array | undefined;
  return (part, isLast) => {
    const blocks = cbc(key, lastBlock ?? vector, { disablePadding: !isLast }).encrypt(part);
    const written = lastBlock ? blocks : joinBytes([vector, blocks]);
    lastBlock = blocks.subarray(-AES_BLOCK_BYTES);
    return written;
  };
}

import type { Dice } from '../../../dev/bench/corners/scenes/dice';

export interface Damaged {
  bytes: Uint8Array;
  /** What was done to it, for a failure's message. */
  how: string;
}

// Sizes and offsets lie near a file's ends.
const END_BYTES = 700;

function cutShort(original: Uint8Array, { pick, count }: Dice): Damaged {
  const { length } = original;
  const keptBytes = pick([count(0, 40), count(0, length), Math.max(0, length - count(1, 40))]);
  return { bytes: original.slice(0, keptBytes), how: `cut to ${keptBytes} bytes` };
}

function flipBytes(original: Uint8Array, { pick, count }: Dice): Damaged {
  const bytes = new Uint8Array(original);
  const last = bytes.length - 1;
  const places = Array.from({ length: pick([1, 1, 3, 20]) }, () => {
    const near = count(0, Math.min(last, pick([40, END_BYTES])));
    return pick([near, last - near, count(0, last)]);
  });
  for (const at of places) bytes[at] = pick([0, 0x7f, 0xff, bytes[at] ^ (1 << count(0, 7))]);
  return { bytes, how: `bytes changed at ${places.join(', ')}` };
}

export const damageBytes = (original: Uint8Array, dice: Dice) =>
  dice.pick([cutShort, flipBytes, flipBytes])(original, dice);

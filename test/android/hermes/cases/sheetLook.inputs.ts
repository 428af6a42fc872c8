import { officeFace } from '@/domain/ports/fonts';

import { build } from '../../../../dev/samples/office/budget';
import { readFace } from '../../../../dev/standins/node/fonts';

export async function makeInputs() {
  const inputs: Record<string, Uint8Array> = { budget: await build() };
  const headings = officeFace('Arimo', false, false);
  const cells = [0, 1, 2].map((style) => officeFace('Carlito', style === 1, style === 2));
  for (const face of [headings, ...cells]) inputs[face] = readFace(face);
  return inputs;
}

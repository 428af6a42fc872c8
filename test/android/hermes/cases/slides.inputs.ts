import { readFileSync } from 'node:fs';

import { officeFace } from '@/domain/ports/fonts';

import { readFace } from '../../../../dev/standins/node/fonts';

const FACES = [
  officeFace('Carlito', false, false),
  officeFace('Carlito', true, false),
  officeFace('Arimo', false, false),
];

export const makeInputs = async () => ({
  ...Object.fromEntries(FACES.map((face) => [face, readFace(face)])),
  talk: new Uint8Array(readFileSync('dev/samples/files/pptx/talk.pptx')),
});

// Writes the table of the characters that each face has. Run it after updating a font.
import { writeFileSync } from 'node:fs';

import { FACES, type Face } from '@/domain/ports/fonts';

import { codePointsOf } from './codePoints';

const TABLE = new URL('../../src/utils/faceCoverage.json', import.meta.url);

function stretchesOf(face: Face) {
  const bounds: number[] = [];
  for (const codePoint of codePointsOf(face)) {
    if (bounds.at(-1) === codePoint) bounds[bounds.length - 1]++;
    else bounds.push(codePoint, codePoint + 1);
  }
  return bounds.map((bound, index) => (bound - (bounds[index - 1] ?? 0)).toString(36)).join(' ');
}

const table = Object.fromEntries(FACES.map((face) => [face, stretchesOf(face)]));
writeFileSync(TABLE, `${JSON.stringify(table, null, 2)}\n`);

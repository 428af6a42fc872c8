import { expect, it } from 'vitest';

import { FALLBACK_FACES, type Face } from '@/domain/ports/fonts';
import { facesFor, splitByFace, uncoveredCharacters } from '@/engine/fonts/coverage';
import { loadSkiaFonts } from '@/engine/fonts/skiaFonts';
import { hasGlyph } from '@/utils/faceCoverage';

import { codePointsOf } from '../../../dev/fonts/codePoints';
import { readFace } from '../../../dev/standins/node/fonts';
import { loadNodeGraphics } from '../../../dev/standins/node/graphics';

it.each(FALLBACK_FACES)('the table that `npm run fonts` writes agrees with %s', (face) => {
  const listed: number[] = [];
  for (let code = 0; code < 0x40000; code++) if (hasGlyph(face, code)) listed.push(code);

  expect(listed.join() === codePointsOf(face).join()).toBe(true);
});

it('European text and common signs need neither large face', () => {
  expect(facesFor('Łukasz ő Жанна Ωμέγα ₹ € “—…” ✓\n\t\u202f')).toEqual([
    'Noto Sans',
    'Noto Sans Symbols 2',
  ]);
});

it('a phrase stays in one face, with its spaces', () => {
  expect(splitByFace('Lease 租赁 합의 서명')).toEqual([
    { face: 'Noto Sans', text: 'Lease ' },
    { face: 'Noto Sans SC', text: '租赁 ' },
    { face: 'Noto Sans KR', text: '합의 서명' },
  ]);
});

it('lists once each character that no face has', () => {
  expect(uncoveredCharacters('عقد חוזה किराया\r\n\u200d ✓\ufe0f')).toEqual([]);
  expect(uncoveredCharacters('ก 🥲 ก\u0000')).toEqual(['ก', '🥲', '\u0000']);
});

it('Skia gets a face at its first use, once, and again after a failed read', async () => {
  const reads: Face[] = [];
  async function load(face: Face) {
    if (reads.push(face) === 1) throw new Error('EIO');
    return readFace(face);
  }
  const ports = { graphics: await loadNodeGraphics(), fonts: { load } };
  await expect(loadSkiaFonts(ports, 'Lease')).rejects.toThrow('EIO');
  await Promise.all([loadSkiaFonts(ports, 'Lease'), loadSkiaFonts(ports, 'Lease חוזה')]);

  expect(reads).toEqual(['Noto Sans', 'Noto Sans', 'Noto Sans Hebrew']);
});

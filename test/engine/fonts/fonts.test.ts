import { expect, it } from 'vitest';

import { type Face, FACES } from '@/domain/ports/fonts';
import { splitByFace, uncoveredCharacters } from '@/engine/fonts/coverage';
import { openFace } from '@/engine/fonts/faces';
import { type FontWish, typefaceOf } from '@/engine/fonts/families';
import { symbolsToUnicode } from '@/engine/fonts/symbols';
import { UNCOMMON } from '@/engine/typeset/runs';
import { createTypesetter } from '@/engine/typeset/typesetter';
import { hasGlyph } from '@/utils/faceCoverage';

import { codePointsOf } from '../../../dev/fonts/codePoints';
import { packagedFonts, readFace } from '../../../dev/standins/node/fonts';

it.each(FACES)('the table that `npm run fonts` writes agrees with %s', (face) => {
  const listed: number[] = [];
  for (let code = 0; code < 0x40000; code++) if (hasGlyph(face, code)) listed.push(code);

  expect(listed.join() === codePointsOf(face).join()).toBe(true);
});

it('European text and common signs need neither large face', () => {
  const runs = splitByFace('Łukasz ő Жанна Ωμέγα ₹ € “—…” ✓\n\t\u202f');

  expect([...new Set(runs.map(({ face }) => face))]).toEqual(['Noto Sans', 'Noto Sans Symbols 2']);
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

it('a face is read at its first use, once, and again after a failed read', () => {
  const reads: Face[] = [];
  function read(face: Face) {
    if (reads.push(face) === 1) throw new Error('EIO');
    return readFace(face);
  }
  const { widthOf } = createTypesetter({ read });
  const style = { family: 'Calibri', sizePt: 10, isBold: true };
  expect(() => widthOf('Lease', style)).toThrow('EIO');
  widthOf('Lease', style);
  widthOf('Lease عقد', style);

  expect(reads).toEqual(['Carlito Bold', 'Carlito Bold', 'Noto Sans Arabic']);
});

it('every text face has the characters that layout does not look up', () => {
  const common = Array.from({ length: 0x2100 }, (_, code) => code).filter(
    (code) => !UNCOMMON.test(String.fromCharCode(code)),
  );
  const textFaces = FACES.filter((face) => face === 'Noto Sans' || !face.startsWith('Noto'));

  expect(textFaces.filter((face) => common.some((code) => !hasGlyph(face, code)))).toEqual([]);
});

it.each<Face>(['Carlito', 'Caladea Italic', 'Arimo Bold', 'Tinos', 'Noto Sans'])(
  'pairs in %s are kerned as fontkit’s shaping kerns them',
  (name) => {
    const { font, advanceOf, kerningOf } = openFace(packagedFonts, name);
    const letters = [...'AVTLWoryé.,1'];
    const pairs = letters.flatMap((left) => letters.map((right) => left + right));
    const ours = pairs.map((pair) => {
      const [left, right] = [pair.charCodeAt(0), pair.charCodeAt(1)];
      const ems = advanceOf(left) + kerningOf(left, right) + advanceOf(right);
      return Math.round(ems * font.unitsPerEm);
    });

    expect(ours).toEqual(pairs.map((pair) => font.layout(pair).advanceWidth));
    expect(kerningOf(0x41, 0x56)).toBeLessThan(0);
  },
);

it.each<[FontWish, Face, boolean]>([
  [{ family: 'Calibri (Body)', isItalic: true }, 'Carlito Italic', true],
  [{ family: 'TimesNewRomanPS-BoldItalicMT' }, 'Tinos Bold Italic', true],
  [{ family: 'Helvetica, sans-serif' }, 'Arimo', true],
  [{ family: 'ARIAL CYR' }, 'Arimo', true],
  [{ family: 'Arial Black' }, 'Arimo Bold', false],
  [{ family: 'Century Gothic' }, 'Arimo', false],
  [{ family: 'Georgia', familyKind: 'sans' }, 'Tinos', false],
  [{ family: 'Fira Mono' }, 'Cousine', false],
  [{ family: 'MS Sans Serif' }, 'Arimo', false],
  [{ family: '宋体' }, 'Tinos', false],
  [{ family: 'House Style', familyKind: 'serif' }, 'Tinos', false],
  [{ family: '' }, 'Arimo', false],
])('%j is set in %s', (wish, face, isTwin) => {
  const typeface = typefaceOf(wish);

  expect([typeface.faces[0], typeface.isTwin]).toEqual([face, isTwin]);
});

it('Symbol and Wingdings become Unicode, in both of the ways that files store them', () => {
  expect(symbolsToUnicode('Symbol', 'a \uf0b7 \uf0b3 \uf094')).toBe('α • ≥ □');
  expect(symbolsToUnicode('Wingdings', '§\uf0fcJ')).toBe('▪✓☺');
  expect(symbolsToUnicode('Arial', 'a§ \uf0b7')).toBe('a§ •');
});

it('some face has each sign of Symbol and Wingdings', () => {
  const { faces } = typefaceOf({ family: 'Arial' });
  const codes = String.fromCharCode(...Array.from({ length: 222 }, (_, index) => 0xf021 + index));
  const signs = (symbolsToUnicode('Symbol', codes) + symbolsToUnicode('Wingdings', codes)).replace(
    /[\x7f-\x9f\ue000-\uf8ff]/g,
    '',
  );

  expect(Array.from(signs).length).toBeGreaterThan(400);
  expect(splitByFace(signs, faces).filter(({ face }) => !face)).toEqual([]);
});

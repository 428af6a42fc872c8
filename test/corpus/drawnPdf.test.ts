import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import type { Drawn, Fill } from '@/domain/drawing';
import { rotation } from '@/engine/drawing/matrix';
import { ellipsePath } from '@/engine/drawing/paths';
import type { TextStyle } from '@/engine/typeset/types';

import { popplerTextOf, wordsOf } from '../../dev/bench/popplerWords';
import { boxOf, flow, openDrawing, pageOf, pictureOf } from '../support/drawings';
import { LOGO_WMF } from '../support/metafiles';
import { halfTransparentPng } from '../support/pictures';

const ENGLISH = 'AVATAR To pay all of the office rent before the first day';

it.each<[string, string, Partial<TextStyle>, number]>([
  ['justified and kerned', ENGLISH, { isKerned: true }, 0],
  ['slightly spaced', ENGLISH, { letterSpacingPt: 0.5, isKerned: true }, 0],
  ['widely spaced', ENGLISH, { letterSpacingPt: 4 }, 0],
  ['tightly spaced', ENGLISH, { letterSpacingPt: -1 }, 0],
  ['on its side', ENGLISH, {}, -90],
  ['at an angle', 'Confidential draft', {}, 30],
  ['Arabic', 'عقد إيجار الشقة', { isBold: true }, 0],
  ['Hebrew', 'חוזה שכירות לדירה', {}, 0],
  ['Hindi', 'किराया क्षत्रिय नमस्ते', { isItalic: true }, 0],
])(
  'Poppler reads text that is %s in whole words and in order',
  async (_, text, change, degrees) => {
    const { ports, typesetter, write } = await openDrawing();
    const style = { family: 'Calibri', sizePt: 12, ...change };
    const paragraph = typesetter.paragraph([{ text, style }], { emptyStyle: style });
    const items = flow(paragraph, boxOf(30, 100, 240, 100), 'justify');
    const page = pageOf(
      [{ kind: 'group', matrix: rotation(degrees, [150, 150]), items }],
      300,
      300,
    );

    expect(wordsOf(popplerTextOf(join(ports.root, await write(page)))!)).toEqual(wordsOf(text));
  },
);

it('qpdf finds no fault in a page with every kind of item', async () => {
  const { ports, typesetter, write } = await openDrawing();
  const box = boxOf(10, 10, 80, 60);
  const stops = ['#ff0000', '#0000ff00'].map((color, offset) => ({ offset, color }));
  const fills: Fill[] = [
    '#ff000080',
    { kind: 'radial', center: [50, 40], radii: [40, 30], stops },
    {
      kind: 'pattern',
      rows: [1, 2, 4, 8, 16, 32, 64, 128],
      color: '#000000',
      background: '#ffffff',
    },
    { kind: 'picture', picture: pictureOf(halfTransparentPng()), box, isTiled: true },
    { kind: 'picture', picture: pictureOf(LOGO_WMF, 'logo'), box },
  ];
  const style = { family: 'Arial', sizePt: 12, link: { anchor: 'top' } };
  const path = await write(
    pageOf([
      { kind: 'anchor', name: 'top', xPt: 0, yPt: 0, heading: { title: 'Top', level: 0 } },
      ...fills.map((fill): Drawn => ({ kind: 'path', path: ellipsePath(box), fill })),
      ...typesetter.label('Rent (إيجار)', style, { xPt: 10, baselinePt: 90 }),
    ]),
  );

  const report = execFileSync('qpdf', ['--check', join(ports.root, path)], { encoding: 'utf8' });
  expect(report).toContain('No syntax or stream encoding errors');
});

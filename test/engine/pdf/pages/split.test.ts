import { randomBytes } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { NOTES } from '@/engine/pdf/pages/notes';
import { split as splitWith } from '@/engine/pdf/pages/split';
import { createTask } from '@/utils/task';

import {
  annotation,
  formXObject,
  greyPicture,
  handbook,
  type Objects,
  type Recipe,
  showText,
  stream,
  syntaxIn,
  writtenPdf,
} from '../../../support/writtenPdfs';
import { listAt, openTools } from './outputs';

const SHARES_ALL = '/Resources 3 0 R';
const DRAW_OWN = 'q 100 0 0 100 0 0 cm /Own Do Q';
const PICTURES = '/XObject <</Own 8 0 R /Other 9 0 R /Form 10 0 R>>';
const ON_FIRST_PAGE = ['/Annots [10 0 R]', '/Annots [11 0 R]'];

/** Ways from page 1 to something that only page 2 holds. */
const LEAKS: Record<string, Omit<Recipe, 'texts'>> = {
  'a link': { pages: ON_FIRST_PAGE, objects: { 10: annotation('Link', '/Dest [1002 0 R /Fit]') } },
  'a chained action': {
    pages: ['/AA <</O <</S /Named /N /Print /Next <</S /GoTo /D [1002 0 R /Fit]>>>>>>'],
  },
  'inherited resources': { objects: { 5001: stream(`${DRAW_OWN} ${showText('/Other')}`) } },
  'a nested form': { objects: { 5001: stream('/Form Do'), 10: formXObject(DRAW_OWN, SHARES_ALL) } },
  'a form with no resources': {
    objects: { 5001: stream('/F#6frm%note\nDo'), 10: formXObject(DRAW_OWN) },
  },
  'content in two streams': {
    objects: { 5001: '[11 0 R 12 0 R]', 11: stream('100 0 0 100 0 0 cm /Own'), 12: stream('Do') },
  },
  'content that is cut short': {
    objects: {
      5001: stream(
        syntaxIn(deflateSync(`${DRAW_OWN} % the rest is lost`).subarray(0, -8)),
        '/Filter /FlateDecode',
      ),
    },
  },
  'a pattern': {
    resources: '/Pattern <</Tiles 11 0 R>>',
    objects: {
      5001: stream('/Pattern cs /Tiles scn 0 0 200 200 re f'),
      11: stream(
        DRAW_OWN,
        `/PatternType 1 /PaintType 1 /TilingType 1 /BBox [0 0 50 50] /XStep 80 /YStep 80 ${SHARES_ALL}`,
      ),
    },
  },
  'a Type 3 font': {
    resources: '/Font <</F1 4 0 R /Drawn 11 0 R>>',
    objects: {
      5001: stream('BT /Drawn 100 Tf (a) Tj ET'),
      11: `<</Type /Font /Subtype /Type3 /FontBBox [0 0 100 100] /FontMatrix [.01 0 0 .01 0 0] /FirstChar 97
        /LastChar 97 /Widths [100] /Encoding <</Differences [97 /a]>> /CharProcs <</a 12 0 R>> ${SHARES_ALL}>>`,
      12: stream(`100 0 d0 ${DRAW_OWN}`),
    },
  },
  'a soft mask': {
    resources: '/ExtGState <</Veil <</SMask <</S /Luminosity /G 11 0 R>>>>>>',
    objects: {
      5001: stream('/Veil gs 0 0 200 200 re f'),
      11: formXObject(DRAW_OWN, `/Group <</S /Transparency /CS /DeviceGray>> ${SHARES_ALL}`),
    },
  },
  'the colours of an inline picture': {
    resources:
      '/ColorSpace <</Mine [/Indexed /DeviceRGB 0 (abc)] /Theirs [/Indexed /DeviceRGB 1 (SECRET)]>>',
    objects: { 5001: stream('100 0 0 100 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /Mine ID \0 EI') },
  },
  'an appearance': {
    pages: ON_FIRST_PAGE,
    objects: {
      10: annotation('Stamp', '/AP <</N 12 0 R>>'),
      12: formXObject(DRAW_OWN, SHARES_ALL),
    },
  },
  'a reply and its pop-up': {
    pages: ON_FIRST_PAGE,
    objects: {
      10: annotation('Text', '/IRT 11 0 R /Popup 12 0 R /P 1002 0 R'),
      11: annotation('Text', '/Contents (SECRET) /P 1002 0 R'),
      12: annotation('Popup', '/Parent 11 0 R'),
    },
  },
  "a field's parent and sibling": {
    pages: ON_FIRST_PAGE,
    catalog: '/AcroForm <</Fields [12 0 R 13 0 R] /CO [11 0 R] /DR 3 0 R /XFA 14 0 R>>',
    objects: {
      10: annotation('Widget', '/Parent 12 0 R /T (a) /V () /A <</S /ResetForm /Fields [11 0 R]>>'),
      11: annotation('Widget', '/Parent 12 0 R /T (SECRET) /P 1002 0 R'),
      12: '<</FT /Tx /T (both) /V (SECRET) /Kids [10 0 R 11 0 R]>>',
      13: '<</FT /Tx /T (unseen) /V (SECRET)>>',
      14: stream('SECRET'),
    },
  },
  'a radio group': {
    pages: ON_FIRST_PAGE,
    catalog: '/AcroForm <</Fields [12 0 R]>>',
    objects: {
      10: annotation('Widget', '/Parent 12 0 R /AS /Off /AP <</N <</Here 13 0 R /Off 13 0 R>>>>'),
      11: annotation('Widget', '/Parent 12 0 R /AS /SECRET /AP <</N <</SECRET 13 0 R>>>>'),
      12: '<</FT /Btn /Ff 32768 /T (pick) /V /SECRET /Opt [(here) (SECRET)] /Kids [10 0 R 11 0 R]>>',
      13: formXObject('0 0 9 9 re f'),
    },
  },
  'the structure tree': {
    pages: ['/StructParents 0 /Annots [10 0 R]'],
    catalog: '/StructTreeRoot 11 0 R',
    objects: {
      10: annotation('Link', '/Tag 12 0 R /A <</S /GoTo /D [1001 0 R /Fit] /SD [12 0 R /Fit]>>'),
      11: '<</Type /StructTreeRoot /K 12 0 R>>',
      12: '<</S /P /P 11 0 R /Pg 1002 0 R /Alt (SECRET)>>',
    },
  },
  'a thread': {
    pages: ['/B [11 0 R]'],
    catalog: '/Threads [12 0 R]',
    objects: {
      11: '<</T 12 0 R /N 11 0 R /P 1002 0 R /R [0 0 1 1]>>',
      12: '<</F 11 0 R /I <</Title (SECRET)>>>>',
    },
  },
  'bookmarks and named destinations': {
    catalog: '/Outlines <</First 11 0 R>> /Dests <</SECRET [1002 0 R /Fit]>>',
    objects: {
      11: '<</Title (SECRET) /Dest /SECRET /First 12 0 R>>',
      12: '<</Title (Kept) /Parent 11 0 R /Dest [1001 0 R /Fit]>>',
    },
  },
  'attachments, metadata and private data': {
    pages: ['/Metadata 11 0 R /Private 5002 0 R'],
    catalog: '/Metadata 11 0 R /Names <</EmbeddedFiles <</Names [(a) <</EF <</F 5002 0 R>>>>]>>>>',
    trailer: '/Info <</Title (SECRET)>>',
    objects: {
      5001: stream('/Form Do'),
      10: formXObject(DRAW_OWN, '/Metadata 11 0 R /PieceInfo <</Editor <</Private 5002 0 R>>>>'),
      11: stream('SECRET', '/Type /Metadata'),
    },
  },
};

test.each(Object.entries(LEAKS))(
  'a part looks the same, and leaks nothing through %s',
  async (_, recipe) => {
    const source = writtenPdf({
      ...recipe,
      texts: ['kept', 'SECRET'],
      resources: `${PICTURES} ${recipe.resources ?? ''}`,
      objects: { 8: greyPicture('own'), 9: greyPicture('SECRET'), ...recipe.objects },
    });
    const { split, showSource } = await openTools();
    const [part, rest] = await split(source, [[0], [1]]);

    expect(part.everything()).not.toContain('SECRET');
    expect(rest.everything()).toContain('SECRET');
    expect((await part.show()).pictures).toEqual((await showSource(source)).pictures.slice(0, 1));
  },
);

test('each part of 20 annotated pages that share 20 MB of pictures is under 1.5 MB', async () => {
  const indexes = Array.from({ length: 20 }, (_, index) => index);
  const list = (first: number) => indexes.map((index) => `${first + index} 0 R`);
  const objects: Objects = {
    10: `<</FT /Tx /T (all) /Kids [${list(400).join(' ')}]>>`,
    11: formXObject('', SHARES_ALL),
  };
  for (const index of indexes) {
    const page = `/P ${1001 + index} 0 R`;
    objects[100 + index] = greyPicture(syntaxIn(randomBytes(1_000_000))).replace(
      '<<',
      '<</Filter /DCTDecode',
    );
    objects[200 + index] = annotation('Text', `${page} /Popup ${300 + index} 0 R`);
    objects[300 + index] = annotation('Popup', `${page} /Parent ${200 + index} 0 R`);
    objects[400 + index] = annotation(
      'Widget',
      `${page} /Parent 10 0 R /T (${index}) /AP <</N 11 0 R>>`,
    );
    objects[5001 + index] = stream(`/Im${index} Do`);
  }
  const source = writtenPdf({
    texts: indexes.map(String),
    pages: indexes.map(
      (index) => `/Annots [${[200, 300, 400].map((first) => list(first)[index]).join(' ')}]`,
    ),
    resources: `/XObject <<${list(100)
      .map((picture, index) => `/Im${index} ${picture}`)
      .join(' ')}>>`,
    catalog: '/AcroForm <</Fields [10 0 R]>>',
    objects,
  });

  for (const { sizeBytes, pages } of await (
    await openTools()
  ).split(
    source,
    indexes.map((index) => [index]),
  )) {
    expect(sizeBytes).toBeGreaterThan(1_000_000);
    expect(sizeBytes).toBeLessThan(1_500_000);
    expect(listAt(pages[0], 'Annots')).toHaveLength(3);
  }
});

test('a part keeps the bookmarks, links and fields of its own pages', async () => {
  const [ends, middle, first] = await (await openTools()).split(handbook('A'), [[0, 2], [1], [0]]);

  expect(ends.bookmarks()).toEqual(['A part: 1', 'A end: 2']);
  expect(listAt(ends.pages[0], 'Annots').map(ends.pageOpenedBy)).toEqual([2, 2, 2, 2]);
  expect(ends.fields()).toEqual([]);
  expect(middle.bookmarks()).toEqual(['A section: 1']);
  expect(middle.fields()).toEqual([['person.name', 'A']]);
  // Only the link that has a border is left, and it leads nowhere.
  expect(listAt(first.pages[0], 'Annots').map(first.pageOpenedBy)).toEqual([0]);
});

test('a page that is asked for twice comes twice, each time with its own field', async () => {
  const [part] = await (await openTools()).split(handbook('A'), [[1, 2, 1]]);
  expect((await part.show()).texts).toEqual(['A two', 'A three', 'A two']);
  expect(part.fields()).toEqual([
    ['person.name', 'A'],
    ['person_2.name', 'A'],
  ]);
});

test('leaving attachments out is said', async () => {
  const source = writtenPdf({
    texts: ['a'],
    catalog: '/Names <</EmbeddedFiles <</Names [(a) <<>>]>>>>',
  });
  const [{ notes }] = await (await openTools()).split(source, [[0]]);
  expect(notes).toEqual([NOTES.attachments]);
});

test.each([[[3]], [[-1]], [[]]])('the pages %j of three are refused', async (pageIndexes) => {
  await expect((await openTools()).split(handbook('A'), [pageIndexes])).rejects.toMatchObject({
    code: 'invalidPages',
  });
});

test('the source is read once for all parts', async () => {
  const { files, pdfReader, store, freshPath } = await openTools();
  const input = { path: await store(handbook('A')), name: 'Handbook' };
  const parts = [0, 1, 2].map((index) => ({ pageIndexes: [index], target: freshPath() }));
  const reads: string[] = [];
  const read: typeof files.read = (path) => (reads.push(path), files.read(path));
  await splitWith({ files: { ...files, read }, pdfReader }, input, parts, createTask());
  expect(reads).toEqual([input.path]);
});

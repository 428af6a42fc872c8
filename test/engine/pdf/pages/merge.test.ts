import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { NOTES } from '@/engine/pdf/pages/notes';
import { createTask } from '@/utils/task';

import {
  annotation,
  formXObject,
  handbook,
  showText,
  stream,
  writtenPdf,
} from '../../../support/writtenPdfs';
import { at, listAt, openTools, textOf } from './outputs';

test('pages come in order and look as before, with what they inherited', async () => {
  const { merge, showSource } = await openTools();
  const turned = writtenPdf({
    texts: ['turned', 'upright'],
    pages: ['', '/Rotate 0'],
    objects: {
      2: '<</Type /Pages /Kids [9 0 R] /Count 2 /MediaBox [0 0 300 200] /Resources 3 0 R>>',
      9: '<</Type /Pages /Parent 2 0 R /Kids [1001 0 R 1002 0 R] /Count 2 /Rotate 90 /CropBox [10 10 250 150]>>',
      1001: '<</Type /Page /Parent 9 0 R /Contents 5001 0 R>>',
      1002: '<</Type /Page /Parent 9 0 R /Contents 5002 0 R /Rotate 0>>',
    },
  });
  const merged = await merge([turned, handbook('A')]);
  const { texts, pictures } = await merged.show();

  expect(texts).toEqual(['turned', 'upright', 'A one', 'A two', 'A three']);
  expect(pictures.slice(0, 2)).toEqual((await showSource(turned)).pictures);
  expect(merged.notes).toEqual([]);
});

test('nested bookmarks survive and land on the right pages', async () => {
  const merged = await (await openTools()).merge([handbook('A'), handbook('B')]);
  expect(merged.bookmarks()).toEqual([
    'A part: 1',
    '  A section: 2',
    'A end: 3',
    'B part: 4',
    '  B section: 5',
    'B end: 6',
  ]);
  expect(String(at(merged.pdf.catalog, 'Outlines', 'Count'))).toBe('6');
});

test('direct and named links reach their own page when both inputs use the same names', async () => {
  const { pages, pageOpenedBy } = await (await openTools()).merge([handbook('A'), handbook('A')]);
  expect(listAt(pages[0], 'Annots').map(pageOpenedBy)).toEqual([3, 3, 3, 3]);
  expect(listAt(pages[3], 'Annots').map(pageOpenedBy)).toEqual([6, 6, 6, 6]);
});

test('two filled copies of a form each show their own answer, and stay editable', async () => {
  const { merge, showSource } = await openTools();
  const merged = await merge([handbook('A'), handbook('B')]);
  expect(merged.fields()).toEqual([
    ['person.name', 'A'],
    ['person_2.name', 'B'],
  ]);
  const [first, second] = [await showSource(handbook('A')), await showSource(handbook('B'))];
  expect((await merged.show()).pictures).toEqual([...first.pictures, ...second.pictures]);

  const form = at(merged.pdf.catalog, 'AcroForm');
  expect(textOf(at(form, 'Fields', 1, 'DA'))).toBe('/Helv_2 12 Tf 0 g');
  expect(String(at(form, 'Fields', 1, 'Q'))).toBe('1');
  expect(String(at(form, 'DR', 'Font', 'Helv_2', 'BaseFont'))).toBe('/Helvetica');

  merged.pdf.getForm().getTextField('person_2.name').setText('C');
  const edited = (await PDFDocument.load(await merged.pdf.save())).getForm();
  expect(
    ['person.name', 'person_2.name'].map((name) => edited.getTextField(name).getText()),
  ).toEqual(['A', 'C']);
});

test('a renamed field takes no name in use, its Reset button follows it, and its total is frozen', async () => {
  const form = writtenPdf({
    texts: ['form'],
    pages: ['/Annots [10 0 R 11 0 R 12 0 R]'],
    catalog: '/AcroForm <</Fields [10 0 R] /CO [10 0 R]>>',
    objects: {
      10: annotation('Widget', '/FT /Tx /T (sum) /V (1)'),
      11: annotation('Widget', '/FT /Tx /T (sum_2) /V (2)'),
      12: annotation('Link', '/A <</S /ResetForm /Fields [(sum)]>>'),
    },
  });
  const { fields, pages, pdf, notes } = await (await openTools()).merge([form, form]);
  expect(fields().map(([name]) => name)).toEqual(['sum', 'sum_2', 'sum_3', 'sum_2_2']);
  expect(pages.map((page) => textOf(at(page, 'Annots', 2, 'A', 'Fields', 0)))).toEqual([
    'sum',
    'sum_3',
  ]);
  expect(listAt(pdf.catalog, 'AcroForm', 'CO')).toHaveLength(1);
  expect(notes).toEqual([NOTES.calculations]);
});

test('a form that asks to be redrawn shows its value, and leaves other forms as they were', async () => {
  const outdated = writtenPdf({
    texts: ['outdated'],
    pages: ['/Annots [10 0 R]'],
    catalog: '/AcroForm <</Fields [10 0 R] /NeedAppearances true /DA (/F1 40 Tf 0 g) /DR 3 0 R>>',
    objects: {
      10: annotation('Widget', '/FT /Tx /T (late) /V (new) /AP <</N 11 0 R>>'),
      11: formXObject(''),
    },
  });
  const { merge, showSource } = await openTools();
  const [mixed, alike] = [
    await merge([outdated, handbook('A')]),
    await merge([outdated, outdated]),
  ];
  const [redrawn, ...others] = (await mixed.show()).pictures;

  expect(others).toEqual((await showSource(handbook('A'))).pictures);
  expect([redrawn]).not.toEqual((await showSource(writtenPdf({ texts: ['outdated'] }))).pictures);
  expect(at(mixed.pdf.catalog, 'AcroForm', 'NeedAppearances')).toBeUndefined();
  expect(String(at(alike.pdf.catalog, 'AcroForm', 'NeedAppearances'))).toBe('true');
  expect(at(alike.pages[1], 'Annots', 0, 'AP', 'N')).toBeDefined();
});

test('a comment keeps its pop-up, its reply and its page', async () => {
  const commented = writtenPdf({
    texts: ['commented'],
    pages: ['/Annots [10 0 R null 99 0 R 11 0 R 12 0 R]'],
    objects: {
      10: annotation('Text', '/Contents (Why?) /P 1001 0 R /Popup 11 0 R'),
      11: annotation('Popup', '/Parent 10 0 R'),
      12: annotation('Text', '/Contents (Because) /IRT 10 0 R'),
    },
  });
  const { pages } = await (await openTools()).merge([commented, commented]);
  for (const page of pages) {
    const [comment, popUp, reply] = listAt(page, 'Annots');
    expect(textOf(at(comment, 'Contents'))).toBe('Why?');
    expect(at(comment, 'P')).toBe(page);
    expect(at(comment, 'Popup')).toBe(popUp);
    expect(at(popUp, 'Parent')).toBe(comment);
    expect(at(reply, 'IRT')).toBe(comment);
  }
});

test('resources and states with names like the keys of a tag or a field are kept', async () => {
  const names = ['P', 'K', 'R', 'S', 'T', 'Parent', 'Rect', 'Subtype'];
  const table = `<<${names.map((name) => `/${name} 10 0 R`).join(' ')}>>`;
  const source = writtenPdf({
    texts: [''],
    pages: ['/Annots [13 0 R]'],
    resources: '/XObject 11 0 R',
    objects: {
      10: formXObject('0 0 50 50 re f'),
      11: table,
      12: table,
      13: annotation('Stamp', '/AS /Parent /AP <</N 12 0 R>>'),
      5001: stream('1 0 0 1 90 90 cm /K Do'),
    },
  });
  const { merge, showSource } = await openTools();
  expect((await (await merge([source])).show()).pictures).toEqual(
    (await showSource(source)).pictures,
  );
});

test('hidden layers stay hidden', async () => {
  const layered = (settings: string) =>
    writtenPdf({
      texts: [''],
      resources: '/Properties <</On 10 0 R /Off 11 0 R>>',
      catalog: `/OCProperties <</OCGs [10 0 R 11 0 R] /D <<${settings} /Order [[(Both) 10 0 R 11 0 R]]>>>>`,
      objects: {
        10: '<</Type /OCG /Name (Shown)>>',
        11: '<</Type /OCG /Name (Hidden)>>',
        5001: stream(`/OC /On BDC ${showText('shown')} EMC /OC /Off BDC 0 0 200 90 re f EMC`),
      },
    });
  const { merge, split, showSource } = await openTools();
  const merged = await merge([layered('/OFF [11 0 R]'), layered('/BaseState /OFF /ON [10 0 R]')]);
  const [part] = await split(layered('/OFF [11 0 R]'), [[0]]);
  const [plain] = (await showSource(writtenPdf({ texts: ['shown'] }))).pictures;

  expect((await merged.show()).pictures).toEqual([plain, plain]);
  expect((await part.show()).pictures).toEqual([plain]);
  expect(listAt(merged.pdf.catalog, 'OCProperties', 'D', 'Order')).toHaveLength(2);
});

test('page labels, attachments and output intents are kept', async () => {
  const report = (data: string) =>
    writtenPdf({
      texts: ['preface', 'body'],
      catalog: `/PageLabels <</Nums [0 <</S /r>>]>> /Names <</EmbeddedFiles <</Names [(data) 10 0 R]>>>>
        /OutputIntents [<</S /GTS_PDFX /OutputConditionIdentifier (FOGRA39)>>]`,
      objects: { 10: '<</Type /Filespec /F (data.csv) /EF <</F 11 0 R>>>>', 11: stream(data) },
    });
  const { merge } = await openTools();
  const { pdf, pages, everything } = await merge([
    report('first,file'),
    writtenPdf({ texts: ['plain'] }),
    report('second,file'),
  ]);
  const labels = listAt(pdf.catalog, 'PageLabels', 'Nums').join(' ').replace(/\s+/g, ' ');
  expect(labels).toBe('0 << /S /r /St 1 >> 2 << /S /D /St 3 >> 3 << /S /r /St 1 >>');
  expect(
    listAt(pdf.catalog, 'Names', 'EmbeddedFiles', 'Names').flatMap((item) => textOf(item) ?? []),
  ).toEqual(['data', 'data_2']);
  expect(everything()).toMatch(/first,file[^]*second,file/);

  const intentOf = (holder: (typeof pages)[0]) =>
    textOf(at(holder, 'OutputIntents', 0, 'OutputConditionIdentifier'));
  expect([pdf.catalog, pages[1], pages[2]].map(intentOf)).toEqual([
    undefined,
    'FOGRA39',
    undefined,
  ]);
  expect(intentOf((await merge([report('a'), report('b')])).pdf.catalog)).toBe('FOGRA39');
});

test('a merge has its first file’s title and author, a part has neither, and both say so', async () => {
  const titled = (title: string) =>
    writtenPdf({ texts: ['page'], trailer: `/Info <</Title (${title}) /Author (Lettings)>>` });
  const { merge, split } = await openTools();
  const { pdf, notes } = await merge([titled('Lease'), titled('Invoice')]);
  const [part] = await split(titled('Lease'), [[0]]);

  expect([pdf.getTitle(), pdf.getAuthor(), notes]).toEqual([
    'Lease',
    'Lettings',
    [NOTES.laterCredits],
  ]);
  expect((await merge([titled('Lease'), titled('Lease'), titled('')])).notes).toEqual([]);
  expect([part.pdf.getTitle(), part.notes]).toEqual([undefined, [NOTES.credits]]);
});

test('a signature leaves its picture and no broken seal, and all that is dropped is named', async () => {
  const signed = writtenPdf({
    texts: ['contract'],
    pages: ['/Annots [10 0 R]'],
    catalog:
      '/AcroForm <</Fields [10 0 R] /SigFlags 3 /XFA 13 0 R>> /Perms <</DocMDP 11 0 R>> /StructTreeRoot 14 0 R',
    trailer: '/Info <</Creator (/home/ann/Pixel 9)>>',
    objects: {
      10: annotation('Widget', '/FT /Sig /T (seal) /V 11 0 R /AP <</N 12 0 R>>'),
      11: '<</Type /Sig /Filter /Adobe.PPKLite /ByteRange [0 1 2 3] /Contents <3082>>>',
      12: formXObject('1 0 0 rg 0 0 80 40 re f'),
      13: stream('<xdp/>'),
      14: '<</Type /StructTreeRoot>>',
    },
  });
  const { merge, showSource } = await openTools();
  const merged = await merge([signed, signed]);
  const [before, after] = [await showSource(signed), await merged.show()];

  expect([before.isSigned, after.isSigned]).toEqual([true, false]);
  expect(after.pictures[1]).toBe(before.pictures[0]);
  expect(merged.everything()).not.toMatch(/ByteRange|SigFlags|xdp|Pixel/);
  expect(merged.notes).toEqual([NOTES.signature, NOTES.tags, NOTES.xfa]);
});

test('cycles in bookmarks, names, fields and actions end', async () => {
  const tangled = writtenPdf({
    texts: ['tangled'],
    pages: ['/Annots [14 0 R]'],
    catalog: '/Outlines <</First 10 0 R>> /Names <</Dests 12 0 R>> /AcroForm <</Fields [13 0 R]>>',
    objects: {
      10: '<</Title (Loop) /First 10 0 R /Next 10 0 R /A 11 0 R>>',
      11: '<</S /GoTo /D [0 /Fit] /Next 11 0 R>>',
      12: '<</Kids [12 0 R]>>',
      13: '<</T (top) /Parent 13 0 R /Kids [13 0 R 14 0 R]>>',
      14: annotation('Widget', '/FT /Tx /T (leaf) /V (kept) /Parent 13 0 R'),
    },
  });
  const merged = await (await openTools()).merge([tangled]);
  expect(merged.bookmarks()).toEqual(['Loop: 1']);
  expect(merged.fields()).toEqual([['top.leaf', 'kept']]);
});

test('progress counts pages, and Cancel stops within a few', async () => {
  const long = writtenPdf({ texts: new Array(200).fill('page') });
  const reports: unknown[][] = [];
  const task = createTask({
    onProgress: (...report) => reports.push(report),
    isCancelled: () => reports.length >= 3,
  });
  await expect((await openTools()).merge([long, long], task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(reports.slice(0, 2)).toEqual([
    [1, 400],
    [2, 400],
  ]);
  expect(reports.length).toBeLessThan(20);
});

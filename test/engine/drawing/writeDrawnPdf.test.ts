import { PDFDict, PDFDocument, type PDFHexString, PDFRawStream } from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';

import type { Drawn, DrawnPage, LinkTarget } from '@/domain/drawing';
import { rotation } from '@/engine/drawing/matrix';
import { linePath } from '@/engine/drawing/paths';
import { writeDrawnPdf } from '@/engine/drawing/pdf/writeDrawnPdf';
import { asDict, dictAt, valueAt, valuesAt } from '@/engine/pdf/objects';
import type { TextStyle } from '@/engine/typeset/types';
import { createTask } from '@/utils/task';

import { boxOf, flow, openDrawing, pageOf, pictureOf } from '../../support/drawings';
import { CAMERA_MAKE, cameraJpeg, textOf } from '../../support/pictures';

const SENTENCE = 'AVATAR To pay (all) the rent\\fees: Łukasz, Жанна and Ωμέγα sign today';

async function written(...pages: DrawnPage[]) {
  const { ports, write } = await openDrawing();
  const bytes = await ports.files.read(await write(...pages));
  return { bytes, pdf: await PDFDocument.load(bytes) };
}

it.each<[string, Partial<TextStyle>, number]>([
  ['justified and kerned', { isKerned: true }, 0],
  ['widely spaced', { letterSpacingPt: 4 }, 0],
  ['tightly spaced and narrowed', { letterSpacingPt: -0.8, widthScale: 0.7 }, 0],
  ['at an angle', { isKerned: true }, 30],
  ['on its side', {}, -90],
])('text that is %s is read back word for word', async (_, change, degrees) => {
  const { typesetter, readBack } = await openDrawing();
  const style = { family: 'Calibri', sizePt: 12, ...change };
  const paragraph = typesetter.paragraph([{ text: SENTENCE, style }], { emptyStyle: style });
  const items = flow(paragraph, boxOf(70, 100, 160, 100), 'justify');
  const page = pageOf([{ kind: 'group', matrix: rotation(degrees, [150, 150]), items }], 300, 300);

  expect(await readBack(page)).toBe(SENTENCE);
});

it('a font and a picture that every page uses are embedded once, the JPEG as it was coded', async () => {
  const { typesetter } = await openDrawing();
  const jpeg = cameraJpeg();
  const pages = Array.from({ length: 30 }, (_, index) =>
    pageOf([
      { kind: 'picture', picture: pictureOf(jpeg), box: boxOf(0, 0, 50, 50) },
      ...typesetter.label(
        `Page ${index}`,
        { family: 'Arial', sizePt: 9 + index },
        { xPt: 60, baselinePt: 50 },
      ),
    ]),
  );

  const { bytes, pdf } = await written(...pages);

  const kinds = pdf.context.enumerateIndirectObjects().map(([, object]) => {
    const dict = object instanceof PDFRawStream ? object.dict : asDict(object);
    return valueAt(dict, 'Subtype')?.toString();
  });
  expect(pdf.getPageCount()).toBe(30);
  expect(kinds.filter(Boolean).sort()).toEqual(['/CIDFontType2', '/Image', '/Type0']);
  expect(textOf(bytes)).toContain(textOf(jpeg.subarray(-200)));
  expect(textOf(bytes)).not.toContain(CAMERA_MAKE);
});

it('links lead to addresses and to later pages, and never to a file, a script or nothing', async () => {
  const targets: LinkTarget[] = [
    { url: 'https://example.org/é (1)' },
    { anchor: 'end' },
    { anchor: 'gone' },
    { url: 'file:///C:/Users/me/pay.xlsx' },
    { url: 'javascript:alert(1)' },
  ];
  const links = targets.map((target): Drawn => ({
    kind: 'link',
    box: boxOf(10, 10, 30, 20),
    target,
  }));

  const { pdf } = await written(
    pageOf([{ kind: 'group', matrix: [2, 0, 0, 1, 5, 0], items: links }]),
    pageOf([{ kind: 'anchor', name: 'end', xPt: 0, yPt: 40 }]),
  );

  const [outer, inner, ...rest] = valuesAt(pdf.getPage(0).node, 'Annots').map(asDict);
  expect(rest).toEqual([]);
  expect(valueAt(outer, 'Rect')?.toString()).toBe('[ 25 70 85 90 ]');
  expect((valueAt(dictAt(outer, 'A'), 'URI') as PDFHexString).decodeText()).toBe(
    'https://example.org/%C3%A9%20(1)',
  );
  expect(valueAt(inner, 'Dest')?.toString()).toBe(`[ ${pdf.getPage(1).ref} /XYZ 0 60 null ]`);
});

it('headings become nested bookmarks, also where a level is skipped', async () => {
  const levels = { Rent: 0, Deposit: 2, Fees: 1, Übergabe: 0 };
  const anchors = Object.entries(levels).map(([title, level]): Drawn => ({
    kind: 'anchor',
    name: title,
    xPt: 0,
    yPt: 0,
    heading: { title, level },
  }));
  function titlesUnder(parent: PDFDict | undefined): string {
    const titles: string[] = [];
    for (let kid = dictAt(parent, 'First'); kid; kid = dictAt(kid, 'Next')) {
      titles.push((valueAt(kid, 'Title') as PDFHexString).decodeText() + titlesUnder(kid));
    }
    return titles.length > 0 ? `(${titles.join(' ')})` : '';
  }

  const { pdf } = await written(pageOf(anchors));

  expect(titlesUnder(dictAt(pdf.catalog, 'Outlines'))).toBe('(Rent(Deposit Fees) Übergabe)');
});

it('numbers from a damaged file never reach the PDF’s syntax', async () => {
  const stroke = { color: 'auto', widthPt: NaN, dashPt: [0, 0] };
  const line: Drawn = { kind: 'path', path: linePath(NaN, Infinity, 1e30, 1e-9), stroke };

  const { bytes, pdf } = await written(pageOf([line], 1e6, 1e5), pageOf([line], NaN, 0));

  expect(textOf(bytes)).not.toMatch(/NaN|Infinity|\de[+-]\d/);
  expect(pdf.getPages().map((page) => page.getSize())).toEqual([
    { width: 14_400, height: 1440 },
    { width: 3, height: 3 },
  ]);
});

it('cancelling while a picture is read stops the file, and is not taken for a bad picture', async () => {
  const { ports, typesetter } = await openDrawing();
  let isCancelled = false;
  const task = createTask({ isCancelled: () => isCancelled });
  async function read() {
    isCancelled = true;
    await task.checkpoint();
    return cameraJpeg();
  }
  const page = pageOf([{ kind: 'picture', picture: { key: 'a', read }, box: boxOf(0, 0, 9, 9) }]);
  const { notes } = typesetter;

  const writing = writeDrawnPdf(ports, { notes, produce: (add) => add(page) }, 'data/out', task);

  await expect(writing).rejects.toMatchObject({ code: 'cancelled' });
  expect(notes.list()).toEqual([]);
});

it('a fault in laying the document out is not reported as a failed save', async () => {
  const { ports, typesetter } = await openDrawing();
  const fault = new RangeError('No such column');
  const request = { notes: typesetter.notes, produce: () => Promise.reject(fault) };

  await expect(writeDrawnPdf(ports, request, 'data/out', createTask())).rejects.toBe(fault);
});

it('a group that is written in several slices keeps all its items, in order and in place', async () => {
  const { typesetter, readBack } = await openDrawing();
  const numbers = Array.from({ length: 1200 }, (_, index) => `${index}`);
  const items = numbers.flatMap((text, index) =>
    typesetter.label(text, { family: 'Arial', sizePt: 8 }, { xPt: -500, baselinePt: 10 * index }),
  );
  const page = pageOf([{ kind: 'group', matrix: [1, 0, 0, 1, 510, 20], items }], 100, 12_100);

  expect(await readBack(page)).toBe(numbers.join(' '));
});

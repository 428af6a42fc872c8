import { PDFString } from '@cantoo/pdf-lib';
import { Packer } from 'docx';
import { afterEach, expect, test, vi } from 'vitest';

import { writeTextDocx } from '@/engine/ocr/writeTextDocx';
import { createTask } from '@/utils/task';

import { createMemoryFiles } from '../../../support/memoryFiles';
import { partsIn, partText } from '../../../support/officePackages';
import { makeJpeg } from '../../../support/pictures';
import { convert, newPdf, PITCH_PT, PROSE } from './converting';

afterEach(() => void vi.restoreAllMocks());

/** Each page has a list, a picture and a web link of its own, and a link to itself. */
async function busyPdf(pageCount: number) {
  const { pdf, addPage, ...first } = await newPdf();
  for (let index = 0; index < pageCount; index++) {
    const { page, write, wrap } = index === 0 ? first : addPage();
    function link(text: string, baseline: number, target: object) {
      write(text, 72, baseline);
      const Rect = [70, 796 - baseline, 250, 812 - baseline];
      page.node.addAnnot(
        pdf.context.register(pdf.context.obj({ Subtype: 'Link', Rect, ...target })),
      );
    }
    const toWeb = (address: string) => ({ A: { S: 'URI', URI: PDFString.of(address) } });

    link('A history of the mill', 40, toWeb('https://example.org/mill'));
    wrap(PROSE, 72, 150, 456);
    ['Soak the rags', 'Beat them'].forEach((item, at) => {
      write(`${at + 1}.`, 72, 220 + at * PITCH_PT);
      write(item, 90, 220 + at * PITCH_PT);
    });
    link('Opening times', 300, toWeb(`https://example.org/?day=${index}&at=9#times`));
    link('Back to the top', 340, { Dest: [page.ref, 'Fit'] });
    const photo = await pdf.embedJpg(makeJpeg(16, 16, () => [20 * index, 90, 40]));
    page.drawImage(photo, { x: 72, y: 300, width: 96, height: 96 });
  }
  return pdf;
}

/** How much the one call that cannot be cut has to write. */
async function bytesPackedIn(work: () => Promise<unknown>) {
  const pack = vi.spyOn(Packer, 'toArrayBuffer').mockClear();
  await work();
  expect(pack).toHaveBeenCalledOnce();
  const parts = partsIn(new Uint8Array(await pack.mock.results[0].value));
  return Object.values(parts).reduce((sum, { length }) => sum + length, 0);
}

const allOf = (xml: string, pattern: RegExp) => Array.from(xml.matchAll(pattern), ([, one]) => one);

test('`docx` packs no more for a long PDF than for a short one', async () => {
  const packedFor = (count: number) => bytesPackedIn(async () => convert(await busyPdf(count)));
  expect(await packedFor(8)).toBe(await packedFor(1));
});

test('`docx` packs no more for a long text than for a short one', async () => {
  const packedFor = (text: string) =>
    bytesPackedIn(() => writeTextDocx(createMemoryFiles(), text, 'data/docx', createTask()));
  expect(await packedFor(`${PROSE}\n`.repeat(200))).toBe(await packedFor(PROSE));
});

test('each page keeps its own list, picture and links, and the header its link', async () => {
  const { zip, xml, media } = await convert(await busyPdf(3));
  const targetsIn = (part: string, pattern: RegExp) =>
    allOf(partText(zip, `word/${part}.xml`), pattern).flatMap((id) =>
      allOf(
        partText(zip, `word/_rels/${part}.xml.rels`),
        new RegExp(`Id="${id}"[^>]* Target="([^"]*)"`, 'g'),
      ),
    );

  expect(targetsIn('document', /w:anchor="times" r:id="(\w+)"/g)).toEqual(
    [0, 1, 2].map((day) => `https://example.org/?day=${day}&amp;at=9`),
  );
  expect(targetsIn('header1', /r:id="(\w+)"/g)).toEqual(['https://example.org/mill']);
  expect(new Set(targetsIn('document', /r:embed="(\w+)"/g)).size).toBe(3);
  expect(media).toHaveLength(3);
  expect(allOf(xml, /w:anchor="(_\w+)"/g)).toEqual(['_Page1', '_Page2', '_Page3']);
  expect(allOf(xml, /w:name="(_\w+)"/g)).toEqual(['_Page1', '_Page2', '_Page3']);
  for (const id of [
    /<w:numId w:val="(\d+)"/g,
    /<wp:docPr id="(\d+)"/g,
    /<w:bookmarkEnd w:id="(\d+)"/g,
  ]) {
    expect(new Set(allOf(xml, id)).size).toBe(3);
  }
  const lists = allOf(partText(zip, 'word/numbering.xml'), /<w:num w:numId="(\d+)"/g);
  expect(lists).toEqual([...new Set(lists)]);
});

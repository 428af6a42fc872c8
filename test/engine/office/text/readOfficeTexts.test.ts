import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import type { OfficeType } from '@/domain/office';
import { editWorkbook } from '@/engine/office/sheet/editWorkbook';
import { readOfficeTexts } from '@/engine/office/text/readOfficeTexts';
import { createTask } from '@/utils/task';

import { createMemoryFiles } from '../../../support/memoryFiles';
import { zipOf } from '../../../support/officeFiles';
import { partsIn } from '../../../support/officePackages';
import { field, p, run, table, wordFile } from '../../../support/wordEditing';
import { workbookFile } from '../../../support/workbookFiles';

const filesOf = (bytes: Uint8Array) => createMemoryFiles(new Map([['data/in', bytes]]));

const read = (type: OfficeType, bytes: Uint8Array, mostLength = Infinity) =>
  readOfficeTexts({ files: filesOf(bytes) }, type, 'data/in', mostLength, createTask());

const BOOK = workbookFile({
  formats: ['#,##0.00'],
  sheets: {
    Costs: { rows: '<row r="1"><c r="A1" s="1"><v>1450</v></c></row>' },
    Notes: { rows: [['Paid'], [null, 'Café', 'au lait', ['1+1', 2]]] },
  },
});

test('a Word file gives whole words, its tables and notes, and nothing that was deleted', async () => {
  const body = [
    p(run('De') + run('posit', '<w:b/>') + '<w:r><w:tab/></w:r>' + run('R&amp;D')),
    p('<w:del><w:r><w:delText>gone</w:delText></w:r></w:del>' + field('DATE', 'today')),
    table([p('left'), p('right')]),
  ];
  const file = wordFile(body.join(''), {
    footnotes: `<w:footnote>${p('small print')}</w:footnote>`,
  });

  expect(await read('docx', file)).toEqual(['Deposit R&D\ntoday\nleft\nright\nsmall print\n']);
  expect(await read('docx', file, 7)).toEqual(['Deposit\n']);
});

test('a workbook gives each row as it is shown, and the cell in which a match starts', async () => {
  const { findCell } = await editWorkbook(filesOf(BOOK), 'data/in', createTask());

  expect(await read('xlsx', BOOK)).toEqual(['1,450.00\n', 'Paid\nCafé au lait 2\n']);
  expect(await findCell('cafe au', createTask())).toEqual({ sheet: 1, row: 1, column: 1 });
  expect(await findCell('au lait', createTask())).toEqual({ sheet: 1, row: 1, column: 2 });
  expect(await findCell('tea', createTask())).toBeNull();
});

test('a deck gives a text for each slide, and a missing slide costs only its own', async () => {
  const talk = new Uint8Array(readFileSync('dev/samples/files/pptx/talk.pptx'));
  const parts = partsIn(talk);
  delete parts['ppt/slides/slide2.xml'];

  const [first, second, ...rest] = await read('pptx', talk);

  expect(second).toMatch(/\w+ \w+/);
  expect(await read('pptx', zipOf(parts))).toEqual([first, '', ...rest]);
});

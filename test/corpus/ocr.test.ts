import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { arrange } from '@/engine/ocr/layout/arrange';

import { measureRecall, RECALL_TARGET, uprightPrintedPhotos } from '../../dev/bench/ocr/recall';
import { popplerTextOf, shareOfWords } from '../../dev/bench/popplerWords';
import { isThorough } from '../../dev/corpus';
import { withHiddenText } from '../support/hiddenText';
import { awkwardPdf } from '../support/markedPdfs';
import { placed, printed, TWO_COLUMNS } from '../support/printedLines';
import { askReader, runEngine, temporaryFolder } from './runEngine';

test('OCR and a searchable scan each give 93% of the words that are sure on the B&W page', () => {
  const folder = temporaryFolder();
  const photos = uprightPrintedPhotos()
    .sort((a, b) => statSync(a).size - statSync(b).size)
    .slice(0, isThorough ? undefined : 1);
  const recalls = photos.map((photo) => measureRecall(photo, folder));

  expect(shareOfWords(recalls.map(({ ocr }) => ocr))).toBeGreaterThanOrEqual(RECALL_TARGET);
  expect(shareOfWords(recalls.map(({ searchable }) => searchable))).toBeGreaterThanOrEqual(
    RECALL_TARGET,
  );
  for (const { searchablePdf } of recalls) askReader('qpdf', '--check', searchablePdf);
});

test('a receipt that was scanned upside down is read with each price beside its item', () => {
  const [scan] = runEngine('scan', '--rotate', '180', 'dev/samples/files/photos/receipt.jpg').lines;

  const { text } = runEngine('ocr', scan.outputs[0]).lines[0];

  for (const row of [/^SOURDOUGH LOAF 3\.80/m, /^FRESH BASIL 0\.95/m, /^TOTAL £35\.71/m])
    expect(text).toMatch(row);
});

test('Poppler finds a phrase with single spaces, in any script, on pages turned every way', async () => {
  const lines = [
    ...TWO_COLUMNS,
    ...printed(40, 240, 'I  pay  the  rent monthly', 'Łódź 한국어 合同𠮷'),
  ];
  const source = await (await awkwardPdf([0, 90, 180, 270])).save();
  const file = join(temporaryFolder(), 'hidden.pdf');
  writeFileSync(file, (await withHiddenText(source, arrange(placed(lines)))).bytes);

  askReader('qpdf', '--check', file);
  const pages = popplerTextOf(file)!.split('\f').slice(0, -1);
  expect(pages).toHaveLength(4);
  for (const page of pages) {
    expect(page).toContain('I pay the rent monthly\nŁódź 한국어 合同𠮷');
    expect(page).toContain('Work began in March, when the\ntides allowed a crane');
  }
});

import { expect, test } from 'vitest';

import { OFFICE_TYPES } from '@/domain/office';

import { compareWithLibreOffice, LEAST_IN_PLACE, LEAST_KEPT } from '../../dev/bench/convert/toPdf';
import { corpusFiles } from '../../dev/corpus';
import { askReader, runEngine, temporaryFolder } from './runEngine';

test.each(OFFICE_TYPES)(
  'each %s becomes a sound PDF with its words where LibreOffice puts them',
  async (type) => {
    const paths = corpusFiles(type);
    const { lines, kept, inPlace } = await compareWithLibreOffice(paths, temporaryFolder());
    expect(lines.map(({ input, cause }) => cause ?? input)).toEqual(paths);
    for (const { outputs } of lines) askReader('qpdf', '--check', outputs[0]);
    expect(kept).toBeGreaterThanOrEqual(LEAST_KEPT);
    expect(inPlace).toBeGreaterThanOrEqual(LEAST_IN_PLACE[type]);
  },
);

test('a pair that is not offered is refused with those that are, and the rest go on', () => {
  const { status, lines } = runEngine(
    'convert',
    '--to',
    'pdf',
    corpusFiles('pdf')[0],
    corpusFiles('docx')[0],
  );
  expect(status).toBe(1);
  expect(lines).toMatchObject([
    { error: 'Unsupported file type', cause: expect.stringContaining('PDFs to Word') },
    { outputs: [expect.stringMatching(/\.pdf$/)] },
  ]);
});

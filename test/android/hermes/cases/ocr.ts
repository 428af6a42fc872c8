import { unzipSync } from 'fflate';

import { OFFICE_TYPES } from '@/domain/office';
import { createHiddenText } from '@/engine/ocr/layer/hiddenText';
import { arrange } from '@/engine/ocr/layout/arrange';
import { plainText } from '@/engine/ocr/layout/spell';
import { measureLegibility } from '@/engine/ocr/legibility';
import { readAhead } from '@/engine/ocr/readAhead';
import { writeText } from '@/engine/ocr/writeText';
import { readOfficeTexts } from '@/engine/office/text/readOfficeTexts';
import { createWordList } from '@/engine/pageText/wordList';
import { fresh } from '@/engine/pdf/objects';
import { createTask } from '@/utils/task';

import type { Cases } from '../../../../dev/hermes/cases';
import { placed, printed, TWO_COLUMNS } from '../../../support/printedLines';
import { memoryFiles } from '../memoryFiles';

const LINES = [...TWO_COLUMNS, ...printed(40, 260, 'Łódź ÉTÉ oﬃce 合同 签字𠮷 नमस्ते')];

export const cases: Cases = {
  'a page is put in order and its words are listed'() {
    const text = plainText(arrange(placed(LINES, 3)));
    const list = createWordList();
    list.add(text);
    return { text, words: list.take(), ...measureLegibility(LINES) };
  },

  async 'hidden text is written, a page ahead'() {
    const task = createTask();
    const hidden = createHiddenText(fresh, fresh.obj({}), task);
    const draw = async (angleDeg: number) =>
      (
        await hidden.drawPage(arrange(placed(LINES, angleDeg)), {
          matrix: [1, 0, 0, -1, 0, 800],
          shown: [0, 0, 600, 800],
        })
      )?.contents;
    const pages = await readAhead([0, 90], draw, task, async (next) => [
      await next(),
      await next(),
    ]);
    return { pages, font: String(await hidden.buildFont((object) => object)) };
  },

  'the words of Office files are read for the Library’s search': (inputs) =>
    Promise.all(
      OFFICE_TYPES.map((type) =>
        readOfficeTexts(
          { files: memoryFiles(inputs) },
          type,
          `data/${type}`,
          Infinity,
          createTask(),
        ),
      ),
    ),

  async 'text is saved as TXT and as DOCX'() {
    const files = memoryFiles({});
    const text = 'Łódź\f租\0\ud800\n\n3.80';
    await writeText({ files }, text, 'txt', 'data/txt', createTask());
    await writeText({ files }, text, 'docx', 'data/docx', createTask());
    return [
      await files.read('data/txt'),
      unzipSync(await files.read('data/docx'))['word/document.xml'],
    ];
  },
};

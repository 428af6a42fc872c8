import type { OcrEngine, ReadParagraph, ReadTerms } from '@/domain/ocr';
import type { StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';
import { plainText } from '@/engine/ocr/layout/spell';

import { type FakeBench, fakePdf, fakePdfPages, isFakePicture } from '../fakeEngine';

const asParagraphs = (picture: string): ReadParagraph[] => {
  const box = { topPt: 0, widthPt: 40, heightPt: 10, angleDeg: 0 };
  const words = picture.split(' ').slice(1);
  const line = words.map((text, index) => ({ text, leftPt: index * 45, ...box }));
  return line.length > 0 ? [{ lines: [line], after: 'gap' }] : [];
};

/** A page that holds a picture is a scan, and the words after the picture's header are its print. */
export function fakeMethods({ read, write, work }: FakeBench): OcrEngine {
  async function recognise(
    path: StoredPath,
    picture: string,
    at: number,
    terms: ReadTerms,
    task: Task,
  ) {
    const kept = await terms.keeper?.recall(at);
    if (kept) return kept;
    await work('readScannedPage', path, task);
    await terms.keeper?.keep(at, asParagraphs(picture));
    return asParagraphs(picture);
  }

  async function textsOf(path: StoredPath, wanted: number[] | null, terms: ReadTerms, task: Task) {
    const pages = fakePdfPages(await read(path));
    const texts: string[] = [];
    for (const at of wanted ?? pages.keys()) {
      task.report(texts.length, (wanted ?? pages).length);
      const page = pages[at];
      texts.push(
        isFakePicture(page) ? plainText(await recognise(path, page, at, terms, task)) : page,
      );
    }
    return texts;
  }

  return {
    ocr: async (path, terms, task) =>
      plainText(await recognise(path, await read(path), 0, terms, task)),
    readPdfPages: async (path, pageIndexes, terms, task) => ({
      text: (await textsOf(path, pageIndexes, terms, task)).filter(Boolean).join('\n\n'),
      notes: [],
    }),
    readScannedPage: async (_pdf, pageIndex, { keeper }) =>
      (await keeper?.recall(pageIndex)) ?? null,
    async makeSearchable({ path }, terms, target, task) {
      const searchable = fakePdf(...(await textsOf(path, null, terms, task)));
      if (searchable === (await read(path))) return { outcome: 'hadText', notes: [] };
      await write(target, searchable);
      return { outcome: 'written', notes: [] };
    },
    async assembleSearchableScan(pages, _script, target, task) {
      await work('assembleSearchableScan', target, task);
      const texts: string[] = [];
      for (const { print } of pages) texts.push(plainText(asParagraphs(await read(print.path))));
      await write(target, fakePdf(...texts));
      return { notes: [] };
    },
    async writeText(text, type, target, task) {
      await work('writeText', target, task);
      await write(target, type === 'txt' ? text : `%DOCX ${text}`);
    },
  };
}

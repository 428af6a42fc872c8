import { hasCode } from '@/domain/errors';
import type { ReadTerms, ReadWord } from '@/domain/ocr';
import type { OpenPdf } from '@/domain/openPdf';
import type { PageContent } from '@/domain/pageContent';
import type { EnginePorts } from '@/domain/ports';
import type { Task } from '@/domain/task';
import { sumOf } from '@/utils/numbers';
import { areaOf, boxOfPage, sharedHeight } from '@/utils/pageBoxes';

import type { Notes } from '../../../drawing/notes';
import { readScannedPage } from '../../../ocr/readScannedPage';
import type { Figure } from '../items';
import { isNear } from '../measures';
import type { PageNotes } from '../pageNotes';
import { createLooks } from './looks';
import { withoutMisreadings } from './misreadings';
import type { Ruler } from './ruler';
import { inkBoxOf, unpaintedLinesOf, withReadWords } from './scan';
import { readSheet, type Sheet, toSheet } from './sheet';

// Of the page. With less of it in pictures, a page that has text is no scan by any rule.
const LEAST_SCAN_SHARE = 0.25;
// Fewer are a sign in a photo, which is better left whole.
const LEAST_SCANNED_LETTERS = 20;
// With more lines of its own, the picture may be a figure, unless it holds most of the page's text.
const MOST_STAMPED_LINES = 2;

// A slide or a cover has a title of its own over its picture, and a scan at most a stamp.
const SMALLEST_TITLE_PT = 18;
const SHORTEST_TITLE = 7;

interface Tools {
  ports: EnginePorts;
  pdf: OpenPdf;
  terms: ReadTerms;
  ruler: Ruler;
  notes: Notes;
  pageNotes: PageNotes;
  task: Task;
}

/** Gives the function that reads a page, printed or scanned. */
export function createPageReader({ ports, pdf, terms, ruler, notes, pageNotes, task }: Tools) {
  const lookOf = createLooks(ruler, notes);
  const quietTask: Task = { ...task, report() {} };

  async function recognise({ lines }: PageContent, pageIndex: number): Promise<ReadWord[][]> {
    // Text in a font that names no characters is as good as none.
    const own = lines.length === 0 ? { text: '', runs: [] } : undefined;
    try {
      const read = await readScannedPage(ports, pdf, pageIndex, { ...terms, own }, quietTask);
      return (read ?? [])
        .flatMap((paragraph) => paragraph.lines.map((line) => line.filter(({ isOwn }) => !isOwn)))
        .filter(({ length }) => length > 0);
    } catch (error) {
      if (!hasCode(error, 'recognitionFailed')) throw error;
      pageNotes.add('unrecognised', pageIndex);
      return [];
    }
  }

  async function scannedLinesOf(content: PageContent, pageIndex: number): Promise<ReadWord[][]> {
    const { shapes, lines, styles } = content;
    const pictured = sumOf(
      shapes.filter(({ kind }) => kind === 'picture'),
      areaOf,
    );
    const mayBeScan =
      lines.length === 0 || pictured > areaOf(boxOfPage(content)) * LEAST_SCAN_SHARE;
    if (!mayBeScan || shapes.length === 0) return [];
    const level = lines.filter(({ angleDeg }) => angleDeg % 90 === 0);
    const painted = level.flatMap(({ words }) => words.filter((word) => styles[word[4]].colour));
    const title = painted.filter((word) => styles[word[4]].sizePt >= SMALLEST_TITLE_PT);
    const isDesigned = sumOf(title, ([text]) => text.length) >= SHORTEST_TITLE;
    const read = [
      ...unpaintedLinesOf(content),
      ...(isDesigned ? [] : await recognise(content, pageIndex)),
    ];
    const ownLetters =
      lines.length > MOST_STAMPED_LINES ? sumOf(painted, ([text]) => text.length) : 0;
    const least = Math.max(LEAST_SCANNED_LETTERS, 3 * ownLetters);
    return sumOf(read.flat(), ({ text }) => text.length) >= least ? withoutMisreadings(read) : [];
  }

  return async (pageIndex: number): Promise<Sheet> => {
    const content = await pdf.readContent(pageIndex);
    const scanned = await scannedLinesOf(content, pageIndex);
    await task.checkpoint();
    if (scanned.length === 0) return readSheet(content, lookOf, notes);

    pageNotes.add('recognised', pageIndex);
    const sheet = readSheet(withReadWords(content, scanned, ruler), lookOf, notes);
    const pictures = await pdf.drawRemains(pageIndex, scanned.flat().map(inkBoxOf));
    const remains = pictures.map(({ box, image }): Figure => ({
      kind: 'figure',
      ...toSheet(box, sheet),
      objects: [],
      layer: -1,
      image,
    }));
    for (const {
      pieces: [first],
      sizePt,
    } of sheet.segments) {
      first.followsInk = remains.some(
        (one) => isNear(one.rightPt, first.leftPt, sizePt) && sharedHeight(one, first) > 0,
      );
    }
    return { ...sheet, remains };
  };
}

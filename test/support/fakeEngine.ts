import type { DocumentType } from '@/domain/document';
import type { Engine } from '@/domain/engine';
import { AppError } from '@/domain/errors';
import type { Corners } from '@/domain/geometry';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

// The stand-in's files are text: a header for the type, then all that the input held. So a marker
// word in a photo can be followed to every file that is made from it.
const HEADERS = {
  pdf: '%PDF',
  jpeg: '%JPEG',
  png: '%PNG',
  txt: '%TXT',
  docx: '%DOCX',
  xlsx: '%XLSX',
  pptx: '%PPTX',
} as const;
const PAGE_BREAK = '\n%PAGE ';
const PHOTO_SIZE = { widthPx: 3000, heightPx: 4000 };
const SMALL_SIZE = { widthPx: 1200, heightPx: 1600 };
const A4 = { widthPt: 595, heightPt: 842 };

/** A photo or document that holds this word is treated as damaged. */
export const DAMAGED = '%DAMAGED';
/** A PDF that holds this word is treated as digitally signed. */
const SIGNED = '%SIGNED';
const FAKE_PAGE_BYTES = 1000;
export const FAKE_CORNERS: Corners = [
  [0.1, 0.1],
  [0.9, 0.1],
  [0.9, 0.9],
  [0.1, 0.9],
];

/** The text of a PDF that the stand-in reads, with one page for each text. */
export const fakePdf = (...pages: string[]) => [HEADERS.pdf, ...pages].join(PAGE_BREAK);
export const fakePdfPages = (pdf: string) => pdf.split(PAGE_BREAK).slice(1);
/** A page that is a picture has no text of its own. */
export const isFakePicture = (page: string) => page.startsWith(HEADERS.jpeg);

type SlowMethod = Exclude<keyof Engine, 'estimateScanPage'>;

export interface FakeEngine extends Engine {
  /** How long each call takes. */
  delayMs: number;
  /** Every call of a method that is listed here fails with its error. */
  failures: Partial<Record<SlowMethod, Error>>;
  /** The calls so far, each with the file that it read. */
  calls: { method: SlowMethod; path: StoredPath }[];
  /** The most calls that were under way at one time. */
  mostAtOnce: number;
  /** Calls of this method stay under way, unless cancelled, until the result is called. */
  stall(method: SlowMethod): () => void;
}

/** What a feature's file in `fakeEngine/` is given to build its methods from. */
export interface FakeBench {
  read(path: StoredPath): Promise<string>;
  write(path: StoredPath, text: string): Promise<number>;
  /** Records the call, and then is slow, stalls or fails as the test has asked. */
  work(method: SlowMethod, path: StoredPath, task?: Task): Promise<void>;
}

const FEATURES = Object.values(
  import.meta.glob<{ fakeMethods(bench: FakeBench): Partial<Engine> }>('./fakeEngine/*.ts', {
    eager: true,
  }),
);

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export function createFakeEngine(files: Files): FakeEngine {
  const stalled = new Set<SlowMethod>();
  let underWay = 0;

  const read = async (path: StoredPath) => new TextDecoder().decode(await files.read(path));

  async function write(path: StoredPath, text: string) {
    const bytes = new TextEncoder().encode(text);
    await files.write(path, bytes);
    return bytes.length;
  }

  async function readPhoto(path: StoredPath) {
    const text = await read(path);
    if (text.includes(DAMAGED)) throw new AppError('cannotOpen', 'The picture is damaged.');
    return text;
  }

  async function work(method: SlowMethod, path: StoredPath, task?: Task) {
    engine.calls.push({ method, path });
    engine.mostAtOnce = Math.max(engine.mostAtOnce, ++underWay);
    try {
      if (engine.delayMs > 0) await sleep(engine.delayMs);
      await task?.checkpoint();
      while (stalled.has(method)) await Promise.all([sleep(1), task?.giveWay()]);
    } finally {
      underWay--;
    }
    if (engine.failures[method]) throw engine.failures[method];
  }

  const engine: FakeEngine = {
    delayMs: 0,
    failures: {},
    calls: [],
    mostAtOnce: 0,
    stall(method) {
      stalled.add(method);
      return () => void stalled.delete(method);
    },

    ...Object.assign({}, ...FEATURES.map(({ fakeMethods }) => fakeMethods({ read, write, work }))),

    async takePhotoIn(input, target) {
      await work('takePhotoIn', input);
      await write(target, await readPhoto(input));
      return PHOTO_SIZE;
    },
    async reducePhoto(source, target) {
      await work('reducePhoto', source);
      await write(target, await readPhoto(source));
      return SMALL_SIZE;
    },
    async detectCorners(photoPath, task) {
      await work('detectCorners', photoPath, task);
      await readPhoto(photoPath);
      return { corners: FAKE_CORNERS, isSure: true };
    },
    async previewScanPage({ photoPath, targets, onWritten }, task) {
      await work('previewScanPage', photoPath, task);
      for (const { filter, path } of targets) {
        await write(path, `${HEADERS.jpeg} ${filter} ${await readPhoto(photoPath)}`);
        onWritten(filter, SMALL_SIZE);
      }
    },
    async prepareScanPage({ sourcePath, filter, rotation }, { format }, path, task) {
      await work('prepareScanPage', sourcePath, task);
      const type = format === 'png' ? 'png' : 'jpeg';
      const text = `${HEADERS[type]} ${filter} ${rotation} ${await readPhoto(sourcePath)}`;
      const encoding = format === 'pdf' && filter === 'bw' ? 'ccitt' : type;
      return { ...PHOTO_SIZE, ...A4, path, encoding, sizeBytes: await write(path, text) };
    },
    estimateScanPage: () => FAKE_PAGE_BYTES,
    async assembleScanPdf(pages, target, task) {
      await work('assembleScanPdf', target, task);
      const texts: string[] = [];
      for (const page of pages) texts.push(await read(page.path));
      await write(target, fakePdf(...texts));
    },
    async inspect(path) {
      await work('inspect', path);
      const text = await read(path);
      const [type] = Object.entries(HEADERS).find(([, header]) => text.startsWith(header)) ?? [];
      if (!type) throw new AppError('unsupportedType', 'Deckle does not open this kind of file.');
      const isDamaged = text.includes(DAMAGED);
      return {
        type: type as DocumentType,
        pageCount: type === 'pdf' && !isDamaged ? fakePdfPages(text).length : null,
        warning: isDamaged ? 'It is damaged.' : null,
      };
    },
    async openPdf(path) {
      await work('openPdf', path);
      const text = await read(path);
      const texts = fakePdfPages(text).map((page) => (isFakePicture(page) ? '' : page));
      const pages = texts.map(() => A4);
      return {
        pages,
        isSigned: text.includes(SIGNED),
        measurePages: async () => pages,
        readText: async (pageIndex) => ({ text: texts[pageIndex], runs: [] }),
        readPlainTexts: async (firstPageIndex) => texts.slice(firstPageIndex),
        renderPage: async ({ pageIndex }) => `data:,page ${pageIndex + 1}`,
        findLink: async () => null,
        readPictureBoxes: async () => [],
        readContent: async () => ({ ...A4, styles: [], lines: [], shapes: [], links: [] }),
        drawPart: async () => null,
        drawRemains: async () => [],
        close: async () => {},
      };
    },
    async makeThumbnail(path, _type, target) {
      await work('makeThumbnail', path);
      await write(target, `${HEADERS.jpeg} thumbnail ${await read(path)}`);
      return true;
    },
  };
  return engine;
}

import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

import type { StoredPath } from '@/domain/ports/files';
import type { CompressLevel } from '@/domain/tools';
import { createTask } from '@/utils/task';

import { readRender } from '../../../support/readerPdfs';
import { openRealEngine } from '../../../support/realEngine';

/** Without the object streams that hold them. */
export async function objectsIn(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => !(object instanceof PDFRawStream && object.dict.has(PDFName.of('First'))));
}

export async function picturesIn(bytes: Uint8Array) {
  return (await objectsIn(bytes)).flatMap((object) => {
    if (!(object instanceof PDFRawStream)) return [];
    const entry = (name: string) => String(object.dict.lookup(PDFName.of(name)));
    return entry('Subtype') === '/Image'
      ? { data: Buffer.from(object.contents), widthPx: Number(entry('Width')), entry }
      : [];
  });
}

export async function openCompressor() {
  const bench = await openRealEngine();
  const { engine, files, store, freshPath } = bench;

  async function render(path: StoredPath, pageIndex = 0) {
    const pdf = await engine.openPdf(path);
    return readRender(await pdf.renderPage({ pageIndex, widthPx: 100 }).finally(() => pdf.close()));
  }

  async function compress(
    original: Uint8Array,
    level: CompressLevel = 'high',
    task = createTask(),
  ) {
    const [path, target] = [await store(original), freshPath()];
    const outcome = await engine.compress({ path, name: 'Scan' }, level, target, task);
    const bytes = await files.read(target);

    /** The mean change to the first page, from 0 to 255. */
    async function measureChange() {
      const [before, after] = [await render(path), await render(target)];
      let sum = 0;
      for (let at = 0; at < 100 * 100; at++) {
        const [one, other] = [before, after].map(({ colorAt }) => colorAt(at % 100, at / 100));
        sum += Math.max(...one.map((value, channel) => Math.abs(value - other[channel])));
      }
      return sum / (100 * 100);
    }
    return { ...outcome, bytes, pictures: await picturesIn(bytes), measureChange };
  }
  return { ...bench, compress, render };
}

export const compressAtHigh = async (pdf: Uint8Array) => (await openCompressor()).compress(pdf);

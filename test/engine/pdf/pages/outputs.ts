import { constants, inflateSync } from 'node:zlib';

import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  type PDFObject,
  PDFRawStream,
  PDFString,
  PDFHexString,
} from '@cantoo/pdf-lib';

import type { StoredPath } from '@/domain/ports/files';
import { createTask } from '@/utils/task';

import { openRealEngine } from '../../../support/realEngine';
import { syntaxIn } from '../../../support/writtenPdfs';

/** Follows keys and indexes from an object. */
export const at = (start: PDFObject | undefined, ...path: (string | number)[]) =>
  path.reduce<PDFObject | undefined>((object, step) => {
    if (object instanceof PDFArray) return object.lookup(Number(step));
    return object instanceof PDFDict ? object.lookup(PDFName.of(String(step))) : undefined;
  }, start);

export const listAt = (start: PDFObject | undefined, ...path: (string | number)[]) => {
  const list = at(start, ...path);
  return list instanceof PDFArray ? list.asArray().map((_, index) => list.lookup(index)) : [];
};

export const textOf = (value: PDFObject | undefined) =>
  value instanceof PDFString || value instanceof PDFHexString ? value.decodeText() : undefined;

const decode = ({ dict, contents }: PDFRawStream) =>
  at(dict, 'Filter') ? inflateSync(contents, { finishFlush: constants.Z_SYNC_FLUSH }) : contents;

/** Merge and Split on the real engine. Outputs are read back by pdf-lib's own parser and by PDFium. */
export async function openTools() {
  const real = await openRealEngine();
  const { engine, files, freshPath, store } = real;

  /** Each page's first line and picture. */
  async function show(path: StoredPath) {
    const shown = await engine.openPdf(path);
    const texts: string[] = [];
    const pictures: string[] = [];
    for (const pageIndex of shown.pages.keys()) {
      texts.push((await shown.readText(pageIndex)).text.split('\n')[0]);
      pictures.push(await shown.renderPage({ pageIndex, widthPx: 100 }));
    }
    await shown.close();
    return { texts, pictures, isSigned: shown.isSigned };
  }

  async function read(path: StoredPath) {
    const bytes = await files.read(path);
    const pdf = await PDFDocument.load(bytes, {
      updateMetadata: false,
      throwOnInvalidObject: true,
    });
    const pages: (PDFObject | undefined)[] = pdf.getPages().map(({ node }) => node);
    /** The page that a link or bookmark opens, from 1, or 0 for none. */
    const pageOpenedBy = (holder: PDFObject | undefined) =>
      pages.indexOf(at(holder, 'Dest', 0) ?? at(holder, 'A', 'D', 0)) + 1;
    const bookmarksFrom = (item: PDFObject | undefined, indent = ''): string[] =>
      item
        ? [
            `${indent}${textOf(at(item, 'Title'))}: ${pageOpenedBy(item)}`,
            ...bookmarksFrom(at(item, 'First'), `${indent}  `),
            ...bookmarksFrom(at(item, 'Next'), indent),
          ]
        : [];
    return {
      pdf,
      pages,
      pageOpenedBy,
      sizeBytes: bytes.length,
      show: () => show(path),
      bookmarks: () => bookmarksFrom(at(pdf.catalog, 'Outlines', 'First')),
      fields: () =>
        pdf
          .getForm()
          .getFields()
          .map((field) => [field.getName(), textOf(at(field.acroField.dict, 'V'))]),
      /** Every object in the file, with its stream decoded. */
      everything: () =>
        pdf.context
          .enumerateIndirectObjects()
          .map(([, object]) =>
            object instanceof PDFRawStream
              ? object.dict + syntaxIn(decode(object))
              : String(object),
          )
          .join('\n'),
    };
  }

  return {
    ...real,
    read,
    showSource: async (bytes: Uint8Array) => show(await store(bytes)),
    async merge(sources: Uint8Array[], task = createTask()) {
      const paths = await Promise.all(sources.map(store));
      const target = freshPath();
      const inputs = paths.map((path, index) => ({ path, name: `Input ${index + 1}` }));
      return { ...(await engine.merge(inputs, target, task)), ...(await read(target)) };
    },
    async split(source: Uint8Array, groups: number[][], task = createTask()) {
      const parts = groups.map((pageIndexes) => ({ pageIndexes, target: freshPath() }));
      const { notes } = await engine.split(
        { path: await store(source), name: 'Input' },
        parts,
        task,
      );
      return Promise.all(parts.map(async ({ target }) => ({ notes, ...(await read(target)) })));
    },
  };
}

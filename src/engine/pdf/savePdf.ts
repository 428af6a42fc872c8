import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Files, StoredPath } from '@/domain/ports/files';
import type { Task } from '@/domain/task';

import { removeSignatures } from './digitalSignatures';
import { readFieldTree } from './fieldTree';
import { createCopier } from './file/copier';
import type { Encryption } from './file/encryption';
import { PRODUCER, writePdf } from './file/writePdf';
import { asDict, setAt } from './objects';

/**
 * Writes the objects that are in use, in slices. Digital signatures, which would no longer hold,
 * are taken out. The title and the like are kept, and Deckle is named as the producer.
 */
export async function savePdf(
  files: Files,
  pdf: PDFDocument,
  target: StoredPath,
  task: Task,
  encryption?: Encryption,
): Promise<void> {
  const { context, catalog } = pdf;
  await task.checkpoint();
  await pdf.flush();
  const pages = pdf.getPages().map(({ node }) => node);
  removeSignatures(catalog, await readFieldTree(catalog, pages, task));
  const { Info, ID } = context.trailerInfo;
  const info = asDict(context.lookup(Info)) ?? context.obj({});
  setAt(info, 'Producer', PRODUCER);
  const version = Math.max(1.5, Number(context.header.getVersionString())).toFixed(1);

  await writePdf(files, { target, version, encryption }, task, async (writer) => {
    const copier = createCopier(context, writer);
    const id = context.lookup(ID);
    const trailer = {
      Root: copier.place(catalog),
      Info: copier.place(info),
      ID: id && copier.copy(id),
    };
    copier.put(trailer.Root, catalog);
    copier.put(trailer.Info, info);
    await copier.flush();
    return trailer;
  });
}

import type { Sql } from '@/db/database';
import { requireDocument } from '@/db/documents';
import { insertMarkPicture, selectSignatureCopy, selectStoredMark, timeOnTop } from '@/db/marks';
import { selectSignature } from '@/db/signatures';
import type { PageRegion } from '@/domain/openPdf';
import { AppError } from '@/domain/errors';
import type { PixelSize } from '@/domain/geometry';
import { fitPicture } from '@/domain/markGeometry';
import type { Mark, NewMark, PictureMark } from '@/domain/marks';
import type { IncomingFile, StoredPath } from '@/domain/ports/files';

import type { Core } from '../core';
import type { History } from '../history/history';
import type { Write } from '../storage/storage';
import { takeIn } from '../storage/takeIn';
import type { MarkEdit } from './markEditor';
import { requireWritable } from './markRules';

export interface Placement {
  pageIndex: number;
  /** The picture keeps its proportions, and is centred in this. */
  within: PageRegion;
}

interface Picture extends PixelSize {
  path: StoredPath;
  signatureId: string | null;
  isNew: boolean;
}

/** Each of these is one step of a document's history. */
export function createMarkEdits(core: Core, { takeTurn }: History) {
  const { db, files, engine, storage, clock, newId } = core;

  async function check(documentId: string, marks: Mark[]) {
    const document = await requireDocument(db, documentId);
    for (const mark of marks) requireWritable(document, mark);
  }

  async function adding(tx: Sql, documentId: string, marks: Mark[]): Promise<MarkEdit> {
    const time = await timeOnTop(tx, documentId, clock.now());
    return { before: [], after: marks.map((mark, index) => ({ mark, createdAt: time + index })) };
  }

  const addAll = (documentId: string, wanted: NewMark[]) =>
    takeTurn(documentId, async ({ edit }) => {
      const marks = wanted.map((mark): Mark => ({ ...mark, id: mark.id ?? newId() }));
      await check(documentId, marks);
      if (marks.length > 0) await edit((tx) => adding(tx, documentId, marks));
      return marks;
    });

  const place = (id: string, where: Placement, obtain: (write: Write) => Promise<Picture>) =>
    takeTurn(id, ({ edit }) =>
      storage.write(async (write) => {
        const { path, signatureId, isNew, ...size } = await obtain(write);
        const mark: PictureMark = {
          id: newId(),
          kind: signatureId === null ? 'image' : 'signature',
          pageIndex: where.pageIndex,
          box: fitPicture(size, where.within),
          picturePath: path,
        };
        await check(id, [mark]);
        await edit(async (tx) => {
          if (isNew) await insertMarkPicture(tx, id, path, signatureId);
          return adding(tx, id, [mark]);
        }, write.commit);
        return mark;
      }),
    );

  return {
    addAll,
    add: async (documentId: string, mark: NewMark) => (await addAll(documentId, [mark]))[0],

    addImage: (documentId: string, file: IncomingFile, where: Placement) =>
      place(documentId, where, async (write) => {
        const [picked, path] = [write.newPath('scratch'), write.newPath('markPictures')];
        await takeIn(files, file, picked);
        const size = await engine.takePictureIn(picked, path);
        return { ...size, path, signatureId: null, isNew: true };
      }),

    /** The document gets one copy of its own, which outlives the saved signature. */
    addSignature: (documentId: string, signatureId: string, where: Placement) =>
      place(documentId, where, async (write) => {
        const signature = await selectSignature(db, signatureId);
        if (!signature) throw new AppError('missing', 'That signature has been deleted.');
        const copy = await selectSignatureCopy(db, documentId, signatureId);
        const path = copy?.path ?? write.newPath('markPictures');
        if (!copy) await files.copy(signature.imagePath, path);
        return { ...signature, path, signatureId, isNew: !copy };
      }),

    /** Replaces the mark of that id. No step is spent on one that is gone or unchanged. */
    change: (documentId: string, mark: Mark) =>
      takeTurn(documentId, async ({ edit }) => {
        await check(documentId, [mark]);
        await edit(async (tx): Promise<MarkEdit | null> => {
          const before = await selectStoredMark(tx, documentId, mark.id);
          if (!before || JSON.stringify(before.mark) === JSON.stringify(mark)) return null;
          return { before: [before], after: [{ ...before, mark }] };
        });
      }),

    remove: (documentId: string, markId: string) =>
      takeTurn(documentId, ({ edit }) =>
        edit(async (tx): Promise<MarkEdit | null> => {
          const before = await selectStoredMark(tx, documentId, markId);
          return before && { before: [before], after: [] };
        }),
      ),
  };
}

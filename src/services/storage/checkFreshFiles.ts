import type { Sql } from '@/db/database';
import { selectDocumentAt } from '@/db/documents';
import { updateDraft } from '@/db/drafts';
import { forgetFreshFiles, type FreshFile, selectFreshFiles, undoFreshFile } from '@/db/freshFiles';
import { selectDocumentShowing } from '@/db/marks';
import { requestRedraw, requestThumbnail, requestThumbnailAgain } from '@/db/thumbnails';

import type { Core } from '../core';
import { rescuingEdits } from '../office/tornSave';
import { fingerprintOf, FLUSH_MS } from './fingerprint';

type OnDocumentLost = (tx: Sql, documentId: string) => Promise<void>;

const isScanPage = (tx: Sql, { path }: FreshFile) =>
  tx.first('SELECT 1 FROM scanPages WHERE sourcePath = ? AND deletedAt IS NULL', [path]);

async function undo(tx: Sql, file: FreshFile, onLost: OnDocumentLost): Promise<string | null> {
  const document = await selectDocumentAt(tx, file.path);
  const marked = await selectDocumentShowing(tx, file.path);
  const subject = document
    ? `“${document.name}”`
    : (await isScanPage(tx, file))
      ? 'A scanned page'
      : marked && `A picture or signature on “${marked.name}”`;

  await requestThumbnailAgain(tx, file.path);
  const drafted = await rescuingEdits(tx, file, () => undoFreshFile(tx, file));
  if (document) await (file.replacedPath ? requestThumbnail : onLost)(tx, document.id);
  if (marked) {
    await updateDraft(tx, marked.id, file.writtenAt);
    await requestRedraw(tx, marked.id);
  }

  const loss = file.replacedPath ? 'The version before it is back.' : 'It had to be removed.';
  const outcome = drafted ? `Your edits are back as a draft of “${drafted.name}”.` : loss;
  return subject && `${subject} was not fully saved when your phone switched off. ${outcome}`;
}

/**
 * A power cut can tear a file whose row is already committed. This undoes those, and lets go of
 * the old versions of the ones that are whole. Returns what to tell the user.
 */
export async function checkFreshFiles(core: Core, onLost: OnDocumentLost): Promise<string[]> {
  const { db, files, clock, storage } = core;
  const torn: FreshFile[] = [];
  const flushed: FreshFile[] = [];
  for (const file of await selectFreshFiles(db)) {
    // A file that cannot be read just now is not thereby torn: it waits for the next start.
    const fingerprint = await fingerprintOf(files, file.path).catch(() => undefined);
    if (fingerprint === undefined) continue;
    if (fingerprint !== file.fingerprint) torn.push(file);
    // After a quick restart, what was just read may have come from memory and not from the disk.
    else if (Math.abs(clock.now() - file.writtenAt) > FLUSH_MS) flushed.push(file);
  }
  if (torn.length + flushed.length === 0) return [];

  return storage.commit(async (tx) => {
    const notices = new Set<string>();
    for (const file of torn) {
      const notice = await undo(tx, file, onLost);
      if (notice) notices.add(notice);
    }
    await forgetFreshFiles(
      tx,
      flushed.map(({ path }) => path),
    );
    return Array.from(notices);
  });
}

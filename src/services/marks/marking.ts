import { requireDocument } from '@/db/documents';
import { type HistoryState, selectHistoryState } from '@/db/drafts';
import { selectMarks } from '@/db/marks';
import { selectReadingPlace, updateReadingPlace } from '@/db/readingPlace';
import type { Mark, TextRequest } from '@/domain/marks';
import { createTask } from '@/utils/task';

import type { Core } from '../core';
import type { History } from '../history/history';
import { markEditor } from './markEditor';
import { createMarkEdits } from './markEdits';
import { SIGNATURE_WARNINGS } from './markRules';
import { createSaveCopy } from './saveCopy';
import { createSignatures } from './signatures';

export interface MarkedState extends HistoryState {
  /** Oldest first. */
  marks: Mark[];
}

export function createMarking(core: Core, history: History) {
  const { db, engine } = core;
  history.register('pdf', markEditor);

  const marks = {
    ...createMarkEdits(core, history),
    saveCopy: createSaveCopy(core, history),
    layOutText: (request: TextRequest) => engine.layOutText(request),

    async read(id: string): Promise<MarkedState> {
      // Queued together, so that no edit lands between them.
      const [marks, state] = await Promise.all([selectMarks(db, id), selectHistoryState(db, id)]);
      return { marks, ...state };
    },

    /** What to say before a digitally signed PDF is sent with marks. Null for any other. */
    async signatureWarning(id: string): Promise<string | null> {
      const { path } = await requireDocument(db, id);
      return SIGNATURE_WARNINGS[await engine.signatureFate(path, createTask())];
    },

    /** The index of the page at the top of the screen, plus the share of it that lies above. */
    readingPlace: (id: string) => selectReadingPlace(db, id),
    /** Never rejects: a document can be read on a full disk too. */
    keepReadingPlace: (id: string, place: number) =>
      updateReadingPlace(db, id, place).catch(() => {}),
  };

  return { marks, signatures: createSignatures(core) };
}

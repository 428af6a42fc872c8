import { createStore, type StoreApi } from 'zustand';

import type { HistoryState } from '@/db/drafts';
import { AppError, hasCode, toAppError } from '@/domain/errors';
import type { OfficeEdits, OfficeFiles, OfficeType } from '@/domain/office';
import type { EditOptions, OfficeSession } from '@/services/office/session';
import type { Services } from '@/services/openServices';
import { ask } from '@/store/notices';

export interface EditingState<Type extends OfficeType> extends HistoryState {
  /** Rises each time that the file changes. */
  revision: number;
  /** What changed it last, so that an editor can show the place of an Undo. */
  lastChange: { way: 'edit' | 'undo' | 'redo'; edit: OfficeEdits[Type] } | null;
  /** Edits that are on their way to the database, and typing that is held. */
  landingCount: number;
}

/** An open Office document, as its editor sees it. It stays the same object through Save. */
export interface Editing<Type extends OfficeType> {
  documentId: string;
  file: OfficeFiles[Type];
  session: OfficeSession<Type>;
  store: StoreApi<EditingState<Type>>;
  /** Resolves once it is stored and `file` has it. Edits land in order. The caller shows a refusal. */
  edit(edit: OfficeEdits[Type], options?: EditOptions): Promise<void>;
  /**
   * Says that typed text is not an edit yet. `land` is called before Undo, Save, Share and leaving,
   * and when the app goes to the background. Pass null once the text has landed or was dropped.
   */
  holdTyping(land: (() => Promise<void>) | null): void;
  /** Lands held typing. If that is refused, it asks the user, and may reject with `cancelled`. */
  whenLanded(): Promise<void>;
  /** The same without a question, for when nobody is looking. */
  landQuietly(): void;
  /** Has `whenLanded` wait for a save too, so that leaving meanwhile asks nothing. */
  awaitSave<Result>(saving: Promise<Result>): Promise<Result>;
  undo(): Promise<void>;
  redo(): Promise<void>;
  refresh(): Promise<void>;
}

export async function createEditing<Type extends OfficeType>(
  history: Services['history'],
  documentId: string,
  session: OfficeSession<Type>,
): Promise<Editing<Type>> {
  const opening = { ...(await history.stateOf(documentId)), revision: 0, landingCount: 0 };
  const store = createStore<EditingState<Type>>(() => ({ ...opening, lastChange: null }));
  const countLanding = (more: number) =>
    store.setState(({ landingCount }) => ({ landingCount: landingCount + more }));
  const refresh = async () => store.setState(await history.stateOf(documentId));
  let landTyping: (() => Promise<void>) | null = null;
  let lastLanding: Promise<unknown> = Promise.resolve();

  function land(way: 'edit' | 'undo' | 'redo', change: Promise<OfficeEdits[Type] | undefined>) {
    countLanding(1);
    const landing = change
      .then((edit) => {
        if (!edit) return;
        store.setState(({ revision }) => ({ revision: revision + 1, lastChange: { way, edit } }));
        return refresh();
      })
      .finally(() => countLanding(-1));
    lastLanding = landing.catch(() => {});
    return landing;
  }

  function holdTyping(next: typeof landTyping) {
    const more = Number(next !== null) - Number(landTyping !== null);
    landTyping = next;
    if (more !== 0) countLanding(more);
  }

  async function whenLanded() {
    await landTyping?.().catch(async (error: unknown) => {
      if (hasCode(error, 'cancelled')) throw error;
      const { message: title, reason: message } = toAppError(error);
      if (await ask({ title, message, confirmLabel: 'Skip it' })) return;
      throw new AppError('cancelled', 'Nothing was changed.');
    });
    await lastLanding;
  }

  return {
    documentId,
    file: session.file,
    session,
    store,
    edit: (edit, options) =>
      land(
        'edit',
        session.edit(edit, options).then((hasChanged) => (hasChanged ? edit : undefined)),
      ),
    holdTyping,
    whenLanded,
    landQuietly: () => void landTyping?.().catch(() => {}),
    awaitSave(saving) {
      const saved = saving.finally(refresh);
      lastLanding = saved.catch(() => {});
      return saved;
    },
    undo: () => whenLanded().then(() => land('undo', session.undo())),
    redo: () => whenLanded().then(() => land('redo', session.redo())),
    refresh,
  };
}

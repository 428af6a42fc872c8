import { createStore, type StoreApi } from 'zustand';

import type { HistoryState } from '@/db/drafts';
import { AppError, hasCode, toAppError } from '@/domain/errors';
import type { OfficeEdits, OfficeFiles, OfficeType } from '@/domain/office';
import type { OfficeSession } from '@/services/office/session';
import type { Services } from '@/services/openServices';
import type { FoundLine } from '@/services/texts/findLine';
import { ask } from '@/store/notices';

// After a longer pause, typing starts a new phrase.
export const PHRASE_PAUSE_MS = 2000;

export interface Change<Type extends OfficeType> {
  way: 'edit' | 'undo' | 'redo';
  edit: OfficeEdits[Type];
  phrase?: symbol;
}

interface EditingState<Type extends OfficeType> extends HistoryState {
  lastChange: Change<Type> | null;
  /** Edits that are on their way to the database, and typing that is held. */
  landingCount: number;
}

export interface EditorProps<Type extends OfficeType> {
  editing: Editing<Type>;
  /** Where the Library's search found the document. The editor goes there. */
  foundLine: FoundLine | null;
}

/** An open Office document, as its editor sees it. It stays the same object through Save. */
export interface Editing<Type extends OfficeType> {
  documentId: string;
  file: OfficeFiles[Type];
  store: StoreApi<EditingState<Type>>;
  /**
   * Resolves once it is stored and `file` has it, with false if it changed nothing. Edits land in order,
   * and one Undo takes back a run of them with the same `phrase`. The caller shows a refusal.
   */
  edit(edit: OfficeEdits[Type], phrase?: symbol): Promise<boolean>;
  /** Tells of each edit, Undo and Redo once `file` has it. Gives the function that stops it. */
  onChange(listen: (change: Change<Type>) => void): () => void;
  /**
   * Says that typed text is not an edit yet. `land` is called before Undo, Save, Share and leaving,
   * and when the app goes to the background. Pass null once the text has landed or was dropped.
   */
  holdTyping(land: (() => Promise<void>) | null): void;
  /** Lands held typing. If that is refused, it asks the user, and may reject with `cancelled`. */
  whenLanded(): Promise<void>;
  /** The same without a question, for when nobody is looking. */
  landQuietly(): void;
  /** `whenLanded` waits for these too, so that leaving meanwhile asks nothing. */
  save: OfficeSession<Type>['save'];
  saveAsCopy: OfficeSession<Type>['saveAsCopy'];
  undo(): Promise<void>;
  redo(): Promise<void>;
  refresh(): Promise<void>;
}

export async function createEditing<Type extends OfficeType>(
  history: Services['history'],
  documentId: string,
  session: OfficeSession<Type>,
): Promise<Editing<Type>> {
  const opening = { ...(await history.stateOf(documentId)), landingCount: 0 };
  const store = createStore<EditingState<Type>>(() => ({ ...opening, lastChange: null }));
  const countLanding = (more: number) =>
    store.setState(({ landingCount }) => ({ landingCount: landingCount + more }));
  const refresh = async () => store.setState(await history.stateOf(documentId));
  let landTyping: (() => Promise<void>) | null = null;
  let lastLanding: Promise<unknown> = Promise.resolve();

  function land(
    making: Promise<OfficeEdits[Type] | undefined>,
    how: Omit<Change<Type>, 'edit'>,
  ): Promise<boolean> {
    countLanding(1);
    const landing = making
      .then(async (edit) => {
        if (!edit) return false;
        store.setState({ lastChange: { ...how, edit } });
        await refresh();
        return true;
      })
      .finally(() => countLanding(-1));
    lastLanding = landing.catch(() => {});
    return landing;
  }

  function landSave<Result>(saving: Promise<Result>) {
    const saved = saving.finally(refresh);
    lastLanding = saved.catch(() => {});
    return saved;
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

  async function travel(way: 'undo' | 'redo') {
    await whenLanded();
    await land(session[way](), { way });
  }

  return {
    documentId,
    file: session.file,
    store,
    edit(edit, phrase) {
      const joinsLast = phrase !== undefined && phrase === store.getState().lastChange?.phrase;
      const making = session
        .edit(edit, { joinsLast })
        .then((isMade) => (isMade ? edit : undefined));
      return land(making, { way: 'edit', phrase });
    },
    onChange: (listen) =>
      store.subscribe(({ lastChange }, before) => {
        if (lastChange && lastChange !== before.lastChange) listen(lastChange);
      }),
    holdTyping,
    whenLanded,
    landQuietly: () => void landTyping?.().catch(() => {}),
    save: () => landSave(session.save()),
    saveAsCopy: (name) => landSave(session.saveAsCopy(name)),
    undo: () => travel('undo'),
    redo: () => travel('redo'),
    refresh,
  };
}

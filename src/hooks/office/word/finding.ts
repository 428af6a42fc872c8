import { createStore } from 'zustand';

import type { Stretch } from '@/domain/word';
import { createTask } from '@/utils/task';

import type { Editing } from '../editing';
import type { Caret } from './caret';

export const MOST_MATCHES = 500;

interface FindingState {
  stage: 'closed' | 'idle' | 'searching' | 'done';
  query: string;
  matches: Stretch[];
  current: number;
}

const nothing = (stage: FindingState['stage']) => ({ stage, query: '', matches: [], current: 0 });

/** The present match is the caret's selection, so that it can be typed over. */
export function createFinding({ file, whenLanded }: Editing<'docx'>, caret: Caret) {
  const store = createStore<FindingState>(() => nothing('closed'));
  let searchCount = 0;

  function reset(stage: FindingState['stage'], query = '') {
    store.setState({ ...nothing(stage), query });
    if (caret.store.getState().match) caret.store.setState({ match: null });
    return ++searchCount;
  }

  function show(current: number) {
    store.setState({ current });
    caret.goTo(store.getState().matches[current], false);
    caret.store.setState({ match: caret.selection() });
  }

  return {
    store,
    open: () => void (store.getState().stage === 'closed' && reset('idle')),
    close: () => void reset('closed'),
    async search(query: string) {
      const own = reset(query.trim() ? 'searching' : 'idle', query);
      if (!query.trim()) return;
      await whenLanded();
      const task = createTask({ isCancelled: () => own !== searchCount });
      const matches = await file.find(
        query.trim(),
        { matchesCase: false, most: MOST_MATCHES },
        task,
      );
      if (own !== searchCount) return;
      store.setState({ stage: 'done', matches });
      if (matches.length > 0) show(0);
    },
    step(direction: 1 | -1) {
      const { matches, current } = store.getState();
      if (matches.length > 0) show((current + direction + matches.length) % matches.length);
    },
  };
}

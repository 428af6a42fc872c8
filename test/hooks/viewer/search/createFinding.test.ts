import { describe, expect, it } from 'vitest';

import { countMatches, createFinding } from '@/hooks/viewer/search/createFinding';

const TEXTS = ['rent rent', 'keys', 'rent', '', 'keys', 'rent and rent'];

function findingIn(texts: string[]) {
  const finding = createFinding({
    pages: texts.map(() => ({ widthPt: 600, heightPt: 800 })),
    readPlainTexts: async (pageIndex) => [texts[pageIndex]],
  });
  function standing() {
    const { number, total } = countMatches(finding.store.getState());
    return `${number} of ${total}, page index ${finding.store.getState().current?.pageIndex}`;
  }
  return { ...finding, standing };
}

describe('a search', () => {
  it('starts from the page being read, counts from the first, and goes round', async () => {
    const { search, step, standing } = findingIn(TEXTS);
    await search('rent', 3);
    expect(standing()).toBe('4 of 5, page index 5');
    step(1, 5);
    step(1, 5);
    expect(standing()).toBe('1 of 5, page index 0');
    step(-1, 0);
    expect(standing()).toBe('5 of 5, page index 5');
  });

  it('goes on from wherever the user has scrolled to', async () => {
    const { search, step, lookAt, standing } = findingIn(TEXTS);
    await search('rent', 0);
    lookAt([3, 4]);
    step(1, 3);
    expect(standing()).toBe('4 of 5, page index 5');
    step(1, 3);
    expect(standing()).toBe('5 of 5, page index 5');
  });

  it('shows nothing of a query that has been replaced or closed', async () => {
    const { search, close, store, standing } = findingIn(TEXTS);
    await Promise.allSettled([search('rent', 0), search('keys', 0)]);
    expect(standing()).toBe('1 of 2, page index 1');
    await Promise.allSettled([search('rent', 0), close()]);
    expect(store.getState()).toMatchObject({ stage: 'idle', found: [], current: null });
  });
});

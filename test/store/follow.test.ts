import { expect, test, vi } from 'vitest';

import { createChanges } from '@/services/changes';
import { follow } from '@/store/follow';
import { nextTurn } from '@/utils/task';

test('a burst of changes costs one more read, and ends on the latest answer', async () => {
  const changes = createChanges();
  let stored = 0;
  const shown: number[] = [];
  follow(
    changes,
    'library',
    async () => stored,
    (answer) => shown.push(answer),
  );

  for (stored = 1; stored < 50; stored++) changes.emit('library');
  await nextTurn();

  expect(shown).toEqual([0, 50]);
});

test('nothing is shown once the follower has left', async () => {
  const changes = createChanges();
  const show = vi.fn();
  follow(changes, 'library', async () => 1, show)();

  changes.emit('library');
  await nextTurn();

  expect(show).not.toHaveBeenCalled();
});

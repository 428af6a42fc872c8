import type { Task } from '@/domain/task';

// An await costs Hermes as much as a small step does.
const STEPS_PER_CHECKPOINT = 32;

/** Takes a small step for each item, also for those that are added meanwhile. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  task: Task,
  step: (item: Item) => void,
) {
  let count = 0;
  for (const item of items) {
    step(item);
    if (++count % STEPS_PER_CHECKPOINT === 0) await task.checkpoint();
  }
}

export async function groupInSlices<Item, Key>(
  items: Iterable<Item>,
  task: Task,
  keyFor: (item: Item) => Key,
) {
  const groups = new Map<Key, Item[]>();
  await inSlices(items, task, (item) => {
    const group = groups.get(keyFor(item));
    if (group) group.push(item);
    else groups.set(keyFor(item), [item]);
  });
  return groups;
}

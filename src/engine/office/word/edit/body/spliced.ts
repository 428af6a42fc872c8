/** A copy with `count` items at `start` replaced. */
export function spliced<One>(
  all: readonly One[],
  start: number,
  count: number,
  added: readonly One[],
): One[] {
  // Hermes copies a whole array with `concat` ten times as fast as a part of it with `slice`.
  const head = all.concat();
  head.length = start;
  return head.concat(added, all.slice(start + count));
}

/** Highest score first. Ties keep their order, which not every Hermes sort promises. */
export function bestFirst<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item[] {
  const scores = items.map(scoreOf);
  return items
    .map((_, index) => index)
    .sort((a, b) => scores[b] - scores[a] || a - b)
    .map((index) => items[index]);
}

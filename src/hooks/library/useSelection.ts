import { useMemo, useState } from 'react';

import { usePorts } from '../usePorts';

/** Multi-select over a live list. What leaves the list leaves the selection. */
export function useSelection<Item extends { id: string }>(listed: Item[] | undefined) {
  const { haptics } = usePorts();
  // Null outside the mode.
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const items = useMemo(() => {
    if (!ids) return [];
    const byId = new Map(listed?.map((item) => [item.id, item]));
    return Array.from(ids).flatMap((id) => byId.get(id) ?? []);
  }, [ids, listed]);

  const begin = (added: string[] = []) =>
    setIds((current) => new Set([...(current ?? []), ...added]));

  return {
    ids,
    /** In the order of choosing. */
    items,
    begin,
    end: () => setIds(null),
    /** For a long press. */
    hold({ id }: Item) {
      haptics.tick();
      begin([id]);
    },
    /** Dropping the last one ends the mode. */
    toggle(id: string) {
      setIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next.size > 0 ? next : null;
      });
    },
  };
}

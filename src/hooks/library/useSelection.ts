import { useCallback, useMemo, useState } from 'react';

/** Multi-select over a live list. What leaves the list leaves the selection. */
export function useSelection<Item extends { id: string }>(listed: Item[] | undefined) {
  // Null outside the mode.
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  const items = useMemo(() => {
    if (!ids) return [];
    const byId = new Map(listed?.map((item) => [item.id, item]));
    return Array.from(ids).flatMap((id) => byId.get(id) ?? []);
  }, [ids, listed]);

  const toggle = useCallback((id: string) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next.size > 0 ? next : null;
    });
  }, []);

  return {
    ids,
    /** In the order of choosing. */
    items,
    toggle,
    begin: (first: string[] = []) => setIds((current) => new Set([...(current ?? []), ...first])),
    end: useCallback(() => setIds(null), []),
  };
}

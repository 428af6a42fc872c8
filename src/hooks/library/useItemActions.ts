import { useRef } from 'react';

import { idsOf, type Placement } from '@/domain/listing';
import { attempt, isToastShown, showToast, type Toast } from '@/store/notices';

import { useServices } from '../useServices';
import { describeArrival, quoted, subjectOf } from './itemWording';

type Named = Pick<Placement, 'id' | 'name'>;

/** Renames, moves, deletes and restores, and says in a toast what came of it. */
export function useItemActions() {
  const { library, recycler } = useServices();
  const last = useRef<{ toast: Toast; deleted: Named[] }>(null);

  function tell(toast: Toast, deleted: Named[] = []) {
    last.current = { toast, deleted };
    showToast(toast);
  }

  async function tellArrival(verb: 'moved' | 'restored', placements: Placement[]) {
    if (placements.length === 0) return;
    const [{ parentId }] = placements;
    const isOnePlace = placements.every((placement) => placement.parentId === parentId);
    const trail = isOnePlace ? await library.breadcrumb(parentId).catch(() => null) : null;
    tell({ text: describeArrival(verb, placements, trail) });
  }

  return {
    async rename({ id }: Named, typed: string) {
      const { name, isNumbered } = await library.rename(id, typed);
      if (isNumbered) tell({ text: `That name is taken, so this is ${quoted(name)}` });
    },

    move: async (items: Named[], folderId: string | null) =>
      tellArrival('moved', await library.move(idsOf(items), folderId)),

    restore: async (items: Named[]) =>
      tellArrival('restored', await recycler.restore(idsOf(items))),

    /** What is deleted while Undo is on screen joins it, and all return together. */
    async remove(items: Named[]) {
      const entries = await recycler.delete(idsOf(items));
      if (entries.length === 0) return;
      const earlier = last.current && isToastShown(last.current.toast) ? last.current.deleted : [];
      const deleted = [...earlier, ...entries];
      const action = { label: 'Undo', run: () => attempt(recycler.restore(idsOf(deleted))) };
      tell({ text: `${subjectOf(deleted)} moved to the Recycler`, action }, deleted);
    },
  };
}

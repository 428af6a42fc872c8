import { idsOf, isDocument, type LibraryItem } from '@/domain/listing';
import { ask, attempt } from '@/store/notices';

import { subjectOf } from '../library/itemWording';
import { useItemActions } from '../library/useItemActions';
import { usePaged } from '../library/usePaged';
import { useSelection } from '../library/useSelection';
import { useBackButton } from '../useBackButton';
import { useBusy } from '../useBusy';
import { useSceneChange } from '../useSceneChange';
import { useServices } from '../useServices';
import { describeTotals, NO_WAY_BACK } from './recyclerWording';

const confirmErasing = (title: string, subject: string, confirmLabel: string) =>
  ask({
    title,
    message: `${subject} will be erased from this phone. ${NO_WAY_BACK}`,
    confirmLabel,
    isDestructive: true,
  });

export function useRecycler() {
  const { recycler } = useServices();
  const { restore } = useItemActions();
  const { answer: recycled, readMore, readUpTo } = usePaged(recycler.list);
  const selection = useSelection(recycled?.items);
  const [isEmptying, whileEmptying] = useBusy();
  const total = recycled ? recycled.documentCount + recycled.folderCount : 0;
  useBackButton(selection.end, selection.ids !== null);
  // The next row takes the place of one that goes.
  useSceneChange(`${total} ${selection.ids === null}`);

  async function deleteForever(items: LibraryItem[]) {
    const hasContents = items.some((item) => !isDocument(item) && item.itemCount > 0);
    const subject = subjectOf(items) + (hasContents ? ', with everything inside,' : '');
    if (!(await confirmErasing('Delete forever?', subject, 'Delete forever'))) return;
    selection.end();
    await recycler.deleteForever(idsOf(items));
  }

  return {
    recycled,
    readMore,
    selection,
    isEmptying,
    restore: (items: LibraryItem[]) => attempt(restore(items).then(selection.end)),
    deleteForever: (items: LibraryItem[]) => attempt(deleteForever(items)),

    async selectAll() {
      const { items } = await recycler.list(total);
      readUpTo(items.length);
      selection.begin(idsOf(items));
    },

    async empty() {
      if (
        recycled &&
        (await confirmErasing('Empty the recycler?', describeTotals(recycled), 'Empty recycler'))
      ) {
        await whileEmptying(recycler.empty);
      }
    },
  };
}

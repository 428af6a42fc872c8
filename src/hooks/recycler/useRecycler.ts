import { isDocument, type LibraryItem } from '@/domain/listing';
import { ask, attempt } from '@/store/notices';

import { quoted } from '../library/itemWording';
import { useItemActions } from '../library/useItemActions';
import { usePaged } from '../library/usePaged';
import { useBusy } from '../useBusy';
import { useSceneChange } from '../useSceneChange';
import { useServices } from '../useServices';
import { describeTotals, NO_WAY_BACK } from './recyclerWording';

export function useRecycler() {
  const { recycler } = useServices();
  const { restore } = useItemActions();
  const { answer: recycled, readMore } = usePaged(recycler.list);
  const [isEmptying, whileEmptying] = useBusy();
  // The next row takes the place of one that goes.
  useSceneChange(recycled && recycled.documentCount + recycled.folderCount);

  async function deleteForever(item: LibraryItem) {
    const subject =
      isDocument(item) || item.itemCount === 0
        ? quoted(item.name)
        : `${quoted(item.name)} and everything in it`;
    const isSure = await ask({
      title: 'Delete forever?',
      message: `${subject} will be erased from this phone. ${NO_WAY_BACK}`,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (isSure) attempt(recycler.deleteForever([item.id]));
  }

  async function empty() {
    if (!recycled) return;
    const isSure = await ask({
      title: 'Empty the recycler?',
      message: `${describeTotals(recycled)} will be erased from this phone. ${NO_WAY_BACK}`,
      confirmLabel: 'Empty recycler',
      isDestructive: true,
    });
    if (isSure) await whileEmptying(recycler.empty);
  }

  return {
    recycled,
    readMore,
    restore: (item: LibraryItem) => attempt(restore([item])),
    deleteForever,
    empty,
    isEmptying,
  };
}

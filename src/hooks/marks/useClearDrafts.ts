import { ask, showToast } from '@/store/notices';
import { countOf, formatDay, joinFacts } from '@/utils/wording';

import { useBusy } from '../useBusy';
import { useLiveQuery } from '../useLiveQuery';
import { usePorts } from '../usePorts';
import { useServices } from '../useServices';

export function useClearDrafts() {
  const { history } = useServices();
  const { clock } = usePorts();
  const count = useLiveQuery('library', history.listDrafts)?.length ?? 0;
  const [, run] = useBusy();

  async function askAndClear() {
    const drafts = await history.listDrafts();
    if (drafts.length === 0) return showToast({ text: 'There are no drafts to clear' });
    const counted = countOf(drafts.length, 'draft');
    const isConfirmed = await ask({
      title: `Clear ${counted}?`,
      message: 'Each document goes back to how it was last saved. This cannot be undone.',
      items: drafts.map(({ name, updatedAt, deletedAt }) => ({
        name,
        detail: joinFacts(
          formatDay(updatedAt, clock.now()),
          deletedAt !== null && 'In the recycler',
        ),
      })),
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await history.clearDrafts(drafts.map(({ id }) => id));
    showToast({ text: `${counted} cleared` });
  }

  return {
    summary: count === 0 ? 'No drafts' : `${countOf(count, 'document')} with unsaved changes`,
    clear: () => void run(askAndClear),
  };
}

import type { RetentionDays } from '@/domain/settings';
import { ask } from '@/store/notices';
import { useSettings } from '@/store/settings';

import { quoted } from '../library/itemWording';
import { useServices } from '../useServices';
import { describeTotals, NO_WAY_BACK } from './recyclerWording';

// The totals and the warning must stay in view on a small phone.
const MOST_NAMED = 5;

/** A retention that would erase something says what, and asks first. */
export function useRetentionChange() {
  const { recycler } = useServices();

  return async function changeRetention(days: RetentionDays) {
    if (days === useSettings.getState().retentionDays) return;
    const due = await recycler.listOlderThan(days, MOST_NAMED);
    const names =
      due.items.map(({ name }) => quoted(name)).join(', ') + (due.hasMore ? ' and more' : '');
    const isSure =
      due.items.length === 0 ||
      (await ask({
        title: `Keep deleted items for ${days} days?`,
        message: `${describeTotals(due)} deleted longer ago than that will be erased now: ${names}.\n\n${NO_WAY_BACK}`,
        confirmLabel: 'Erase',
        isDestructive: true,
      }));
    if (isSure) await recycler.setRetention(days);
  };
}

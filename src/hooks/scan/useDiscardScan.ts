import type { Scan } from '@/domain/scan';
import { ask, attempt } from '@/store/notices';
import { countOf } from '@/utils/wording';

import { useServices } from '../useServices';

export function useDiscardScan() {
  const { scans } = useServices();
  return async ({ session, pages }: Scan) => {
    const isConfirmed = await ask({
      title: 'Discard this scan?',
      message: `Its ${countOf(pages.length, 'page')} will be erased. This cannot be undone.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) attempt(scans.discard(session.id));
  };
}

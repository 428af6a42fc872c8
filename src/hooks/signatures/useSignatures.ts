import type { Signature } from '@/domain/marks';
import { ask, attempt } from '@/store/notices';

import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

export function useSignatures() {
  const { signatures } = useServices();

  async function askAndRemove({ id }: Signature) {
    const isSure = await ask({
      title: 'Delete this signature?',
      message: 'Documents that you have signed with it keep it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isSure) await signatures.remove(id);
  }

  const saved = useLiveQuery('signatures', signatures.list);
  return {
    /** Newest first, and numbered from the oldest so that adding one renames none. */
    saved: saved?.map((one, index) => ({ ...one, label: `Signature ${saved.length - index}` })),
    remove: (signature: Signature) => attempt(askAndRemove(signature)),
  };
}

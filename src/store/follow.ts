import type { Changes, Subject } from '@/services/changes';

import { showError } from './notices';

/** Shows a query's answer now and after each change. A burst of changes costs one more read. */
export function follow<Answer>(
  changes: Pick<Changes, 'subscribe'>,
  subject: Subject,
  query: () => Promise<Answer>,
  show: (answer: Answer) => void,
): () => void {
  let isFollowing = true;
  let isReading = false;
  let isStale = false;

  async function refresh() {
    isStale = true;
    if (isReading) return;
    isReading = true;
    while (isStale && isFollowing) {
      isStale = false;
      await query().then((answer) => isFollowing && show(answer), showError);
    }
    isReading = false;
  }

  const unsubscribe = changes.subscribe(subject, refresh);
  void refresh();
  return () => {
    isFollowing = false;
    unsubscribe();
  };
}

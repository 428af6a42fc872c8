import type { AppError } from '@/domain/errors';
import { ask } from '@/store/notices';
import { countOf } from '@/utils/wording';

/** One summary that names each file that was left out, with its cause. */
export function reportRejected(rejected: { name: string; error: AppError }[], addedCount: number) {
  if (rejected.length === 0) return;
  const [{ error: first }] = rejected;
  const isOneKind = rejected.every(({ error }) => error.code === first.code);
  const outcome = `${countOf(addedCount, 'other file')} ${addedCount === 1 ? 'was' : 'were'} added.`;
  void ask({
    title: isOneKind ? first.message : `${rejected.length} files were left out`,
    items: rejected.map(({ name, error }) => ({
      name,
      detail: isOneKind ? error.reason : `${error.message}. ${error.reason}`,
    })),
    message: addedCount > 0 ? outcome : 'Nothing was added.',
  });
}

import type { AppError } from '@/domain/errors';
import { ask } from '@/store/notices';
import { countOf } from '@/utils/wording';

export interface BadFile {
  name: string;
  error: AppError;
  /** It is in the library all the same, with a warning. */
  isListed?: boolean;
}

/** One summary that names each bad file with its cause, and counts the good ones. */
export function reportRejected(bad: BadFile[], goodCount: number) {
  if (bad.length === 0) return;
  const [{ error: first }] = bad;
  const isOneKind = bad.every(({ error }) => error.code === first.code);
  const listedCount = bad.filter(({ isListed }) => isListed).length;
  const outcomes = [
    goodCount > 0 && `${countOf(goodCount, 'other file')} ${goodCount > 1 ? 'were' : 'was'} added.`,
    listedCount > 0 &&
      `${countOf(listedCount, 'file')} that cannot be opened ${listedCount > 1 ? 'are' : 'is'} listed with a warning.`,
  ];
  const fate = listedCount > 0 ? 'have a problem' : 'were left out';
  void ask({
    title: isOneKind ? first.message : `${bad.length} files ${fate}`,
    items: bad.map(({ name, error }) => ({
      name,
      detail: isOneKind ? error.reason : `${error.message}. ${error.reason}`,
    })),
    message: outcomes.filter(Boolean).join(' ') || 'Nothing was added.',
  });
}

import type { Document } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { boundsOf } from '@/domain/markGeometry';
import type { Mark, SignatureFate } from '@/domain/marks';
import { uncoveredCharacters } from '@/engine/fonts/coverage';

import { megabytes } from '../storage/space';

export const SIGNATURE_WARNINGS: Record<SignatureFate, string | null> = {
  unsigned: null,
  kept: 'This PDF is digitally signed. A copy with your marks keeps the signed version inside it, but other apps will say that it was changed after signing.',
  lost: 'This PDF is digitally signed. In a copy with your marks, that signature is no longer valid. The original stays as it is.',
};

/** A mark that could not be written is refused now, and not when the document is sent. */
export function requireWritable(document: Document, mark: Mark): void {
  if (document.sizeBytes > LIMITS.toolInputBytes) {
    const reason = `A PDF of up to ${megabytes(LIMITS.toolInputBytes)} can be marked. This one is ${megabytes(document.sizeBytes)}.`;
    throw new AppError('overLimit', reason);
  }
  if ((document.pageCount ?? 0) > LIMITS.toolInputPages) {
    const reason = `A PDF of up to ${LIMITS.toolInputPages} pages can be marked. This one has ${document.pageCount}.`;
    throw new AppError('overLimit', reason);
  }
  const hasPage = mark.pageIndex >= 0 && mark.pageIndex < (document.pageCount ?? Infinity);
  if (!hasPage || !Object.values(boundsOf(mark)).every(Number.isFinite)) {
    throw new AppError('cannotSave', 'That mark is not on a page. Try again.');
  }
  const uncovered = mark.kind === 'text' ? uncoveredCharacters(mark.text) : [];
  if (uncovered.length > 0) {
    const reason = `Deckle has no font for ${uncovered.join(' ')}. Take that out, and try again.`;
    throw new AppError('cannotSave', reason);
  }
}

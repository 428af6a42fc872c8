import { useEffect } from 'react';

import type { Document } from '@/domain/document';
import { attempt } from '@/store/notices';

import { useOpeningLine } from '../../library/useFoundLine';
import type { Finding } from './createFinding';

/** A PDF that the Library found by its text opens on that match. */
export function useLibraryMatch(document: Document, finding: Finding) {
  const line = useOpeningLine(document);
  useEffect(() => {
    if (!line) return;
    finding.open(line.query);
    attempt(finding.search(line.query, line.pageIndex));
  }, [finding, line]);
}

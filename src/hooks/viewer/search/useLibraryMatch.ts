import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import type { Document } from '@/domain/document';
import { attempt } from '@/store/notices';

import { useFoundLine } from '../../library/useFoundLine';
import type { Finding } from './createFinding';

/** A document that the Library found by its text opens on that match. */
export function useLibraryMatch(document: Document, finding: Finding) {
  const line = useFoundLine(document, useLocalSearchParams<{ search?: string }>().search ?? '');
  useEffect(() => {
    if (!line) return;
    finding.open(line.query);
    attempt(finding.search(line.query, line.pageIndex));
  }, [finding, line]);
}

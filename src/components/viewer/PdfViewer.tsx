import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Document } from '@/domain/document';
import type { OpenPdf } from '@/domain/openPdf';
import { useBackButton } from '@/hooks/useBackButton';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useMarkup } from '@/hooks/viewer/markup/useMarkup';
import { createFinding } from '@/hooks/viewer/search/createFinding';
import { useLibraryMatch } from '@/hooks/viewer/search/useLibraryMatch';
import { useSending } from '@/hooks/viewer/useSending';
import { useColors } from '@/theme/palette';

import { MarkupDialogs } from './markup/MarkupDialogs';
import { ToolBar } from './markup/ToolBar';
import { PdfHeader } from './PdfHeader';
import { PdfPages } from './PdfPages';
import { SearchBar } from './search/SearchBar';

interface PdfViewerProps {
  document: Document;
  pdf: OpenPdf;
  readingPlace: number;
}

export function PdfViewer({ document, pdf, readingPlace }: PdfViewerProps) {
  const colors = useColors();
  const markup = useMarkup(document, pdf);
  const finding = useMemo(() => createFinding(pdf, markup.texts.scans), [pdf, markup]);
  const sending = useSending(markup);
  const [stage, onLayout] = useLayoutSize();
  const isSearching = useStore(finding.store, (state) => state.isOpen);
  const hasSelection = useStore(markup.store, (state) => !!(state.selection ?? state.selectedId));

  useLeaveQuestion(document.name, markup);
  useLibraryMatch(document, finding);
  useBackButton(() => markup.select(null), hasSelection);

  return (
    <>
      {isSearching ? (
        <SearchBar finding={finding} markup={markup} />
      ) : (
        <PdfHeader document={document} markup={markup} sending={sending} onSearch={finding.open} />
      )}
      <View style={[styles.ruled, { borderColor: colors.border }]}>
        <View onLayout={onLayout} style={styles.stage}>
          {stage && (
            <PdfPages
              name={document.name}
              markup={markup}
              finding={finding}
              stage={stage}
              readingPlace={readingPlace}
            />
          )}
        </View>
      </View>
      <ToolBar markup={markup} onChoose={finding.close} />
      <MarkupDialogs markup={markup} />
    </>
  );
}

const styles = StyleSheet.create({
  ruled: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  stage: { flex: 1, overflow: 'hidden' },
});

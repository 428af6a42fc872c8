import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { lengthOf } from '@/components/library/documentLooks';
import { OfficeEditor } from '@/components/office/OfficeEditor';
import { TextFileView } from '@/components/textFile/TextFileView';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import type { Document } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { isOfficeType } from '@/domain/office';
import { useShareDocument } from '@/hooks/marks/useShareDocument';
import { useBusy } from '@/hooks/useBusy';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useViewed } from '@/hooks/viewer/useViewed';
import { useColors } from '@/theme/palette';

import { ImagePage } from './ImagePage';
import { PdfViewer } from './PdfViewer';
import { ShareButton } from './ShareButton';
import { ViewerFailure } from './ViewerFailure';

function OpenedDocument({ document, onRetry }: { document: Document; onRetry(): void }) {
  const colors = useColors();
  const viewed = useViewed(document);
  const [stage, onLayout] = useLayoutSize();
  const shareDocument = useShareDocument();
  const [isSharing, whileSharing] = useBusy();
  const share = () => whileSharing(() => shareDocument(document));

  if (viewed.kind === 'pdf') {
    return <PdfViewer document={document} pdf={viewed.pdf} readingPlace={viewed.readingPlace} />;
  }
  return (
    <>
      <Header align="left" title={document.name} subtitle={lengthOf(document)}>
        {/* A PDF brings its own header, and a press on this one would be lost at that moment. */}
        {viewed.kind !== 'opening' && <ShareButton isBusy={isSharing} onPress={share} />}
      </Header>
      <View style={[styles.rule, { backgroundColor: colors.border }]} />
      <View onLayout={onLayout} style={styles.content}>
        {viewed.kind === 'opening' && <Spinner label="Opening" />}
        {viewed.kind === 'failed' && (
          <ViewerFailure error={viewed.error} onRetry={onRetry} onShare={share} />
        )}
        {viewed.kind === 'image' && stage && (
          <ImagePage name={document.name} path={document.path} stage={stage} onShare={share} />
        )}
        {viewed.kind === 'text' && <TextFileView document={document} />}
      </View>
    </>
  );
}

export function Viewer({ documentId }: { documentId: string }) {
  const { library } = useServices();
  const query = useCallback(() => library.getDocument(documentId), [library, documentId]);
  const document = useLiveQuery('library', query);
  const [tries, setTries] = useState(0);

  if (!document) {
    const error = new AppError('missing', 'This document is no longer in your library.');
    return (
      <Screen>
        <Header title="" />
        {document === null ? <ViewerFailure error={error} /> : <Spinner label="Opening" />}
      </Screen>
    );
  }
  const retry = () => setTries(tries + 1);
  if (isOfficeType(document.type)) {
    return <OfficeEditor key={tries} document={document} type={document.type} onRetry={retry} />;
  }
  return (
    <Screen>
      <OpenedDocument key={`${document.path} ${tries}`} document={document} onRetry={retry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1 },
  content: { flex: 1 },
});

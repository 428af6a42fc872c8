import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { lengthOf } from '@/components/library/documentLooks';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import type { Document } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { useBusy } from '@/hooks/useBusy';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useViewed } from '@/hooks/viewer/useViewed';
import { useColors } from '@/theme/palette';

import { ImagePage } from './ImagePage';
import { PdfPages } from './PdfPages';
import { ViewerFailure } from './ViewerFailure';

interface ContentProps {
  document: Document;
  onRetry(): void;
  onShare(): void;
}

function Content({ document, onRetry, onShare }: ContentProps) {
  const viewed = useViewed(document);
  const [stage, onLayout] = useLayoutSize();
  const { name } = document;
  return (
    <View onLayout={onLayout} style={styles.content}>
      {viewed.kind === 'opening' && <Spinner label="Opening" />}
      {viewed.kind === 'failed' && (
        <ViewerFailure error={viewed.error} onRetry={onRetry} onShare={onShare} />
      )}
      {viewed.kind === 'pdf' && stage && <PdfPages name={name} pdf={viewed.pdf} stage={stage} />}
      {viewed.kind === 'image' && stage && (
        <ImagePage name={name} path={viewed.path} stage={stage} onShare={onShare} />
      )}
    </View>
  );
}

export function Viewer({ documentId }: { documentId: string }) {
  const colors = useColors();
  const { library, sharing } = useServices();
  const query = useCallback(() => library.getDocument(documentId), [library, documentId]);
  const document = useLiveQuery('library', query);
  const [tries, setTries] = useState(0);
  const [isSharing, whileSharing] = useBusy();
  const share = () => whileSharing(() => sharing.shareDocument(documentId));

  if (!document) {
    const error = new AppError('missing', 'This document is no longer in your library.');
    return (
      <Screen>
        <Header title="" />
        {document === null ? <ViewerFailure error={error} /> : <Spinner label="Opening" />}
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={document.name} subtitle={lengthOf(document)}>
        <IconButton
          icon="share-social-outline"
          label="Share"
          fill="panel"
          disabled={isSharing}
          onPress={share}
        />
      </Header>
      <View style={[styles.rule, { backgroundColor: colors.border }]} />
      <Content
        key={`${document.path} ${tries}`}
        document={document}
        onRetry={() => setTries(tries + 1)}
        onShare={share}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1 },
  content: { flex: 1 },
});

import { type ComponentType, lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

import { lengthOf } from '@/components/library/documentLooks';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { ToastBar } from '@/components/ui/ToastBar';
import { ViewerFailure } from '@/components/viewer/ViewerFailure';
import type { Document } from '@/domain/document';
import type { OfficeType } from '@/domain/office';
import { useOpeningLine } from '@/hooks/library/useFoundLine';
import type { EditorProps } from '@/hooks/office/editing';
import { useEditing } from '@/hooks/office/useEditing';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { useColors } from '@/theme/palette';

import { EditorHeader } from './EditorHeader';

type Editors = { [Type in OfficeType]: ComponentType<EditorProps<Type>> };

const EDITORS: Editors = {
  docx: lazy(async () => ({ default: (await import('./word/WordEditor')).WordEditor })),
  xlsx: lazy(async () => ({ default: (await import('./sheet/SheetEditor')).SheetEditor })),
  pptx: lazy(async () => ({ default: (await import('./slides/SlideEditor')).SlideEditor })),
};
// Clear of the bars at each editor's foot.
const TOAST_BOTTOMS = { docx: 76, xlsx: 180, pptx: 76 };

interface OfficeEditorProps<Type extends OfficeType> {
  document: Document;
  type: Type;
  onRetry(): void;
}

export function OfficeEditor<Type extends OfficeType>(props: OfficeEditorProps<Type>) {
  const { document, type, onRetry } = props;
  const colors = useColors();
  const { sharing } = useServices();
  const { editing, error } = useEditing(document.id, type);
  const foundLine = useOpeningLine(document);
  const Editor: ComponentType<EditorProps<Type>> = EDITORS[type];
  const opening = <Spinner label="Opening" />;

  return (
    <Screen avoidsKeyboard>
      {editing ? (
        <EditorHeader document={document} editing={editing} />
      ) : (
        <Header align="left" title={document.name} subtitle={lengthOf(document)} />
      )}
      <View style={[styles.body, { borderColor: colors.border }]}>
        {error ? (
          <ViewerFailure
            error={error}
            onRetry={onRetry}
            onShare={() => attempt(sharing.shareDocument(document.id, 'original'))}
          />
        ) : (
          <Suspense fallback={opening}>
            {editing ? <Editor editing={editing} foundLine={foundLine} /> : opening}
          </Suspense>
        )}
        <ToastBar bottom={TOAST_BOTTOMS[type]} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, borderTopWidth: 1 },
});

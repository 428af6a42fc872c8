import { ScrollView, StyleSheet, View } from 'react-native';

import { InputRow, useInputRowHeight } from '@/components/tools/InputRow';
import { PageGrid } from '@/components/tools/PageGrid';
import { RangeField } from '@/components/tools/RangeField';
import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { PinnedFoot } from '@/components/ui/PinnedFoot';
import { StoredImage } from '@/components/ui/StoredImage';
import type { Document } from '@/domain/document';
import { useOcrForm } from '@/hooks/ocr/useOcrForm';
import { useSceneChange } from '@/hooks/useSceneChange';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

import { ScriptChoice } from './ScriptChoice';

const EXTENTS = [
  { value: true, label: 'All pages' },
  { value: false, label: 'Page range' },
];

export function OcrForm({ document, onChange }: { document: Document; onChange(): void }) {
  const colors = useColors();
  const form = useOcrForm(document);
  const rowHeight = useInputRowHeight();
  const pageCount = document.pageCount ?? 1;
  useSceneChange();

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <View style={{ height: rowHeight }}>
          <InputRow
            document={document}
            action={<Button label="Change" look="text" isInBar onPress={onChange} />}
          />
        </View>
        {document.type !== 'pdf' && (
          <View style={[styles.stage, { backgroundColor: colors.stage }]}>
            <StoredImage path={document.path} contentFit="contain" style={styles.photo} />
          </View>
        )}
        <ScriptChoice />
        {pageCount > 1 && (
          <ChoiceTiles
            label="Read"
            tiles={EXTENTS}
            chosen={form.isWhole}
            onChoose={form.setIsWhole}
          />
        )}
        {!form.isWhole && (
          <>
            <RangeField choice={form.choice} />
            <PageGrid
              path={document.path}
              pageCount={pageCount}
              ranges={form.choice.ranges ?? []}
              tagOf={() => 'Read'}
              onToggle={form.choice.toggle}
            />
          </>
        )}
      </ScrollView>
      <PinnedFoot>
        <Button
          label="Read text"
          isDisabled={!form.canStart}
          isBusy={form.isStarting}
          onPress={form.start}
        />
      </PinnedFoot>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, minHeight: 180, borderRadius: RADIUS.control },
  photo: { position: 'absolute', inset: SPACE.md },
  form: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.lg, paddingTop: SPACE.sm },
});

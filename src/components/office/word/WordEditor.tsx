import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { EditorProps } from '@/hooks/office/editing';
import { takingKeys } from '@/hooks/office/shortcuts';
import { pressShortcut } from '@/hooks/office/word/keys';
import { createWriting, WritingContext } from '@/hooks/office/word/writing';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { attempt } from '@/store/notices';

import { DocumentSearch } from './DocumentSearch';
import { FormatBar } from './FormatBar';
import { Paper } from './Paper';

// The keyboard of a phone on its side leaves less, and the bars would then hide every line.
const LEAST_HEIGHT_FOR_BARS = 170;

export function WordEditor({ editing, foundLine }: EditorProps<'docx'>) {
  const [writing] = useState(() => createWriting(editing));
  useEffect(() => {
    const { file, caret } = writing;
    const { spans, objects } = file.paragraph(file.keyAt(0)!);
    const isBlank = file.paragraphCount() === 1 && spans.length + objects.length === 0;
    if (isBlank) caret.put(file.keyAt(0)!);
    return writing.followHistory();
  }, [writing]);
  useEffect(() => {
    if (foundLine) attempt(writing.finding.search(foundLine.match));
  }, [writing, foundLine]);

  const isFinding = useStore(writing.finding.store, ({ stage }) => stage !== 'closed');
  const [size, onLayout] = useLayoutSize();
  const hasRoom = (size?.height ?? Infinity) >= LEAST_HEIGHT_FOR_BARS;
  // Spread in, as React Native's types lack this event, which Android does not send yet.
  const keys = {
    onKeyDownCapture: takingKeys((press) => !isFinding && pressShortcut(editing, writing, press)),
  };

  return (
    <WritingContext value={writing}>
      <View style={styles.editor} onLayout={onLayout} {...keys}>
        <DocumentSearch />
        <Paper />
        {hasRoom && !isFinding && <FormatBar editing={editing} />}
      </View>
    </WritingContext>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
});

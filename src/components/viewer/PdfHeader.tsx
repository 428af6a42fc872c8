import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { Document } from '@/domain/document';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import type { useSending } from '@/hooks/viewer/useSending';
import { SPACE } from '@/theme/metrics';
import { countOf } from '@/utils/wording';

import { SaveButton } from './SaveButton';
import { ShareButton } from './ShareButton';

interface PdfHeaderProps {
  document: Document;
  markup: Markup;
  sending: ReturnType<typeof useSending>;
  onSearch(): void;
}

export function PdfHeader({ document, markup, sending, onSearch }: PdfHeaderProps) {
  const { isSending, share, saveCopy, keepDraft } = sending;
  const [isChoosing, setIsChoosing] = useState(false);
  const isDirty = useStore(markup.store, (state) => state.isDirty);
  const hasDraft = useStore(markup.store, (state) => state.hasDraft);
  const standing = isDirty
    ? 'Edited'
    : hasDraft
      ? 'Draft'
      : countOf(markup.pdf.pages.length, 'page');

  const choice = (save: () => void) => () => {
    setIsChoosing(false);
    save();
  };

  return (
    <Header align="left" title={document.name} subtitle={isSending ? 'Preparing…' : standing}>
      <View style={styles.actions}>
        <IconButton icon="search-outline" label="Search" fill="panel" onPress={onSearch} />
        <SaveButton isDue={isDirty} isBusy={isSending} onPress={() => setIsChoosing(true)} />
        <ShareButton isBusy={isSending} onPress={share} />
      </View>
      {isChoosing && (
        <Sheet title="Save" onClose={() => setIsChoosing(false)}>
          <View style={styles.choices}>
            <Row
              icon="download-outline"
              accent="blue"
              label="Save copy to chosen location"
              detail="A PDF with your marks. Clears the undo history."
              onPress={choice(saveCopy)}
            />
            <Row
              icon="time-outline"
              accent="amber"
              label="Keep draft"
              detail="Stays in your library, with its undo history."
              onPress={choice(keepDraft)}
            />
          </View>
        </Sheet>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  choices: { gap: SPACE.sm },
});

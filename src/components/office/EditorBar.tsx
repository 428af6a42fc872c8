import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BarButton } from '@/components/ui/BarButton';
import type { OfficeType } from '@/domain/office';
import type { Editing } from '@/hooks/office/editing';
import { attempt } from '@/store/notices';
import { useColors } from '@/theme/palette';

interface EditorBarProps<Type extends OfficeType> {
  editing: Editing<Type>;
  /** The editor's own `BarButton`s. They scroll where they do not fit. */
  children: ReactNode;
}

/** The foot of every Office editor. Undo and Redo are always in view. */
export function EditorBar<Type extends OfficeType>({ editing, children }: EditorBarProps<Type>) {
  const colors = useColors();
  const canUndo = useStore(editing.store, (state) => state.canUndo || state.landingCount > 0);
  const canRedo = useStore(editing.store, (state) => state.canRedo);
  return (
    <View role="toolbar" aria-label="Tools" style={[styles.bar, { borderColor: colors.border }]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tools}
      >
        {children}
      </ScrollView>
      <View style={[styles.history, { borderColor: colors.border }]}>
        <BarButton
          icon="arrow-undo-outline"
          label="Undo"
          disabled={!canUndo}
          onPress={() => attempt(editing.undo())}
        />
        <BarButton
          icon="arrow-redo-outline"
          label="Redo"
          disabled={!canRedo}
          onPress={() => attempt(editing.redo())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tools: { flexGrow: 1 },
  history: { flexDirection: 'row', borderLeftWidth: 1 },
});

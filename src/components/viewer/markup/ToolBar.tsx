import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { BarButton, LARGEST_LABEL_SCALE } from '@/components/ui/BarButton';
import { IconButton } from '@/components/ui/IconButton';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { attempt } from '@/store/notices';

const TOOLS = [
  { tool: 'select', label: 'Select', icon: 'hand-left' },
  { tool: 'highlight', label: 'Highlight', icon: 'brush' },
  { tool: 'ink', label: 'Draw', icon: 'pencil' },
  { tool: 'text', label: 'Text', icon: 'text' },
  { tool: 'signature', label: 'Sign', icon: 'create' },
  { tool: 'image', label: 'Image', icon: 'image' },
] as const;

// Seven least targets, and the word Highlight.
const WIDTH_FOR_ALL = 390;

/** Where they do not fit beside the tools, Undo and Redo float just above them. */
export function useIsBarNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width < WIDTH_FOR_ALL * Math.max(1, Math.min(fontScale, LARGEST_LABEL_SCALE));
}

export function HistoryButtons({ markup, isBare }: { markup: Markup; isBare?: boolean }) {
  const canUndo = useStore(markup.store, (state) => state.canUndo);
  const canRedo = useStore(markup.store, (state) => state.canRedo);
  const Control: typeof IconButton = isBare ? IconButton : BarButton;
  return (
    <>
      <Control icon="arrow-undo-outline" label="Undo" disabled={!canUndo} onPress={markup.undo} />
      <Control icon="arrow-redo-outline" label="Redo" disabled={!canRedo} onPress={markup.redo} />
    </>
  );
}

export function ToolBar({ markup, onChoose }: { markup: Markup; onChoose(): void }) {
  const active = useStore(markup.store, (state) => state.tool);
  const isNarrow = useIsBarNarrow();
  return (
    <View role="toolbar" aria-label="Tools" style={styles.bar}>
      {TOOLS.map(({ tool, label, icon }) => (
        <BarButton
          key={tool}
          icon={tool === active ? icon : `${icon}-outline`}
          label={label}
          isActive={tool === active}
          // Image is no mode: it opens the picker at once.
          {...(tool !== 'image' && { role: 'radio', 'aria-checked': tool === active })}
          onPress={() => {
            onChoose();
            attempt(markup.chooseTool(tool));
          }}
        />
      ))}
      {!isNarrow && <HistoryButtons markup={markup} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 600 },
});

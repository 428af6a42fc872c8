import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Pill } from '@/components/ui/Pill';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import type { Tool } from '@/hooks/viewer/markup/pens';
import { SPACE } from '@/theme/metrics';

import { SOLID_PILL } from '../PageIndicator';

const HINTS: Record<Exclude<Tool, 'select'>, string> = {
  highlight: 'Drag over text. Two fingers scroll.',
  ink: 'Draw with one finger. Two scroll.',
  text: 'Tap where the text goes',
  signature: 'Tap a signature, or where to sign',
};

const SHOWN_MS = 4000;

function Hint({ text }: { text: string }) {
  const [isShown, setIsShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return isShown && <Pill text={text} style={SOLID_PILL} />;
}

/** Says for a moment how the tool that was just chosen is used. */
export function ToolHint({ markup }: { markup: Markup }) {
  const tool = useStore(markup.store, (state) => state.tool);
  const isInTheWay = useStore(markup.store, (state) => state.selectedId !== null);
  return (
    <View collapsable={false} aria-live="polite" style={[styles.hint, isInTheWay && styles.hidden]}>
      {tool !== 'select' && <Hint key={tool} text={HINTS[tool]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', padding: SPACE.lg, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});

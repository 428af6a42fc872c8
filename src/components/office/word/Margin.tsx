import { Pressable, StyleSheet } from 'react-native';

import { useWriting } from '@/hooks/office/word/writing';
import { releaseIdleFocus } from '@/hooks/releaseIdleFocus';

/** Fills the empty part of its parent. A tap on it puts the caret at the end of a paragraph. */
export function Margin({ paragraphKey }: { paragraphKey: number }) {
  const { caret } = useWriting();
  function putCaret() {
    releaseIdleFocus();
    caret.put(paragraphKey);
  }
  return <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={putCaret} />;
}

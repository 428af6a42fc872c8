import { StyleSheet, View } from 'react-native';

import { BarButton, LARGEST_LABEL_SCALE } from '@/components/ui/BarButton';
import { Text } from '@/components/ui/Text';
import type { Editing } from '@/hooks/office/editing';
import { useWriting } from '@/hooks/office/word/writing';
import { SPACE } from '@/theme/metrics';

import { EditorBar } from '../EditorBar';

interface RestingBarProps {
  editing: Editing<'docx'>;
  isLocked: boolean;
}

/** In place of the formats, while there is no text to apply them to. */
export function RestingBar({ editing, isLocked }: RestingBarProps) {
  const { file, finding } = useWriting();
  const hint = isLocked
    ? 'This text is locked'
    : file.restriction === 'readOnly'
      ? 'Protected from editing'
      : 'Tap the text to edit it';
  return (
    <EditorBar editing={editing}>
      <Text
        variant="meta"
        color="secondText"
        maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
        style={styles.hint}
      >
        {hint}
      </Text>
      <View>
        <BarButton icon="search-outline" label="Find" onPress={finding.open} />
      </View>
    </EditorBar>
  );
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, width: 120, alignSelf: 'center', paddingLeft: SPACE.md },
});

import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { SlideTextBox } from '@/domain/slides';
import type { Editing } from '@/hooks/office/editing';
import { pressHistoryKey, takingKeys } from '@/hooks/office/shortcuts';
import { createBoxTyping } from '@/hooks/office/slides/boxTyping';
import { useBackButton } from '@/hooks/useBackButton';
import { attempt } from '@/store/notices';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { TYPE } from '@/theme/type';

interface BoxFieldProps {
  editing: Editing<'pptx'>;
  slide: number;
  box: SlideTextBox;
  onDone(): void;
}

/** The text of one box, at a size that can be read and typed in. The slide above follows it. */
export function BoxField({ editing, slide, box, onDone }: BoxFieldProps) {
  const colors = useColors();
  const [typing] = useState(() => createBoxTyping(editing, slide, box));
  const [text, setText] = useState(box.text);
  const [caret, setCaret] = useState<{ start: number } | undefined>({ start: box.text.length });
  const finish = () => attempt(typing.finish().then(onDone));
  useBackButton(finish);

  return (
    <View style={styles.panel}>
      <View style={styles.head}>
        <Text variant="label">{box.label}</Text>
        <Button label="Done" look="text" onPress={finish} />
      </View>
      <TextInput
        aria-label={box.label}
        value={text}
        selection={caret}
        onFocus={() => setCaret(undefined)}
        onChangeText={(typed) => setText(typing.type(typed))}
        onKeyPress={takingKeys((press) => pressHistoryKey(editing, press))}
        multiline
        autoFocus
        disableFullscreenUI
        importantForAutofill="no"
        autoComplete="off"
        cursorColor={colors.primary}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.field, borderColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: {
    ...TYPE.input,
    flex: 1,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

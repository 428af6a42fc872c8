import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Pager } from '@/components/textFile/TextFileBar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ToastBar } from '@/components/ui/ToastBar';
import { Touchable } from '@/components/ui/Touchable';
import { useTextChoice } from '@/hooks/ocr/useTextChoice';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { TYPE } from '@/theme/type';

function Action({ label, icon, onPress }: { label: string; icon: IconName; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.action, { backgroundColor: useColors().primaryTint }]}>
        <Icon name={icon} size={18} color="onPrimaryTint" />
        <Text variant="label" color="onPrimaryTint">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Recognised text, with what can be done to its selection. */
export function ReadText({ text }: { text: string }) {
  const colors = useColors();
  const choice = useTextChoice(text);
  const field = useRef<TextInput>(null);
  const { part } = choice;

  /** A selection shows only while its field has the focus. */
  function selectAll() {
    field.current?.focus();
    field.current?.setSelection(0, part.text.length);
    choice.selectAll();
  }

  function send(way: () => void) {
    if (choice.selection.start !== choice.selection.end) field.current?.focus();
    way();
  }

  return (
    <View style={styles.whole}>
      <View style={styles.actions}>
        <Action label="Copy" icon="copy-outline" onPress={() => send(choice.copy)} />
        <Action label="Share" icon="share-social-outline" onPress={() => send(choice.share)} />
        <Action label="Select all" icon="scan-outline" onPress={selectAll} />
      </View>
      <View style={[styles.box, { backgroundColor: colors.panel, borderColor: colors.border }]}>
        {/* Only a field tells what is selected, and on Android a read-only one cannot be selected in. */}
        <TextInput
          key={part.partIndex}
          ref={field}
          aria-label="Recognised text"
          multiline
          value={part.text}
          onSelectionChange={({ nativeEvent }) => choice.select(nativeEvent.selection)}
          inputMode="none"
          caretHidden
          autoCorrect={false}
          spellCheck={false}
          autoComplete="off"
          importantForAutofill="no"
          style={[styles.text, { color: colors.text }]}
        />
        <ToastBar />
      </View>
      {part.partCount > 1 && (
        <View style={styles.pager}>
          <Pager part={part} onGoTo={choice.goToPart} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  target: { flexGrow: 1, justifyContent: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  box: { flex: 1, borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  text: {
    ...TYPE.input,
    flex: 1,
    fontSize: 15,
    lineHeight: 24,
    padding: SPACE.lg,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  pager: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACE.sm },
});

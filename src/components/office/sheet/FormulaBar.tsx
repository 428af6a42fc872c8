import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { GoToDialog } from '@/components/ui/GoToDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cellName, parseRange } from '@/domain/cellNames';
import type { CellFacts } from '@/domain/sheet';
import { pressInBar } from '@/hooks/office/sheet/keys';
import type { SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { choiceOfRange } from '@/hooks/office/sheet/sheetState';
import { choiceName } from '@/hooks/office/sheet/wording';
import { takingKeys } from '@/hooks/office/shortcuts';
import { releaseIdleFocus } from '@/hooks/releaseIdleFocus';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE, TYPE } from '@/theme/type';

interface FormulaBarProps {
  desk: SheetDesk;
  facts: CellFacts | null;
  hasNumberPad: boolean;
}

const MOST_LINES = 3;

export function FormulaBar({ desk, facts, hasNumberPad }: FormulaBarProps) {
  const colors = useColors();
  const { view, choice, typing, sent } = useStore(desk.store);
  const [isAsking, setIsAsking] = useState(false);
  const field = useRef<TextInput>(null);
  const name = !typing && view ? choiceName(view, choice) : cellName(typing?.place ?? choice.cell);
  // A field of one line would drop the breaks from a cell that has them.
  const hasBreaks = (typing?.original ?? facts?.typed ?? '').includes('\n');
  const isTyping = typing !== null;
  const caret = typing?.isCaretSet ? typing.caret : undefined;

  useEffect(() => {
    if (!isTyping) field.current?.blur();
    if (!caret) return;
    releaseIdleFocus();
    field.current?.focus();
  }, [isTyping, caret]);

  const borderColor = colors[typing?.cause ? 'danger' : isTyping ? 'primary' : 'border'];
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${name}. Go to a cell`}
        onPress={() => setIsAsking(true)}
        style={[styles.name, { backgroundColor: colors.inset }]}
      >
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={BAR_SCALE}>
          {name}
        </Text>
      </Touchable>
      <TextInput
        ref={field}
        aria-label="Value or formula"
        placeholder="Value or formula"
        placeholderTextColor={colors.faintText}
        cursorColor={colors.primary}
        value={
          typing?.text ?? (sent && cellName(sent.place) === name ? sent.text : facts?.typed) ?? ''
        }
        readOnly={!isTyping && (!facts || facts.refusal !== null)}
        selection={caret}
        multiline={hasBreaks}
        inputMode={hasNumberPad ? 'decimal' : 'text'}
        returnKeyType={hasBreaks ? 'default' : 'done'}
        submitBehavior={hasBreaks ? 'newline' : 'submit'}
        // The same, as a browser knows it.
        blurOnSubmit={false}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        importantForAutofill="no"
        disableFullscreenUI
        maxFontSizeMultiplier={BAR_SCALE}
        onFocus={desk.typing.focus}
        onChangeText={desk.typing.type}
        onSelectionChange={({ nativeEvent }) => desk.typing.moveCaret(nativeEvent.selection)}
        onKeyPress={takingKeys((press) => pressInBar(desk, press))}
        onSubmitEditing={desk.typing.enter}
        style={[styles.input, { color: colors.text, backgroundColor: colors.field, borderColor }]}
      />
      {isTyping && (
        <View style={styles.answers}>
          <IconButton
            icon="close"
            label="Cancel typing"
            fill="inset"
            onPress={desk.typing.cancel}
          />
          <IconButton
            icon="checkmark"
            label="Done"
            color="onFill"
            fill="primaryFill"
            onPress={desk.typing.finish}
          />
        </View>
      )}
      {isAsking && (
        <GoToDialog
          title="Go to"
          label="Cell or range"
          placeholder="B12 or A1:C9"
          advice="Enter a column’s letter and a row’s number, such as B12."
          autoCapitalize="characters"
          parse={parseRange}
          onGo={(range) => desk.choose(choiceOfRange(range))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: SPACE.sm,
  },
  name: {
    maxWidth: '35%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: MOST_LINES * TYPE.input.lineHeight + 2 * SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  answers: { flexDirection: 'row', marginHorizontal: -2 },
});

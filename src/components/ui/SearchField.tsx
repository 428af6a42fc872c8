import { useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { BAR_SCALE, TYPE } from '@/theme/type';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  label: string;
  /** The field holds its own text: passed back through a sheet, it would come a render late. */
  initialText?: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, initialText = '', onChangeText, ...rest }: SearchFieldProps) {
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);

  function change(typed: string) {
    setText(typed);
    onChangeText(typed);
  }

  function clear() {
    change('');
    input.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.inset }]}>
      <Icon name="search" size={20} color="secondText" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={change}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        importantForAutofill="no"
        autoComplete="off"
        maxFontSizeMultiplier={BAR_SCALE}
        // On its side, Android would cover the results with a full-screen editor.
        disableFullscreenUI
        placeholderTextColor={colors.secondText}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.text }]}
        {...rest}
      />
      {text !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="secondText" onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
  },
  input: {
    ...TYPE.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

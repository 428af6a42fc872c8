import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/palette';
import { TYPE } from '@/theme/type';

import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'value' | 'onFocus' | 'onBlur'> {
  label: string;
  /** The field holds its own text: passed back through a sheet, it would come a render late. */
  initialText: string;
  error?: string | null;
}

export function TextField({ label, initialText, error, onChangeText, ...rest }: TextFieldProps) {
  const colors = useColors();
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? colors.danger : colors[isFocused ? 'primary' : 'border'];
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          onChangeText?.(typed);
        }}
        returnKeyType="done"
        // An autofill service would be shown what is typed, and may keep it off the phone.
        importantForAutofill="no"
        autoComplete="off"
        placeholderTextColor={colors.faintText}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text, backgroundColor: colors.field, borderColor }]}
        {...rest}
      />
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  input: {
    ...TYPE.input,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

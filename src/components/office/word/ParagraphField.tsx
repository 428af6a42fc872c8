import { use, useLayoutEffect, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, Text, TextInput, type TextStyle, View } from 'react-native';

import type { ShownParagraph, ShownSpan } from '@/domain/word';
import { textOfSpans } from '@/hooks/office/word/shownText';
import { FieldsContext } from '@/hooks/office/word/useCaretInView';
import { useWriting, useWritten } from '@/hooks/office/word/writing';
import { LIGHT } from '@/theme/colors';
import { ON_DOCUMENT } from '@/theme/documentInks';
import { ON_PAPER } from '@/theme/inks';

import type { useTypeStyles } from './useTypeStyles';

interface ParagraphFieldProps {
  paragraphKey: number;
  paragraph: ShownParagraph;
  spans: ShownSpan[];
  type: ReturnType<typeof useTypeStyles>;
  /** Inside the field, so that a tap between two paragraphs reaches one of them. */
  padding: TextStyle;
}

// Gives an empty last line its height.
const LINE_KEEPER = '\u200b';

function nameOf({ headingLevel, list, isInTable }: ShownParagraph) {
  if (headingLevel > 0) return `Heading ${headingLevel}`;
  return list ? 'List item' : isInTable ? 'Table cell' : 'Paragraph';
}

export function ParagraphField({
  paragraphKey: key,
  paragraph,
  spans,
  type,
  padding,
}: ParagraphFieldProps) {
  const writing = useWriting();
  const fields = use(FieldsContext);
  const inputRef = useRef<TextInput>(null);
  // Android reports no selection when a field is focused at the place that it last had.
  const lastSelection = useRef({ start: 0, end: 0 });
  const placement = useWritten((_, state) =>
    state.placement?.key === key ? state.placement : undefined,
  );
  // Android shows no keyboard for a field that is focused before it is on the screen.
  const [startsFocused] = useState(placement?.takesFocus);
  const isAtRest = useWritten((_, { caret }) => type.isMixed && caret?.key !== key);
  const isAlone = useWritten(({ file }) => file.paragraphCount() === 1);

  useLayoutEffect(() => {
    const input = inputRef.current!;
    fields.set(key, input);
    return () => void (fields.get(key) === input && fields.delete(key));
  }, [fields, key]);

  useLayoutEffect(() => {
    if (!placement) return;
    lastSelection.current = placement;
    // The `selection` prop would send the text again, and Android then drops its line height.
    inputRef.current?.setSelection(placement.start, placement.end);
    if (placement.takesFocus) inputRef.current?.focus();
    writing.store.setState({ placement: null });
  }, [placement, writing]);

  const text = textOfSpans(spans);
  const { align, isRightToLeft } = paragraph;
  const textAlign =
    align === 'center' ? align : (align === 'end') === isRightToLeft ? 'left' : 'right';
  const shared = [styles.text, type.base, padding, { textAlign } as const];
  const isCovered = !type.isPlain || isAtRest;

  /** Without `styleOf` it is unseen, and only gives the field its height. */
  const showText = (styleOf?: typeof type.styleOf, style?: StyleProp<TextStyle>) => (
    <Text textBreakStrategy="simple" style={[shared, !styleOf && styles.unseen, style]}>
      {styleOf
        ? spans.map((span, at) => (
            <Text key={at} style={styleOf(span)}>
              {span.text}
            </Text>
          ))
        : text}
      {(text === '' || text.endsWith('\n')) && LINE_KEEPER}
    </Text>
  );

  return (
    <View style={styles.stack}>
      <TextInput
        ref={inputRef}
        aria-label={nameOf(paragraph)}
        multiline
        value={text}
        autoFocus={startsFocused}
        readOnly={paragraph.isLocked}
        placeholder={isAlone && !paragraph.isLocked ? 'Start typing' : undefined}
        placeholderTextColor={LIGHT.faintText}
        autoCapitalize={paragraph.markLook.isCaps ? 'characters' : 'sentences'}
        // An autofill service would be shown what is typed, and may keep it off the phone.
        importantForAutofill="no"
        autoComplete="off"
        // On its side, Android would cover the document with a full-screen editor of one paragraph.
        disableFullscreenUI
        textBreakStrategy="simple"
        cursorColor={LIGHT.primary}
        selectionHandleColor={LIGHT.primary}
        selectionColor={ON_PAPER.selection}
        onFocus={() => writing.onFocus(key, lastSelection.current)}
        onBlur={writing.onBlur}
        onChangeText={(reported) => writing.onChange(key, reported)}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          lastSelection.current = selection;
          writing.onSelect(key, selection);
        }}
        onKeyPress={(event) => writing.onKey(key, event.nativeEvent.key) && event.preventDefault()}
        style={[shared, styles.input, { color: isCovered ? ON_DOCUMENT.unseen : type.color }]}
      />
      <View aria-hidden style={styles.cover}>
        {showText(type.isPlain || isAtRest ? undefined : type.styleOf)}
        {isAtRest && showText(type.trueStyleOf, [styles.over, { lineHeight: type.tallestLine }])}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
  text: {
    width: '100%',
    paddingHorizontal: 0,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
  input: {
    position: 'absolute',
    height: '100%',
    overflow: 'hidden',
    backgroundColor: LIGHT.clear,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // A browser takes the caret's colour from the style, and not from `cursorColor`.
    ...{ caretColor: LIGHT.primary },
  },
  cover: { flexDirection: 'row', pointerEvents: 'none' },
  over: { marginLeft: '-100%' },
  unseen: { opacity: 0 },
});

import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { ShownParagraph } from '@/domain/word';
import { useWriting, useWritten } from '@/hooks/office/word/writing';
import { SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/palette';

interface OptionsRowProps {
  paragraph: ShownParagraph;
  showsStyles: boolean;
  onStyled(): void;
}

const STYLE_NAMES = ['Body', 'Heading 1', 'Heading 2', 'Heading 3'];
const DEEPEST_LEVEL = 8;
const EMPTY_BOX = /[☐□❑○]/;

/** Above the bar, so that the keyboard stays: the styles, or what the caret's list or box allows. */
export function OptionsRow({
  paragraph: { list, headingLevel },
  showsStyles,
  onStyled,
}: OptionsRowProps) {
  const colors = useColors();
  const { setHeading, setLevel, tick } = useWriting();
  const box = useWritten(({ boxHere }) => boxHere()?.span.text);
  const level = headingLevel === 0 ? list?.level : undefined;
  if (!showsStyles && box === undefined && level === undefined) return null;

  const styleChoices = STYLE_NAMES.map((name, one) => (
    <Chip
      key={name}
      label={name}
      isChosen={one === headingLevel}
      onPress={() => {
        setHeading(one);
        onStyled();
      }}
    />
  ));
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {showsStyles && (
          <View role="radiogroup" aria-label="Style" style={styles.chips}>
            {styleChoices}
          </View>
        )}
        {!showsStyles && box !== undefined && (
          <Button
            look="text"
            icon="checkbox-outline"
            label={EMPTY_BOX.test(box) ? 'Tick box' : 'Clear box'}
            onPress={tick}
          />
        )}
        {!showsStyles && level !== undefined && (
          <>
            <Button
              look="text"
              icon="arrow-back"
              label="Outdent"
              isDisabled={level === 0}
              onPress={() => setLevel(level - 1)}
            />
            <Button
              look="text"
              icon="arrow-forward"
              label="Indent"
              isDisabled={level >= DEEPEST_LEVEL}
              onPress={() => setLevel(level + 1)}
            />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.sm },
});

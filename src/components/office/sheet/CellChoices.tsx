import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { CellFacts, Guidance } from '@/domain/sheet';
import type { SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { useSceneChange } from '@/hooks/useSceneChange';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';

interface CellChoicesProps extends Pick<Guidance, 'choices'> {
  desk: SheetDesk;
  facts: CellFacts;
}

const MOST_SHOWN = 30;

/** A cell's drop-down list. Typing narrows it. */
export function CellChoices({ desk, facts, choices }: CellChoicesProps) {
  const wanted = useStore(desk.store, ({ typing }) =>
    typing && typing.text !== typing.original ? typing.text.trim().toLowerCase() : '',
  );
  useSceneChange();
  if (wanted.startsWith('=')) return null;
  const matching = choices.filter(({ label }) => label.toLowerCase().includes(wanted));
  const unshown = matching.length - MOST_SHOWN;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Choices for this cell"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {matching.slice(0, MOST_SHOWN).map(({ label, typed }) => (
        <Chip
          key={label}
          label={label}
          isChosen={typed === facts.typed || label === facts.shown.trim()}
          onPress={() => {
            desk.typing.replace(typed);
            desk.typing.finish();
          }}
        />
      ))}
      {(unshown > 0 || matching.length === 0) && (
        <Text variant="meta" color="secondText" style={styles.rest}>
          {unshown > 0 ? `Type to find ${unshown} more` : 'Not among this cell’s choices'}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { minHeight: TOUCH_TARGET, alignItems: 'center', gap: 6, paddingHorizontal: SPACE.sm },
  rest: { paddingHorizontal: SPACE.xs },
});

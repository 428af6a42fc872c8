import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { useSceneChange } from '@/hooks/useSceneChange';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { BAR_SCALE } from '@/theme/type';

import { IconButton } from './IconButton';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface FindBarProps {
  firstQuery?: string;
  headline: string;
  detail?: string;
  /** A `MatchAction`, while there is a match. */
  children: ReactNode;
  onSearch(query: string): void;
  onStep(direction: 1 | -1): void;
  onClose(): void;
}

// Longer than the gap between two keys, so that the pages do not jump at each letter.
export const TYPING_PAUSE_MS = 300;

export function MatchAction({ label, ...rest }: TouchableProps & { label: string }) {
  return (
    <Touchable style={styles.action} {...rest}>
      <Text variant="strong" color="primary" maxFontSizeMultiplier={BAR_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

export function FindBar(props: FindBarProps) {
  const { firstQuery = '', headline, detail, children, onSearch, onStep, onClose } = props;
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useSceneChange();
  useBackButton(onClose);
  useEffect(() => () => clearTimeout(pause.current), []);

  function type(query: string) {
    clearTimeout(pause.current);
    pause.current = setTimeout(() => onSearch(query), TYPING_PAUSE_MS);
  }

  function step(direction: 1 | -1) {
    Keyboard.dismiss();
    onStep(direction);
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.line, styles.query]}>
        <IconButton icon="arrow-back" label="Close search" fill="panel" onPress={onClose} />
        <View style={styles.grown}>
          <SearchField
            label="Find in document"
            initialText={firstQuery}
            autoFocus={firstQuery === ''}
            onChangeText={type}
          />
        </View>
      </View>
      <View style={styles.line}>
        <View
          collapsable={false}
          role="status"
          aria-live="polite"
          style={[styles.grown, styles.status]}
        >
          {headline ? (
            <Text variant="strong" maxFontSizeMultiplier={BAR_SCALE}>
              {headline}
            </Text>
          ) : null}
          {detail ? (
            <Text
              variant={headline ? 'caption' : 'meta'}
              maxFontSizeMultiplier={BAR_SCALE}
              color="secondText"
            >
              {detail}
            </Text>
          ) : null}
        </View>
        {children && (
          <>
            {children}
            <IconButton icon="chevron-up" label="Previous match" onPress={() => step(-1)} />
            <IconButton icon="chevron-down" label="Next match" onPress={() => step(1)} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines, or one on a phone's side.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: 14,
  },
  line: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
  },
  query: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  grown: { flex: 1 },
  status: { paddingLeft: SPACE.xs },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
});

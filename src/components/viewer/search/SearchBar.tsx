import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBackButton } from '@/hooks/useBackButton';
import { useSceneChange } from '@/hooks/useSceneChange';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { isHighlighted } from '@/hooks/viewer/markup/highlighting';
import { countMatches, type Finding, type FindingState } from '@/hooks/viewer/search/createFinding';
import { useCurrentMatch } from '@/hooks/viewer/search/useMatchInView';
import { usePageText } from '@/hooks/viewer/usePageText';
import { attempt } from '@/store/notices';
import { SPACE, TOUCH_TARGET } from '@/theme/metrics';

interface SearchBarProps {
  finding: Finding;
  markup: Markup;
}

// Longer than the gap between two keys, so that the pages do not jump at each letter.
const TYPING_PAUSE_MS = 300;

function describe(state: FindingState, isBare: boolean): [headline: string, detail?: string] {
  const { current, stage } = state;
  const note = isBare ? 'No text found on this page' : undefined;
  if (!current) {
    if (stage === 'idle') return ['', note ?? 'Searches this page first, then the rest'];
    return stage === 'done' ? ['No matches', note] : ['Searching…'];
  }
  const { number, total } = countMatches(state);
  const onPage = `${current.ranges.length} on page ${current.pageIndex + 1}`;
  return [`${number} of ${total}${stage === 'done' ? '' : '+'}`, note ?? onPage];
}

function HighlightMatch({ finding, markup }: SearchBarProps) {
  const match = useCurrentMatch(finding, markup.readText);
  const isDone = useStore(
    markup.store,
    ({ marks }) => match !== null && isHighlighted(marks, match.pageIndex, match.rects),
  );
  return (
    <Touchable
      aria-label="Highlight this match"
      disabled={isDone}
      onPress={() => match && markup.highlight(match.pageIndex, match.rects)}
      style={styles.highlight}
    >
      <Text variant="strong" color="primary" maxFontSizeMultiplier={1.3}>
        Highlight
      </Text>
    </Touchable>
  );
}

export function SearchBar({ finding, markup }: SearchBarProps) {
  const state = useStore(finding.store);
  const pageIndex = useStore(markup.store, ({ currentPageIndex }) => currentPageIndex);
  // A scanned page is recognised while the user is still typing.
  const isBare =
    usePageText(markup.texts.recogniseText, pageIndex, { delayMs: TYPING_PAUSE_MS })?.runs
      .length === 0;
  const [headline, detail] = describe(state, isBare);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useSceneChange();
  useBackButton(finding.close);
  useEffect(() => () => clearTimeout(pause.current), []);

  function type(query: string) {
    clearTimeout(pause.current);
    pause.current = setTimeout(() => attempt(finding.search(query, pageIndex)), TYPING_PAUSE_MS);
  }

  function step(direction: 1 | -1) {
    Keyboard.dismiss();
    finding.step(direction, pageIndex);
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.line, styles.query]}>
        <IconButton icon="arrow-back" label="Close search" fill="panel" onPress={finding.close} />
        <View style={styles.grown}>
          <SearchField
            label="Find in document"
            initialText={state.firstQuery}
            autoFocus={state.firstQuery === ''}
            onChangeText={type}
          />
        </View>
      </View>
      <View style={styles.line}>
        <View role="status" aria-live="polite" style={[styles.grown, styles.status]}>
          {headline ? <Text variant="strong">{headline}</Text> : null}
          {detail ? (
            <Text variant={headline ? 'caption' : 'meta'} color="secondText">
              {detail}
            </Text>
          ) : null}
        </View>
        {state.current && (
          <>
            <HighlightMatch finding={finding} markup={markup} />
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
  highlight: { justifyContent: 'center', paddingHorizontal: SPACE.sm },
});

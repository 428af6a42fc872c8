import { useStore } from 'zustand';

import { FindBar, MatchAction, TYPING_PAUSE_MS } from '@/components/ui/FindBar';
import type { Markup } from '@/hooks/viewer/markup/createMarkup';
import { isHighlighted } from '@/hooks/viewer/markup/highlighting';
import { countMatches, type Finding, type FindingState } from '@/hooks/viewer/search/createFinding';
import { useCurrentMatch } from '@/hooks/viewer/search/useMatchInView';
import { usePageText } from '@/hooks/viewer/usePageText';
import { attempt } from '@/store/notices';

interface SearchBarProps {
  finding: Finding;
  markup: Markup;
}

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
    <MatchAction
      label="Highlight"
      aria-label="Highlight this match"
      disabled={isDone}
      onPress={() => match && markup.highlight(match.pageIndex, match.rects)}
    />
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

  return (
    <FindBar
      firstQuery={state.firstQuery}
      headline={headline}
      detail={detail}
      onSearch={(query) => attempt(finding.search(query, pageIndex))}
      onStep={(direction) => finding.step(direction, pageIndex)}
      onClose={finding.close}
    >
      {state.current && <HighlightMatch finding={finding} markup={markup} />}
    </FindBar>
  );
}

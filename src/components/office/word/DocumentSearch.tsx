import { useStore } from 'zustand';

import { FindBar, MatchAction } from '@/components/ui/FindBar';
import { MOST_MATCHES } from '@/hooks/office/word/finding';
import { useWriting, useWritten } from '@/hooks/office/word/writing';
import { attempt } from '@/store/notices';

const HEADLINES = { idle: '', searching: 'Searching…', done: 'No matches' };

export function DocumentSearch() {
  const { finding, caret } = useWriting();
  const { stage, query, matches, current } = useStore(finding.store);
  const isLocked = useWritten(
    ({ file }, { match }) => match !== null && file.paragraph(match.key).isLocked,
  );
  if (stage === 'closed') return null;
  const { length } = matches;

  return (
    <FindBar
      firstQuery={query}
      headline={
        length > 0
          ? `${current + 1} of ${length}${length < MOST_MATCHES ? '' : '+'}`
          : HEADLINES[stage]
      }
      detail={length > 0 ? undefined : 'Headers, notes and text boxes are not searched'}
      onSearch={(query) => attempt(finding.search(query))}
      onStep={finding.step}
      onClose={finding.close}
    >
      {length > 0 && (
        <MatchAction
          label="Edit"
          aria-label="Edit this match"
          disabled={isLocked}
          onPress={() => caret.restore()}
        />
      )}
    </FindBar>
  );
}

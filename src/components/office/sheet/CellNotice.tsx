import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CellFacts } from '@/domain/sheet';
import { areaOf, type RangeSummary, type SheetView } from '@/domain/sheetLook';
import type { SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { type Choice, placeOf, rangeOf } from '@/hooks/office/sheet/sheetState';
import { isOneCell } from '@/hooks/office/sheet/wording';
import { useNotices } from '@/store/notices';
import type { ColorName } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { startWork } from '@/utils/startWork';
import { joinFacts } from '@/utils/wording';

const NARROW_LETTER_PT = 4;
// Most edits have landed by then, and a notice would only flicker.
const SLOW_EDIT_MS = 500;

function Notice({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.notice}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        role={color === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        variant="meta"
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
    </ScrollView>
  );
}

function Totals({
  view,
  choice,
  onFailure,
}: {
  view: SheetView;
  choice: Choice;
  onFailure(error: unknown): void;
}) {
  const [found, setFound] = useState<RangeSummary & { view: SheetView; choice: Choice }>();
  useEffect(
    () =>
      startWork(
        (task) => view.summarise(choice.range, task),
        (summary) => setFound({ ...summary, view, choice }),
        onFailure,
      ),
    [view, choice, onFailure],
  );

  const figures = found?.figures && `Sum ${found.figures.sum} · Average ${found.figures.average}`;
  const isCurrent = found?.view === view && found.choice === choice;
  const text = isCurrent ? joinFacts(figures ?? null, `Count ${found.count}`) : 'Adding up…';
  return <Notice icon="calculator-outline" color="secondText" text={text} />;
}

function useIsSlow(isWaiting: boolean) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(isWaiting), isWaiting ? SLOW_EDIT_MS : 0);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return isSlow;
}

interface CellNoticeProps {
  desk: SheetDesk;
  facts: CellFacts | null;
  /** What the sheet's author says about filling the cell. */
  prompt: string | undefined;
}

/** The line over the formula bar, for the one thing most worth knowing about the choice. */
export function CellNotice({ desk, facts, prompt }: CellNoticeProps) {
  const { view, sheet, choice, typing, waiting } = useStore(desk.store);
  const isAsking = useNotices(({ questions }) => questions.length > 0);
  const isSlow = useIsSlow(waiting.length > 0 && !isAsking);
  if (typing?.cause) return <Notice icon="alert-circle" color="danger" text={typing.cause} />;
  if (isSlow) return <Notice icon="hourglass-outline" color="warning" text="Recalculating…" />;
  if (typing || !view || !facts) return null;
  if (!isOneCell(view, choice)) return <Totals view={view} choice={choice} onFailure={desk.fail} />;
  if (facts.isStale) {
    const text = `Not recalculated. ${facts.staleReason ?? ''}`;
    return <Notice icon="warning" color="warning" text={text} />;
  }
  if (facts.refusal)
    return <Notice icon="lock-closed-outline" color="secondText" text={facts.refusal} />;
  const note = view.noteAt(placeOf(view, sheet, choice.cell));
  if (note) return <Notice icon="chatbox-outline" color="secondText" text={note} />;
  // The bar shows the formula, so a result that its cell cuts off could be read nowhere else.
  const result = facts.typed[0] === '=' ? facts.shown.trim() : '';
  const isCut = result.length * NARROW_LETTER_PT > areaOf(view, rangeOf(view, choice)).widthPt;
  if (isCut) return <Notice icon="return-down-forward" color="secondText" text={result} />;
  return prompt ? (
    <Notice icon="information-circle-outline" color="secondText" text={prompt} />
  ) : null;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, maxHeight: 90 },
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  text: { flex: 1 },
});

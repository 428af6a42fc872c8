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
import type { ColorName } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';
import { createTask } from '@/utils/task';
import { joinFacts } from '@/utils/wording';

const NARROW_LETTER_PT = 4;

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
  useEffect(() => {
    let isLeft = false;
    view
      .summarise(choice.range, createTask({ isCancelled: () => isLeft }))
      .then((summary) => isLeft || setFound({ ...summary, view, choice }), onFailure);
    return () => void (isLeft = true);
  }, [view, choice, onFailure]);

  const figures = found?.figures && `Sum ${found.figures.sum} · Average ${found.figures.average}`;
  const isCurrent = found?.view === view && found.choice === choice;
  const text = isCurrent ? joinFacts(figures ?? null, `Count ${found.count}`) : 'Adding up…';
  return <Notice icon="calculator-outline" color="secondText" text={text} />;
}

/** The line over the formula bar, for the one thing most worth knowing about the choice. */
export function CellNotice({ desk, facts }: { desk: SheetDesk; facts: CellFacts | null }) {
  const { view, sheet, choice, typing } = useStore(desk.store);
  if (typing?.cause) return <Notice icon="alert-circle" color="danger" text={typing.cause} />;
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
  return isCut ? <Notice icon="return-down-forward" color="secondText" text={result} /> : null;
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

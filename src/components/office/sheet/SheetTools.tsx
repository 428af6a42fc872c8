import { useState } from 'react';
import { useStore } from 'zustand';

import { BarButton } from '@/components/ui/BarButton';
import type { IconName } from '@/components/ui/Icon';
import { MenuSheet } from '@/components/ui/MenuSheet';
import type { CellFacts, LinesEdit } from '@/domain/sheet';
import { isWholeColumns, isWholeRows } from '@/domain/sheetLook';
import type { Editing } from '@/hooks/office/editing';
import type { SheetDesk } from '@/hooks/office/sheet/sheetDesk';
import { rangeOf } from '@/hooks/office/sheet/sheetState';
import { columnsName, rowsName } from '@/hooks/office/sheet/wording';
import { attempt } from '@/store/notices';
import { countOf } from '@/utils/wording';

import { EditorBar } from '../EditorBar';

interface SheetToolsProps {
  editing: Editing<'xlsx'>;
  desk: SheetDesk;
  /** Of the chosen cell. Null while no cells are shown. */
  facts: CellFacts | null;
}

export function SheetTools({ editing, desk, facts }: SheetToolsProps) {
  const { view, choice } = useStore(desk.store);
  const [menu, setMenu] = useState<'Insert' | 'Delete' | null>(null);
  const range = view ? rangeOf(view, choice) : choice.range;
  const { top, left, bottom, right } = range;
  // A merged cell counts as one: Insert beside it adds one line, and not as many as it spans.
  const rows = choice.range.bottom - choice.range.top + 1;
  const columns = choice.range.right - choice.range.left + 1;
  const [atLeft, atRight] = view?.isRightToLeft ? [right + 1, left] : [left, right + 1];

  const item = (
    icon: IconName,
    label: string,
    kind: LinesEdit['kind'],
    at: number,
    count: number,
  ) => ({
    icon,
    label,
    isDestructive: kind.startsWith('delete'),
    onPress: () => attempt(desk.changeLines({ kind, at, count })),
  });
  const menus = {
    Insert: [
      [
        item('arrow-up-outline', `${countOf(rows, 'row')} above`, 'insertRows', top, rows),
        item('arrow-down-outline', `${countOf(rows, 'row')} below`, 'insertRows', bottom + 1, rows),
      ],
      [
        item(
          'arrow-back-outline',
          `${countOf(columns, 'column')} to the left`,
          'insertColumns',
          atLeft,
          columns,
        ),
        item(
          'arrow-forward-outline',
          `${countOf(columns, 'column')} to the right`,
          'insertColumns',
          atRight,
          columns,
        ),
      ],
    ],
    Delete: [
      [item('trash-outline', `Delete ${rowsName(range)}`, 'deleteRows', top, bottom - top + 1)],
      [
        item(
          'trash-outline',
          `Delete ${columnsName(range)}`,
          'deleteColumns',
          left,
          right - left + 1,
        ),
      ],
    ],
  };
  const isOffered = [!isWholeColumns(range), !isWholeRows(range)];
  const hasLines = facts !== null && isOffered.includes(true);
  const isWritable = facts?.refusal === null;

  return (
    <EditorBar editing={editing}>
      <BarButton
        icon="add-circle-outline"
        label="Insert"
        disabled={!hasLines}
        onPress={() => setMenu('Insert')}
      />
      <BarButton
        icon="remove-circle-outline"
        label="Delete"
        disabled={!hasLines}
        onPress={() => setMenu('Delete')}
      />
      <BarButton
        icon="backspace-outline"
        label="Clear"
        disabled={!facts}
        onPress={() => attempt(desk.clear())}
      />
      <BarButton
        icon="calculator-outline"
        label="Sum"
        disabled={!isWritable}
        onPress={() => attempt(desk.sum())}
      />
      {menu && (
        <MenuSheet
          title={menu}
          groups={menus[menu].filter((_, at) => isOffered[at])}
          onClose={() => setMenu(null)}
        />
      )}
    </EditorBar>
  );
}

import { attempt } from '@/store/notices';

import { type KeyPress, pressHistoryKey } from '../shortcuts';
import type { SheetDesk } from './sheetDesk';
import { cellBeside, stretched } from './sheetState';

const ARROWS = new Map<string, [down: number, across: number]>([
  ['ArrowUp', [-1, 0]],
  ['ArrowDown', [1, 0]],
  ['ArrowLeft', [0, -1]],
  ['ArrowRight', [0, 1]],
]);

function move(
  { store, step, choose, typing: entry }: SheetDesk,
  { key, shiftKey }: KeyPress,
): boolean {
  const { view, choice, typing } = store.getState();
  const arrow = ARROWS.get(key);
  if (!view || (!arrow && key !== 'Tab')) return false;
  const [down, across] = arrow
    ? [arrow[0], view.isRightToLeft ? -arrow[1] : arrow[1]]
    : [0, shiftKey ? -1 : 1];
  if (arrow && shiftKey) {
    const from = typing?.pointer ?? choice;
    const { top, left, bottom, right } = from.range;
    const corner = {
      row: top === from.cell.row ? bottom : top,
      column: left === from.cell.column ? right : left,
    };
    choose(stretched(from, cellBeside(view, corner, down, across)));
  } else if (arrow || entry.finish()) step(down, across);
  return true;
}

/** These two give true for a key that they took. */
export function pressOnGrid(desk: SheetDesk, press: KeyPress): boolean {
  const { key, ctrlKey, metaKey, altKey } = press;
  if (key === 'Enter' || key === 'F2') desk.typing.start();
  else if (key === 'Delete' || key === 'Backspace') attempt(desk.clear());
  else if (key.length === 1 && !metaKey && (!ctrlKey || altKey)) desk.typing.replace(key);
  else return pressHistoryKey(desk.editing, press) || move(desk, press);
  return true;
}

export function pressInBar(desk: SheetDesk, press: KeyPress): boolean {
  const { typing } = desk.store.getState();
  if (!typing) return pressHistoryKey(desk.editing, press) || move(desk, press);
  const { text, original, caret } = typing;
  if (text === original && pressHistoryKey(desk.editing, press)) return true;
  // Enter leaves the next cell like this, and the arrows then go on from cell to cell.
  const isUntouched = text === original && caret.end - caret.start === text.length;
  const leavesText = /^(Tab|ArrowUp|ArrowDown)$/.test(press.key) && !text.includes('\n');
  return (isUntouched || leavesText) && move(desk, press);
}

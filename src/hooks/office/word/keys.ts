import type { Editing } from '../editing';
import { type KeyPress, pressHistoryKey, shortcutOf } from '../shortcuts';
import type { Writing } from './writing';

export function pressShortcut(
  editing: Editing<'docx'>,
  writing: Writing,
  press: KeyPress,
): boolean {
  const shortcut = shortcutOf(press);
  if (!shortcut || shortcut === 'undo' || shortcut === 'redo')
    return pressHistoryKey(editing, press);
  if (shortcut === 'find') writing.finding.open();
  else writing.toggleEmphasis(shortcut);
  return true;
}

import { attempt } from '@/store/notices';

import type { Editing } from '../editing';
import { type KeyPress, shortcutOf } from '../shortcuts';
import type { Writing } from './writing';

/** A field's own Undo knows one paragraph's text, and would come back as typing. */
export function pressShortcut(
  editing: Editing<'docx'>,
  writing: Writing,
  press: KeyPress,
): boolean {
  const shortcut = shortcutOf(press);
  if (shortcut === 'undo' || shortcut === 'redo') attempt(editing[shortcut]());
  else if (shortcut === 'find') writing.finding.open();
  else if (shortcut) writing.toggleEmphasis(shortcut);
  return shortcut !== undefined;
}

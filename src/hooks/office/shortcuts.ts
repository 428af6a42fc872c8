import type { OfficeType } from '@/domain/office';
import { attempt } from '@/store/notices';

import type { Editing } from './editing';

/** A key of a hardware keyboard. An on-screen one gives only `key`. */
export interface KeyPress {
  key: string;
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  shiftKey?: boolean;
  isComposing?: boolean;
}

const SHORTCUTS = new Map(
  Object.entries({
    z: 'undo',
    y: 'redo',
    b: 'bold',
    i: 'italic',
    u: 'underline',
    f: 'find',
  } as const),
);

export function shortcutOf({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyPress) {
  // Ctrl with Alt is how some keyboards report AltGr, which types a letter.
  const shortcut = (ctrlKey || metaKey) && !altKey ? SHORTCUTS.get(key.toLowerCase()) : undefined;
  return shortcut === 'undo' && shiftKey ? 'redo' : shortcut;
}

/** True if the key was Undo or Redo. A field's own Undo knows only its text, and would come back as typing. */
export function pressHistoryKey(
  editing: Pick<Editing<OfficeType>, 'undo' | 'redo'>,
  press: KeyPress,
): boolean {
  const shortcut = shortcutOf(press);
  if (shortcut !== 'undo' && shortcut !== 'redo') return false;
  attempt(editing[shortcut]());
  return true;
}

/** `press` gives true for a key that it took, and the field or the page then does nothing with it. */
export const takingKeys =
  (press: (key: KeyPress) => boolean) =>
  (event: { nativeEvent: KeyPress; preventDefault(): void }) => {
    if (!event.nativeEvent.isComposing && press(event.nativeEvent)) event.preventDefault();
  };

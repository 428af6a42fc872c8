import { Keyboard } from 'react-native';

/** Back hides Android's keyboard and leaves the focus, and only a new focus brings it up again. */
export function releaseIdleFocus() {
  if (!Keyboard.isVisible()) Keyboard.dismiss();
}

import type { AccessibilityProps } from 'react-native';

const ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
];

/** What a screen reader offers in place of dragging an item into order. */
export const moveActions = (
  index: number,
  count: number,
  onMove: (toIndex: number) => void,
): AccessibilityProps => ({
  accessibilityActions: ACTIONS,
  onAccessibilityAction({ nativeEvent: { actionName } }) {
    const toIndex = index + (actionName === 'earlier' ? -1 : 1);
    if (toIndex >= 0 && toIndex < count) onMove(toIndex);
  },
});

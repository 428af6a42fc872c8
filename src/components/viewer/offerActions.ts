import type { AccessibilityActionEvent } from 'react-native';

export interface NamedAction {
  label: string;
  run(): unknown;
}

/** The props that put actions in a screen reader's menu for a view. */
export const offerActions = (actions: NamedAction[]) => ({
  accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
  onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
    void actions.find(({ label }) => label === nativeEvent.actionName)?.run(),
});

import { expect, test } from 'vitest';

import { carryToastOver, isToastShown, leaveToastBehind, showToast } from '@/store/notices';

test('a toast ends with its screen, or with the next one if it was carried over', () => {
  const toast = { text: 'Draft kept' };
  const isShownOnNextScreen = () => {
    leaveToastBehind();
    return isToastShown(toast);
  };

  showToast(toast);
  carryToastOver();
  expect([isShownOnNextScreen(), isShownOnNextScreen()]).toEqual([true, false]);

  carryToastOver();
  showToast(toast);
  expect(isShownOnNextScreen()).toBe(false);
});

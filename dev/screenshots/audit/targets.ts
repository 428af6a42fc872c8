import { TOUCH_TARGET } from '@/theme/metrics';

import { fault, shown, SLACK } from './elements';

const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'slider'];
// A multi-line field is running text, whose lines WCAG does not hold to a size.
const CONTROLS = ['button', 'input', ...ROLES.map((role) => `[role=${role}]`)].join();

export const targetFaults = () => [
  ...shown(`[tabindex="0"]:not([role], textarea, ${CONTROLS})`).map((bare) =>
    fault(bare, 'has no role'),
  ),
  ...shown(CONTROLS).flatMap((control) => {
    const { offsetWidth: width, offsetHeight: height } = control;
    const isSmall = Math.min(width, height) + SLACK <= TOUCH_TARGET;
    return isSmall ? fault(control, `is a target of ${width}×${height}`) : [];
  }),
];

import axe from 'axe-core';

import { fault } from './elements';

const NAMES_AND_ROLES = [
  ...['button-name', 'link-name', 'label', 'role-img-alt', 'aria-command-name', 'aria-tab-name'],
  ...['aria-dialog-name', 'aria-input-field-name', 'aria-toggle-field-name'],
  ...['aria-progressbar-name', 'aria-roles', 'aria-required-attr', 'aria-valid-attr-value'],
];

async function faultsBy(rules: string[]) {
  const { violations } = await axe.run('#root', {
    runOnly: rules,
    resultTypes: ['violations'],
    elementRef: true,
    selectors: false,
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ element, any: [check] }) =>
      fault(element!, `breaks ${id} ${check?.data?.contrastRatio ?? ''}`.trim()),
    ),
  );
}

export const meaningFaults = () => faultsBy(NAMES_AND_ROLES);

/** WCAG AA. Text over a picture or a gradient cannot be judged here. */
export const contrastFaults = () => faultsBy(['color-contrast']);

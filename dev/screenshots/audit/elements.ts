/** Layout rounds to parts of a pixel. */
export const SLACK = 1;

export function fault(element: Element, what: string) {
  const named = element.textContent || element.closest('[aria-label]')?.ariaLabel || '';
  // Icons are letters of a private alphabet.
  const words = (element.ariaLabel ?? named).replace(/\p{Co}/gu, '').replace(/\s+/g, ' ');
  return `“${words.trim().slice(0, 40)}” ${what}`;
}

/** Leaves out what lies under a dialog or on a screen further back. */
export function shown(selector: string) {
  const scope = [...document.querySelectorAll('#root, #root [role=dialog]')].at(-1)!;
  return [...scope.querySelectorAll<HTMLElement>(selector)].filter(
    (element) =>
      !element.closest('[aria-hidden=true], [inert]') &&
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
}

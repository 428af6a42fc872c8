import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { control, tap } from '../app';
import { expect } from '../fixtures';
import { centreOf, touch } from '../touch';

export const pdfNamed = (name: string, sample = 'invoice') => ({
  name: `${name}.pdf`,
  mimeType: 'application/pdf',
  buffer: readFileSync(`dev/samples/files/pdf/${sample}.pdf`),
});

export const textNamed = (name: string) => ({
  name: `${name}.txt`,
  mimeType: 'text/plain',
  buffer: Buffer.from(name),
});

export async function importFiles(
  page: Page,
  files: ReturnType<typeof pdfNamed>[],
  button = 'Import',
) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await picker.setFiles(files);
  await expect(page.getByText(new RegExp(`^${files.length} files? imported`))).toBeVisible({
    timeout: 30_000 + 1000 * files.length,
  });
}

/** The names in the list, in reading order. A recycled row may lie anywhere in the page's own. */
export const expectListed = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      control(page, /^More for /).evaluateAll((buttons) =>
        buttons
          .map((button) => ({ label: button.ariaLabel!, box: button.getBoundingClientRect() }))
          .sort((one, other) => one.box.y - other.box.y || one.box.x - other.box.x)
          .map(({ label }) => label.replace('More for ', '')),
      ),
    )
    .toEqual(names);

export async function fromMenu(page: Page, command: string, itemName?: string) {
  await tap(page, itemName ? `More for ${itemName}` : 'More');
  await tap(page, command);
}

export async function giveName(page: Page, name: string, confirmLabel: string) {
  await control(page, 'Name', 'textbox').fill(name);
  await tap(page, confirmLabel);
}

export async function longPress(page: Page, row: RegExp) {
  const finger = await touch(page, await centreOf(control(page, row)));
  await expect(control(page, '1 selected', 'heading')).toBeVisible();
  await finger.lift();
}

import type { Page } from '@playwright/test';

import { partText } from '../support/officePackages';
import { control, shared, tap } from './app';
import { expect, test } from './fixtures';

/** From top to bottom, which is not the order in which the list mounts them. */
const paragraphs = (page: Page) =>
  page
    .getByRole('textbox')
    .evaluateAll((fields: HTMLTextAreaElement[]) =>
      fields
        .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
        .map((field) => `${field.ariaLabel}: ${field.value}`),
    );

test('a document is written at speed, undone after a reload, saved and opened again', async ({
  page,
}) => {
  const { keyboard } = page;
  await page.goto('/library');
  await tap(page, 'More');
  await tap(page, 'New Word document');
  await tap(page, 'Create');
  await expect(control(page, 'Paragraph', 'textbox')).toBeFocused();

  await tap(page, 'Style');
  await tap(page, 'Heading 1', 'radio');
  await expect(control(page, 'Heading 1', 'textbox')).toBeFocused();
  await keyboard.type('Moving day\nBring the ');
  await tap(page, 'Bold', 'switch');
  await keyboard.type('kys');
  await tap(page, 'Bold', 'switch');
  await keyboard.type(' back.\n');
  await tap(page, 'Bullets', 'switch');
  await keyboard.type('Meter\nPosts\n');
  // The bullet, the break and a letter.
  for (let count = 0; count < 3; count++) await keyboard.press('Backspace');
  await keyboard.type('\n\nDone');

  const written = (keys: string) => [
    'Heading 1: Moving day',
    `Paragraph: Bring the ${keys} back.`,
    'List item: Meter',
    'List item: Post',
    'Paragraph: Done',
  ];
  await expect.poll(() => paragraphs(page)).toEqual(written('kys'));

  const boldWord = (await page.getByText('kys', { exact: true }).boundingBox())!;
  await page.touchscreen.tap(boldWord.x + boldWord.width / 3, boldWord.y + boldWord.height / 2);
  await keyboard.type('e');
  await expect.poll(() => paragraphs(page)).toEqual(written('keys'));
  const xml = partText((await shared(page, 'Share')).bytes, 'word/document.xml');
  expect(xml).toContain('<w:b/><w:bCs/></w:rPr><w:t xml:space="preserve">keys</w:t>');

  await page.reload();
  await tap(page, 'Undo');
  await expect.poll(() => paragraphs(page)).toEqual(written('kys'));
  await tap(page, 'Redo');
  await tap(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.reload();
  await expect.poll(() => paragraphs(page)).toEqual(written('keys'));
  await expect(control(page, 'Undo')).toBeDisabled();
});

import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { compoundFile, lockedOfficeFile } from '../support/officeFiles';
import { control, shared, storedFiles, tap } from './app';
import { expect, test } from './fixtures';
import { grid } from './sheetSteps';

const sample = (file: string) => readFileSync(`dev/samples/files/${file}`);
const NOTES = String(sample('text/moving.txt'));

async function pick(page: Page, files: Record<string, string | Uint8Array>) {
  const choosing = page.waitForEvent('filechooser');
  await control(page, 'Import').first().tap();
  await (
    await choosing
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: '',
      buffer: Buffer.from(content),
    })),
  );
}

const rowOf = (page: Page, name: string) => control(page, new RegExp(`^${name}\\b`));
const copied = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(({ page }) => page.goto('/library'));

test('a PDF is listed with its pages, and opening a file of any type changes nothing', async ({
  page,
}) => {
  await pick(page, { 'Lease.pdf': sample('pdf/lease.pdf') });
  await expect(rowOf(page, 'Lease')).toContainText('12 pages');

  const others = {
    'Notes.txt': sample('text/moving.txt'),
    'Harbour.png': sample('images/harbour.png'),
    'Lamp.jpg': sample('lighting/dim-lamp.jpg'),
    'Letter.docx': sample('docx/agreement.docx'),
    'Budget.xlsx': sample('xlsx/budget.xlsx'),
    'Talk.pptx': sample('pptx/talk.pptx'),
  };
  const bare = (fileName: string) => fileName.split('.')[0];
  await pick(
    page,
    Object.fromEntries(Object.entries(others).map(([name, bytes]) => [bare(name), bytes])),
  );
  await expect(page.getByText('6 files imported')).toBeVisible();

  // A day later, a document that was touched would say Today.
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 25 * 3_600_000;
  });
  for (const [name, bytes] of Object.entries({ ...others, 'Lease.pdf': sample('pdf/lease.pdf') })) {
    await rowOf(page, bare(name)).tap();
    const copy = await shared(page, 'Share');
    expect([copy.name, copy.bytes.equals(bytes)]).toEqual([name, true]);
    await tap(page, 'Back');
    await expect(rowOf(page, bare(name))).not.toContainText('Today');
  }
});

test('one summary names the bad files among many, and Cancel stops a long import', async ({
  page,
}) => {
  const notes = (count: number) =>
    Object.fromEntries(Array.from({ length: count }, (_, index) => [`Note ${index}.txt`, NOTES]));
  await pick(page, {
    'Old.docx': compoundFile(['WordDocument']),
    ...notes(17),
    'Rent.csv': 'name,rent',
    'Wages.xlsx': lockedOfficeFile(),
  });
  const summary = page.getByRole('dialog', { name: '3 files have a problem' });
  await expect(summary).toContainText(/Old\.docx.*old Word.*Rent\.csv.*CSV.*Wages\.xlsx.*password/);
  await expect(summary).toContainText('17 other files were added.');
  await tap(page, 'OK');
  await rowOf(page, 'Wages').tap();
  await expect(control(page, 'Cannot open this file', 'heading')).toBeVisible();
  await tap(page, 'Back');

  await pick(page, notes(1000));
  await tap(page, 'Cancel');
  const toast = await page.getByText(/^Stopped after \d+ of 1000 files/).innerText();
  const stored = (await storedFiles(page)).filter((path) => path.startsWith('data/documents/'));
  expect(stored).toHaveLength(18 + Number(/\d+/.exec(toast)));
});

test('text can be selected and copied, is read in parts at 20 MB, and names a wrong encoding', async ({
  page,
}) => {
  await pick(page, {
    'Notepad.txt': Buffer.from(`\ufeff${NOTES.replace(/\n/g, '\r\n')}`, 'utf16le'),
    'Giant.txt': `Alpha ${'word '.repeat(3_999_000)}Omega`,
    'Legacy.txt': Buffer.from('Un café', 'latin1'),
  });

  await rowOf(page, 'Notepad').tap();
  await page.getByText('MOVING DAY').dblclick({ position: { x: 40, y: 12 } });
  expect(await page.evaluate(() => String(getSelection()))).toBe('MOVING');
  await tap(page, 'Copy all');
  await expect.poll(() => copied(page)).toBe(NOTES);
  await tap(page, 'Back');

  await rowOf(page, 'Giant').tap();
  await expect(page.getByText(/^Alpha word/)).toBeVisible();
  expect((await page.locator('body').innerText()).length).toBeLessThan(50_000);
  await tap(page, 'Next part');
  await tap(page, 'Part 2 of 100');
  await control(page, 'Part number', 'textbox').fill('100');
  await tap(page, 'Go');
  await expect(control(page, 'Next part')).toBeDisabled();
  await tap(page, 'Copy this part');
  await expect.poll(async () => (await copied(page)).slice(-10)).toBe('word Omega');
  await tap(page, 'Back');

  await rowOf(page, 'Legacy').tap();
  await expect(page.getByText(/saved in an older text encoding/)).toBeVisible();
});

test('Office and text files are found by their words, and open on them', async ({ page }) => {
  await pick(page, {
    'agreement.docx': sample('docx/agreement.docx'),
    'budget.xlsx': sample('xlsx/budget.xlsx'),
    'talk.pptx': sample('pptx/talk.pptx'),
    'log.txt': `${'Nothing to report.\n'.repeat(300)}A heron on the jetty.\n`,
  });
  await expect(rowOf(page, 'log')).toBeVisible();
  await tap(page, 'Search');

  const finds = [
    [
      'keys by noon',
      /^agreement.*keys by noon/,
      page.getByRole('textbox').filter({ hasText: 'by noon' }),
    ],
    [
      'quiet months',
      /^budget.*quiet months/,
      grid(page).and(page.getByLabel(/^Summary.*quiet months/)),
    ],
    ['twelve bicycles', /^talk.*Slide 5: .*twelve bicycles/, page.getByText('New engines').last()],
    ['heron', /^log.*A heron/, page.getByTestId('current-match')],
  ] as const;
  for (const [words, row, match] of finds) {
    await page.getByRole('searchbox').fill(words);
    await tap(page, row);
    await expect(control(page, row)).toBeHidden();
    await expect(match).toBeInViewport();
    await tap(page, 'Back');
    await expect(control(page, row)).toBeVisible();
  }
});

test('Settings leads to the licences, and each opens its text', async ({ page }) => {
  await tap(page, 'Settings', 'tab');
  await tap(page, /Open-source licences/);
  await tap(page, /^PDFium/);
  await expect(page.getByText(/PDFium Authors/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/PDFium Authors/)).toBeVisible();
});

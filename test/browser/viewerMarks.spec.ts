import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { numberedPdf } from '../support/readerPdfs';
import { control, shared, storedFiles, tap } from './app';
import { expect, test } from './fixtures';
import { holdWorkers, whenStored } from './workers';
import { centreOf, drag, touch } from './touch';
import { inkOnScreen, readSentPdf, screenOf } from './viewerChecks';
import {
  boxOf,
  chooseTool,
  eitherSide,
  goToPage,
  indicator,
  longPress,
  openLease,
  paper,
  pinch,
  pointOn,
  signOnPad,
  tapAt,
  whenDrawn,
} from './viewerSteps';

const highlights = (page: Page) => page.getByTestId('highlight');
const selected = (page: Page, kind: string) => control(page, `Selected ${kind}`, 'img');
const textField = (page: Page) => page.getByRole('textbox', { name: 'Text' });

async function search(page: Page, query: string) {
  await tap(page, 'Search');
  await page.getByRole('searchbox', { name: 'Find in document' }).fill(query);
}

async function openNumbered(page: Page, pageCount: number) {
  await openLease(page, await (await numberedPdf(pageCount)).save());
  await whenDrawn(paper(page, 1));
  return (across: number, down: number) => pointOn(paper(page, 1), across, down);
}

test('Undo after restart', async ({ page }) => {
  const at = await openNumbered(page, 2);
  const [onWord, onArea] = [await at(0.105, 0.132), await at(0.35, 0.55)];
  await chooseTool(page, 'Highlight');
  await drag(page, await at(0.17, 0.11), await at(0.21, 0.11));
  await drag(page, await at(0.2, 0.5), await at(0.5, 0.6));
  await expect(highlights(page)).toHaveCount(2);

  await whenStored(page);
  await page.goto('/library');
  await tap(page, /^Lease/);
  await whenDrawn(paper(page, 1));
  await tap(page, 'Undo');
  await expect(highlights(page)).toHaveCount(1);
  expect(await inkOnScreen(page, onArea)).toBe('white');
  expect(await inkOnScreen(page, onWord), 'the first took the whole word').toBe('yellow');
  await tap(page, 'Redo');
  await expect.poll(() => inkOnScreen(page, onArea)).toBe('yellow');

  await test.step('a kept draft keeps its history, and Discard returns to it', async () => {
    await tap(page, 'Back');
    await tap(page, 'Keep draft');
    await tap(page, /^Lease/);
    await tap(page, 'Undo');
    await expect(highlights(page)).toHaveCount(1);
    await tap(page, 'Back');
    await control(page, 'Discard').waitFor();
    await page.keyboard.press('Escape');
    await expect(highlights(page)).toBeVisible();
    await page.goBack();
    await tap(page, 'Discard');
    await tap(page, /^Lease/);
    await expect(highlights(page)).toHaveCount(2);
  });

  await test.step('a saved copy clears the history, and leaving asks nothing', async () => {
    await tap(page, 'Save');
    const [first] = await readSentPdf((await shared(page, /^Save copy to chosen location/)).bytes);
    expect(first.annotations).toEqual(['/Highlight', '/Highlight']);
    await expect(page.getByText('Copy saved')).toBeVisible();
    await expect(control(page, 'Undo')).toBeDisabled();
    await tap(page, 'Back');
    await expect(control(page, 'Library', 'tab')).toBeVisible();
  });
});

test('Zoom with a tool', async ({ page }) => {
  const at = await openNumbered(page, 2);
  const sheet = paper(page, 1);
  const zoom = async () => Math.round((await boxOf(sheet)).width) / 374;
  await chooseTool(page, 'Draw');

  await pinch(page, await at(0.5, 0.6), 30, 60);
  await expect.poll(zoom).toBe(2);

  const late = await touch(page, { x: 60, y: 300 });
  await late.moveTo({ x: 160, y: 400 });
  await expect.poll(() => inkOnScreen(page, { x: 110, y: 350 })).toBe('blue');
  await late.add({ x: 220, y: 400 });
  await late.moveTo(...eitherSide({ x: 190, y: 400 }, 90));
  await expect.poll(zoom).toBe(6);
  const before = await boxOf(sheet);
  await late.moveTo(...eitherSide({ x: 270, y: 400 }, 90));
  await expect.poll(async () => (await boxOf(sheet)).x - before.x).toBeGreaterThan(60);
  await late.lift();
  expect(await inkOnScreen(page, { x: 110, y: 350 })).toBe('white');

  const still = await boxOf(sheet);
  await control(page, 'Black', 'radio').click();
  await drag(page, { x: 200, y: 200 }, { x: 200, y: 500 });
  await expect(sheet.locator('canvas').first()).toBeAttached();
  await chooseTool(page, 'Select');
  expect(await boxOf(sheet), 'one finger draws, and does not scroll').toEqual(still);

  // A line of 2 pt is 7.5 pixels wide at this zoom.
  async function acrossTheLine() {
    const { colorAt } = await screenOf(page);
    const greens = Array.from({ length: 20 }, (_, step) => colorAt(190 + step, 350)[1]);
    const isSharp = greens.filter((green) => green > 20 && green < 235).length <= 2;
    return {
      isSharp,
      width: Math.round(greens.reduce((sum, green) => sum + 1 - green / 255, 0) * 2) / 2,
    };
  }
  await expect.poll(acrossTheLine).toEqual({ isSharp: true, width: 7.5 });
  await tap(page, 'Undo');
  await expect(control(page, 'Redo')).toBeEnabled();
  await expect(control(page, 'Undo'), 'neither pinch left a stroke').toBeDisabled();
});

test('a lease is searched, highlighted, dated, initialled, signed and sent', async ({ page }) => {
  await openLease(page);
  await search(page, 'DEPOSIT');
  await expect(page.getByText('1 of 15', { exact: true })).toBeVisible();
  await expect(page.getByText('2 on page 2')).toBeVisible();
  await tap(page, 'Highlight this match');
  await expect(highlights(page)).toHaveCount(1);
  await tap(page, 'Previous match');
  await expect(page.getByText('15 of 15')).toBeVisible();
  await whenDrawn(paper(page, 12));
  const at = (across: number, down: number) => pointOn(paper(page, 12), across, down);

  await chooseTool(page, 'Text');
  await page.getByRole('document', { name: 'Lease' }).hover();
  await tapAt(page, await at(0.53, 0.495));
  await tap(page, 'Today’s date');
  await expect(textField(page)).toHaveValue(/^\d+ \w+ \d{4}$/);
  const date = await textField(page).inputValue();
  await tap(page, 'Done');

  await chooseTool(page, 'Sign');
  await signOnPad(page, 3);
  await tap(page, 'Save');
  await drag(page, await centreOf(selected(page, 'signature')), await at(0.6, 0.92));
  await tap(page, 'Every page', 'menuitem');
  await expect(page.getByText('Added to 11 more pages')).toBeVisible();

  await tap(page, 'New signature');
  await signOnPad(page, 7);
  await tap(page, 'Save');
  await drag(page, await centreOf(selected(page, 'signature')), await at(0.35, 0.4));

  const { name, bytes } = await shared(page, 'Share');
  const sent = await readSentPdf(bytes);
  const blank = await readSentPdf(await readFile('dev/samples/files/pdf/lease.pdf'));
  const isInitialled = (one: (typeof sent)[0]) => one.inksAround(0.61, 0.915).has('black');
  expect(name).toBe('Lease.pdf');
  expect(sent[1].annotations).toEqual([...blank[1].annotations, '/Highlight']);
  expect(sent[1].inksAround(0.165, 0.425)).toContain('yellow');
  expect([blank, sent].map((pages) => pages.filter(isInitialled).length)).toEqual([0, 12]);
  expect(sent[11].text).toContain(date);
  expect(sent[11].inksAround(0.35, 0.4)).toContain('black');

  await test.step('a deleted signature leaves the phone, and stays on the lease', async () => {
    await tap(page, 'Manage signatures');
    await tap(page, 'Delete signature 2');
    await tap(page, 'Delete');
    const kept = async () =>
      (await storedFiles(page)).filter((path) => /\/signatures\//.test(path));
    await expect.poll(kept).toHaveLength(1);
    await tap(page, 'Back');
    await expect(control(page, /^Signature \d/)).toHaveCount(1);
    await page.keyboard.press('Escape');
    await expect(selected(page, 'signature')).toHaveCount(0);
    await tapAt(page, await at(0.35, 0.4));
    await tap(page, 'Delete', 'menuitem');
    await tap(page, 'Signature 1');
    await expect(selected(page, 'signature')).toBeVisible();
  });
});

test('text is selected by its handles and copied, and found on a far page', async ({ page }) => {
  const pdf = await numberedPdf(50);
  pdf.getPage(0).drawText('The tenant keeps the garden tidy', { x: 60, y: 400, size: 30 });
  pdf.getPage(46).drawText('A crème brûlée', { x: 60, y: 400, size: 30 });
  pdf.insertPage(50, [600, 800]);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLease(page, await pdf.save());
  await whenDrawn(paper(page, 1));
  const copy = control(page, 'Copy', 'menuitem');
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  const onTenant = await pointOn(paper(page, 1), 0.26, 0.49);

  await longPress(page, onTenant, copy);
  const handle = await centreOf(control(page, 'Selection end: tenant', 'img'));
  await drag(page, handle, { x: handle.x + 56, y: handle.y });
  await copy.tap();
  await expect.poll(copied).toBe('tenant keeps');

  await longPress(page, onTenant, copy);
  await tap(page, 'Highlight', 'menuitem');
  await expect(highlights(page)).toHaveCount(1);
  await expect(copy).toHaveCount(0);
  await longPress(page, onTenant, copy);
  await tap(page, 'Select all', 'menuitem');
  await copy.tap();
  await expect.poll(copied).toBe('Page 1\nThe tenant keeps the garden tidy');

  await chooseTool(page, 'Highlight');
  await tap(page, 'Blue', 'radio');
  await chooseTool(page, 'Select');
  await longPress(page, onTenant, copy);
  await tap(page, 'Highlight', 'menuitem');
  await expect(highlights(page).first()).toHaveCSS('background-color', /^rgba\(0, \d+, 255/);
  await expect(highlights(page), 'a new colour replaces the old').toHaveCount(1);

  await search(page, 'creme');
  await expect(page.getByText('1 on page 47')).toBeVisible();
  await expect(page.getByTestId('current-match')).toBeInViewport();
  await expect(indicator(page)).toContainText('47 of 51');
  await goToPage(page, 51);
  await page.getByRole('searchbox', { name: 'Find in document' }).fill('zebra');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(page.getByText('No text found on this page')).toBeVisible();
});

test('text and pictures are moved, resized, edited and deleted', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const at = await openNumbered(page, 2);
  await expect(control(page, 'Redo')).toBeInViewport({ ratio: 1 });

  await chooseTool(page, 'Text');
  await tapAt(page, await at(0.1, 0.2));
  await textField(page).fill('Łukasz ก');
  await expect(page.getByRole('alert')).toHaveText(/no font for ก/);
  await expect(control(page, 'Done')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Discard what you typed?')).toBeVisible();
  await tap(page, 'Cancel');
  await expect(textField(page)).toHaveValue('Łukasz ก');
  await textField(page).fill('Łukasz');
  await tap(page, 'Done');
  await tap(page, 'Edit', 'menuitem');
  await textField(page).pressSequentially(' Жанна ✓');
  await tap(page, 'Done');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Image')]);
  await chooser.setFiles('dev/samples/files/images/harbour.png');
  await control(page, 'Delete', 'menuitem').hover();
  const frame = selected(page, 'image');
  const placed = await boxOf(frame);
  const corner = { x: placed.x + placed.width, y: placed.y + placed.height };
  const letResizeLand = await holdWorkers(page);
  await drag(page, corner, { x: corner.x - placed.width / 2, y: corner.y - placed.height / 2 });
  await expect.poll(async () => (await boxOf(frame)).width / placed.width).toBeCloseTo(0.5, 1);
  const target = await at(0.75, 0.62);
  const finger = await touch(page, await centreOf(frame));
  await finger.moveTo(target);
  await letResizeLand();
  await page.waitForTimeout(1000);
  await finger.lift();
  await expect
    .poll(() => centreOf(frame), 'a drag outlasts the storing of the one before')
    .toEqual({ x: expect.closeTo(target.x, 0), y: expect.closeTo(target.y, 0) });

  const [marked] = await readSentPdf((await shared(page, 'Share')).bytes);
  expect(marked.text).toContain('Łukasz Жанна ✓');
  expect(marked.inksAround(0.75, 0.64).size).toBeGreaterThan(1);
  expect(marked.inksAround(0.3, 0.5)).toEqual(new Set(['white']));

  const sea = await at(0.8, 0.69);
  expect(await inkOnScreen(page, sea)).not.toBe('white');
  await tap(page, 'Delete', 'menuitem');
  await expect.poll(() => inkOnScreen(page, sea)).toBe('white');
});

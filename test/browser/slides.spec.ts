import type { Page } from '@playwright/test';

import { packageFaults, partText } from '../support/officePackages';
import { control, shared, tap } from './app';
import { expect, test } from './fixtures';
import { whenStored } from './workers';
import { fromMenu, giveName } from './library/browsing';
import { openSample } from './officeSteps';
import { centreOf, drag } from './touch';
import { pointOn, tapAt } from './viewerSteps';

const thumbnail = (page: Page, label: string) =>
  control(page, new RegExp(`^Slide ${label}`), 'tab');

test('a slide is retyped, dragged, duplicated and deleted, undone after a restart, and saved', async ({
  page,
}) => {
  await openSample(page, 'pptx/talk.pptx');
  await thumbnail(page, '2, Our busiest').tap();
  await control(page, /^Title: Our busiest/).waitFor();
  await tapAt(page, await pointOn(control(page, 'Slide 2', 'img'), 0.3, 0.13));
  await control(page, 'Title', 'textbox').fill('Our best summer yet');
  await tap(page, 'Done');

  const from = await centreOf(thumbnail(page, '2, Our best summer yet'));
  await drag(page, from, { ...from, x: from.x - 110 }, 500);
  await expect(thumbnail(page, '1, Our best')).toBeVisible();
  await tap(page, 'Duplicate');
  await expect(page.getByText('Slide 2 of 6')).toBeVisible();
  await tap(page, 'Delete');
  await expect(page.getByText('Slide 2 of 5')).toBeVisible();

  await whenStored(page);
  await page.reload();
  await tap(page, 'Undo');
  await expect(page.getByText('Slide 2 of 6')).toBeVisible();
  await tap(page, 'Save');
  await expect(control(page, 'Undo')).toBeDisabled();
  const { bytes } = await shared(page, 'Share');
  expect(partText(bytes, 'ppt/slides/slide6.xml')).toContain('Our best summer yet');
  expect(packageFaults(bytes)).toEqual([]);

  await tap(page, 'Delete');
  await fromMenu(page, 'Save as copy');
  await giveName(page, 'Shorter', 'Save copy');
  await expect(control(page, 'Shorter', 'heading')).toBeVisible();
  await expect(page.getByText('Slide 1 of 5')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^talk/);
  await expect(page.getByText('Slide 1 of 6')).toBeVisible();
  await expect(thumbnail(page, '2, Our best summer yet')).toBeVisible();
});

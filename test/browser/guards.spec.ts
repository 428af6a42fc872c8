import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { control, tap } from './app';
import { expect, test } from './fixtures';
import { openCamera, shoot } from './scan/scanning';

test('a request to another origin is stopped and would fail its test', async ({ page, watch }) => {
  let connections = 0;
  const server = createServer()
    .on('connection', () => connections++)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  await page.goto('/');
  await page.evaluate((other) => {
    void fetch(`http://${other}/page`).catch(() => {});
    new WebSocket(`ws://${other}/socket`);
    new Worker(URL.createObjectURL(new Blob([`fetch('http://${other}/worker').catch(() => {})`])));
  }, host);

  await expect
    .poll(() => watch.outsideRequests.map((url) => url.split('/').at(-1)).sort())
    .toEqual(['page', 'socket', 'worker']);
  await page.close();
  server.close();
  expect(connections).toBe(0);
  Object.assign(watch, { outsideRequests: [], errors: [] });
});

test('a screen that throws is caught, and the way back leads to the scan', async ({
  page,
  watch,
}) => {
  await openCamera(page);
  await shoot(page, 1);
  await tap(page, 'Done');
  await expect(control(page, /^Preview/, 'img')).toBeVisible();

  // The export sheet rounds its estimate with this while it is drawn.
  await page.evaluate(
    `Number.prototype.toPrecision = () => { throw new Error('Broken on purpose') }, 0`,
  );
  await tap(page, 'Export');
  await expect(control(page, 'Something went wrong', 'heading')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText('Broken on purpose');

  // The development server lays its own report over the app.
  await control(page, 'Back to Home').dispatchEvent('click');
  await expect(control(page, 'Unfinished scan', 'group')).toContainText('1 page');
  watch.errors = watch.errors.filter((error) => !error.includes('Broken on purpose'));
});

test('a library that will not open gets a clear screen, and is whole afterwards', async ({
  page,
  context,
}) => {
  await openCamera(page);
  await shoot(page, 1);

  // The browser's SQLite opens in one tab at a time.
  const second = await context.newPage();
  await second.goto('/');
  await expect(control(second, 'Cannot open your library', 'heading')).toBeVisible();
  await expect(control(second, 'Try again')).toBeVisible();

  await page.close();
  await second.reload();
  await expect(control(second, 'Unfinished scan', 'group')).toContainText('1 page');
});

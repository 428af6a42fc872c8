// The page that ships in the WebView, loaded from a `file:` address and spoken to as Android does.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { test as base, expect, type Page } from '@playwright/test';

import { createHostedPdfReader } from '@/device/hostedPdfReader';
import type { OpenChannel } from '@/device/pdfHost';
import type { Files } from '@/domain/ports/files';

import { findChromium, LEAN_SWITCHES } from '../../dev/chromium';
import { buildPdfHost } from '../../pdf-host/build';
import { createFolderFiles } from '../../dev/standins/node/files';
import {
  callingHomePdf,
  greyOfHeavyPage,
  heavyPdf,
  numberedPdf,
  PAGE,
  readRender,
} from '../support/readerPdfs';
import { bareFontPdf, CELL_PT } from '../support/textPdfs';

interface Phone {
  hostFolder: string;
  files: Files;
  openChannel: OpenChannel;
  webViews: Page[];
}

const test = base.extend<{ phone: Phone; listener: { origin: string; requests: string[] } }>({
  async phone({ context }, provide) {
    const root = await mkdtemp(join(tmpdir(), 'deckle-host-'));
    const hostFolder = join(root, 'assets');
    const webViews: Page[] = [];
    await buildPdfHost(hostFolder);

    const openChannel: OpenChannel = ({ onMessage }) => {
      const webView = context.newPage().then(async (page) => {
        webViews.push(page);
        await page.exposeFunction('postToApp', onMessage);
        await page.addInitScript('window.ReactNativeWebView = { postMessage: postToApp }');
        await page.goto(pathToFileURL(join(hostFolder, 'index.html')).href);
        return page;
      });
      const deliver = (data: string) =>
        document.dispatchEvent(new MessageEvent('message', { data }));
      return {
        send: (message) => void webView.then((page) => page.evaluate(deliver, message)),
        stop: () => void webView.then((page) => page.close()),
      };
    };

    await provide({ hostFolder, files: createFolderFiles(root), openChannel, webViews });
    await rm(root, { recursive: true });
  },

  async listener({ context }, provide) {
    const requests: string[] = [];
    const server = createServer((request, response) => {
      requests.push(request.url ?? '');
      response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end();
    });
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

    // Silence proves something only if a page without the host's rules is heard.
    await context.setOffline(false);
    const freePage = await context.newPage();
    await freePage.goto(pathToFileURL(__dirname).href);
    await freePage.evaluate((url) => fetch(url).then(() => {}), `${origin}/control`);
    expect(requests.splice(0)).toEqual(['/control']);
    await freePage.close();

    await provide({ origin, requests });
    server.close().closeAllConnections();
  },
});

test.use({
  offline: true,
  // The switch stands for the WebView's `allowFileAccessFromFileURLs`.
  launchOptions: {
    executablePath: findChromium(),
    args: [...LEAN_SWITCHES, '--allow-file-access-from-files'],
  },
});

const FIRST_PAGE = { pageIndex: 0, widthPx: PAGE.widthPt };

async function open({ files, openChannel }: Phone, bytes: Uint8Array) {
  await files.write('data/document', bytes);
  return createHostedPdfReader(files, openChannel).open('data/document');
}

test('opens and draws a PDF with no network', async ({ phone }) => {
  const pdf = await open(phone, await (await numberedPdf(2)).save());
  const picture = readRender(await pdf.renderPage(FIRST_PAGE));

  expect(pdf.pages).toEqual([PAGE, PAGE]);
  expect(picture).toMatchObject({ width: 600, height: 800 });
  expect([picture.inkAt(420, 220), picture.inkAt(380, 220)]).toEqual(['red', 'white']);
});

test('loads only the faces that a page lacks, and draws with them at the first try', async ({
  phone,
  context,
}) => {
  const faces: string[] = [];
  context.on('request', (request) => faces.push(...(/\w+(?=_400)/.exec(request.url()) ?? [])));
  const bare = await bareFontPdf([
    { text: 'Ж', fontName: 'ArialMT', kind: 'TrueType' },
    { text: '租', fontName: 'STSong-Light', kind: 'GB1' },
  ]);
  const pdf = await open(phone, await bare.save());
  const picture = readRender(await pdf.renderPage({ pageIndex: 0, widthPx: CELL_PT * 10 }));

  for (const y of [CELL_PT * 0.5, CELL_PT * 1.5]) {
    expect(Array.from({ length: CELL_PT }, (_, x) => picture.inkAt(x, y))).toContain('black');
  }
  expect((await pdf.readText(0)).text).toMatch(/^Ж\s?租$/);
  expect(faces.sort()).toEqual(['NotoSans', 'NotoSansSC']);
});

test('refuses a locked file, and goes on working', async ({ phone }) => {
  const locked = await numberedPdf(1);
  locked.encrypt({ userPassword: 'secret' });
  const oddPath = "data/it's 100% #1 `Ж`";
  await phone.files.write('data/locked', await locked.save());
  await phone.files.write(oddPath, await (await numberedPdf(1)).save());
  const reader = createHostedPdfReader(phone.files, phone.openChannel);

  await expect(reader.open('data/locked')).rejects.toMatchObject({
    code: 'cannotOpen',
    reason: 'It needs a password.',
  });
  expect((await reader.open(oddPath)).pages).toEqual([PAGE]);
  expect(phone.webViews).toHaveLength(1);
});

test('reads only the parts of a large file that it shows', async ({ phone, context }) => {
  const ranges: (string | undefined)[] = [];
  context.on('request', (request) => {
    if (request.url().endsWith('data/document')) ranges.push(request.headers().range);
  });
  const pdf = await open(phone, await heavyPdf(40));
  const picture = readRender(await pdf.renderPage({ pageIndex: 39, widthPx: 100 }));

  expect(picture.colorAt(50, 50)[0]).toBeCloseTo(greyOfHeavyPage(39), -0.5);
  const bytesRead = ranges
    .map((range = 'bytes=0-Infinity') => range.split(/[=-]/).map(Number))
    .reduce((sum, [, first, last]) => sum + last - first + 1, 0);
  expect(bytesRead).toBeGreaterThan(1_000_000);
  expect(bytesRead).toBeLessThan(6_000_000);
});

test('reads through the page where the worker may not read files', async ({ phone }) => {
  await phone.files.write('data/document', await (await numberedPdf(1)).save());
  // Claims a size for a file that neither of them can read.
  const files = { ...phone.files, sizeOf: () => phone.files.sizeOf('data/document') };
  const reader = createHostedPdfReader(files, phone.openChannel);
  await reader.open('data/document');
  await phone.webViews[0].workers()[0].evaluate(() => {
    XMLHttpRequest.prototype.send = () => {
      throw new DOMException('Refused', 'NetworkError');
    };
  });
  const pdf = await reader.open('data/document');

  expect(readRender(await pdf.renderPage(FIRST_PAGE)).inkAt(420, 220)).toBe('red');
  await expect(reader.open('data/absent')).rejects.toMatchObject({ code: 'readerFailed' });
});

test('fails the call when its own files are broken, and works once they are whole', async ({
  phone,
}) => {
  await phone.files.write('data/document', await (await numberedPdf(1)).save());
  const reader = createHostedPdfReader(phone.files, phone.openChannel);
  await writeFile(join(phone.hostFolder, 'pdfium.wasm'), 'not WebAssembly');

  await expect(reader.open('data/document')).rejects.toMatchObject({ code: 'readerFailed' });
  await buildPdfHost(phone.hostFolder);
  expect((await reader.open('data/document')).pages).toEqual([PAGE]);
});

test('follows no script, link or remote reference in a PDF', async ({
  phone,
  listener,
  context,
}) => {
  const asked: string[] = [];
  context.on('request', (request) => asked.push(request.url()));
  // Chromium logs what the policy blocks, so this would show even an attempt.
  context.on('console', (message) => asked.push(message.text()));
  const pdf = await open(phone, await callingHomePdf(listener.origin));
  const picture = readRender(await pdf.renderPage(FIRST_PAGE));
  await pdf.close();

  expect(picture.inkAt(420, 220)).toBe('red');
  expect(listener.requests).toEqual([]);
  const names = asked.filter((url) => !url.startsWith('blob:')).map((url) => url.split('/').pop());
  expect(names.sort()).toEqual(['document', 'index.html', 'page.js', 'pdfium.wasm', 'worker.js']);
  expect(context.pages().map((page) => page.url())).toEqual([
    expect.stringMatching(/^file:.*index\.html$/),
  ]);
});

test('refuses to open an address that is not local', async ({ phone, listener }) => {
  const remoteFiles = { sizeOf: async () => 100, uriOf: () => `${listener.origin}/lease.pdf` };
  const reader = createHostedPdfReader(remoteFiles, phone.openChannel);

  await expect(reader.open('data/document')).rejects.toMatchObject({
    code: 'cannotOpen',
    reason: 'It is not stored on this phone.',
  });
  expect(listener.requests).toEqual([]);
});

test('has a policy that keeps the page and its worker off the network', async ({
  phone,
  listener,
}) => {
  await open(phone, await (await numberedPdf(1)).save());
  const [page] = phone.webViews;
  const tryFetch = (url: string) =>
    fetch(url).then(
      () => 'loaded',
      () => 'blocked',
    );
  const tryElement = ([tag, src]: string[]) =>
    new Promise((resolve) => {
      const settle = ({ type }: Event) => resolve(type);
      const element = document.createElement(tag);
      document.body.append(Object.assign(element, { src, onload: settle, onerror: settle }));
    });

  expect(await page.evaluate(tryFetch, listener.origin)).toBe('blocked');
  expect(await page.workers()[0].evaluate(tryFetch, listener.origin)).toBe('blocked');
  for (const tag of ['img', 'script', 'iframe']) {
    await page.evaluate(tryElement, [tag, listener.origin]);
  }
  expect(listener.requests).toEqual([]);
});

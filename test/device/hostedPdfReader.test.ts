import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createHostedPdfReader } from '@/device/hostedPdfReader';
import { CALL_LIMIT_S, START_LIMIT_S, type HostEvents } from '@/device/pdfHost';

import {
  encodeMessage,
  type HostCall,
  type HostMessage,
  type Method,
  type ResultOf,
} from '../../pdf-host/messages';

const PAGES = [{ widthPt: 600, heightPt: 800 }];
const FIRST_PAGE = { pageIndex: 0, widthPx: 100 };
const RESULTS: Partial<Record<Method, ResultOf<Method>>> = {
  open: { stretches: [{ size: PAGES[0], count: 1 }], isSigned: false },
  measure: [],
  text: { text: 'Lease', runs: [] },
  plainTexts: ['Lease'],
  render: 'picture',
  close: null,
};
const READER_FAILED = { code: 'readerFailed', message: 'The PDF reader stopped' };

function createHost(events: HostEvents, isSilent: boolean) {
  const host = {
    events,
    isSilent,
    isStopped: false,
    calls: [] as HostCall[],
    methods: () => host.calls.map(({ method }) => method),
    say: (message: HostMessage) => events.onMessage(encodeMessage(message)),
    reply: (message: HostMessage) =>
      Promise.resolve().then(() => host.isSilent || host.say(message)),
    send(text: string) {
      const call: HostCall = JSON.parse(text);
      host.calls.push(call);
      void host.reply({ kind: 'result', id: call.id, result: RESULTS[call.method] ?? null });
    },
    stop() {
      host.isStopped = true;
    },
  };
  void host.reply({ kind: 'ready' });
  return host;
}

function setUp({ silentStarts = 0 } = {}) {
  const hosts: ReturnType<typeof createHost>[] = [];
  const files = {
    sizeOf: async (path: string) => (path === 'data/gone' ? null : 1234),
    uriOf: (path: string) => `file:///${path}`,
  };
  const reader = createHostedPdfReader(files, (events) => {
    hosts.push(createHost(events, hosts.length < silentStarts));
    return hosts[hosts.length - 1];
  });
  return { reader, hosts };
}

/** An open document with one render that its host has not answered. */
async function setUpWaiting() {
  const { reader, hosts } = setUp();
  const pdf = await reader.open('data/lease');
  hosts[0].isSilent = true;
  const outcome = pdf.renderPage(FIRST_PAGE).catch((error: unknown) => error);
  await pass(0);
  return { pdf, hosts, outcome, id: hosts[0].calls[1].id };
}

const pass = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('starts one host, on first use, and leaves no timer running', async () => {
  const { reader, hosts } = setUp();
  expect(hosts).toHaveLength(0);
  const [first] = await Promise.all([reader.open('data/a'), reader.open('data/b')]);

  expect(first.pages).toEqual(PAGES);
  expect(hosts).toHaveLength(1);
  expect(hosts[0].calls.map(({ params }) => params)).toEqual([
    { documentId: 1, uri: 'file:///data/a', sizeBytes: 1234 },
    { documentId: 2, uri: 'file:///data/b', sizeBytes: 1234 },
  ]);
  expect(vi.getTimerCount()).toBe(0);
});

it('reads text through a new host when the last has died', async () => {
  const { reader, hosts } = setUp();
  const pdf = await reader.open('data/lease');
  hosts[0].events.onGone('The renderer is gone');

  expect((await pdf.readText(0)).text).toBe('Lease');
  expect(await pdf.measurePages()).toBe(pdf.pages);
  expect(hosts[1].methods()).toEqual(['open', 'text']);
});

it('reports a missing file without starting a host', async () => {
  const { reader, hosts } = setUp();

  await expect(reader.open('data/gone')).rejects.toMatchObject({ code: 'missing' });
  expect(hosts).toHaveLength(0);
});

it("passes on the host's refusal and keeps the host", async () => {
  const { hosts, outcome, id } = await setUpWaiting();
  hosts[0].say({ kind: 'refusal', id, code: 'cannotOpen', reason: 'Page 1 is damaged.' });

  expect(await outcome).toMatchObject({ code: 'cannotOpen', reason: 'Page 1 is damaged.' });
  expect(hosts[0].isStopped).toBe(false);
});

it.each<[string, (events: HostEvents) => unknown]>([
  ['dies', (events) => events.onGone('killed')],
  ['crashes', (events) => events.onMessage(encodeMessage({ kind: 'crash', detail: 'trap' }))],
  ['talks nonsense', (events) => events.onMessage('<html>')],
  ['stays silent', () => pass(CALL_LIMIT_S)],
])('fails only the running call when the host %s, and reopens in a new one', async (_, fail) => {
  const { pdf, hosts, outcome } = await setUpWaiting();
  const queued = pdf.renderPage(FIRST_PAGE);
  await fail(hosts[0].events);

  expect(await outcome).toMatchObject(READER_FAILED);
  expect(await queued).toBe('picture');
  expect(hosts.map(({ isStopped }) => isStopped)).toEqual([true, false]);
  expect(hosts[1].methods()).toEqual(['open', 'render']);
});

it('fails nothing when the host dies between calls', async () => {
  const { reader, hosts } = setUp();
  const pdf = await reader.open('data/lease');
  hosts[0].events.onGone('killed in the background');

  expect(await pdf.renderPage(FIRST_PAGE)).toBe('picture');
});

it('gives up on a host that never starts, and tries another for the next call', async () => {
  const { reader, hosts } = setUp({ silentStarts: 1 });
  const outcome = reader.open('data/lease').catch((error: unknown) => error);
  await pass(START_LIMIT_S);

  expect(await outcome).toMatchObject(READER_FAILED);
  expect(hosts[0]).toMatchObject({ isStopped: true, calls: [] });
  expect((await reader.open('data/lease')).pages).toEqual(PAGES);
});

it('does not count the time for which the app was paused', async () => {
  const { hosts, outcome, id } = await setUpWaiting();
  // A paused app's clock runs on, and its timers do not.
  vi.setSystemTime(Date.now() + 3_600_000);
  await pass(CALL_LIMIT_S - 1);
  hosts[0].say({ kind: 'result', id, result: 'late picture' });

  expect(await outcome).toBe('late picture');
});

it('ignores an answer to another call, and the last words of a replaced host', async () => {
  const { pdf, hosts, outcome, id } = await setUpWaiting();
  hosts[0].say({ kind: 'result', id: id - 1, result: 'wrong picture' });
  await pass(CALL_LIMIT_S);
  await pdf.renderPage(FIRST_PAGE);
  hosts[0].events.onGone('killed');

  expect(await outcome).toMatchObject(READER_FAILED);
  expect(hosts[1].isStopped).toBe(false);
});

it('drops the waiting renders of a closed document, and closes it once', async () => {
  const { reader, hosts } = setUp();
  const pdf = await reader.open('data/lease');
  const outcome = pdf.renderPage(FIRST_PAGE).catch((error: unknown) => error);
  await Promise.all([pdf.close(), pdf.close()]);

  expect(await outcome).toMatchObject({ code: 'cancelled' });
  expect(hosts[0].methods()).toEqual(['open', 'close']);
});

it('starts no host just to close a document', async () => {
  const { reader, hosts } = setUp();
  const pdf = await reader.open('data/lease');
  hosts[0].events.onGone('killed');
  await pdf.close();

  expect(hosts).toHaveLength(1);
});

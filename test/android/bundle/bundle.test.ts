import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type * as LinkingConfig from 'expo-router/build/getLinkingConfig';
import type * as Routes from 'expo-router/build/getRoutes';
import type { RequireContext } from 'expo-router/build/types';
import type * as ReactNative from 'react-native';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { SHIPPED_FILE } from '../../../licences/collect';
import { main } from '../../../package.json';
import { startOnHollowPhone } from './hollowPhone';
import { buildBundle, compileBundle, type Bundle } from './releaseBundle';
import { shippedPackages } from './shippedPackages';
import { callsAcrossThreads } from './worklets';

const NOT_FOR_RELEASE =
  /^\/(dev|test)\/|\/node_modules\/(canvaskit-wasm|react-native-web|sql\.js|tesseract\.js)\//;
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const REACT_NATIVE = '/node_modules/react-native/index.js';
const ROUTER = '/node_modules/expo-router/build';
// A hollow module never answers, so a new native call on the way would wait for ever.
const UNLESS_STUCK = { timeout: 180_000 };

const scratch = mkdtempSync(path.join(tmpdir(), 'deckle-bundle-'));
let release: Bundle;
let faulty: Bundle;

beforeAll(async () => {
  release = await buildBundle(main, path.join(scratch, 'release'));
  faulty = await buildBundle(path.join(__dirname, 'faulty/entry.ts'), path.join(scratch, 'faulty'));
});

afterAll(() => rmSync(scratch, { recursive: true }));

const strays = ({ sources }: Bundle) => sources.filter((source) => NOT_FOR_RELEASE.test(source));

/** Routes and tools load on first use, so starting the app does not reach them all. */
function loadEveryFile(bundle: Bundle) {
  const phone = startOnHollowPhone(bundle);
  for (const { source } of bundle.modules)
    if (!source.includes('/node_modules/')) phone.load(source);
  return phone;
}

const decodeLatin1 = (bundle: Bundle) =>
  startOnHollowPhone(bundle).evaluate(`new TextDecoder('latin1').decode(Uint8Array.of(0xe9))`);

/** Where the bundle's own router goes when a link starts the app, and when it arrives later. */
async function follow(bundle: Bundle, link: string) {
  const { load } = startOnHollowPhone(bundle, link);
  const context = load<RequireContext>('/app?ctx');
  const { getRoutes } = load<typeof Routes>(`${ROUTER}/getRoutes.js`);
  const { getLinkingConfig } = load<typeof LinkingConfig>(`${ROUTER}/getLinkingConfig.js`);
  const linking = getLinkingConfig(
    getRoutes(context)!,
    context,
    () => ({ segments: [] }) as never,
    {
      skipGenerated: false,
      sitemap: false,
      notFound: true,
    },
  );
  const later = new Promise<string>((resolve) => linking.subscribe?.(resolve));
  load<typeof ReactNative>(REACT_NATIVE).DeviceEventEmitter.emit('url', { url: link });
  return [await linking.getInitialURL?.(), await later];
}

describe('the release bundle', UNLESS_STUCK, () => {
  test('holds the app, and nothing from dev/, test/, CanvasKit or react-native-web', () => {
    expect(release.sources).toEqual(
      expect.arrayContaining(['/app/_layout.tsx', '/src/device/files.ts']),
    );
    expect(strays(release)).toEqual([]);
  });

  test('compiles to Hermes bytecode', async () => {
    expect((await compileBundle(release)).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('registers the app, and every file of ours loads', () => {
    const { load } = loadEveryFile(release);
    expect(load<typeof ReactNative>(REACT_NATIVE).AppRegistry.getAppKeys()).toContain('main');
  });

  test('has worklets that call only other worklets', () => {
    expect(callsAcrossThreads(release)).toEqual([]);
  });

  test("ends up with our TextDecoder, not Expo's", () => {
    expect(decodeLatin1(release)).toBe('é');
  });

  test.each(['deckle://scan/capture', 'deckle://document/1?share=1'])(
    'sends %s to Home',
    async (link) => {
      expect(await follow(release, link)).toEqual(['/', '/']);
    },
  );
});

describe('a faulty bundle is caught', UNLESS_STUCK, () => {
  test('holding what is not for release', () => {
    expect(strays(faulty)).toEqual([
      '/test/android/bundle/faulty/entry.ts',
      '/node_modules/canvaskit-wasm/package.json',
      '/node_modules/react-native-web/package.json',
      '/dev/hermes/cases.ts',
      '/test/android/bundle/faulty/needsBuffer.ts',
    ]);
  });

  test('using syntax that Hermes lacks', async () => {
    await expect(compileBundle(faulty)).rejects.toThrow('Invalid expression');
  });

  test("needing Node's globals to load", () => {
    expect(() => loadEveryFile(faulty)).toThrow('Buffer is not defined');
  });

  test.each(['onMove', 'halve', 'runCases'])('calling %s from a worklet', (name) => {
    expect(callsAcrossThreads(faulty).join()).toContain(`a worklet calls ${name}.`);
  });

  test('never running the polyfills', () => {
    const code = release.code.replace(/^__r\(0\);$/m, '');
    expect(() => decodeLatin1({ ...release, code })).toThrow('Unknown encoding: latin1');
  });

  test('hiding the link guard from the router', async () => {
    const code = release.code.replace('"./+native-intent.tsx"', '"./native-intent.tsx"');
    const link = 'deckle://scan/capture';
    expect(await follow({ ...release, code }, link)).toEqual([link, link]);
  });
});

test('the licences screen lists what a release holds (to update it: npm run licences)', async () => {
  await expect(shippedPackages(release)).toMatchFileSnapshot(SHIPPED_FILE);
});

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ESLint } from 'eslint';
import { describe, expect, test } from 'vitest';

const OUR_RULES =
  /^(deckle\/|no-console|no-eval|no-new-func|no-restricted-syntax|@typescript-eslint\/no-explicit-any)/;
const eslint = new ESLint({ ruleFilter: ({ ruleId }) => OUR_RULES.test(ruleId) });

async function rulesBrokenBy(filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return [...new Set(messages.map(({ ruleId, message }) => ruleId ?? message))];
}

type Example = [file: string, code: string];
const within = (file: string, ...codes: string[]) => codes.map((code): Example => [file, code]);

const REFUSED: Record<string, Example[]> = {
  'deckle/layers': [
    ['index.ts', `import './dev/standins/ports';`],
    ['app/index.tsx', `import { x } from '../test/support/fakeEngine';`],
    ['app/index.tsx', `import { x } from '@/device/files';`],
    ['src/createApp.tsx', `import { x } from './device/files';`],
    ['src/components/A.tsx', `import { x } from '../../app/index';`],
    ['src/components/A.tsx', `import { shareAsync } from 'expo-sharing';`],
    ['src/hooks/a.ts', `import { x } from '@/components/ui/Button';`],
    ['src/store/a.ts', `export * from '../hooks/useScan';`],
    ['src/services/a.ts', `import('@/store/library');`],
    ['src/services/a.ts', `require('../../dev/samples');`],
    ['src/db/a.ts', `import type { X } from '@/services/library';`],
    ['src/engine/a.ts', `import { x } from '@/db/schema';`],
    ['src/engine/a.ts', `import { useMemo } from 'react';`],
    ['src/engine/a.ts', `import { Skia } from '@shopify/react-native-skia';`],
    ['src/engine/a.ts', `import { type SkImage } from '@shopify/react-native-skia';`],
    ['src/domain/a.ts', `import { x } from '@/utils/task';`],
    ['src/domain/a.ts', `import { format } from 'date-fns';`],
    ['src/utils/a.ts', `import { x } from '@/engine/createEngine';`],
    ['src/theme/a.ts', `import { x } from '@/store/settings';`],
    ['src/unplaced/a.ts', `import { x } from '@/domain/errors';`],
    ['pdf-host/a.ts', `import { x } from '@/services/library';`],
    ['plugins/a.ts', `import { x } from '../dev/serve';`],
  ],
  'deckle/no-network': [
    ...within(
      'src/device/a.tsx',
      `fetch(address);`,
      `const get = fetch;`,
      `declare const fetch: () => void; fetch();`,
      `globalThis.fetch(address);`,
      `(globalThis as Net)['fetch'](address);`,
      `const { fetch: get } = window;`,
      `new XMLHttpRequest();`,
      `new global.WebSocket(address);`,
      `new EventSource(address);`,
      `agent.sendBeacon(address);`,
      `import { fetch } from 'expo/fetch';`,
      `File.downloadFileAsync(address, folder);`,
      `file.upload(address);`,
      `import { uploadAsync as send } from 'expo-file-system/legacy';`,
      `Linking.openURL(address);`,
      `<Image source={{ uri: 'https://example.com/a.png' }} />;`,
      'const uri = `http://${host}/a.png`;',
    ),
    ['app/index.tsx', `<Link href="https://example.com" />;`],
    ['index.ts', `fetch(address);`],
    ['pdf-host/page.ts', `new XMLHttpRequest();`],
    ['pdf-host/localFile.ts', `fetch(address);`],
  ],
  'deckle/no-blocked-permission': within(
    'src/device/a.ts',
    `import { impactAsync } from 'expo-haptics';`,
    `ImagePicker.requestMediaLibraryPermissionsAsync();`,
  ),
  'deckle/runs-on-hermes': within(
    'src/engine/a.ts',
    `Buffer.from(text);`,
    `new Intl.Collator();`,
    `globalThis.crypto.getRandomValues(bytes);`,
    `pages.toSorted();`,
    `Object.groupBy(pages, filterOf);`,
    `Uint8Array.fromBase64(text);`,
    `bytes.toBase64();`,
    `pagesById.values().map(sizeOf);`,
    `text.matchAll(word).toArray();`,
    `ids.difference(kept);`,
    `import path from 'node:path';`,
    `import { deflateSync } from 'zlib';`,
    `import(name);`,
  ),
  'deckle/no-platform': within(
    'src/components/A.tsx',
    `import { Platform } from 'react-native';`,
    `process.env.EXPO_OS;`,
    `typeof window;`,
    `navigator.product;`,
  ),
  'deckle/theme-colours': within(
    'src/components/A.tsx',
    `const tint = '#2563EB';`,
    'const veil = `rgba(0, 0, 0, ${opacity})`;',
    `const style = { backgroundColor: isOn ? 'white' : colors.card };`,
    `<Icon color="red" />;`,
  ),
  'deckle/no-disk-cache': within(
    'src/components/A.tsx',
    `import { Image } from 'expo-image'; <Image source={uri} />;`,
    `import { Image } from 'expo-image'; <Image source={uri} cachePolicy="memory-disk" />;`,
  ),
  'no-restricted-syntax': within(
    'src/components/A.tsx',
    `<View aria-live="polite" />;`,
    `<ScrollView aria-label="Sheets" />;`,
    `<ActivityIndicator aria-label="Opening" />;`,
    `<Pressable disabled={isLocked || isBusy} />;`,
  ),
  'no-console': within('src/services/a.ts', `console.warn(name);`),
  'no-eval': within('pdf-host/a.ts', `eval(text);`),
  '@typescript-eslint/no-explicit-any': within('src/services/a.ts', `let row: any;`),
};

const ALLOWED: Example[] = [
  ['index.ts', `import './src/device/polyfills'; import { createApp } from '@/createApp';`],
  ['src/createApp.tsx', `require.context('../app');`],
  ['app/index.tsx', `import { x } from '@/components/ui/Button'; import { y } from '@/theme';`],
  ['src/components/A.tsx', `const icon = require('../../assets/icon.png');`],
  ['src/components/A.tsx', `import { Image } from 'expo-image'; <Image cachePolicy="memory" />;`],
  ['src/components/A.tsx', `const style = { backgroundColor: 'transparent' };`],
  ['src/components/A.tsx', `<View collapsable={false} aria-live="polite" />;`],
  ['src/components/A.tsx', `<Pressable disabled={isBusy ?? false} />;`],
  ['src/services/a.ts', `function open() {} open(); Object.values(pages).map(sizeOf);`],
  ['src/engine/a.ts', `import type { SkImage } from '@shopify/react-native-skia';`],
  ['src/engine/a.ts', `const main = 'http://schemas.openxmlformats.org/drawingml/2006/main';`],
  ['src/domain/a.ts', `import type { Ref } from 'react'; import { AppError } from './errors';`],
  ['src/theme/a.ts', `const primary = '#2563EB';`],
  ['pdf-host/localFile.ts', `new XMLHttpRequest();`],
  ['dev/a.ts', `import { x } from '@/device/files'; console.log(await fetch(address));`],
];

describe.each(Object.entries(REFUSED))('%s', (rule, examples) => {
  test.each(examples)('refuses, in %s: %s', async (file, code) => {
    expect(await rulesBrokenBy(file, code)).toEqual([rule]);
  });
});

test.each(ALLOWED)('allows, in %s: %s', async (file, code) => {
  expect(await rulesBrokenBy(file, code)).toEqual([]);
});

const DIRECTIVE = /\/[/*]\s*(eslint|global|exported)/;
const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));

test('no comment in the shipped code switches the network ban off', async () => {
  const deaf = new ESLint({
    allowInlineConfig: false,
    passOnNoPatterns: true,
    ruleFilter: ({ ruleId }) => ruleId === 'deckle/no-network',
  });
  // `npm run lint` gives the same verdict on a file that has no comment for ESLint.
  const commented = ['index.ts', ...['app', 'src', 'pdf-host'].flatMap(filesIn)].filter(
    (file) => /\.tsx?$/.test(file) && DIRECTIVE.test(readFileSync(file, 'utf8')),
  );
  const results = await deaf.lintFiles(commented);
  expect(results.filter(({ errorCount }) => errorCount).map(({ filePath }) => filePath)).toEqual(
    [],
  );
});

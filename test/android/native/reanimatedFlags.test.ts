import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

const read = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

// Gradle lays ours over these, and passes a misspelt or retired name without a word.
const defaults = read('node_modules/react-native-reanimated/src/featureFlags/staticFlags.json');
const ours = read('package.json').reanimated.staticFeatureFlags;

test('Reanimated knows every flag that the build sets', () => {
  expect(Object.keys(ours).filter((flag) => !(flag in defaults))).toEqual([]);
});

test('an animated style does not depend on a timer to last', () => {
  expect({ ...defaults, ...ours }.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS).toBe(false);
});

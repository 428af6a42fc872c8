import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

// Skia captures CanvasKit when it is first imported, so the app is loaded afterwards.
void LoadSkiaWeb({ locateFile: (file) => `/generated/${file}` }).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would split the bundle
  (require('./startApp') as typeof import('./startApp')).startApp(),
);

import { createRequire } from 'node:module';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Builds the page that the WebView loads from `file:///android_asset/pdf-host/`. */
const withPdfHost: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      // Expo compiles a plugin, but not the TypeScript that the plugin imports.
      const load = createRequire(__filename);
      load('tsx/cjs');
      const { buildPdfHost }: typeof import('../pdf-host/build') = load('../pdf-host/build');
      await buildPdfHost(
        path.join(mod.modRequest.platformProjectRoot, 'app/src/main/assets/pdf-host'),
      );
      return mod;
    },
  ]);

export default withPdfHost;

import path from 'node:path';

import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

/** `blockedPermissions` holds for every build, but a debug build loads its code from Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const file = path.join(sources, buildType, 'AndroidManifest.xml');
        const { manifest } = await readAndroidManifestAsync(file);
        manifest['uses-permission'] = [
          ...(manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET),
          { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
        ];
        await writeAndroidManifestAsync(file, { manifest });
      }
      return mod;
    },
  ]);

export default withDebugInternet;

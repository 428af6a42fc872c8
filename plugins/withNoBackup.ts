import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
// Android walks each of these by itself, so excluding the root does not exclude the others.
const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything },
        },
      });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` alone no longer stops the copy to a new phone. */
const withNoBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': `@xml/${RULES}`,
    });
    return mod;
  });

export default withNoBackup;

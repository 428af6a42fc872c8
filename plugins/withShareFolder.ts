import path from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

// An app's resource replaces a library's of the same name.
const PROVIDER_PATHS = 'app/src/main/res/xml/sharing_provider_paths.xml';

/** expo-sharing can hand out any private file. This leaves it only the folder of share copies. */
const withShareFolder: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, PROVIDER_PATHS),
        xml: { paths: { 'cache-path': { $: { name: 'share', path: 'share/' } } } },
      });
      return mod;
    },
  ]);

export default withShareFolder;

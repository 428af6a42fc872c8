import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_SIGNING = `
def deckleSetting = { String name -> project.findProperty(name) ?: System.getenv(name) }
def deckleKey = null
if (deckleSetting('DECKLE_KEYSTORE_FILE')) {
    deckleKey = android.signingConfigs.maybeCreate('release')
    deckleKey.storeFile = file(deckleSetting('DECKLE_KEYSTORE_FILE'))
    deckleKey.storePassword = deckleSetting('DECKLE_KEYSTORE_PASSWORD')
    deckleKey.keyAlias = deckleSetting('DECKLE_KEY_ALIAS')
    deckleKey.keyPassword = deckleSetting('DECKLE_KEY_PASSWORD') ?: deckleKey.storePassword
} else {
    logger.lifecycle('DECKLE_KEYSTORE_FILE is not set, so a release build is left unsigned.')
}
android.buildTypes.release.signingConfig = deckleKey
`;

/**
 * The template signs releases with a public debug key. Anybody could then sign an update, and an
 * update can read the library. So a release gets the builder's own key, or none.
 */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(RELEASE_SIGNING))
      mod.modResults.contents += RELEASE_SIGNING;
    return mod;
  });

export default withReleaseSigning;

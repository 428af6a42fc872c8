import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const UPLOADER = 'com.google.android.datatransport.runtime';

/** Libraries merge these in. A removal by name also reaches libraries that Gradle fetches. */
const REMOVED = [
  // ML Kit's usage reports have no switch. Without a backend they are dropped before they are queued.
  ['service', `${UPLOADER}.backends.TransportBackendDiscovery`],
  ['service', `${UPLOADER}.scheduling.jobscheduling.JobInfoSchedulerService`],
  ['receiver', `${UPLOADER}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  // Has Play services download a barcode scanner when Deckle is installed.
  ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES'],
  // Exported for profiling tools. The start-up profile is installed without it.
  ['receiver', 'androidx.profileinstaller.ProfileInstallReceiver'],
  // Serves copied pictures to other apps, and Deckle copies only text.
  ['provider', 'expo.modules.clipboard.ClipboardFileProvider'],
] as const;

type Tag = (typeof REMOVED)[number][0];

const withNoTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(mod.modResults));
    const elements: Partial<Record<Tag, { $: { 'android:name': string } }[]>> = application;
    for (const [tag, name] of REMOVED) {
      const others = (elements[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
      const removal = {
        $: { 'android:name': name, 'tools:node': 'remove', 'tools:ignore': 'MissingClass' },
      };
      elements[tag] = [...others, removal];
    }
    // The WebView sends both through other apps, which do hold the internet permission.
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.EnableSafeBrowsing',
      'false',
    );
    return mod;
  });

export default withNoTelemetry;

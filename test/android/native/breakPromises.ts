import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

const manifestOf = (permission: string, component: string) => `
  <manifest xmlns:a="http://schemas.android.com/apk/res/android">
    ${permission}<application>${component}</application>
  </manifest>`;

/** Turns a copy of the project into one that breaks every promise, in the ways that happen. */
export async function breakPromises(project: string): Promise<string> {
  const read = (file: string) => JSON.parse(readFileSync(path.join(project, file), 'utf8'));
  function write(file: string, content: string | Uint8Array) {
    mkdirSync(path.join(project, file, '..'), { recursive: true });
    writeFileSync(path.join(project, file), content);
  }

  const { expo } = read('app.json');
  expo.plugins = [['expo-image-picker', { cameraPermission: false }]];
  expo.icon = undefined;
  expo.android = {
    package: expo.android.package,
    blockedPermissions: [`${expo.android.package}.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION`],
    intentFilters: [{ action: 'SEND' }],
  };
  write('app.json', JSON.stringify({ expo }));

  const manifest = read('package.json');
  manifest.expo = { autolinking: { exclude: ['expo-blur'] } };
  // One package that is new and built from source, and one upgrade that comes prebuilt.
  for (const name of ['react-native-leaky', 'expo-crypto']) {
    manifest.dependencies[name] = '99.0.0';
    write(`node_modules/${name}/package.json`, JSON.stringify({ name, version: '99.0.0' }));
  }
  write('package.json', JSON.stringify(manifest));

  const source = 'node_modules/react-native-leaky/android';
  write(`${source}/build.gradle`, `namespace "leaky"\nimplementation "com.example:analytics:1.0"`);
  write(`${source}/src/main/java/LeakyPackage.kt`, 'class LeakyPackage : ReactPackage {}');
  write(
    `${source}/src/main/AndroidManifest.xml`,
    manifestOf(
      '<uses-permission a:name="android.permission.READ_CONTACTS" />',
      '<provider a:name=".OpenProvider" a:exported="true" />',
    ),
  );

  const prebuilt = 'node_modules/expo-crypto';
  const archive = new JSZip().file(
    'AndroidManifest.xml',
    manifestOf(
      '<uses-permission-sdk-23 a:name="android.permission.ACCESS_FINE_LOCATION" />',
      '<receiver a:name=".OpenReceiver"><intent-filter /></receiver>',
    ),
  );
  write(`${prebuilt}/expo-module.config.json`, JSON.stringify({ platforms: ['android'] }));
  write(`${prebuilt}/android/build.gradle`, '');
  write(`${prebuilt}/repo/crypto.aar`, await archive.generateAsync({ type: 'uint8array' }));
  write(
    `${prebuilt}/repo/crypto.pom`,
    `<project><dependencies><dependency>
      <groupId>com.example</groupId><artifactId>ads</artifactId><version>2.10</version>
    </dependency></dependencies></project>`,
  );
  return project;
}

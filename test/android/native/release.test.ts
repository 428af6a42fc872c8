import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import * as audits from './audits';
import { breakPromises } from './breakPromises';
import { copyProject, prebuild, type Release } from './prebuild';
import { unreviewedCode } from './review';

const scratch = mkdtempSync(path.join(tmpdir(), 'deckle-prebuild-'));
let release: Release;
let broken: Release;

beforeAll(async () => {
  release = await prebuild(copyProject(path.join(scratch, 'ours')));
  broken = await prebuild(await breakPromises(copyProject(path.join(scratch, 'broken'))));
});

afterAll(() => rmSync(scratch, { recursive: true }));

const PROMISES: [promise: string, audit: (release: Release) => string[], ifBroken: string[]][] = [
  [
    'the release holds CAMERA and no other permission',
    audits.permissions,
    [
      'android asks for android.permission.INTERNET',
      'expo-file-system asks for android.permission.INTERNET',
      'react-native-leaky asks for android.permission.READ_CONTACTS',
      'expo-crypto asks for android.permission.ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE is not blocked',
      'CAMERA is missing',
      "AndroidX's own permission",
    ],
  ],
  ['debug builds get INTERNET', audits.debugInternet, ['A debug build', 'A debugOptimized build']],
  [
    'only the main activity is exported',
    audits.waysIn,
    ['exports .OpenProvider', 'exports .OpenReceiver', 'accepts android.intent.action.SEND'],
  ],
  [
    'backup and device transfer copy nothing',
    audits.backups,
    [
      'allowBackup',
      'fullBackupContent',
      'cloud-backup copies the file',
      'device-transfer copies the file',
    ],
  ],
  [
    "ML Kit's uploader and the WebView's metrics are off",
    audits.telemetry,
    ['TransportBackendDiscovery is not removed', 'MetricsOptOut is not true'],
  ],
  ['only share copies can be shared', audits.shareProvider, ['every private file']],
  ["a release gets the builder's own key or none", audits.signing, ['debug key']],
  [
    'the PDF host lies where the WebView looks',
    audits.pdfHost,
    ['lacks index.html', 'lacks pdfium.wasm'],
  ],
  ['the fonts lie where the app looks', audits.fonts, ['lack Noto Sans SC']],
  ['the clipboard serves no file', audits.clipboardProvider, ['is not removed']],
  ['left is left on every phone', audits.direction, ['mirrors']],
  [
    'all native code is reviewed',
    unreviewedCode,
    [
      'react-native-leaky 99.0.0 is not reviewed. New from Maven: com.example:analytics:1.0.',
      'expo-crypto 99.0.0 is not reviewed. New from Maven: com.example:ads:2.10.',
      'expo-blur is no longer linked',
    ],
  ],
];

describe.each(PROMISES)('%s', (_promise, audit, ifBroken) => {
  test('holds', () => {
    expect(audit(release).join('\n')).toBe('');
  });

  test('is seen to fail in a project that breaks it', () => {
    const problems = audit(broken).join('\n');
    for (const problem of ifBroken) expect(problems).toContain(problem);
  });
});

// Each audit lists what breaks one promise. They repeat the plugins' values on purpose: a check
// that imported them would agree with any mistake.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FACES, fileOfFace } from '@/domain/ports/fonts';
import { SHARE_COPIES } from '@/services/storage/layout';

import { ROOT } from '../expo';
import type { Release } from './prebuild';
import { findAll, readXml, type XmlElement } from './xml';

const CAMERA = 'android.permission.CAMERA';
const INTERNET = 'android.permission.INTERNET';
const PERMISSION_TAGS = [
  'uses-permission',
  'uses-permission-sdk-23',
  'uses-permission-sdk-m',
  'permission',
];
const COMPONENT_TAGS = ['activity', 'activity-alias', 'service', 'receiver', 'provider'];

const unless = (holds: boolean, problem: string) => (holds ? [] : [problem]);

const find = (parent: XmlElement, tag: string, name?: string) =>
  findAll(parent, tag).find(({ attributes }) => attributes.name === name)?.attributes;

const isRemoved = ({ manifest }: Release, tag: string, name?: string) =>
  find(manifest, tag, name)?.node === 'remove';

const readResource = ({ appFolder }: Release, name = '') =>
  readXml(path.join(appFolder, `src/main/res/${name.replace('@', '')}.xml`));

/** What Gradle's merge would keep: each package's elements, less those that the app removes. */
function merged(release: Release, tags: string[]) {
  return release.packages.flatMap(({ name: owner, manifests }) =>
    manifests
      .flatMap((manifest) => findAll(manifest, ...tags))
      .filter(({ tag, attributes }) => !isRemoved(release, tag, attributes.name))
      .map((element) => ({ ...element, owner, name: element.attributes.name })),
  );
}

export function permissions(release: Release): string[] {
  const held = merged(release, PERMISSION_TAGS);
  const touchesAndroidX = findAll(release.manifest, ...PERMISSION_TAGS).some(
    ({ attributes: { name, node } }) => node === 'removeAll' || name?.includes('DYNAMIC_RECEIVER'),
  );
  return [
    ...held
      .filter(({ name }) => name !== CAMERA)
      .map(
        ({ owner, name }) =>
          `${owner} asks for ${name}. See that it works without, and block it in app.json.`,
      ),
    ...[INTERNET, 'android.permission.ACCESS_NETWORK_STATE']
      .filter((name) => !isRemoved(release, 'uses-permission', name))
      .map((name) => `${name} is not blocked, and ML Kit brings it in from Maven.`),
    ...unless(
      held.some(({ name }) => name === CAMERA),
      'CAMERA is missing.',
    ),
    ...unless(!touchesAndroidX, "AndroidX's own permission must be neither blocked nor declared."),
  ];
}

export function debugInternet({ appFolder }: Release): string[] {
  return ['debug', 'debugOptimized'].flatMap((buildType) => {
    const manifest = readXml(path.join(appFolder, 'src', buildType, 'AndroidManifest.xml'));
    const isRestored = find(manifest, 'uses-permission', INTERNET)?.node === 'replace';
    return unless(isRestored, `A ${buildType} build cannot reach Metro.`);
  });
}

export function waysIn(release: Release): string[] {
  const exported = merged(release, COMPONENT_TAGS).filter((component) => {
    const { exported: flag } = component.attributes;
    return flag ? flag !== 'false' : findAll(component, 'intent-filter').length > 0;
  });
  const main = exported.find(({ owner, name }) => owner === 'android' && name === '.MainActivity');
  if (!main) return ['The main activity is not exported.'];
  return [
    ...exported
      .filter((component) => component !== main)
      .map(({ owner, name }) => `${owner} exports ${name}. Remove it with a config plugin.`),
    ...findAll(main, 'action', 'data')
      .flatMap(({ attributes }) => Object.values(attributes))
      .filter((value = '') => !/^(android\.intent\.action\.(MAIN|VIEW)|deckle)$/.test(value))
      .map((value) => `The main activity accepts ${value} from other apps.`),
  ];
}

export function backups(release: Release): string[] {
  const [{ attributes: application }] = findAll(release.manifest, 'application');
  const rules = readResource(release, application.dataExtractionRules);
  const copied = ['cloud-backup', 'device-transfer'].flatMap((way) => {
    const excluded = findAll(rules, way)
      .flatMap((section) => findAll(section, 'exclude'))
      .filter(({ attributes }) => attributes.path === '.')
      .map(({ attributes }) => attributes.domain);
    return ['root', 'file', 'database', 'sharedpref', 'external']
      .filter((domain) => !excluded.includes(domain))
      .map((domain) => `${way} copies the ${domain} folder.`);
  });
  return [
    ...['allowBackup', 'fullBackupContent']
      .filter((flag) => application[flag] !== 'false')
      .map((flag) => `${flag} is not false.`),
    ...copied,
  ];
}

export function telemetry(release: Release): string[] {
  const uploader = 'com.google.android.datatransport.runtime';
  const unwanted = [
    ['service', `${uploader}.backends.TransportBackendDiscovery`],
    ['service', `${uploader}.scheduling.jobscheduling.JobInfoSchedulerService`],
    ['receiver', `${uploader}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
    ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES'],
  ];
  const switches = [
    ['android.webkit.WebView.MetricsOptOut', 'true'],
    ['android.webkit.WebView.EnableSafeBrowsing', 'false'],
    ['expo.modules.updates.ENABLED', 'false'],
  ];
  return [
    ...unwanted
      .filter(([tag, name]) => !isRemoved(release, tag, name))
      .map(([, name]) => `${name} is not removed.`),
    ...switches
      .filter(([name, value]) => find(release.manifest, 'meta-data', name)?.value !== value)
      .map(([name, value]) => `${name} is not ${value}.`),
  ];
}

export function shareProvider(release: Release): string[] {
  const providers = merged(release, ['provider']).filter(({ owner }) => owner === 'expo-sharing');
  // The name comes from the library, so that a renamed resource does not go unreplaced.
  const resources = new Set(
    providers.map((provider) => findAll(provider, 'meta-data')[0].attributes.resource),
  );
  const folders = [...resources]
    .flatMap((resource) => findAll(readResource(release, resource), 'paths'))
    .flatMap(({ children }) => children)
    .map(({ tag, attributes }) => `${tag.replace('-path', '')}/${attributes.path}`);
  return unless(
    folders.join() === `${SHARE_COPIES}/`,
    `The share provider reaches ${folders.join() || 'every private file'}, not just ${SHARE_COPIES}.`,
  );
}

export function signing({ appFolder }: Release): string[] {
  const script = readFileSync(path.join(appFolder, 'build.gradle'), 'utf8');
  const lastChoice = script.match(/^.*\bsigningConfig\b.*$/gm)?.at(-1);
  return unless(
    lastChoice === 'android.buildTypes.release.signingConfig = deckleKey',
    'A release may be signed with the public debug key.',
  );
}

export function pdfHost({ appFolder }: Release): string[] {
  const adapter = readFileSync(path.join(ROOT, 'src/device/pdfReader.tsx'), 'utf8');
  const page = /file:\/\/\/android_asset\/([^']+)/.exec(adapter)?.[1];
  if (!page) return ['The WebView loads no page from the assets.'];
  return [path.basename(page), 'page.js', 'worker.js', 'pdfium.wasm']
    .filter((file) => !existsSync(path.join(appFolder, 'src/main/assets', page, '..', file)))
    .map((file) => `The PDF host lacks ${file}.`);
}

export function fonts({ appFolder }: Release): string[] {
  const adapter = readFileSync(path.join(ROOT, 'src/device/fonts.ts'), 'utf8');
  const folder = /asset:\/\/\/([^$]+)/.exec(adapter)?.[1] ?? '';
  return FACES.filter(
    (face) => !existsSync(path.join(appFolder, 'src/main/assets', folder, fileOfFace(face))),
  ).map((face) => `The assets lack ${face}.`);
}

export function clipboardProvider(release: Release): string[] {
  return unless(
    isRemoved(release, 'provider', 'expo.modules.clipboard.ClipboardFileProvider'),
    "The clipboard's file provider is not removed.",
  );
}

export function direction({ manifest }: Release): string[] {
  const [{ attributes }] = findAll(manifest, 'application');
  return unless(attributes.supportsRtl === 'false', 'A right-to-left phone mirrors the layout.');
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import JSZip from 'jszip';

import { runExpo } from '../expo';
import { parseXml, readXml, type XmlElement } from './xml';

/** What one part of the build brings into a release. */
export interface NativePackage {
  name: string;
  version: string;
  manifests: XmlElement[];
  /** The libraries that Gradle fetches for it. Their own manifests cannot be seen from here. */
  maven: string[];
}

const NOT_RELEASED =
  /(node_modules|gradle-plugin|android[\\/]build|src[\\/](debug|debugOptimized|test|androidTest))$/;
const NOT_RELEASED_LINE = /^\s*(\/\/|\*|bundleCommand|classpath|debug|test|androidTest)/;
const COORDINATE = /(["'])((?!scm:)[a-z][\w.-]+:[a-z][\w.-]+(?::(?:\$\{.*?\}|[^"'\s])+)?)\1/gi;

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const file = path.join(folder, entry.name);
    if (!entry.isDirectory()) return [file];
    return NOT_RELEASED.test(file) ? [] : filesUnder(file);
  });
}

function coordinatesInGradle(file: string): string[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => !NOT_RELEASED_LINE.test(line))
    .flatMap((line) => [...line.matchAll(COORDINATE)].map((match) => match[2]));
}

function coordinatesInPom(file: string): string[] {
  const parser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'dependency' });
  const needs: Record<string, string>[] =
    parser.parse(readFileSync(file)).project.dependencies?.dependency ?? [];
  return needs.map((need) =>
    [need.groupId, need.artifactId, need.version].filter(Boolean).join(':'),
  );
}

async function manifestInAar(file: string): Promise<XmlElement> {
  const archive = await JSZip.loadAsync(readFileSync(file));
  return parseXml(await archive.files['AndroidManifest.xml'].async('string'));
}

export async function readNativeFolder(folder: string) {
  const files = filesUnder(folder);
  const named = (pattern: RegExp) => files.filter((file) => pattern.test(path.basename(file)));
  const maven = [
    ...named(/\.gradle(\.kts)?$/).flatMap(coordinatesInGradle),
    ...named(/\.pom$/).flatMap(coordinatesInPom),
  ];
  return {
    manifests: [
      ...named(/^AndroidManifest.*\.xml$/).map(readXml),
      ...(await Promise.all(named(/\.aar$/).map(manifestInAar))),
    ],
    maven: [...new Set(maven)].sort(),
  };
}

function packageRootOf(folder: string): string {
  return readdirSync(folder).includes('package.json')
    ? folder
    : packageRootOf(path.dirname(folder));
}

/** Asks autolinking, as Gradle does, so a package that another one pulls in is found too. */
export async function readNativePackages(project: string): Promise<NativePackage[]> {
  const ask = async (command: string) =>
    JSON.parse(await runExpo('autolinking', project, [command, '-p', 'android', '--json']));
  const expo: { modules: { projects: { sourceDir: string }[] }[] } = await ask('resolve');
  const others: { reactNativePath: string; dependencies: Record<string, { root: string }> } =
    await ask('react-native-config');

  const folders = [
    ...expo.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(others.dependencies).map(({ root }) => root),
    others.reactNativePath,
  ];
  return Promise.all(
    [...new Set(folders.map(packageRootOf))].map(async (root) => {
      const { name, version } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
      return { name, version, ...(await readNativeFolder(root)) };
    }),
  );
}

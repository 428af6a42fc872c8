import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Licences, Work } from '../src/domain/licences';
import { ANDROID_LIBRARIES, CLOSED_LIBRARIES, type Embedded, ENGINES } from './embedded';
import { MODULES, noticesIn, readJson, readNotice, standardNotices } from './notices';

/** The folders under node_modules whose code or files reach a release. */
export const SHIPPED_FILE = join(__dirname, 'shipped.json');
export const DATA_FILE = join(__dirname, '..', 'assets', 'generated', 'licences.json');

type Noticed = Omit<Work, 'textIndexes'> & { notices: string[] };

const readShipped = (): string[] => JSON.parse(readFileSync(SHIPPED_FILE, 'utf8'));

function packageIn(folder: string): Noticed {
  const { name, version, author, ...declared } = readJson(folder, 'package.json');
  // npm's older form is a list.
  const license = declared.license ?? declared.licenses?.[0]?.type;
  if (typeof license !== 'string') throw new Error(`${name} declares no licence`);
  const holder = (author?.name ?? author ?? `The ${name} authors`).replace(/ [<(].*/, '');
  const own = noticesIn(folder);
  const notices = own.length > 0 ? own : standardNotices(license, holder);
  return { name, group: 'Packages', detail: version, licence: license, notices };
}

const fontIn = (folder: string): Noticed => ({
  name: readJson(folder, 'metadata.json').family,
  group: 'Fonts',
  detail: 'Typeface',
  licence: readJson(folder, 'package.json').license.replace('MIT AND ', ''),
  notices: [readNotice(folder, 'LICENSE_FONT')],
});

const embeddedIn = (group: Work['group'], works: Embedded[]) =>
  works.map(([name, detail, licence, holder]): Noticed => {
    return { name, group, detail, licence, notices: standardNotices(licence, holder) };
  });

const closedLibraries = () =>
  CLOSED_LIBRARIES.map(([name, detail, licence, address]): Noticed => {
    const notices = [
      'Copyright © Google LLC',
      `This library is not open source. It is used under the ${licence}, which Google publishes at ${address}.`,
      'It is part of the app, and runs on this phone. Deckle has no permission to go online.',
    ];
    return { name, group: 'Android libraries', detail, licence, notices };
  });

const pdfium = (): Noticed => ({
  name: 'PDFium',
  group: 'Engines',
  detail: 'Reads PDFs',
  licence: 'BSD-3-Clause AND Apache-2.0',
  notices: [readNotice('@embedpdf/pdfium', 'LICENSE.pdfium')],
});

const inPlainWords = (spdx: string) =>
  spdx
    .replace(/[()]/g, '')
    .replace(/ (AND|OR) /g, (word) => word.toLowerCase())
    .replace('blessing', 'Public domain');

export function collectLicences(): Licences {
  // A stale list must not stop an install. A test reports it.
  const folders = readShipped().filter((folder) => existsSync(join(MODULES, folder)));
  const noticed = [
    pdfium(),
    ...embeddedIn('Engines', ENGINES),
    ...folders.filter((folder) => folder.startsWith('@expo-google-fonts/')).map(fontIn),
    ...embeddedIn('Fonts', [['Ionicons', 'Icons', 'MIT', 'Ionic']]),
    ...embeddedIn('Android libraries', ANDROID_LIBRARIES),
    ...closedLibraries(),
    ...folders.map(packageIn).sort((a, b) => a.name.localeCompare(b.name, 'en')),
  ];
  const texts = [...new Set(noticed.flatMap(({ notices }) => notices))];
  const works = noticed.map(({ notices, ...work }) => ({
    ...work,
    licence: inPlainWords(work.licence),
    textIndexes: notices.map((notice) => texts.indexOf(notice)),
  }));
  return { works, texts };
}

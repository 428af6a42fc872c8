// Photographs and audits every stop of the tour. Needs `npm run dev` running.
import { existsSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { findChromium, LEAN_SWITCHES } from '../chromium';
import { contactSheet, describeFaults, indexPage } from './contactSheet';
import { LEGS } from './legs';
import { VIEWS } from './views';
import { walk } from './walk';

const FOLDER = 'out/screenshots';

/** The stops that the README shows, each with its view. */
const IN_README: Record<string, string> = {
  'home-full': '412-light',
  crop: '412-dark',
  editor: '412-light',
  'library-full-grid': '412-dark',
  signed: '412-light',
  word: '412-light',
  sheet: '412-light',
  slides: '412-dark',
};

const { values: options } = parseArgs({
  options: { leg: { type: 'string' }, view: { type: 'string' }, readme: { type: 'boolean' } },
});

/** Those that an option names with commas, or all of them. */
function chosen<Named extends { name: string }>(all: Named[], names: string | undefined) {
  return (names?.split(',') ?? all.map(({ name }) => name)).map((asked) => {
    const found = all.find(({ name }) => name === asked);
    if (!found) throw new Error(`${asked} is none of ${all.map(({ name }) => name).join(', ')}`);
    return found;
  });
}

async function main() {
  const allLegs = Object.entries(LEGS).map(([name, leg]) => ({ name, leg }));
  const [legs, views] = [chosen(allLegs, options.leg), chosen(VIEWS, options.view)];
  const browser = await chromium.launch({ executablePath: findChromium(), args: LEAN_SWITCHES });

  for (const { name, leg } of legs) {
    const folder = `${FOLDER}/${name}`;
    const stops = await walk(browser, leg, views, folder);
    await writeFile(`${folder}/index.html`, contactSheet(name, stops));
    console.log(`${name}: ${stops.length} stops`);
    for (const stop of stops) {
      for (const fault of describeFaults(stop)) {
        console.error(`  ${stop.name}: ${fault}`);
        process.exitCode = 1;
      }
      const picture = stop.pictures.find(({ view }) => view === IN_README[stop.name]);
      if (options.readme && picture) {
        await copyFile(`${folder}/${picture.file}`, `docs/images/${stop.name}.jpg`);
      }
    }
  }
  await browser.close();

  const walked = Object.keys(LEGS).filter((name) => existsSync(`${FOLDER}/${name}/index.html`));
  await writeFile(`${FOLDER}/index.html`, indexPage(walked));
  console.log(`Open ${FOLDER}/index.html`);
}

void main();

// Draws every icon from mark.svg: `npm run brand`.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../chromium';

const ROOT = path.resolve(__dirname, '../..');
const BLUE = '#2563EB';

/** Android may cut all but a circle of 66 dp from 108, and the sheet's corners must stay in it. */
const ADAPTIVE_SHARE = 0.39;

interface Icon {
  file: string;
  sizePx: [width: number, height: number];
  /** The mark's share of the icon's height. */
  markShare: number;
  tileStyle?: string;
}

const ICONS: Icon[] = [
  {
    file: 'assets/icon.png',
    sizePx: [1024, 1024],
    markShare: 0.58,
    tileStyle: `background: ${BLUE}`,
  },
  { file: 'assets/adaptive-icon.png', sizePx: [1024, 1024], markShare: ADAPTIVE_SHARE },
  { file: 'assets/monochrome-icon.png', sizePx: [1024, 1024], markShare: ADAPTIVE_SHARE },
  // The splash screen may cut its picture to a circle too.
  { file: 'assets/splash-icon.png', sizePx: [1024, 1024], markShare: 0.72 },
  { file: 'assets/mark.png', sizePx: [98, 120], markShare: 1 },
  {
    file: 'dev/public/favicon.png',
    sizePx: [144, 144],
    markShare: 0.64,
    tileStyle: `background: ${BLUE}; border-radius: 24%`,
  },
];

function layOut(markSvg: string, { markShare, tileStyle = '' }: Icon): string {
  // The pale edge weighs less than the solid spine, so a centred mark would seem to sit left.
  const nudge = markShare < 1 ? '4%' : '0';
  return `
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; ${tileStyle} }
      svg { height: ${markShare * 100}vh; translate: ${nudge} }
    </style>
    <div>${markSvg}</div>`;
}

async function drawIcons() {
  const markSvg = await readFile(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      const [width, height] = icon.sizePx;
      await page.setViewportSize({ width, height });
      await page.setContent(layOut(markSvg, icon));
      await page.screenshot({ path: path.join(ROOT, icon.file), omitBackground: true });
      console.log(icon.file);
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();

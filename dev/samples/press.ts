import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser, Page } from '@playwright/test';

const PAPERS = path.join(__dirname, 'papers');
const CSS_PX_PER_INCH = 96;

async function markupOf(part: string): Promise<string> {
  const content = await readFile(path.join(PAPERS, part), 'utf8');
  if (!part.endsWith('.txt')) return content;
  return `<div class="plain-text">${content.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</div>`;
}

/** Sets the files of papers/ in Chromium. */
export function createPress(browser: Browser) {
  async function set(parts: string[], dpi: number, print: (page: Page) => Promise<Uint8Array>) {
    const markup = await Promise.all(parts.map(markupOf));
    const page = await browser.newPage({ deviceScaleFactor: dpi / CSS_PX_PER_INCH });
    await page.goto(pathToFileURL(path.join(PAPERS, 'blank.html')).href);
    await page.evaluate(async (html) => {
      document.body.innerHTML = html;
      await Promise.all([...document.fonts].map((font) => font.load()));
      await Promise.all([...document.images].map((image) => image.decode()));
    }, markup.join(''));
    const bytes = await print(page);
    await page.close();
    return bytes;
  }

  return {
    /** The first sheet only. */
    printPng: (parts: string[], dpi: number) =>
      set(parts, dpi, (page) => page.locator('body > :not(style)').first().screenshot()),

    printPdf: (parts: string[]) =>
      set(parts, CSS_PX_PER_INCH, (page) =>
        page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true, outline: true }),
      ),
  };
}

export type Press = ReturnType<typeof createPress>;

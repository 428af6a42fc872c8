import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { Page } from '@playwright/test';

import { control, whenUnshielded } from '../../test/browser/app';
import type { Disk } from './stagehand';

export const sample = (path: string) => readFileSync(`dev/samples/files/${path}`);

const MIME_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png' };

export function createVisitor(page: Page, shot: (name: string) => Promise<void>) {
  async function tap(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) {
    await whenUnshielded(page);
    await control(page, name, role).first().tap();
  }

  async function hand(button: string, files: Record<string, Buffer>) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
    await chooser.setFiles(
      Object.entries(files).map(([name, buffer]) => ({
        name,
        buffer,
        mimeType: MIME_TYPES[name.slice(-3)] ?? 'application/octet-stream',
      })),
    );
  }

  return {
    page,
    /** A stop: the screen is photographed and audited in every view. */
    shot,
    tap,
    /** Taps a button that opens a picker, and hands it these files under these names. */
    hand,
    /** The same, for samples under their own names. */
    pick: (button: string, ...paths: string[]) =>
      hand(button, Object.fromEntries(paths.map((path) => [basename(path), sample(path)]))),
    see: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    /** Resolves once no spinner is left. */
    rest: () => page.locator('[role=progressbar]:visible').first().waitFor({ state: 'detached' }),
    setDisk: (disk: Disk) => page.evaluate((state) => tour.setDisk(state), disk),
  };
}

export type Visitor = ReturnType<typeof createVisitor>;

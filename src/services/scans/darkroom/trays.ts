import type { PreparedPage } from '@/domain/engine';
import type { AppError } from '@/domain/errors';
import type { Files, StoredPath } from '@/domain/ports/files';
import type { Detection, Picture, ScanFilter, ScanOutput, ScanPage } from '@/domain/scan';

/** Files that go stale together. */
export interface Batch<Name extends string = string, Made extends Picture = Picture> {
  made: Partial<Record<Name, Made>>;
  /** Nothing more is tried while this is set. */
  error?: AppError;
  isStale?: boolean;
}

/** All that has been made from one page, by what it depends on. */
export interface Tray {
  page: ScanPage;
  /** Depends on the photo alone. */
  photo: Batch<'workingCopy'> & { detection?: Detection };
  /** On the corners too. */
  previews: Batch<ScanFilter>;
  /** On the rotation and the filter too. Named by `outputKey`. */
  prints: Batch<string, PreparedPage>;
}

export const outputKey = ({ format, size }: ScanOutput) => `${format} ${size}`;

export const pathsOf = ({ made }: Batch) => Object.values(made).flatMap((one) => one?.path ?? []);

/** Drops each file that is gone or, where its size is known, is no longer whole. */
export async function forgetLostFiles(files: Files, { made }: Batch): Promise<void> {
  for (const [name, file] of Object.entries(made)) {
    if (!file) continue;
    const sizeBytes = await files.sizeOf(file.path);
    if ('sizeBytes' in file ? sizeBytes === file.sizeBytes : sizeBytes) continue;
    if (made[name] === file) delete made[name];
    await files.remove(file.path);
  }
}

export const BATCH_NAMES = ['photo', 'previews', 'prints'] as const;
type BatchName = (typeof BATCH_NAMES)[number];

function outdatedBy(before: ScanPage, after: ScanPage): readonly BatchName[] {
  if (before.sourcePath !== after.sourcePath) return BATCH_NAMES;
  const isSameCrop = before.corners.every(
    ([x, y], index) => x === after.corners[index][0] && y === after.corners[index][1],
  );
  if (!isSameCrop) return ['previews', 'prints'];
  return before.rotation === after.rotation && before.filter === after.filter ? [] : ['prints'];
}

export function createTrays(erase: (paths: StoredPath[]) => void) {
  const byPageId = new Map<string, Tray>();

  function empty(tray: Tray, names: readonly BatchName[] = BATCH_NAMES) {
    for (const name of names) {
      tray[name].isStale = true;
      erase(pathsOf(tray[name]));
      tray[name] = { made: {} };
    }
  }

  function trayFor(page: ScanPage): Tray {
    const tray = byPageId.get(page.id) ?? {
      page,
      photo: { made: {} },
      previews: { made: {} },
      prints: { made: {} },
    };
    empty(tray, outdatedBy(tray.page, page));
    tray.page = page;
    byPageId.set(page.id, tray);
    return tray;
  }

  return {
    get: (pageId: string) => byPageId.get(pageId),
    empty,
    /** The trays of a scan's pages as they are now. What no longer fits them is erased. */
    update(before: Tray[], pages: ScanPage[]): Tray[] {
      const ids = new Set(pages.map(({ id }) => id));
      for (const tray of before.filter(({ page }) => !ids.has(page.id))) {
        empty(tray);
        byPageId.delete(tray.page.id);
      }
      return pages.map(trayFor);
    },
  };
}

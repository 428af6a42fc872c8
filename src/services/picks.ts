import { deleteOpenPick, saveOpenPick, selectOpenPick } from '@/db/openPick';
import { selectToolForms } from '@/db/toolForms';
import type { AppError } from '@/domain/errors';
import { idsOf } from '@/domain/listing';
import type { PickPurpose } from '@/domain/picks';
import type { IncomingFile } from '@/domain/ports/files';
import type { Gallery } from '@/domain/ports/photos';
import type { ToolFormValues } from '@/domain/tools';

import type { Core } from './core';
import type { createImports } from './imports/imports';
import type { createMarking } from './marks/marking';
import type { createScans } from './scans/scans';

type Receivers = Pick<ReturnType<typeof createScans>, 'scans'> &
  Pick<ReturnType<typeof createMarking>, 'marks'> &
  Pick<ReturnType<typeof createImports>, 'imports'>;

export interface ResumedPick {
  /** Where the user was, with the photos in place. */
  place: Exclude<PickPurpose, { kind: 'tool' }> | { kind: 'tool'; form: ToolFormValues };
  pickedCount: number;
  rejected: { name: string; error: AppError }[];
}

// As long as expo-image-picker keeps a result. Who comes back later has moved on.
const RETURN_WITHIN_MS = 5 * 60_000;

const NEW_SCAN: PickPurpose = { kind: 'scan', scanId: null };
const AS_PICTURES = { types: ['jpeg', 'png'], convertsPictures: true } as const;

/** Android may close the app behind the photo picker, so what each pick is for is stored meanwhile. */
export function createPicks({ db, clock }: Core, { scans, marks, imports }: Receivers) {
  // The photos matter more than their purpose, so neither write may fail a pick.
  const note = (purpose: PickPurpose) => saveOpenPick(db, purpose, clock.now()).catch(() => {});
  const forget = () => deleteOpenPick(db).catch(() => {});

  async function deliver(purpose: PickPurpose, files: IncomingFile[]): Promise<ResumedPick> {
    const outcome = { pickedCount: files.length, rejected: [] };
    if (purpose.kind === 'tool') {
      const { route, folderId } = purpose;
      const kept = (await selectToolForms(db)).find((form) => form.route === route);
      const { added, rejected } = await imports.importFiles(files, folderId, AS_PICTURES);
      const documentIds = [...(kept?.documentIds ?? []), ...idsOf(added)];
      const form = { route, documentIds, name: kept?.name ?? null };
      return { ...outcome, rejected, place: { kind: 'tool', form } };
    }
    if (files.length === 0) return { ...outcome, place: purpose };

    if (purpose.kind === 'scan') {
      const known = purpose.scanId === null ? null : await scans.get(purpose.scanId);
      // A start erases a scan that has no pages.
      const { id } = (known?.pages.length ? known : await scans.start()).session;
      const { rejected } = await scans.addPhotos(id, files);
      return { ...outcome, rejected, place: { ...purpose, scanId: id } };
    }
    if (purpose.kind === 'retake') await scans.retake(purpose.pageId, files[0]);
    else await marks.addImage(purpose.documentId, files[0], purpose);
    return { ...outcome, place: purpose };
  }

  return {
    async pick(gallery: Gallery, purpose: PickPurpose, options: { multiple: boolean }) {
      await note(purpose);
      return gallery.pick(options).finally(forget);
    },

    /** Null when no pick was cut off. Android hands no photos over if it killed the whole process. */
    async resume(gallery: Gallery): Promise<ResumedPick | null> {
      const [open, files] = await Promise.all([selectOpenPick(db), gallery.takeInterruptedPick()]);
      if (open) await forget();
      const isRecent = open && Math.abs(clock.now() - open.openedAt) < RETURN_WITHIN_MS;
      return isRecent || files.length > 0 ? deliver(open?.purpose ?? NEW_SCAN, files) : null;
    },
  };
}

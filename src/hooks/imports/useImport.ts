import { useCallback } from 'react';

import { type Document, type DocumentType, FILE_KINDS } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { fileNameOf } from '@/domain/names';
import type { IncomingFile } from '@/domain/ports/files';
import type { ImportOutcome } from '@/services/imports/imports';
import { endImport, useImporting } from '@/store/importing';
import { showError, showToast } from '@/store/notices';
import { createTask } from '@/utils/task';
import { countOf } from '@/utils/wording';

import { usePorts } from '../usePorts';
import { useServices } from '../useServices';
import { type BadFile, reportRejected } from './reportRejected';

export interface ImportRequest {
  folderId: string | null;
  /** For a tool's input. Other types are refused, and only files that open are given back. */
  types?: readonly DocumentType[];
  multiple?: boolean;
  /** The route of a tool that wants them from the gallery, and not from the file picker. */
  photosFor?: string;
}

// What Android calls a file with no extension, which may still be of a wanted type.
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const mimeTypesOf = (types: readonly DocumentType[]) => [
  ...types.map((type) => FILE_KINDS[type].mimeType),
  UNKNOWN_MIME_TYPE,
];

const taskOnScreen = (incoming: IncomingFile[]) =>
  createTask({
    isCancelled: () => useImporting.getState().isCancelled,
    onProgress(doneCount, totalCount) {
      const { name } = incoming[doneCount];
      useImporting.setState({ progress: { name, doneCount, totalCount } });
    },
  });

function asBadFile({ name, type, warning }: Document): BadFile[] {
  if (warning === null) return [];
  const error = new AppError('cannotOpen', warning);
  return [{ name: fileNameOf(name, FILE_KINDS[type].extension), error, isListed: true }];
}

function summarise({ added, rejected }: ImportOutcome, pickedCount: number) {
  const listed = added.flatMap(asBadFile);
  const bad = [...rejected, ...listed];
  reportRejected(bad, added.length - listed.length);
  if (added.length + rejected.length < pickedCount) {
    showToast({ text: `Stopped after ${added.length} of ${countOf(pickedCount, 'file')}` });
  } else if (bad.length === 0) {
    showToast({ text: `${countOf(added.length, 'file')} imported` });
  }
}

/** Picks files and copies them in, with progress and a summary. It never rejects. */
export function useImport() {
  const { filePicker, gallery } = usePorts();
  const { imports, picks, holdIncoming } = useServices();

  return useCallback(
    async ({ folderId, types, multiple = true, photosFor }: ImportRequest): Promise<Document[]> => {
      if (useImporting.getState().isBusy) return [];
      useImporting.setState({ isBusy: true });
      const releaseIncoming = holdIncoming();
      try {
        const picked = await (photosFor
          ? picks.pick(gallery, { kind: 'tool', route: photosFor, folderId }, { multiple })
          : filePicker.pick({ multiple, mimeTypes: types && mimeTypesOf(types) }));
        if (picked.length === 0) return [];
        const terms = { types, convertsPictures: Boolean(photosFor), task: taskOnScreen(picked) };
        const outcome = await imports.importFiles(picked, folderId, terms);
        summarise(outcome, picked.length);
        return outcome.added.filter(({ warning }) => !types || warning === null);
      } catch (error) {
        showError(error);
        return [];
      } finally {
        releaseIncoming();
        endImport();
      }
    },
    [filePicker, gallery, imports, picks, holdIncoming],
  );
}

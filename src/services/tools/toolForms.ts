import { selectDocumentsById } from '@/db/documents';
import { deleteToolForm, saveToolForm, selectToolForms } from '@/db/toolForms';
import type { Document } from '@/domain/document';
import type { ToolFormValues } from '@/domain/tools';

import type { Core } from '../core';

export interface UnfinishedForm extends ToolFormValues {
  /** Those that are still in the library. Never empty. */
  documents: Document[];
}

/** Keeps each tool's form through a kill. No write rejects: the form works without being stored. */
export function createToolForms({ db, changes }: Core) {
  const usedRoutes = new Set<string>();

  async function write(route: string, writing: Promise<void>) {
    await writing.catch(() => {});
    if (usedRoutes.has(route)) return;
    usedRoutes.add(route);
    changes.emit('library');
  }

  return {
    keep: (form: ToolFormValues) => write(form.route, saveToolForm(db, form)),
    forget: (route: string) => write(route, deleteToolForm(db, route)),

    /** Those that were open when the app last ended. */
    async listUnfinished(): Promise<UnfinishedForm[]> {
      const forms = (await selectToolForms(db)).filter(({ route }) => !usedRoutes.has(route));
      const unfinished = await Promise.all(
        forms.map(async (form) => ({
          ...form,
          documents: await selectDocumentsById(db, form.documentIds),
        })),
      );
      return unfinished.filter(({ documents }) => documents.length > 0);
    },
  };
}

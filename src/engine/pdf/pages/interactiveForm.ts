import { type PDFDict, PDFHexString, type PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import type { Field } from '../fieldTree';
import type { PdfWriter } from '../file/writePdf';
import { dictAt, dictsAt, fresh, isString, setAt, valueAt } from '../objects';
import { draftFields, keptFields } from './formFields';
import { gatherFormFonts } from './formFonts';
import { inSlices } from './inSlices';
import { gatherRedraws } from './needAppearances';
import { NOTES } from './notes';
import type { Draft, Selection } from './selection';
import { unusedName } from './unusedName';

/** What a form gives to the fields that have none of their own: font and alignment. */
const DEFAULTS = ['DA', 'Q'];

export function gatherForm(writer: PdfWriter, notes: Set<string>, task: Task) {
  const roots: (PDFObject | undefined)[] = [];
  const calculated: PDFObject[] = [];
  const takenNames = new Set<string>();
  const fonts = gatherFormFonts();
  const redraws = gatherRedraws(writer, task);

  /** Fields of one name share one value, so those of different sources must differ. */
  async function renameTaken({ renamedFields }: Selection, fields: Field[], draft: Draft) {
    const topNames = new Map<PDFDict, string>();
    await inSlices(fields, task, ({ dict, hasNamedAncestor }) => {
      const name = valueAt(dict, 'T');
      if (!hasNamedAncestor && isString(name)) topNames.set(dict, name.decodeText());
    });
    const ownNames = new Set(topNames.values());
    const isTaken = (name: string) => takenNames.has(name) || ownNames.has(name);
    renamedFields.clear();
    await inSlices(ownNames, task, (name) => {
      if (takenNames.has(name)) renamedFields.set(name, unusedName(name, isTaken));
      takenNames.add(renamedFields.get(name) ?? name);
    });
    await inSlices(topNames, task, ([dict, name]) => {
      const renamed = renamedFields.get(name);
      if (renamed) setAt(draft(dict), 'T', PDFHexString.fromText(renamed));
    });
  }

  return {
    adoptFontsFrom: fonts.adoptFrom,

    async add(selection: Selection, pages: PDFDict[], draft: Draft) {
      const { source, copier } = selection;
      const form = dictAt(source.catalog, 'AcroForm');
      const fields = keptFields(selection, pages);
      if (fields.length === 0) return;
      await draftFields(selection, fields, draft, task);
      await renameTaken(selection, fields, draft);
      await inSlices(fields, task, ({ dict, parent }) => {
        if (parent) return;
        roots.push(copier.slotOf(dict));
        for (const name of DEFAULTS)
          setAt(draft(dict), name, valueAt(dict, name) ?? valueAt(form, name));
      });

      for (const slot of dictsAt(form, 'CO').map(copier.slotOf)) {
        // A script finds fields by name: with those renamed or gone, it would write a wrong total.
        const isIntact = selection.renamedFields.size === 0 && fields.length === source.fields.size;
        if (slot && isIntact) calculated.push(slot);
        else if (slot) notes.add(NOTES.calculations);
      }
      await redraws.add(selection, fields, draft);
    },

    async finish(catalog: PDFDict) {
      if (roots.length === 0 && !fonts.resources()) return;
      const form = fresh.obj({
        Fields: roots,
        DR: fonts.resources(),
        CO: calculated.length > 0 ? calculated : undefined,
        NeedAppearances: await redraws.finish(),
      });
      setAt(catalog, 'AcroForm', writer.add(form));
    },
  };
}

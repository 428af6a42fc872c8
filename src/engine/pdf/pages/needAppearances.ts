import { PDFBool, PDFNull, type PDFObject } from '@cantoo/pdf-lib';

import type { Task } from '@/domain/task';

import type { Field } from '../fieldTree';
import type { Slot } from '../file/syntax';
import type { PdfWriter } from '../file/writePdf';
import { dictAt, setAt, valueAt } from '../objects';
import { inSlices } from './inSlices';
import type { Draft, Selection } from './selection';

/**
 * A form's NeedAppearances flag has readers redraw every field, so it is kept only when all merged
 * forms have it. Otherwise their text fields lose their outdated pictures, to the same effect.
 */
export function gatherRedraws(writer: PdfWriter, task: Task) {
  const doubtful: { slot: Slot; appearance: PDFObject }[] = [];
  let doAllAsk: boolean | undefined;

  return {
    async add({ source, copier }: Selection, fields: Field[], draft: Draft) {
      const asks = valueAt(dictAt(source.catalog, 'AcroForm'), 'NeedAppearances') === PDFBool.True;
      doAllAsk = asks && doAllAsk !== false;
      if (!asks) return;
      await inSlices(fields, task, ({ dict, type }) => {
        const appearance = (type === 'Tx' || type === 'Ch') && dictAt(dict, 'AP');
        if (!appearance) return;
        const slot = writer.reserve();
        doubtful.push({ slot, appearance: copier.copy(appearance) });
        setAt(draft(dict), 'AP', slot);
      });
    },
    /** Gives the output's flag. */
    async finish() {
      await inSlices(doubtful, task, ({ slot, appearance }) =>
        writer.put(slot, doAllAsk ? appearance : PDFNull),
      );
      return doAllAsk || undefined;
    },
  };
}

import { type PDFContext, PDFNull, type PDFObject, PDFRef } from '@cantoo/pdf-lib';

import { type FindSlot, type Slot, syntaxOf, Written } from './syntax';
import type { PdfWriter } from './writePdf';

export interface CopyRules {
  /** A reference to such an object becomes null, unless the object has been placed. */
  isBarred?(object: PDFObject): boolean;
  /** May change an object before it is written. */
  prepare?(object: PDFObject): Promise<void> | undefined;
}

export type Copier = ReturnType<typeof createCopier>;

/** Takes objects from one document to the output, each once, with all that they refer to. */
export function createCopier(context: PDFContext, writer: PdfWriter, rules: CopyRules = {}) {
  const slots = new Map<PDFObject, Slot>();
  const waiting: { slot: Slot; object: PDFObject }[] = [];

  /** From now on, references to the object lead to this slot, which the caller fills. */
  function place(object: PDFObject, slot = writer.reserve()): Slot {
    slots.set(object, slot);
    return slot;
  }

  const put = (slot: Slot, object: PDFObject) => void waiting.push({ slot, object });

  const findSlot: FindSlot = (reference) => {
    const target = context.lookup(reference);
    // An object stream may not hold a bare reference.
    const object = target instanceof PDFRef ? context.lookup(target) : target;
    if (!object || object === PDFNull || object instanceof PDFRef) return undefined;
    if (!slots.has(object) && !rules.isBarred?.(object)) put(place(object), object);
    return slots.get(object);
  };

  return {
    place,
    put,
    slotOf: (object: PDFObject | undefined) => object && slots.get(object),
    /** A value in the output's terms, which no longer holds on to its document. */
    copy: (value: PDFObject): PDFObject => new Written(syntaxOf(value, findSlot)),
    /** Writes all that was put or referred to. */
    async flush() {
      for (let index = 0; index < waiting.length; index++) {
        const { slot, object } = waiting[index];
        const preparing = rules.prepare?.(object);
        if (preparing) await preparing;
        writer.put(slot, object, findSlot);
        if (writer.isDue()) await writer.drain();
      }
      waiting.length = 0;
    },
  };
}
